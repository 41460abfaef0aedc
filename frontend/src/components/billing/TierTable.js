import { FREE_AI_PLANS_PER_DAY, FREE_PREVIEW_COUNT } from '@cavalcade/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';

/** Each tier's value is a text, or whether the feature is included. */
function listFeatures(t) {
  const unlimited = t('billing.tiers.unlimited');
  return [
    { name: 'groupDrives', free: true, plus: true },
    {
      name: 'aiPlans',
      free: t('billing.tiers.perDay', { limit: FREE_AI_PLANS_PER_DAY }),
      plus: unlimited,
    },
    { name: 'previews', free: String(FREE_PREVIEW_COUNT), plus: unlimited },
    { name: 'offline', free: false, plus: true },
    { name: 'conditions', free: false, plus: true },
    { name: 'popularTimes', free: false, plus: true },
  ];
}

function TierCell({ value, isPlus }) {
  return (
    <View style={[styles.cell, isPlus && styles.plusCell]}>
      {value === true ? (
        <Icon name="check" size={20} color="positive" />
      ) : (
        <Text
          variant={isPlus ? 'label' : 'caption'}
          color={isPlus ? 'text' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value || '–'}
        </Text>
      )}
    </View>
  );
}

/** Free beside Plus. `highlightedFeature` marks the row that led the user here. */
export default function TierTable({ highlightedFeature }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function describeValue(value) {
    if (typeof value === 'string') return value;
    return t(value ? 'billing.tiers.included' : 'billing.tiers.excluded');
  }

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <TierCell value={t('billing.tiers.free')} />
        <TierCell value={t('billing.tiers.plus')} isPlus />
      </View>
      {listFeatures(t).map(({ name, free, plus }) => {
        const title = t(`billing.features.${name}`);
        return (
          <View
            key={name}
            accessible
            aria-label={t('billing.tiers.row', {
              title,
              free: describeValue(free),
              plus: describeValue(plus),
            })}
            style={[
              styles.row,
              name === highlightedFeature && { backgroundColor: colors.highlightSurface },
            ]}
          >
            <Text style={styles.name}>{title}</Text>
            <TierCell value={free} />
            <TierCell value={plus} isPlus />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1, fontSize: 14 },
  cell: { width: 54, alignItems: 'center' },
  plusCell: { width: 72, marginLeft: spacing.sm },
});
