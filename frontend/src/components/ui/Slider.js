import { clampValue } from '@cavalcade/core/geometry/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, sizes } from '../../theme/tokens';

const THUMB_SIZE = 26;
const ACCESSIBILITY_STEPS = { increment: 0.05, decrement: -0.05 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Selects a `fraction` from 0 to 1. `valueText` is what a screen reader says for it. */
export default function Slider({ label, valueText, fraction, onChange }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const changeFraction = (value) => onChange(clampValue(value, 0, 1));
  const moveThumb = ({ x }) => changeFraction((x - THUMB_SIZE / 2) / (width - THUMB_SIZE));
  const gesture = Gesture.Pan().minDistance(0).runOnJS(true).onBegin(moveThumb).onUpdate(moveThumb);
  const offset = `${fraction * 100}%`;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS maps `role="slider"` to no trait, and VoiceOver could not change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeFraction(fraction + ACCESSIBILITY_STEPS[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.track, { width: offset, backgroundColor: colors.accent }]} />
          <View
            style={[
              styles.thumb,
              { left: offset, backgroundColor: colors.highlight, borderColor: colors.brand },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 6, justifyContent: 'center', borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    ...shadows.raised,
  },
});
