import { attendanceSchema } from '@cavalcade/core/schemas/drive';
import { selectFeaturedAttendees, selectRsvpCounts } from '../db/attendances.js';
import { findDrive } from './driveAccess.js';
import { resolveListLabel } from './labels.js';
import { getShareUrl } from './shareLinks.js';

const MAX_GOING_NAME_COUNT = 3;
const NO_COUNTS = { going: 0, maybe: 0, no: 0 };

const PREVIEW_FIELDS = {
  isOrganizer: false,
  organizerId: null,
  organizerName: null,
  goingNames: [],
  attendance: null,
};

/** The fields of `attendee` that are sent to that attendee. */
export function toAttendanceReply(attendee) {
  return attendanceSchema.parse(attendee);
}

function isActor(attendee, actor) {
  if (actor.userId) return attendee.userId === actor.userId;
  return attendee.guestId === actor.guestId && attendee.driveId === actor.driveId;
}

function listGoingNames(viewer, attendees) {
  return attendees
    .filter((attendee) => attendee.rsvp === 'going')
    .map((attendee) => resolveListLabel(viewer, attendee))
    .filter(({ anonymous }) => !anonymous)
    .map(({ label }) => label)
    .sort()
    .slice(0, MAX_GOING_NAME_COUNT);
}

function getViewerFields(viewer, attendees) {
  return {
    isOrganizer: viewer.isOrganizer,
    organizerId: viewer.isOrganizer ? viewer.userId : null,
    organizerName: attendees.find((attendee) => attendee.isOrganizer).name,
    goingNames: listGoingNames(viewer, attendees),
    attendance: toAttendanceReply(viewer),
  };
}

/** `drives` as `actor` may see them. Someone who does not attend, or a null `actor`, gets previews. */
export async function buildDriveReplies(context, actor, drives) {
  const { database } = context;
  const driveIds = drives.map((drive) => drive.id);
  const countRows = await selectRsvpCounts(database, driveIds);
  const countsByDriveId = new Map(countRows.map(({ driveId, ...counts }) => [driveId, counts]));
  const featuredAttendees = actor
    ? await selectFeaturedAttendees(database, driveIds, actor, MAX_GOING_NAME_COUNT)
    : [];
  return drives.map(({ organizerId, ...drive }) => {
    const attendees = featuredAttendees.filter((attendee) => attendee.driveId === drive.id);
    const viewer = attendees.find((attendee) => isActor(attendee, actor));
    return {
      ...drive,
      shareUrl: getShareUrl(context.config, drive.shareToken),
      counts: countsByDriveId.get(drive.id) ?? NO_COUNTS,
      ...(viewer ? getViewerFields(viewer, attendees) : PREVIEW_FIELDS),
    };
  });
}

export async function buildDriveReply(context, actor, drive) {
  const [reply] = await buildDriveReplies(context, actor, [drive]);
  return reply;
}

/** The reply to a write: the drive `driveId` as it is now. */
export async function loadDriveReply(context, actor, driveId) {
  return buildDriveReply(context, actor, await findDrive(context, driveId));
}
