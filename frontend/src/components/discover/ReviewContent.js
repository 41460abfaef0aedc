import { formatDateWithYear } from '@cavalcade/core/text/dateTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import Stars from './Stars';

export default function ReviewContent({ review, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.content, style]}>
      <View style={styles.header}>
        <Stars rating={review.stars} label={t('discover.rating.stars', { count: review.stars })} />
        <Text variant="caption" color="textSecondary">
          {review.isPending ? t('sync.pending') : formatDateWithYear(review.updatedAt)}
        </Text>
      </View>
      {Boolean(review.text) && <Text>{review.text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
