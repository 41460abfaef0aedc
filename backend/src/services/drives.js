import { getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { driveSchema } from '@cavalcade/core/schemas/drive';
import { insertAttendance } from '../db/attendances.js';
import {
  insertDrive,
  selectPastDrives,
  selectUpcomingDrives,
  updateDriveRow,
} from '../db/drives.js';
import { lockOwnedRoute } from '../db/routes.js';
import { HttpError } from '../errors.js';
import { publishEvent } from './domainEvents.js';
import { assertDriveActive, lockOrganizedDrive, requireAttendee } from './driveAccess.js';
import { buildDriveReplies, buildDriveReply, loadDriveReply } from './driveReplies.js';
import { loadPage } from './pagination.js';
import { loadRoute } from './routes.js';
import { createShareToken } from './shareLinks.js';

const sortKeySchema = driveSchema.pick({ startsAt: true, id: true });

function getSchedule(drive) {
  return { startsAt: new Date(drive.startsAt), timeZone: getTimeZone(getMeetingPoint(drive)) };
}

// The code names the route, because the copy of a past drive can refer to a deleted one.
async function requireDriveRoute(context, actor, routeId) {
  const route = await lockOwnedRoute(context.database, routeId, actor.userId);
  if (route) return route;
  throw new HttpError(404, 'routeUnavailable', 'routeId is not a saved route of the caller');
}

export async function getDrive(context, actor, driveId) {
  const { drive } = await requireAttendee(context, actor, driveId);
  return buildDriveReply(context, actor, drive);
}

/** What the holder of the link to `drive` gets. `actor` is null when signed out. */
export async function getSharedDrive(context, actor, drive) {
  return {
    drive: await buildDriveReply(context, actor, drive),
    route: await loadRoute(context, drive.routeId, drive.routeVersion),
  };
}

export async function listDrives(context, actor, query) {
  const selectDrives = query.period === 'upcoming' ? selectUpcomingDrives : selectPastDrives;
  const { items, nextCursor } = await loadPage(query, sortKeySchema, (page) =>
    selectDrives(context.database, actor, { ...page, now: context.getNow() }),
  );
  return { items: await buildDriveReplies(context, actor, items), nextCursor };
}

export function createDrive(context, actor, input) {
  const { database } = context;
  return database.runTransaction(async () => {
    const route = await requireDriveRoute(context, actor, input.routeId);
    const drive = await insertDrive(database, {
      ...input,
      ...getSchedule(input),
      organizerId: actor.userId,
      routeVersion: route.version,
      shareToken: createShareToken(),
      lastActivityAt: context.getNow(),
    });
    if (!drive) throw new HttpError(409, 'driveExists', `The drive id ${input.id} is already used`);
    await insertAttendance(database, drive.id, actor, 'going');
    return loadDriveReply(context, actor, drive.id);
  });
}

export async function updateDrive(context, actor, driveId, changes) {
  const { drive } = await lockOrganizedDrive(context, actor, driveId);
  assertDriveActive(drive);
  const updatedDrive = { ...drive, ...changes };
  const route = await requireDriveRoute(context, actor, updatedDrive.routeId);
  if (drive.status === 'live' && route.id !== drive.routeId) {
    const message = 'routeId cannot change while the drive is live; edit the route instead';
    throw new HttpError(409, 'driveLive', message);
  }
  await updateDriveRow(context.database, {
    ...updatedDrive,
    ...getSchedule(updatedDrive),
    routeVersion: route.version,
  });
  publishEvent(context, 'driveUpdated', { driveId });
  return loadDriveReply(context, actor, driveId);
}
