import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupMarkers } from '../../hooks/useGroupMarkers';
import { createPuckMarker } from '../map/puckMarker';
import { useRouteLines } from '../map/useRouteLines';
import { createFollowCamera } from './followCamera';

// Extra top padding, as a fraction of the open map's height, puts the car low in the picture.
const LOOK_AHEAD_FRACTION = 0.35;
// On a small phone the car stays this far up, clear of the row of map buttons.
const MIN_CAR_CLEARANCE = 100;

function getLookAheadPadding(openHeight, carClearance) {
  const padding = Math.min(openHeight * LOOK_AHEAD_FRACTION, openHeight - 2 * carClearance);
  return Math.max(0, Math.round(padding));
}

/**
 * The props of a map of `height` that shows guidance, on the phone or in the car. `insets` is the
 * part that other views cover. The camera fits the route unless `cameraMode` is 'follow'.
 */
export function useNavigationScene({
  route,
  summary,
  cameraMode,
  insets,
  height,
  carClearance = MIN_CAR_CLEARANCE,
}) {
  const { t } = useTranslation();
  const { position, progressM, currentLeg, rejoinGeometry } = summary;
  const routeLines = useRouteLines(route, { currentLeg, progressM });
  const groupMarkers = useGroupMarkers();
  const stopMarkers = useMemo(() => createStopMarkers(route.stops), [route]);
  const rejoinPoints = useMemo(() => decodePolyline(rejoinGeometry ?? ''), [rejoinGeometry]);
  const bounds = useMemo(
    () => getBounds([...decodePolyline(route.geometry), ...rejoinPoints]),
    [route, rejoinPoints],
  );

  const isFollowing = cameraMode === 'follow' && position !== null;
  const openHeight = height - insets.top - insets.bottom;
  const lookAhead = isFollowing ? getLookAheadPadding(openHeight, carClearance) : 0;
  const rejoinLines = rejoinGeometry
    ? [{ id: 'rejoin', kind: 'rejoin', points: rejoinPoints }]
    : [];
  return {
    accessibilityLabel: t('guidance.mapLabel'),
    camera: isFollowing ? createFollowCamera(position, openHeight) : { bounds },
    lines: [...routeLines, ...rejoinLines],
    markers: [...stopMarkers, ...groupMarkers, ...(position ? [createPuckMarker(position)] : [])],
    padding: { ...insets, top: insets.top + lookAhead },
  };
}
