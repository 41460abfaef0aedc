import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatRating } from '../../utils/roadDisplay';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export default function RatingLine({ road: { ratingAvg, ratingCount } }) {
  const { t } = useTranslation();
  const isRated = ratingCount > 0;
  return (
    <View style={styles.line}>
      {isRated && <Icon name="star" size={15} color="star" />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {isRated ? `${formatRating(ratingAvg)} (${ratingCount})` : t('discover.rating.none')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
