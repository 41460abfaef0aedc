import { DRIVE_PERIODS } from '@cavalcade/core/schemas/drive';
import { formatTotalDistance } from '@cavalcade/core/text/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useUnits } from '../../hooks/useUnits';
import { useApprovals } from '../../queries/approvals';
import { useMe } from '../../queries/me';
import { selectIsSignedIn } from '../../store/session';
import PageTitle from '../layout/PageTitle';
import SyncNotice from '../layout/SyncNotice';
import OutdatedPacksNotice from '../offline/OutdatedPacksNotice';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import SegmentPicker from '../ui/SegmentPicker';
import StatRow from '../ui/StatRow';

const UNKNOWN_VALUE = '–';

function getGreetingKey(hour) {
  if (hour < 12) return 'drives.list.morning';
  return hour < 18 ? 'drives.list.afternoon' : 'drives.list.evening';
}

function AccountSummary({ upcomingCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { data: user } = useMe();
  const approvalsQuery = useApprovals();
  useRefetchOnFocus(approvalsQuery);
  const requestCount = approvalsQuery.data?.requests.length;
  const driven = user && formatTotalDistance(user.totalDistanceM, units);
  const streak = user && t('drives.list.dayCount', { count: user.streakDays });
  return (
    <>
      <StatRow
        stats={[
          { label: t('drives.list.upcoming'), value: upcomingCount ?? UNKNOWN_VALUE },
          { label: t('drives.list.driven'), value: driven ?? UNKNOWN_VALUE },
          { label: t('drives.list.streak'), value: streak ?? UNKNOWN_VALUE },
        ]}
      />
      {requestCount > 0 && (
        <Notice
          icon="account-question-outline"
          message={t('drives.list.requests', { count: requestCount })}
          action={{
            label: t('drives.list.reviewRequests'),
            onPress: () => navigation.navigate('Privacy'),
          }}
        />
      )}
    </>
  );
}

export default function DriveListHeader({ hasContent, upcomingCount, period, onChangePeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <>
      <PageTitle
        overline={t(getGreetingKey(new Date().getHours()))}
        title={t('drives.list.title')}
        actions={
          <IconButton
            icon="link-variant"
            label={t('drives.list.joinByLink')}
            onPress={() => navigation.navigate('JoinDrive')}
          />
        }
      />
      {isSignedIn ? (
        <AccountSummary upcomingCount={upcomingCount} />
      ) : (
        <Notice
          tone="neutral"
          icon="account-outline"
          title={t('drives.list.guestTitle')}
          message={t('drives.list.guestMessage')}
          action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <SyncNotice hasContent={hasContent} />
      <OutdatedPacksNotice />
      <SegmentPicker
        label={t('drives.list.title')}
        options={DRIVE_PERIODS.map((value) => ({ value, label: t(`drives.list.${value}`) }))}
        value={period}
        onChange={onChangePeriod}
      />
    </>
  );
}
