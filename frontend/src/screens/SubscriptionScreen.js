import { FREE_AI_PLANS_PER_DAY, FREE_PREVIEW_COUNT } from '@cavalcade/core/schemas/account';
import { useTranslation } from 'react-i18next';
import PlusFeatureList from '../components/billing/PlusFeatureList';
import QuotaMeter from '../components/billing/QuotaMeter';
import SubscriptionSummary from '../components/billing/SubscriptionSummary';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import QueryState from '../components/ui/QueryState';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';
import { useSubscription } from '../queries/billing';
import { useIsSubscriber, useMe } from '../queries/me';
import { openSubscriptionManagement } from '../services/billing/storeLinks';

// The store is waiting for a payment, so buying again would bill twice.
const UNPAID_STATUSES = ['gracePeriod', 'onHold', 'pending'];

function FreeQuotas({ user }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <QuotaMeter
        title={t('billing.features.aiPlans')}
        note={t('billing.quota.aiPlans')}
        usedCount={user.aiPlansToday}
        limit={FREE_AI_PLANS_PER_DAY}
      />
      <QuotaMeter
        title={t('billing.features.previews')}
        note={t('billing.quota.previews')}
        usedCount={user.previewsUsed}
        limit={FREE_PREVIEW_COUNT}
      />
    </RowGroup>
  );
}

export default function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const isSubscriber = useIsSubscriber();
  const { data: subscription, refetch: refetchSubscription } = useSubscription();
  const isUnpaid = UNPAID_STATUSES.includes(subscription?.status);

  function renderAction() {
    if (!isSubscriber && !isUnpaid) {
      return (
        <Button
          label={t('billing.subscription.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      );
    }
    if (!subscription) return null;
    const { store } = subscription;
    return (
      <Button
        icon="open-in-new"
        label={t(`billing.subscription.manage.${store}`)}
        onPress={() => openSubscriptionManagement(store)}
      />
    );
  }

  return (
    <Screen
      header={<AppHeader title={t('billing.subscription.title')} />}
      footer={me.data && renderAction()}
      onRefresh={() => Promise.all([me.refetch(), refetchSubscription()])}
    >
      {isUnpaid && (
        <Notice
          icon="credit-card-clock-outline"
          message={t(`billing.subscription.${subscription.status}`)}
        />
      )}
      <QueryState query={me}>
        {(user) => (
          <>
            <SubscriptionSummary user={user} subscription={subscription} />
            {!isSubscriber && <FreeQuotas user={user} />}
            <Section
              title={t(
                isSubscriber ? 'billing.subscription.included' : 'billing.subscription.plusAdds',
              )}
            >
              <PlusFeatureList />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
