import { randomUUID } from 'node:crypto';
import { deleteAttendance, selectActorAttendee, transferAttendance } from '../db/attendances.js';
import { lockDrive } from '../db/drives.js';
import { deleteGuestSessions } from '../db/sessions.js';
import { assertJoinable } from './attendance.js';
import { publishEvent } from './domainEvents.js';
import { findAttendee } from './driveAccess.js';
import { createSession, findActor } from './sessions.js';

/** Issues a token for `drive` only. A caller who is already a guest keeps their guest id. */
export async function createGuestSession(context, actor, drive) {
  const guest = { guestId: actor?.guestId ?? randomUUID(), driveId: drive.id };
  assertJoinable(drive, await findAttendee(context, guest, drive.id));
  return { token: await createSession(context, guest), ...guest };
}

async function mergeGuest(context, guest, userId) {
  const { database } = context;
  const { driveId } = guest;
  await lockDrive(database, driveId);
  await deleteGuestSessions(database, guest);
  const guestAttendee = await selectActorAttendee(database, driveId, guest);
  if (!guestAttendee) return;
  const userAttendee = await selectActorAttendee(database, driveId, { userId });
  if (userAttendee) await deleteAttendance(database, guestAttendee.id);
  else await transferAttendance(database, guestAttendee.id, userId);
  publishEvent(context, 'attendanceUpdated', { driveId });
}

/**
 * Moves the attendance of each of `guestTokens` to `userId` and revokes those tokens. Where the
 * account already attends the drive, the account's attendance is kept.
 */
export function mergeGuestAttendance(context, { guestTokens, userId }) {
  return context.database.runTransaction(async () => {
    for (const token of guestTokens) {
      const actor = await findActor(context, token);
      if (actor?.guestId) await mergeGuest(context, actor, userId);
    }
  });
}
