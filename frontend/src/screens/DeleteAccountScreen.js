import { useTranslation } from 'react-i18next';
import RequestNotice from '../components/account/RequestNotice';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Text from '../components/ui/Text';
import { useOverlays } from '../context/OverlayContext';
import { useDeleteAccount } from '../queries/account';
import { useSubscription } from '../queries/billing';
import { useIsSubscriber } from '../queries/me';
import { openSubscriptionManagement } from '../services/billing/storeLinks';

const DELETED_DATA = [
  { name: 'drives', icon: 'steering' },
  { name: 'routes', icon: 'map-marker-path' },
  { name: 'garage', icon: 'garage-variant' },
  { name: 'profile', icon: 'account-outline' },
];

function BillingWarning() {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const { data: subscription } = useSubscription();
  if (!(subscription?.willRenew ?? isSubscriber)) return null;
  return (
    <Notice
      title={t('account.deletion.billingTitle')}
      message={t('account.deletion.billingMessage')}
      action={
        subscription && {
          label: t('account.deletion.billingAction'),
          onPress: () => openSubscriptionManagement(subscription.store),
        }
      }
    />
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useOverlays();
  const deleteAccount = useDeleteAccount({
    onDeleted: () => showToast(t('account.deletion.done')),
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen
      header={<AppHeader title={t('account.deletion.title')} />}
      footer={
        <>
          <RequestNotice mutation={deleteAccount} onRetry={deleteAccount.mutate} />
          <Button
            variant="destructive"
            label={t('account.deletion.submit')}
            isLoading={deleteAccount.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <BillingWarning />
      <Text color="textSecondary">{t('account.deletion.message')}</Text>
      <RowGroup>
        {DELETED_DATA.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
