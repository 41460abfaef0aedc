import { clampValue } from '@cavalcade/core/geometry/clamp';
import { interpolatePoint } from '@cavalcade/core/geometry/line';
import { Marker } from 'maplibre-gl';
import { memo, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { MARKER_KINDS } from '../markerKinds';
import MarkerView from '../MarkerView';
import { toLngLat, toPoint } from './conversions';
import { useMapEvent } from './useMapEvent';

function createMarker(kind, point) {
  const { boxSize, zIndex } = MARKER_KINDS[kind];
  const element = document.createElement('div');
  // The element is the symbol's box, so it centers on the coordinate; a label overflows to the right.
  Object.assign(element.style, {
    width: `${boxSize}px`,
    display: 'grid',
    gridTemplateColumns: 'max-content',
    zIndex,
  });
  element.setAttribute('role', 'presentation');
  element.setAttribute('aria-label', '');
  const rotationAlignment = kind === 'puck' ? 'map' : 'viewport';
  return new Marker({ element, rotationAlignment, subpixelPositioning: true }).setLngLat(
    toLngLat(point),
  );
}

/** Moves `marker` to `target` at constant speed. Returns a function that stops it. */
function glideMarker(marker, target, durationMs) {
  const start = toPoint(marker.getLngLat());
  const startMs = performance.now();
  let frameId;
  function drawFrame() {
    const fraction =
      durationMs > 0 ? clampValue((performance.now() - startMs) / durationMs, 0, 1) : 1;
    marker.setLngLat(toLngLat(interpolatePoint(start, target, fraction)));
    if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
  }
  drawFrame();
  return () => cancelAnimationFrame(frameId);
}

function WebMarker({
  map,
  id,
  lat,
  lon,
  headingDeg,
  opacity = 1,
  isDraggable = false,
  onPress,
  onDragEnd,
  ...appearance
}) {
  const { kind } = appearance;
  const [marker] = useState(() => createMarker(kind, { lat, lon }));
  const hasHeading = kind === 'puck' && headingDeg != null;
  const rotationDeg = hasHeading ? headingDeg : 0;

  useEffect(() => {
    marker.getElement().onclick = (event) => {
      event.stopPropagation();
      onPress(id);
    };
    marker.addTo(map);
    return () => marker.remove();
  }, [map, marker, id, onPress]);

  useEffect(() => {
    marker.setDraggable(isDraggable).setRotation(rotationDeg).setOpacity(String(opacity));
    marker.getElement().style.cursor = isDraggable ? 'move' : 'pointer';
  }, [marker, isDraggable, rotationDeg, opacity]);

  useEffect(
    () => glideMarker(marker, { lat, lon }, MARKER_KINDS[kind].glideMs),
    [marker, kind, lat, lon],
  );
  useMapEvent(marker, 'dragend', () => onDragEnd(id, toPoint(marker.getLngLat())));

  return createPortal(
    <MarkerView {...appearance} headingDeg={hasHeading ? 0 : null} />,
    marker.getElement(),
  );
}

export default memo(WebMarker);
