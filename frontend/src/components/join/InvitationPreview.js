import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { useJoinDrive } from '../../queries/invitations';
import DriveHeader from '../drive/DriveHeader';
import DriveItinerary from '../drive/DriveItinerary';
import DriveSummary from '../drive/DriveSummary';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import JoinFields from './JoinFields';

function getJoinRefusal(drive) {
  if (drive.status === 'ended') return { code: 'driveEnded', icon: 'flag-checkered' };
  return drive.isClosed ? { code: 'driveClosed', icon: 'lock-outline' } : null;
}

/** A drive as the holder of its link sees it, with Join unless it has ended or is closed. */
export default function InvitationPreview({ invitation, onRefresh }) {
  const { t } = useTranslation();
  const [preferences] = usePreferences();
  const joinDrive = useJoinDrive(invitation);
  const [values, setValues] = useState({
    rsvp: 'going',
    vehicleId: null,
    guestName: '',
    isNameVisible: preferences.isNameVisibleByDefault,
  });
  const { drive, route } = invitation;
  const refusal = getJoinRefusal(drive);

  const footer = (
    <>
      <ErrorNotice error={joinDrive.error} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('drives.join.disclosure')}
      </Text>
      <Button
        label={t('drives.join.submit')}
        isLoading={joinDrive.isPending}
        onPress={() => joinDrive.mutate(values)}
      />
    </>
  );

  return (
    <Screen
      coverHeader={
        <DriveHeader drive={drive} route={route} subtitle={!refusal && t('drives.join.invited')} />
      }
      footer={!refusal && footer}
      onRefresh={onRefresh}
    >
      {refusal && (
        <Notice
          icon={refusal.icon}
          title={t(`drives.unavailable.${refusal.code}.title`)}
          message={t(`drives.unavailable.${refusal.code}.message`)}
        />
      )}
      <DriveSummary drive={drive} />
      {!refusal && (
        <JoinFields values={values} onChange={(changes) => setValues({ ...values, ...changes })} />
      )}
      <DriveItinerary drive={drive} routeQuery={{ data: route }} />
    </Screen>
  );
}
