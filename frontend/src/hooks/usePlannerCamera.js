import { getBounds, isPointInBounds } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRegions } from '../queries/regions';
import { selectPlanner } from '../store/planner';
import { useCurrentLocation } from './useCurrentLocation';

const AREA_ZOOM = 10.5;

function getPlanCamera(plan, draft) {
  if (draft) return { bounds: getBounds(decodePolyline(draft.geometry)) };
  if (plan.stops.length > 1) return { bounds: getBounds(plan.stops) };
  const [stop] = plan.stops;
  return stop ? { center: { lat: stop.lat, lon: stop.lon }, zoom: AREA_ZOOM } : null;
}

/** Where the user is, if there are roads to plan on; otherwise the first region that has them. */
function getDefaultCamera(location, regions = []) {
  const isInRegion = location && regions.some((region) => isPointInBounds(location, region.bounds));
  if (isInRegion) return { center: location, zoom: AREA_ZOOM };
  return regions.length > 0 ? { center: regions[0].center, zoom: AREA_ZOOM - 1 } : null;
}

/** The map frames the whole plan until the user moves or taps it, and again after `showPlan`. */
export function usePlannerCamera() {
  const { plan, draft } = useSelector(selectPlanner);
  const { location, requestLocation } = useCurrentLocation();
  const { data: regions } = useRegions();
  // Undefined follows the plan, and null leaves the map where the user put it.
  const [manualCamera, setManualCamera] = useState(undefined);
  const planCamera = useMemo(() => getPlanCamera(plan, draft), [plan, draft]);

  async function showLocation() {
    const center = await requestLocation();
    if (center) setManualCamera({ center, zoom: AREA_ZOOM + 2 });
  }

  return {
    camera:
      manualCamera === undefined
        ? (planCamera ?? getDefaultCamera(location, regions))
        : manualCamera,
    showPlan: () => setManualCamera(undefined),
    holdCamera: () => setManualCamera(null),
    showLocation,
  };
}
