import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useGroupMarkers } from '../../hooks/useGroupMarkers';
import RouteMap from '../map/RouteMap';
import SvgMap from '../map/SvgMap';
import { useRouteLines } from '../map/useRouteLines';
import { createFollowCamera, createPuckMarker } from './followCamera';

// Extra top padding, as a fraction of the open map's height, puts the car low in the picture.
const LOOK_AHEAD_FRACTION = 0.35;
// On a small screen the car stays this far up, clear of the row of map buttons.
const MIN_CAR_CLEARANCE = 100;

function getLookAheadPadding(openHeight) {
  const padding = Math.min(openHeight * LOOK_AHEAD_FRACTION, openHeight - 2 * MIN_CAR_CLEARANCE);
  return Math.max(0, Math.round(padding));
}

/**
 * `cameraMode` is 'follow', 'overview' or 'free'. `insets` is the part that other views cover.
 * With `isOffline` the map is drawn from the offline pack.
 */
export default function NavigationMap({
  route,
  summary,
  cameraMode,
  insets,
  isOffline,
  onUserPan,
}) {
  const { t } = useTranslation();
  const { packs } = useServices();
  const { height } = useWindowDimensions();
  const { position, progressM, currentLeg, rejoinGeometry } = summary;
  const routeLines = useRouteLines(route, { progressM, legEndM: currentLeg.endM });
  const groupMarkers = useGroupMarkers();
  const stopMarkers = useMemo(() => createStopMarkers(route.stops), [route]);
  const rejoinPoints = useMemo(() => decodePolyline(rejoinGeometry ?? ''), [rejoinGeometry]);
  const bounds = useMemo(
    () => getBounds([...decodePolyline(route.geometry), ...rejoinPoints]),
    [route, rejoinPoints],
  );

  const isFollowing = cameraMode === 'follow' && position !== null;
  const camera = isFollowing ? createFollowCamera(position) : { bounds };
  const lookAhead = isFollowing ? getLookAheadPadding(height - insets.top - insets.bottom) : 0;
  const rejoinLines = rejoinGeometry
    ? [{ id: 'rejoin', kind: 'rejoin', points: rejoinPoints }]
    : [];
  const mapProps = {
    accessibilityLabel: t('guidance.mapLabel'),
    lines: [...routeLines, ...rejoinLines],
    markers: [...stopMarkers, ...groupMarkers, ...(position ? [createPuckMarker(position)] : [])],
    padding: { ...insets, top: insets.top + lookAhead },
    style: StyleSheet.absoluteFill,
  };
  if (isOffline) return <SvgMap {...mapProps} camera={camera} loadTile={packs.loadTile} />;
  return (
    <RouteMap {...mapProps} camera={cameraMode === 'free' ? null : camera} onUserPan={onUserPan} />
  );
}
