import { clampValue } from '@cavalcade/core/geometry/clamp';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../theme/tokens';
import { formatStopFacts, formatStopName } from '../../utils/stopDisplay';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import NumberDisc from '../ui/NumberDisc';
import Text, { MAX_FONT_SCALE } from '../ui/Text';
import Touchable from '../ui/Touchable';

const BASE_ROW_HEIGHT = 58;

/** How far the row at `index` is shifted during `drag`, `{ fromIndex, toIndex, offsetY }`. */
function getRowOffset(drag, index, rowHeight) {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.offsetY;
  if (index > drag.fromIndex && index <= drag.toIndex) return -rowHeight;
  if (index < drag.fromIndex && index >= drag.toIndex) return rowHeight;
  return 0;
}

/** A stop with a drag handle. All rows have one height, so an offset converts to an index. */
export default function StopRow({ stop, index, rowCount, isRoundTrip, drag, onMove, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const rowHeight =
    BASE_ROW_HEIGHT * clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const name = formatStopName(stop, index + 1);
  const getTargetIndex = (offsetY) =>
    clampValue(index + Math.round(offsetY / rowHeight), 0, rowCount - 1);

  // Activating at once takes the touch before the sheet or its scroll view does.
  const gesture = Gesture.Pan()
    .withTestId(`stop-handle-${index}`)
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => selectionAsync())
    .onUpdate(({ translationY }) =>
      drag.set({ fromIndex: index, toIndex: getTargetIndex(translationY), offsetY: translationY }),
    )
    .onEnd(({ translationY }, isCompleted) =>
      onMove(index, isCompleted ? getTargetIndex(translationY) : index),
    );

  const dragStyle = useAnimatedStyle(() => ({
    zIndex: drag.get()?.fromIndex === index ? 1 : 0,
    transform: [{ translateY: getRowOffset(drag.get(), index, rowHeight) }],
  }));

  return (
    <Animated.View style={[{ height: rowHeight, backgroundColor: colors.card }, dragStyle]}>
      {index > 0 && <Divider />}
      <View style={styles.row}>
        <Touchable label={t('planner.stop.edit', { name })} onPress={onPress} style={styles.main}>
          <NumberDisc number={index + 1} />
          <View style={styles.texts}>
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {formatStopFacts(stop, { units, isRoundTrip })}
            </Text>
          </View>
        </Touchable>
        <GestureDetector gesture={gesture}>
          <View
            aria-hidden
            collapsable={false}
            testID={`stop-handle-${index}`}
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" color="textSecondary" />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1 },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
});
