import { createViewport } from '@cavalcade/core/map/viewport';
import { useRef, useState } from 'react';
import { DEFAULT_CAMERA, useCamera } from '../useCamera';
import { describeRegion, toNativeCamera } from './conversions';

/** Drives a `MapView` from `camera` and reports its movement. Spread `mapProps` onto the view. */
export function useNativeCamera({ camera, layout, onUserPan, onViewportChange }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialViewport] = useState(() => createViewport(camera ?? DEFAULT_CAMERA, layout));
  const [headingDeg, setHeadingDeg] = useState(initialViewport.headingDeg);
  const zoomRef = useRef(initialViewport.zoom);
  const isGestureRef = useRef(false);

  function moveCamera(viewport, durationMs) {
    zoomRef.current = viewport.zoom;
    isGestureRef.current = false;
    setHeadingDeg(viewport.headingDeg);
    if (durationMs > 0) {
      mapRef.current.animateCamera(toNativeCamera(viewport), { duration: durationMs });
    } else mapRef.current.setCamera(toNativeCamera(viewport));
  }
  const releaseCamera = useCamera({ camera, layout, isReady, moveCamera });

  function handleGesture() {
    if (isGestureRef.current) return;
    isGestureRef.current = true;
    releaseCamera();
    onUserPan?.();
  }

  function handleRegionChangeComplete(region) {
    const viewport = { ...describeRegion(region, layout), isUserGesture: isGestureRef.current };
    zoomRef.current = viewport.zoom;
    isGestureRef.current = false;
    onViewportChange?.(viewport);
    // A gesture can rotate the map. The read fails only if the map has been removed meanwhile.
    if (viewport.isUserGesture) {
      mapRef.current.getCamera().then(
        ({ heading }) => setHeadingDeg(heading),
        () => {},
      );
    }
  }

  const mapProps = {
    ref: mapRef,
    initialCamera: toNativeCamera(initialViewport),
    // Android dereferences its map when the padding is set, so the map has to exist first.
    mapPadding: isReady ? layout.padding : undefined,
    onMapReady: () => setIsReady(true),
    onPanDrag: handleGesture,
    // Apple Maps does not report `isGesture`, so its zooming shows only in the touches.
    onDoublePress: handleGesture,
    onTouchStart: ({ nativeEvent }) => nativeEvent.touches.length > 1 && handleGesture(),
    onRegionChangeStart: (_region, details) => details?.isGesture && handleGesture(),
    onRegionChangeComplete: handleRegionChangeComplete,
  };
  return { mapProps, headingDeg, getZoom: () => zoomRef.current };
}
