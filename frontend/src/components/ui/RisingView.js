import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;
const RISE_DISTANCE = 24;

/** Fades in and moves up when it mounts. */
export default function RisingView({ style, ...viewProps }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
