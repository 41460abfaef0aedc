import {
  clearRole,
  deleteAttendance,
  insertAttendance,
  selectActiveDriveIds,
  updateAttendanceRow,
} from '../db/attendances.js';
import { lockDriveShared } from '../db/drives.js';
import { clearStoredGoingNames } from '../db/idempotencyKeys.js';
import { HttpError } from '../errors.js';
import { publishEvent } from './domainEvents.js';
import {
  assertDriveActive,
  createCancelledError,
  findAttendee,
  findDrive,
  lockAttendedDrive,
} from './driveAccess.js';
import { toAttendanceReply } from './driveReplies.js';
import { requireOwnedVehicle } from './vehicles.js';

export const NO_ROLE = { role: null, offeredRole: null };

/** Throws unless `drive` is open to new attendees or `attendee` has already joined it. */
export function assertJoinable(drive, attendee) {
  assertDriveActive(drive);
  if (drive.isClosed && !attendee) {
    throw new HttpError(403, 'driveClosed', 'The drive is closed to new attendees');
  }
}

/** Publishes `attendanceUpdated` for each active drive of `userId`, whose label has changed. */
export async function publishUserAttendance(context, userId) {
  for (const drive of await selectActiveDriveIds(context.database, userId)) {
    publishEvent(context, 'attendanceUpdated', { driveId: drive.id });
  }
}

/** Stores `attendee`. A role has one holder, so its previous holder loses it. */
export async function saveAttendee(context, attendee) {
  if (attendee.role) await clearRole(context.database, attendee.driveId, attendee.role);
  await updateAttendanceRow(context.database, attendee);
  publishEvent(context, 'attendanceUpdated', { driveId: attendee.driveId });
}

function getRoleChanges(attendee, { role, rsvp }) {
  if (role === null || rsvp === 'no') return NO_ROLE;
  if (role === undefined || role === attendee.role) return {};
  if (role !== attendee.offeredRole) {
    throw new HttpError(409, 'roleNotOffered', `The role ${role} is not offered to the caller`);
  }
  return { role, offeredRole: null };
}

async function mergeChanges(context, attendee, changes) {
  if (changes.vehicleId) await requireOwnedVehicle(context, attendee.userId, changes.vehicleId);
  return { ...attendee, ...changes, ...getRoleChanges(attendee, changes) };
}

async function applyChanges(context, attendee, changes) {
  const updatedAttendee = await mergeChanges(context, attendee, changes);
  await saveAttendee(context, updatedAttendee);
  return toAttendanceReply(updatedAttendee);
}

// No event is published: a live drive reads a new attendee when that attendee connects.
async function addAttendee(context, actor, driveId, input) {
  await insertAttendance(context.database, driveId, actor, input.rsvp);
  const attendee = await mergeChanges(context, await findAttendee(context, actor, driveId), input);
  await updateAttendanceRow(context.database, attendee);
  return toAttendanceReply(attendee);
}

/** Adds `actor`, who holds the drive's link, to the drive. Joining again updates the attendance. */
export async function joinDrive(context, actor, driveId, input) {
  if (actor.guestId && actor.driveId !== driveId) {
    throw new HttpError(403, 'accountRequired', 'The guest token belongs to another drive');
  }
  // A join writes only the caller's own attendance, and a whole club can join at once.
  await lockDriveShared(context.database, driveId);
  const drive = await findDrive(context, driveId);
  if (!drive) throw createCancelledError();
  const attendee = await findAttendee(context, actor, driveId);
  assertJoinable(drive, attendee);
  if (attendee) return applyChanges(context, attendee, input);
  return addAttendee(context, actor, driveId, input);
}

export async function updateAttendance(context, actor, driveId, changes) {
  const { drive, attendee } = await lockAttendedDrive(context, actor, driveId);
  // The attendee list outlives the drive, so name visibility can be changed at any time.
  const { isNameVisible, ...otherChanges } = changes;
  if (Object.keys(otherChanges).length > 0) assertDriveActive(drive);
  return applyChanges(context, attendee, changes);
}

export async function leaveDrive(context, actor, driveId) {
  const { attendee } = await lockAttendedDrive(context, actor, driveId);
  if (attendee.isOrganizer) {
    throw new HttpError(409, 'organizerMustAttend', 'The organizer cannot leave the drive');
  }
  // Without the attendance, a later account deletion could not find these replies.
  await clearStoredGoingNames(context.database, actor.userId);
  await deleteAttendance(context.database, attendee.id);
  publishEvent(context, 'attendanceUpdated', { driveId });
}
