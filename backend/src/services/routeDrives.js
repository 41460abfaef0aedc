import { selectAttendedRouteDrive, selectRouteDrives } from '../db/drives.js';

/**
 * Whether `actor` attends a drive that has used `version` (default: the latest) of the route.
 * Versions from before the drive was created, or after it ended, stay private to the owner.
 */
export async function isAttendingRoute(context, actor, routeId, version) {
  return (await selectAttendedRouteDrive(context.database, actor, routeId, version)) !== null;
}

/** `{ id, title, status, startsAt, timeZone }` of every drive on the route `routeId`. */
export function listRouteDrives(context, routeId) {
  return selectRouteDrives(context.database, routeId);
}
