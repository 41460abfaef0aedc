import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AttendeeRow from '../components/drive/AttendeeRow';
import DriveGate from '../components/drive/DriveGate';
import DriveStatusNotice from '../components/drive/DriveStatusNotice';
import AppHeader from '../components/layout/AppHeader';
import ListScreen from '../components/layout/ListScreen';
import SyncNotice from '../components/layout/SyncNotice';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Notice from '../components/ui/Notice';
import { useAttendees } from '../queries/attendance';
import { formatAttendanceCounts } from '../utils/driveDisplay';

function AttendeeList({ drive, driveQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAttendees(drive.id);
  const openInvite = () => navigation.navigate('DriveInvite', { driveId: drive.id });
  return (
    <ListScreen
      header={
        <AppHeader
          title={t('drives.attendees.title')}
          subtitle={formatAttendanceCounts(drive).join(' · ')}
        />
      }
      footer={
        isDriveActive(drive) && (
          <Button
            icon="account-plus-outline"
            label={t('drives.invite.title')}
            onPress={openInvite}
          />
        )
      }
      query={query}
      onRefresh={() => Promise.all([query.refetch(), driveQuery.refetch()])}
      initialNumToRender={12}
      listHeader={
        <>
          <SyncNotice />
          <DriveStatusNotice drive={drive} />
          <Notice
            tone="neutral"
            icon="shield-account-outline"
            message={t(
              drive.isOrganizer
                ? 'drives.attendees.organizerFootnote'
                : 'drives.attendees.footnote',
            )}
          />
        </>
      }
      renderItem={({ item }) => (
        <Card isPadded={false}>
          <AttendeeRow drive={drive} attendee={item} />
        </Card>
      )}
    />
  );
}

export default function AttendeesScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <DriveGate driveId={params.driveId} title={t('drives.attendees.title')}>
      {(drive, driveQuery) => <AttendeeList drive={drive} driveQuery={driveQuery} />}
    </DriveGate>
  );
}
