import { selectAttendedRouteDrive } from '../db/drives.js';
import { selectOwnedRoute } from '../db/routes.js';

/**
 * Whether `actor` attends a drive that has used `version` (default: the latest) of the route.
 * Versions from before the drive was created, or after it ended, stay private to the owner.
 */
export async function isAttendingRoute(context, actor, routeId, version) {
  return (await selectAttendedRouteDrive(context.database, actor, routeId, version)) !== null;
}

/** Whether `actor` owns the route or may read its `version` as an attendee. */
export async function canReadRoute(context, actor, routeId, version) {
  if (await selectOwnedRoute(context.database, routeId, actor.userId)) return true;
  return isAttendingRoute(context, actor, routeId, version);
}
