import { selectActorAttendee, selectAttendees } from '../db/attendances.js';
import { selectTombstone } from '../db/driveLifecycle.js';
import { lockDrive, selectDrive } from '../db/drives.js';
import { createNotFoundError, HttpError } from '../errors.js';

export function createCancelledError() {
  return new HttpError(410, 'driveCancelled', 'The drive is cancelled');
}

/** Throws a 410 unless `drive` is planned or live. */
export function assertDriveActive(drive) {
  if (drive.status === 'cancelled') throw createCancelledError();
  if (drive.status === 'ended') throw new HttpError(410, 'driveEnded', 'The drive has ended');
}

/** The drive with its route's summary, or null. Checks no access. */
export function findDrive(context, driveId) {
  return selectDrive(context.database, driveId);
}

/** The drive's current attendees, with names and user ids that must not reach a client. */
export async function listAttendees(context, driveId) {
  const attendees = await selectAttendees(context.database, driveId);
  return attendees.filter((attendee) => !attendee.isRemoved);
}

/** The attendee that `actor` is on the drive, or null. Throws a 403 if they were removed. */
export async function findAttendee(context, actor, driveId) {
  const attendee = await selectActorAttendee(context.database, driveId, actor);
  if (attendee?.isRemoved) {
    throw new HttpError(403, 'attendeeRemoved', 'The organizer removed the caller from the drive');
  }
  return attendee;
}

/** `{ drive, attendee }` for a current attendee of the drive, whatever its status. */
export async function requireAttendee(context, actor, driveId) {
  const attendee = await findAttendee(context, actor, driveId);
  const drive = attendee && (await findDrive(context, driveId));
  if (drive) return { drive, attendee };
  if (await selectTombstone(context.database, { driveId })) throw createCancelledError();
  throw createNotFoundError('The drive');
}

/** Like `requireAttendee`, and the result stays current until the caller's transaction ends. */
export async function lockAttendedDrive(context, actor, driveId) {
  await lockDrive(context.database, driveId);
  return requireAttendee(context, actor, driveId);
}

/** Like `lockAttendedDrive`, for the organizer only. */
export async function lockOrganizedDrive(context, actor, driveId) {
  const access = await lockAttendedDrive(context, actor, driveId);
  if (!access.attendee.isOrganizer) {
    throw new HttpError(403, 'organizerRequired', 'Only the organizer can change the drive');
  }
  return access;
}
