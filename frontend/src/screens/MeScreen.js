import { formatVehicleName } from '@cavalcade/core/schemas/vehicle';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AccountHeader from '../components/account/AccountHeader';
import DrivingTotals from '../components/account/DrivingTotals';
import LegalLinks from '../components/account/LegalLinks';
import MenuRow from '../components/account/MenuRow';
import SignOutRow from '../components/account/SignOutRow';
import Screen from '../components/layout/Screen';
import SignInPlaceholder from '../components/layout/SignInPlaceholder';
import SyncNotice from '../components/layout/SyncNotice';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';
import { useIsSubscriber, useMe } from '../queries/me';
import { useVehicles } from '../queries/vehicles';
import { selectIsSignedIn } from '../store/session';

function AccountMenu() {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const { data: vehicles = [] } = useVehicles();
  const garageSummary =
    vehicles.length > 0 &&
    t('garage.summary', { name: formatVehicleName(vehicles[0]), count: vehicles.length - 1 });
  return (
    <RowGroup>
      <MenuRow screenName="Garage" icon="garage-variant" subtitle={garageSummary} />
      <MenuRow screenName="MyReviews" icon="star-outline" />
      <MenuRow screenName="Downloads" icon="tray-arrow-down" />
      <MenuRow
        screenName="Subscription"
        icon="crown-outline"
        subtitle={isSubscriber && t('billing.name')}
      />
    </RowGroup>
  );
}

export default function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const me = useMe();

  return (
    <Screen
      coverHeader={<AccountHeader user={me.data} isGuest={!isSignedIn} />}
      onRefresh={isSignedIn ? me.refetch : undefined}
    >
      <SyncNotice />
      {isSignedIn ? (
        <>
          <QueryState query={me} skeletonHeights={[72, 92]}>
            {(user) => <DrivingTotals user={user} />}
          </QueryState>
          <AccountMenu />
        </>
      ) : (
        <SignInPlaceholder
          title={t('account.me.guestTitle')}
          message={t('account.me.guestMessage')}
        />
      )}
      <Section title={t('account.me.settings')}>
        <RowGroup>
          <MenuRow screenName="DrivingSettings" icon="navigation-variant-outline" />
          <MenuRow screenName="Privacy" icon="shield-lock-outline" />
          <MenuRow screenName="Credits" icon="information-outline" />
        </RowGroup>
      </Section>
      {isSignedIn && (
        <Section title={t('account.me.account')}>
          <RowGroup>
            <SignOutRow />
            <Row
              icon="trash-can-outline"
              title={t('account.deletion.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
      )}
      <LegalLinks />
    </Screen>
  );
}
