import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { toCoordinate } from './conversions';

/**
 * Returns the `coordinate` prop, which stays fixed for a marker that glides for `glideMs`. Apple Maps
 * moves its camera at its own speed, so its markers do not glide. `animateMarkerToCoordinate` is
 * not used: it ends the process if the marker is not on the map yet, as under another screen.
 */
export function useMarkerGlide(markerRef, { lat, lon, glideMs }) {
  const isGliding = glideMs > 0 && Platform.OS === 'android';
  const [initialCoordinate] = useState(() => toCoordinate({ lat, lon }));
  const [position] = useState(() => new Animated.ValueXY({ x: lon, y: lat }));

  useEffect(() => {
    if (!isGliding) return undefined;
    position.addListener(({ x, y }) =>
      markerRef.current?.setCoordinates(toCoordinate({ lat: y, lon: x })),
    );
    Animated.timing(position, {
      toValue: { x: lon, y: lat },
      duration: glideMs,
      useNativeDriver: false,
    }).start();
    return () => {
      position.stopAnimation();
      position.removeAllListeners();
    };
  }, [markerRef, position, isGliding, lat, lon, glideMs]);

  return isGliding ? initialCoordinate : toCoordinate({ lat, lon });
}
