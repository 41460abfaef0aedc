import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

export default function QuotaMeter({ title, note, usedCount, limit }) {
  const { t } = useTranslation();
  // A former subscriber may have used more than the free limit.
  const remainingCount = Math.max(0, limit - usedCount);
  return (
    <View style={styles.meter}>
      <View style={styles.titles}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="label">{t('billing.quota.remaining', { remainingCount, limit })}</Text>
      </View>
      <ProgressBar label={title} fraction={remainingCount / limit} />
      <Text variant="caption" color="textSecondary">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, padding: spacing.lg },
  titles: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
