import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import LegalLinks from '../components/account/LegalLinks';
import Checkout from '../components/billing/Checkout';
import PaywallFrame from '../components/billing/PaywallFrame';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useMe } from '../queries/me';
import { isSubscriptionActive } from '../services/currentUser';
import { selectIsSignedIn } from '../store/session';

/** Returns to the previous screen once the account has Plus, however and wherever it was bought. */
function useReturnWhenSubscribed(navigation) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { data: user, isFetchedAfterMount, refetch } = useMe();
  // The cached user can be out of date: a refunded subscriber arrives here after a 402.
  const isSubscribed = isFetchedAfterMount && isSubscriptionActive(user);

  useEffect(() => {
    if (isSignedIn) refetch();
  }, [isSignedIn, refetch]);

  useEffect(() => {
    if (!isSubscribed) return;
    notificationAsync(NotificationFeedbackType.Success);
    showToast(t('billing.status.subscribed'));
    navigation.goBack();
  }, [isSubscribed, navigation, showToast, t]);
}

function SignInInvitation({ feature, navigation }) {
  const { t } = useTranslation();
  return (
    <PaywallFrame
      feature={feature}
      footer={
        <>
          <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
          <LegalLinks />
        </>
      }
    >
      <Notice
        icon="account-key-outline"
        title={t('accountRequired')}
        message={t('billing.signInMessage')}
      />
    </PaywallFrame>
  );
}

function PhoneInstructions({ feature }) {
  const { t } = useTranslation();
  const { showError, showToast } = useOverlays();
  const me = useMe();

  async function checkSubscription() {
    const { data: user, error } = await me.refetch();
    if (error) showError(error);
    else if (!isSubscriptionActive(user)) showToast(t('billing.web.notYet'));
  }

  return (
    <PaywallFrame
      feature={feature}
      footer={
        <>
          <Button
            label={t('billing.web.check')}
            isLoading={me.isFetching}
            onPress={checkSubscription}
          />
          <LegalLinks />
        </>
      }
    >
      <Notice icon="cellphone" title={t('billing.web.title')} message={t('billing.web.message')} />
    </PaywallFrame>
  );
}

export default function PaywallScreen({ navigation, route }) {
  const { billing } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const feature = route.params?.feature;
  useReturnWhenSubscribed(navigation);

  if (!isSignedIn) return <SignInInvitation feature={feature} navigation={navigation} />;
  if (!billing.store) return <PhoneInstructions feature={feature} />;
  return <Checkout feature={feature} />;
}
