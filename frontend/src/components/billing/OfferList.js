import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Notice from '../ui/Notice';
import QueryState from '../ui/QueryState';
import OfferOption from './OfferOption';

export default function OfferList({ query, selectedOffer, onSelect }) {
  const { t } = useTranslation();
  const isUnavailable = query.data ? query.data.length === 0 : query.isError;

  if (isUnavailable) {
    const hasNoSignal = query.error?.code === 'network';
    return (
      <Notice
        icon={hasNoSignal ? 'signal-off' : 'store-off-outline'}
        title={t(hasNoSignal ? 'noSignal' : 'billing.unavailable.title')}
        message={t(hasNoSignal ? 'billing.unavailable.noSignal' : 'billing.unavailable.message')}
        action={{ label: t('retry'), onPress: () => query.refetch() }}
      />
    );
  }

  return (
    <QueryState query={query} skeletonHeights={[64, 64]}>
      {(offers) => (
        <View role="radiogroup" aria-label={t('billing.plan')} style={styles.list}>
          {offers.map((offer) => (
            <OfferOption
              key={offer.id}
              offer={offer}
              isSelected={offer === selectedOffer}
              onPress={() => onSelect(offer.id)}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
