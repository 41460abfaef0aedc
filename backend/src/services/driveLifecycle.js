import { canMakeLive } from '@cavalcade/core/drive/lifecycle';
import { subHours } from 'date-fns/subHours';
import {
  endDrivesBefore,
  markDriveFinished,
  markDriveLive,
  replaceDrivesWithTombstones,
  resetEarlyDrives,
  updateDriveActivity,
} from '../db/driveLifecycle.js';
import { publishUserAttendance, saveAttendee } from './attendance.js';
import { publishEvent } from './domainEvents.js';
import { assertDriveActive, lockAttendedDrive, lockOrganizedDrive } from './driveAccess.js';
import { loadDriveReply } from './driveReplies.js';

const INACTIVITY_TIMEOUT_HOURS = 12;

function publishDriveUpdates(context, drives) {
  for (const drive of drives) publishEvent(context, 'driveUpdated', { driveId: drive.id });
}

/** A Start that is too early to make the drive live leaves it planned: that is a solo run. */
export async function startDrive(context, actor, driveId) {
  const { drive, attendee } = await lockAttendedDrive(context, actor, driveId);
  assertDriveActive(drive);
  const now = context.getNow();
  const becomesLive = canMakeLive(drive, {
    isOrganizer: attendee.isOrganizer,
    nowMs: now.getTime(),
  });
  if (becomesLive || drive.status === 'live') {
    await markDriveLive(context.database, driveId, now);
    if (attendee.rsvp !== 'going') await saveAttendee(context, { ...attendee, rsvp: 'going' });
  }
  if (becomesLive) publishDriveUpdates(context, [drive]);
  return loadDriveReply(context, actor, driveId);
}

/** Gives the drive its final `status`, ended or cancelled, for everyone. */
export async function finishDrive(context, actor, driveId, status) {
  const { drive } = await lockOrganizedDrive(context, actor, driveId);
  if (drive.status !== status) {
    assertDriveActive(drive);
    await markDriveFinished(context.database, driveId, status);
    publishDriveUpdates(context, [drive]);
  }
  return loadDriveReply(context, actor, driveId);
}

/** Restarts the drive's inactivity timeout. */
export function recordDriveActivity(context, driveId) {
  return updateDriveActivity(context.database, driveId, context.getNow());
}

/** A drive that was started ahead of its date returns to planned, so that its link keeps working. */
export async function endInactiveDrives(context) {
  const cutoffDate = subHours(context.getNow(), INACTIVITY_TIMEOUT_HOURS);
  publishDriveUpdates(context, await endDrivesBefore(context.database, cutoffDate));
  publishDriveUpdates(context, await resetEarlyDrives(context.database, cutoffDate));
}

/** Replaces the drives of `userId` with tombstones. Call it in the transaction that deletes the user. */
export async function cancelOrganizerDrives(context, userId) {
  publishDriveUpdates(context, await replaceDrivesWithTombstones(context.database, userId));
  await publishUserAttendance(context, userId);
}
