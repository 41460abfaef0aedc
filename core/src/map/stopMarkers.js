import { isRoundTrip } from '../route/roundTrip.js';
import { getAnnouncedStops } from '../route/stops.js';

/**
 * Map markers for `stops`: numbered pins, plus small dots with `options.hasShapingPoints`. The finish
 * of a round trip has no pin, because it would hide the start.
 */
export function createStopMarkers(stops, options = {}) {
  const { isDraggable = false, hasShapingPoints = false, selectedId } = options;
  const announcedStops = getAnnouncedStops(stops);
  const markers = (isRoundTrip({ stops }) ? stops.slice(0, -1) : stops).map((stop, index) => {
    const id = stop.id ?? `stop_${index}`;
    const marker = { id, lat: stop.lat, lon: stop.lon, isDraggable, isSelected: id === selectedId };
    if (stop.isShapingPoint) return { ...marker, kind: 'shapingPoint' };
    const label = String(announcedStops.indexOf(stop) + 1);
    return {
      ...marker,
      kind: 'stop',
      label,
      accessibilityLabel: stop.name ? `${label}, ${stop.name}` : undefined,
    };
  });
  return markers.filter((marker) => hasShapingPoints || marker.kind === 'stop');
}
