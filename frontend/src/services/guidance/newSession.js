import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { randomUUID } from 'expo-crypto';
import i18n from '../../i18n/i18n';
import { selectIsSignedIn } from '../../store/session';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { isSubscriptionActive, ME_KEY } from '../currentUser';
import { getMeetingPlace } from './meetingPlace';

function getDayPart(hour) {
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function createRecordingSession({ queryClient }) {
  return {
    id: randomUUID(),
    kind: 'recording',
    title: i18n.t(`recording.defaultTitle.${getDayPart(new Date().getHours())}`),
    routeId: null,
    routeVersion: null,
    driveId: null,
    entry: null,
    meetingPlace: null,
    isOrganizer: false,
    isSharing: false,
    isRecording: true,
    isMuted: false,
    // Checked once, so that a subscription which expires on the road holds until End.
    isSubscriber: isSubscriptionActive(queryClient.getQueryData(ME_KEY)),
    startedAtMs: Date.now(),
    timeZone: getDeviceTimeZone(),
  };
}

/** The route of a drive that has ended or was cancelled is driven as a solo run. */
export function createNavigationSession(
  services,
  { route, drive, entry = null, isSharing, isRecording },
) {
  const isGroupDrive = Boolean(drive) && isDriveActive(drive);
  return {
    ...createRecordingSession(services),
    kind: 'navigation',
    title: drive?.title ?? route.title,
    routeId: route.id,
    routeVersion: route.version,
    driveId: isGroupDrive ? drive.id : null,
    entry,
    meetingPlace: isGroupDrive ? getMeetingPlace(drive, route) : null,
    isOrganizer: isGroupDrive && drive.isOrganizer,
    isSharing: isGroupDrive && Boolean(isSharing),
    isRecording: Boolean(isRecording) && selectIsSignedIn(services.store.getState()),
  };
}
