import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOffers, usePurchase, useRestorePurchases } from '../../queries/billing';
import LegalLinks from '../account/LegalLinks';
import TextLink from '../account/TextLink';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import OfferList from './OfferList';
import PaywallFrame from './PaywallFrame';

const STATUS_NOTICES = {
  pending: { icon: 'clock-outline', tone: 'caution' },
  unconfirmed: { icon: 'cloud-upload-outline', tone: 'caution' },
  cancelled: { icon: 'information-outline', tone: 'neutral' },
};

/** The paywall of a signed-in user whose device has a store. */
export default function Checkout({ feature }) {
  const { t } = useTranslation();
  const offers = useOffers();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const [selectedId, setSelectedId] = useState(null);
  const offer = offers.data?.find(({ id }) => id === selectedId) ?? offers.data?.[0];
  const status = purchase.data;
  const isOutstanding = status === 'pending' || status === 'unconfirmed';

  function startPurchase() {
    restore.reset();
    purchase.mutate(offer.id);
  }

  function startRestore() {
    if (!isOutstanding) purchase.reset();
    restore.mutate();
  }

  const footer = (
    <>
      {STATUS_NOTICES[status] && (
        <Notice {...STATUS_NOTICES[status]} message={t(`billing.status.${status}`)} />
      )}
      <ErrorNotice error={purchase.error ?? restore.error} />
      <Button
        label={t(offer?.trial ? 'billing.startTrial' : 'billing.subscribe')}
        isDisabled={!offer || isOutstanding || restore.isPending}
        isLoading={purchase.isPending}
        onPress={startPurchase}
      />
      <View>
        {offer && (
          <Text variant="caption" color="textSecondary" align="center">
            {t(`billing.plans.${offer.plan}.${offer.trial ? 'trialTerms' : 'terms'}`, {
              price: offer.price,
            })}
          </Text>
        )}
        <LegalLinks color="text">
          <TextLink
            label={t(restore.isPending ? 'billing.restoring' : 'billing.restore')}
            isDisabled={restore.isPending || purchase.isPending}
            onPress={startRestore}
          />
        </LegalLinks>
      </View>
    </>
  );

  return (
    <PaywallFrame feature={feature} footer={footer}>
      <OfferList query={offers} selectedOffer={offer} onSelect={setSelectedId} />
    </PaywallFrame>
  );
}
