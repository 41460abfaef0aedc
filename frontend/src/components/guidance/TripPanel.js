import { formatTime } from '@cavalcade/core/text/dateTime';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTripMenu } from '../../hooks/useTripMenu';
import { useUnits } from '../../hooks/useUnits';
import { formatNextStop } from '../../services/guidance/stopText';
import { fonts, radii, shadows, spacing } from '../../theme/tokens';
import ReportButtons from '../group/ReportButtons';
import Button from '../ui/Button';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const MAX_FIGURE_SCALE = 1.1;

/** Arrival time, remaining stops and End. A tap or an upward swipe opens the drive's options. */
export default function TripPanel({ summary, onEnd }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const paddingBottom = useBottomInset();
  const showTripMenu = useTripMenu(summary);
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(showTripMenu);

  const { remainingDurationS, remainingDwellS } = summary;
  const hasArrived = summary.phase === 'arrived';
  const time = formatTime(Date.now() + (remainingDurationS + remainingDwellS) * 1000);
  const [clockTime, dayPeriod] = time.split(' ');
  const distance = formatDistance(summary.remainingDistanceM, units);
  const nextStopText = formatNextStop(summary);

  return (
    <GestureDetector gesture={swipeUp}>
      <View style={[styles.panel, { backgroundColor: colors.card, paddingBottom }]}>
        <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />
        <View style={styles.row}>
          <Touchable
            label={t('guidance.panel.options')}
            accessibilityHint={`${t('guidance.panel.summary', { time, distance })}. ${nextStopText ?? ''}`}
            onPress={showTripMenu}
            style={styles.figures}
          >
            <Text
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              style={styles.remainder}
            >
              <Text maxFontSizeMultiplier={MAX_FIGURE_SCALE} style={styles.time}>
                {clockTime}
              </Text>{' '}
              {dayPeriod} · {distance}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {nextStopText}
            </Text>
          </Touchable>
          <Button
            label={t(hasArrived ? 'guidance.panel.finish' : 'guidance.panel.end')}
            variant={hasArrived ? 'primary' : 'destructive'}
            onPress={onEnd}
            style={styles.end}
          />
        </View>
        <ReportButtons />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    ...shadows.raised,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    opacity: 0.5,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  figures: { flex: 1, paddingTop: spacing.xl },
  time: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 36 },
  remainder: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 36 },
  end: { minWidth: 84, marginTop: spacing.xl },
});
