import { getBearingDeltaDeg } from '@cavalcade/core/geometry/bearing';
import { projectPoint } from '@cavalcade/core/map/mercator';
import { getScreenPosition } from '@cavalcade/core/map/viewport';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** How far the drawing extends beyond the screen, and so the longest step that can glide. */
export const OVERSCAN_PX = 56;

function createGlide(previous, viewport, durationMs) {
  const { x, y } = getScreenPosition(previous, projectPoint(viewport.center));
  const { focus } = viewport;
  if (!durationMs || Math.hypot(x - focus.x, y - focus.y) > OVERSCAN_PX) return { viewport };
  const progress = new Animated.Value(0);
  const interpolate = (from, to) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const turnDeg = getBearingDeltaDeg(previous.headingDeg, viewport.headingDeg);
  const transform = [
    { translateX: interpolate(x - focus.x, 0) },
    { translateY: interpolate(y - focus.y, 0) },
    { rotate: interpolate(`${turnDeg.toFixed(2)}deg`, '0deg') },
    { scale: interpolate(2 ** (previous.zoom - viewport.zoom), 1) },
  ];
  return {
    viewport,
    progress,
    durationMs,
    style: { transformOrigin: [focus.x, focus.y, 0], transform },
  };
}

/**
 * The map is drawn once for each `viewport`. This style starts that drawing where the previous one
 * was and slides it into position on the compositor, so motion is smooth without redrawing.
 */
export function useGlideStyle(viewport, durationMs) {
  const [glide, setGlide] = useState({ viewport });
  if (glide.viewport !== viewport) setGlide(createGlide(glide.viewport, viewport, durationMs));

  useEffect(() => {
    if (!glide.progress) return undefined;
    const animation = Animated.timing(glide.progress, {
      toValue: 1,
      duration: glide.durationMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [glide]);

  return glide.style;
}
