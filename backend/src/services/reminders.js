import { getRemindAt } from '@cavalcade/core/reminder/reminderTime';
import {
  deleteDriveReminder,
  deleteEventReminder,
  selectReminders,
  updateReminderTime,
  upsertDriveReminder,
  upsertEventReminder,
} from '../db/reminders.js';
import { HttpError } from '../errors.js';
import { assertDriveActive, lockAttendedDrive, requireAttendee } from './driveAccess.js';
import { requireEvent } from './events.js';
import { createLastPage } from './pagination.js';

function computeTiming(context, target, leadS) {
  const remindAt = getRemindAt(target, leadS, context.getNow().getTime());
  if (!remindAt) {
    throw new HttpError(409, 'reminderTooLate', 'startsAt must be more than an hour from now');
  }
  return { leadS, remindAt, startsAt: target.startsAt };
}

/**
 * Recomputes `remindAt` if the start has changed. It happens on a read because that is when a phone
 * learns of the change, and the new time must still be ahead then.
 */
async function refreshReminder(context, { scheduledStartsAt, ...reminder }) {
  if (scheduledStartsAt.getTime() === reminder.startsAt.getTime()) return reminder;
  const remindAt = getRemindAt(reminder, reminder.leadS, context.getNow().getTime());
  await updateReminderTime(context.database, { ...reminder, remindAt });
  return { ...reminder, remindAt };
}

export async function listReminders(context, actor) {
  const items = [];
  for (const reminder of await selectReminders(context.database, actor, context.getNow())) {
    items.push(await refreshReminder(context, reminder));
  }
  return createLastPage(items);
}

export async function setEventReminder(context, { userId }, eventId, { leadS }) {
  const event = await requireEvent(context, eventId);
  if (event.isCancelled) throw new HttpError(410, 'eventCancelled', 'The event is cancelled');
  const fields = { userId, eventId, ...computeTiming(context, event, leadS) };
  return { ...(await upsertEventReminder(context.database, fields)), eventId };
}

export async function setDriveReminder(context, actor, driveId, { leadS }) {
  const { drive, attendee } = await lockAttendedDrive(context, actor, driveId);
  assertDriveActive(drive);
  const fields = { attendanceId: attendee.id, ...computeTiming(context, drive, leadS) };
  return { ...(await upsertDriveReminder(context.database, fields)), driveId };
}

export function removeEventReminder(context, { userId }, eventId) {
  return deleteEventReminder(context.database, userId, eventId);
}

export async function removeDriveReminder(context, actor, driveId) {
  const { attendee } = await requireAttendee(context, actor, driveId);
  await deleteDriveReminder(context.database, attendee.id);
}
