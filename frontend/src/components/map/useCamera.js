import { createViewport } from '@cavalcade/core/map/viewport';
import { useEffect, useRef } from 'react';
import { useStableCallback } from './useStableCallback';
import { useStableValue } from './useStableValue';

/** What a map shows before it is given a camera. */
export const DEFAULT_CAMERA = { center: { lat: 39, lon: -96 }, zoom: 2 };
const DEFAULT_DURATION_MS = 500;

/**
 * Calls `moveCamera(viewport, durationMs)` when the value of `camera` or `layout` changes. Returns
 * `releaseCamera()` for user gestures, after which only a new camera moves the map.
 */
export function useCamera({ camera, layout, isReady, moveCamera }) {
  const stableCamera = useStableValue(camera);
  const applyViewport = useStableCallback(moveCamera);
  const releasedCameraRef = useRef(null);
  const hasMovedRef = useRef(false);

  useEffect(() => {
    if (!isReady || !stableCamera || stableCamera === releasedCameraRef.current) return;
    const durationMs = hasMovedRef.current ? (stableCamera.durationMs ?? DEFAULT_DURATION_MS) : 0;
    hasMovedRef.current = true;
    applyViewport(createViewport(stableCamera, layout), durationMs);
  }, [stableCamera, layout, isReady, applyViewport]);

  return function releaseCamera() {
    releasedCameraRef.current = stableCamera;
  };
}
