import { RSVP_STATES } from '@cavalcade/core/schemas/drive';
import { clearRoleOffer, selectAttendee, selectAttendees } from '../db/attendances.js';
import { updateDriveRow } from '../db/drives.js';
import { createNotFoundError, HttpError } from '../errors.js';
import { NO_ROLE, saveAttendee } from './attendance.js';
import { assertDriveActive, lockOrganizedDrive, requireAttendee } from './driveAccess.js';
import { resolveListLabel } from './labels.js';
import { createLastPage } from './pagination.js';

function toListItem(viewer, subject) {
  const isSelf = subject.id === viewer.id;
  return {
    id: subject.id,
    ...resolveListLabel(viewer, subject),
    rsvp: subject.rsvp,
    role: subject.role,
    offeredRole: viewer.isOrganizer || isSelf ? subject.offeredRole : null,
    isOrganizer: subject.isOrganizer,
    isSelf,
    isRemoved: subject.isRemoved,
  };
}

// Only visible fields decide the order: any other order could match a name to a marker.
function compareListItems(left, right) {
  return (
    right.isOrganizer - left.isOrganizer ||
    left.isRemoved - right.isRemoved ||
    RSVP_STATES.indexOf(left.rsvp) - RSVP_STATES.indexOf(right.rsvp) ||
    Boolean(right.role) - Boolean(left.role) ||
    left.anonymous - right.anonymous ||
    left.label.localeCompare(right.label) ||
    left.id.localeCompare(right.id)
  );
}

/** The attendee list as `actor` may see it. Only the organizer sees removed attendees. */
export async function getAttendeeList(context, actor, driveId) {
  const { attendee: viewer } = await requireAttendee(context, actor, driveId);
  const attendees = await selectAttendees(context.database, driveId);
  const items = attendees
    .filter((attendee) => viewer.isOrganizer || !attendee.isRemoved)
    .map((attendee) => toListItem(viewer, attendee));
  return createLastPage(items.sort(compareListItems));
}

async function removeAttendee(context, drive, attendee) {
  if (attendee.isOrganizer) {
    throw new HttpError(409, 'organizerMustAttend', 'The organizer cannot be removed');
  }
  // The removed person still has the link and could join again as a new guest.
  await updateDriveRow(context.database, { ...drive, isClosed: true });
  await saveAttendee(context, { ...attendee, ...NO_ROLE, isRemoved: true });
}

// A role identifies its holder on the map, so it applies only once that person accepts it.
async function offerRole(context, attendee, role) {
  if (role && role === attendee.role) return;
  await clearRoleOffer(context.database, attendee.driveId, role);
  const roleFields = attendee.isOrganizer ? { role } : { offeredRole: role };
  await saveAttendee(context, { ...attendee, ...NO_ROLE, ...roleFields });
}

/** Lets the organizer offer or take back a role, or remove or readmit an attendee. */
export async function updateAttendee(context, actor, { driveId, attendeeId }, change) {
  const { drive } = await lockOrganizedDrive(context, actor, driveId);
  assertDriveActive(drive);
  const attendee = await selectAttendee(context.database, driveId, { attendeeId });
  if (!attendee) throw createNotFoundError('The attendee');
  if ('offeredRole' in change) await offerRole(context, attendee, change.offeredRole);
  else if (change.isRemoved) await removeAttendee(context, drive, attendee);
  else await saveAttendee(context, { ...attendee, isRemoved: false });
}
