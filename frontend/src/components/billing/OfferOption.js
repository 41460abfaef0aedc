import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import WrapRow from '../ui/WrapRow';

export default function OfferOption({ offer, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`billing.plans.${offer.plan}.name`);
  const price = t(`billing.plans.${offer.plan}.price`, { price: offer.price });
  const trial = offer.trial && t(`billing.trial.${offer.trial.unit}`, { count: offer.trial.count });

  return (
    <Touchable
      role="radio"
      label={[name, price, trial].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.card },
      ]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <WrapRow style={styles.names}>
        <Text variant="strong">{name}</Text>
        {trial && <Badge label={trial} />}
      </WrapRow>
      <Text variant="strong">{price}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    ...shadows.soft,
  },
  names: { flex: 1 },
});
