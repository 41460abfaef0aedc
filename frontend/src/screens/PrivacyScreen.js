import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import SignInPlaceholder from '../components/layout/SignInPlaceholder';
import SyncNotice from '../components/layout/SyncNotice';
import ApprovedList from '../components/privacy/ApprovedList';
import QueryState from '../components/ui/QueryState';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';
import SwitchRow from '../components/ui/SwitchRow';
import { usePreferences } from '../hooks/usePreferences';
import { useApprovals } from '../queries/approvals';
import { selectIsSignedIn } from '../store/session';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [preferences, updatePreferences] = usePreferences();
  const approvalsQuery = useApprovals();
  return (
    <Screen
      header={<AppHeader title={t('drives.privacy.title')} />}
      onRefresh={isSignedIn ? approvalsQuery.refetch : undefined}
    >
      <SyncNotice />
      <Section title={t('drives.privacy.defaults')} footnote={t('drives.privacy.defaultsFootnote')}>
        <RowGroup>
          <SwitchRow
            icon="access-point"
            title={t('drives.privacy.sharing')}
            subtitle={t('drives.privacy.sharingHint')}
            value={preferences.isSharingByDefault}
            onChange={(isSharingByDefault) => updatePreferences({ isSharingByDefault })}
          />
          <SwitchRow
            icon="account-eye-outline"
            title={t('drives.privacy.name')}
            subtitle={t('drives.privacy.nameHint')}
            value={preferences.isNameVisibleByDefault}
            onChange={(isNameVisibleByDefault) => updatePreferences({ isNameVisibleByDefault })}
          />
        </RowGroup>
      </Section>
      {isSignedIn ? (
        <QueryState query={approvalsQuery}>
          {(approvals) => <ApprovedList {...approvals} />}
        </QueryState>
      ) : (
        <SignInPlaceholder
          title={t('drives.privacy.signInTitle')}
          message={t('drives.privacy.signInMessage')}
        />
      )}
    </Screen>
  );
}
