import { STAR_VALUES } from '@cavalcade/core/schemas/road';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatRating } from '../../utils/roadDisplay';
import Card from '../ui/Card';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';
import Stars from './Stars';

const DESCENDING_STARS = [...STAR_VALUES].reverse();

export default function RatingSummary({ road: { ratingAvg, ratingCount, starCounts } }) {
  const { t } = useTranslation();
  const average = formatRating(ratingAvg);
  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="display">{average}</Text>
        <Stars
          rating={ratingAvg}
          label={t('discover.rating.summary', { average, count: ratingCount })}
        />
        <Text variant="caption" color="textSecondary">
          {t('discover.rating.count', { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.fill}>
        {DESCENDING_STARS.map((stars) => (
          <View key={stars} style={styles.barRow}>
            <Text
              aria-hidden
              variant="small"
              color="textSecondary"
              align="center"
              style={styles.digit}
            >
              {stars}
            </Text>
            <View style={styles.fill}>
              <ProgressBar
                label={t('discover.rating.stars', { count: stars })}
                fraction={starCounts[stars - 1] / ratingCount}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  average: { alignItems: 'center', gap: 2 },
  fill: { flex: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  digit: { minWidth: spacing.md },
});
