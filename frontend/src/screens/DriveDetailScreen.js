import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import CoverageSummary from '../components/conditions/CoverageSummary';
import WeatherSummary from '../components/conditions/WeatherSummary';
import AttendeePreview from '../components/drive/AttendeePreview';
import DriveDetailHeader from '../components/drive/DriveDetailHeader';
import DriveGate from '../components/drive/DriveGate';
import DriveItinerary from '../components/drive/DriveItinerary';
import DriveStatusNotice from '../components/drive/DriveStatusNotice';
import DriveSummary from '../components/drive/DriveSummary';
import OwnAttendance from '../components/drive/OwnAttendance';
import RoleOffer from '../components/drive/RoleOffer';
import RsvpPicker from '../components/drive/RsvpPicker';
import StartBar from '../components/drive/StartBar';
import Screen from '../components/layout/Screen';
import SyncNotice from '../components/layout/SyncNotice';
import PackNotice from '../components/offline/PackNotice';
import Button from '../components/ui/Button';
import Row from '../components/ui/Row';
import { useAttendees, useUpdateAttendance } from '../queries/attendance';
import { CONDITIONS_KEY } from '../queries/conditions';
import { useDriveRoute } from '../queries/drives';

function DriveDetail({ drive, driveQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const routeQuery = useDriveRoute(drive);
  const attendeesQuery = useAttendees(drive.id);
  const { mutate: updateAttendance } = useUpdateAttendance(drive);
  const route = routeQuery.data;
  const isActive = isDriveActive(drive);
  const openScreen = (screenName) => navigation.navigate(screenName, { driveId: drive.id });
  const openAttendees = () => openScreen('Attendees');
  const refetchQueries = () =>
    Promise.all([
      driveQuery.refetch(),
      routeQuery.refetch(),
      attendeesQuery.refetch(),
      queryClient.invalidateQueries({ queryKey: CONDITIONS_KEY }),
    ]);

  function renderFooter() {
    if (isActive) return <StartBar drive={drive} route={route} />;
    if (!drive.isOrganizer) return null;
    const duplicateDrive = () => navigation.navigate('DriveForm', { duplicateDriveId: drive.id });
    return (
      <Button icon="content-copy" label={t('drives.menu.duplicate')} onPress={duplicateDrive} />
    );
  }

  return (
    <Screen
      coverHeader={<DriveDetailHeader drive={drive} route={route} />}
      footer={renderFooter()}
      onRefresh={refetchQueries}
    >
      <SyncNotice />
      <DriveStatusNotice drive={drive} />
      {isActive && <RoleOffer drive={drive} />}
      {isActive && route && <PackNotice route={route} />}
      <DriveSummary drive={drive} onOpenAttendees={openAttendees}>
        {drive.status === 'live' && (
          <Row
            icon="car-multiple"
            title={t('drives.detail.group')}
            subtitle={t('drives.detail.groupHint')}
            onPress={() => openScreen('Group')}
          />
        )}
        {drive.status === 'planned' && drive.isOrganizer && (
          <Row
            icon="account-plus-outline"
            title={t('drives.detail.invite')}
            subtitle={t('drives.detail.inviteHint')}
            onPress={() => openScreen('DriveInvite')}
          />
        )}
      </DriveSummary>
      {isActive && route && <WeatherSummary route={route} drive={drive} />}
      {isActive && !drive.isOrganizer && (
        <RsvpPicker value={drive.attendance.rsvp} onChange={(rsvp) => updateAttendance({ rsvp })} />
      )}
      {isActive && route && <CoverageSummary route={route} />}
      <DriveItinerary drive={drive} routeQuery={routeQuery} />
      <AttendeePreview
        drive={drive}
        attendeesQuery={attendeesQuery}
        onOpenAttendees={openAttendees}
      />
      <OwnAttendance drive={drive} />
    </Screen>
  );
}

export default function DriveDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <DriveGate driveId={params.driveId} title={t('drives.drive')}>
      {(drive, driveQuery) => <DriveDetail drive={drive} driveQuery={driveQuery} />}
    </DriveGate>
  );
}
