import { isGroupLeader } from '@cavalcade/core/group/regroup';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import {
  deleteObsoleteParticipantStates,
  deleteRegroup,
  selectParticipantStates,
  selectRegroup,
  upsertParticipantStates,
  upsertRegroup,
} from '../db/liveDrives.js';
import { selectRouteVersion } from '../db/routes.js';
import { HttpError } from '../errors.js';
import { findDrive, listAttendees } from './driveAccess.js';
import { publishEvent } from './domainEvents.js';
import { listReports, saveReport } from './reports.js';

/** Everything that a room holds of the drive `driveId`, or null if the drive was deleted. */
export async function loadLiveDrive(context, driveId) {
  const drive = await findDrive(context, driveId);
  if (!drive) return null;
  const regroup = await selectRegroup(context.database, driveId);
  return {
    drive: { ...drive, regroupStopId: regroup?.stopId ?? null },
    attendees: await listAttendees(context, driveId),
    states: await selectParticipantStates(context.database, driveId),
    reports: await listReports(context, { routeId: drive.routeId, driveId }),
  };
}

export function assertDriveLive(drive) {
  if (drive.status !== 'live') {
    throw new HttpError(409, 'driveNotLive', `The drive must be live, but it is ${drive.status}`);
  }
}

export function createDriveReport(context, actor, drive, input) {
  assertDriveLive(drive);
  return saveReport(context, actor, { routeId: drive.routeId, driveId: drive.id }, input);
}

async function assertStopExists(context, drive, stopId) {
  const route = await selectRouteVersion(context.database, drive.routeId, drive.routeVersion);
  if (!getAnnouncedStops(route.stops).some((stop) => stop.id === stopId)) {
    const message = `stopId ${stopId} is not a stop of route version ${drive.routeVersion}`;
    throw new HttpError(409, 'unknownRegroupStop', message);
  }
}

/** Asks the group to wait at `stopId`, or ends the regroup if `stopId` is null. */
export async function setRegroupStop(context, attendee, drive, stopId) {
  assertDriveLive(drive);
  if (!isGroupLeader(attendee)) {
    throw new HttpError(403, 'leaderRequired', 'Only the organizer, lead or sweep can regroup');
  }
  if (stopId === null) {
    await deleteRegroup(context.database, drive.id);
  } else {
    await assertStopExists(context, drive, stopId);
    await upsertRegroup(context.database, drive.id, stopId);
  }
  publishEvent(context, 'driveUpdated', { driveId: drive.id });
}

export function saveParticipantStates(context, driveId, states) {
  return upsertParticipantStates(context.database, driveId, states);
}

/** Deletes the positions of finished drives and removed attendees; only of `driveId` if given. */
export function deleteObsoletePositions(context, driveId = null) {
  return deleteObsoleteParticipantStates(context.database, driveId);
}
