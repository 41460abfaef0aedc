import { useRef } from 'react';
import { useCamera } from '../useCamera';
import { toLngLat, toPoint } from './conversions';
import { useMapEvent } from './useMapEvent';

// Consecutive moves of a follow camera join into one motion only at constant speed.
const FOLLOW_OPTIONS = { easing: (fraction) => fraction };

function describeViewport(map) {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: toPoint(map.getCenter()),
    zoom: map.getZoom(),
    bounds: { south, west, north, east },
  };
}

/** Drives the MapLibre `map` from `camera` and reports its movement. */
export function useWebCamera(map, { camera, layout, onUserPan, onViewportChange }) {
  const isGestureRef = useRef(false);

  // Subscribed before the first move, so that the initial viewport is reported too.
  useMapEvent(map, 'moveend', () => {
    onViewportChange?.({ ...describeViewport(map), isUserGesture: isGestureRef.current });
    isGestureRef.current = false;
  });

  function moveCamera({ center, zoom, headingDeg, pitchDeg }, durationMs) {
    map.easeTo({
      center: toLngLat(center),
      zoom,
      bearing: headingDeg,
      pitch: pitchDeg,
      padding: layout.padding,
      duration: durationMs,
      ...(camera.headingDeg !== undefined && FOLLOW_OPTIONS),
    });
  }
  const releaseCamera = useCamera({ camera, layout, isReady: map !== null, moveCamera });

  function handleGesture() {
    if (isGestureRef.current) return;
    isGestureRef.current = true;
    releaseCamera();
    onUserPan?.();
  }

  useMapEvent(map, 'wheel', handleGesture);
  useMapEvent(map, 'movestart', ({ originalEvent }) => originalEvent && handleGesture());
}
