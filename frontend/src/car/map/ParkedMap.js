import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { useMemo } from 'react';
import SvgMap from '../../components/map/SvgMap';
import { createPuckMarker } from '../../components/map/puckMarker';
import { useRouteLines } from '../../components/map/useRouteLines';
import { useRegions } from '../../queries/regions';
import { useSavedRoute } from '../../queries/routes';
import { useCarTileLoader } from './useCarTileLoader';

const PARKED_ZOOM = 14;

function chooseCamera({ routeBounds, location, region }) {
  if (routeBounds) return { bounds: routeBounds };
  if (location) return { center: { lat: location.lat, lon: location.lon }, zoom: PARKED_ZOOM };
  return region ? { bounds: region.bounds } : null;
}

/** The map without guidance: the route of `selection`, or else the surroundings of `location`. */
export default function ParkedMap({ location, selection, size, insets }) {
  const { data: route = null } = useSavedRoute(selection?.routeId, { driveId: selection?.driveId });
  const { data: regions } = useRegions();
  const lines = useRouteLines(route);
  const loadTile = useCarTileLoader();
  const routeBounds = useMemo(() => route && getBounds(decodePolyline(route.geometry)), [route]);
  const markers = [
    ...(route ? createStopMarkers(route.stops) : []),
    ...(location ? [createPuckMarker({ ...location, headingDeg: null })] : []),
  ];
  return (
    <SvgMap
      {...size}
      camera={chooseCamera({ routeBounds, location, region: regions?.[0] })}
      lines={lines}
      markers={markers}
      padding={insets}
      loadTile={loadTile}
    />
  );
}
