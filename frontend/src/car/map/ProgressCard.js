import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import { useTheme } from '../../context/ThemeContext';
import { formatNextStop } from '../../services/guidance/stopText';
import { selectGroupSummaryText } from '../../services/live/statusText';
import { selectIsInGroup } from '../../store/live';
import { radii, shadows, spacing } from '../../theme/tokens';

export const PROGRESS_CARD_HEIGHT = 52;

/** What no template of a head unit has room for: the cars ahead and behind, and the stops left. */
export default function ProgressCard({ session, summary }) {
  const { colors } = useTheme();
  const isInGroup = useSelector(selectIsInGroup);
  const groupSummary = useSelector(selectGroupSummaryText);
  const nextStopText = formatNextStop(summary);
  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <Icon name={isInGroup ? 'car-multiple' : 'map-marker-path'} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} allowFontScaling={false}>
          {isInGroup ? groupSummary : session.title}
        </Text>
        {nextStopText && (
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle" allowFontScaling={false}>
            {nextStopText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: PROGRESS_CARD_HEIGHT,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    ...shadows.raised,
  },
  texts: { flexShrink: 1 },
});
