import { MIN_RECORDING_DISTANCE_M } from '@cavalcade/core/recording/track';
import i18n from '../../i18n/i18n';
import { ME_KEY } from '../currentUser';
import { getDriveWriteScope } from '../driveCache';
import { recordingKeys } from '../recordingCache';

export function hasRecording({ session, track }) {
  return session.isRecording && track.distanceM >= MIN_RECORDING_DISTANCE_M;
}

/** Queues the recording of `snapshot`, if it has one. Its id is the session's, so it is stored once. */
export async function queueRecordingUpload({ writeQueue }, snapshot) {
  if (!hasRecording(snapshot)) return;
  const { session, track } = snapshot;
  await writeQueue.queueWrite({
    method: 'POST',
    path: '/recordings',
    body: {
      id: session.id,
      driveId: session.driveId,
      title: session.title,
      track: track.geometry,
      startedAt: new Date(track.startedAtMs).toISOString(),
      endedAt: new Date(track.endedAtMs).toISOString(),
      movingDurationS: Math.round(track.movingDurationS),
      timeZone: session.timeZone,
      isSimulated: snapshot.isSimulated,
    },
    label: i18n.t('recording.writes.upload', { title: session.title }),
    invalidates: [recordingKeys.list, recordingKeys.getDetail(session.id), ME_KEY],
  });
}

/** Queues the request that starts or ends the drive of `session` for everyone. */
export function queueDriveAction({ writeQueue }, { driveId, title }, action) {
  return writeQueue.queueWrite({
    method: 'POST',
    path: `/drives/${driveId}/${action}`,
    label: i18n.t(`guidance.writes.${action}`, { title }),
    ...getDriveWriteScope(driveId),
  });
}
