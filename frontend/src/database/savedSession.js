import { getAccountPath, readJson, writeJson } from './accountFiles';
import { deleteDirectory } from './fileSystem';

// The route is large and is written once for each version. The snapshot names its version, so the
// two files agree even if the app is killed between their writes.
function getRoutePath(accountId, version) {
  return getAccountPath(accountId, `guidance/route-${version}.json`);
}

function getSnapshotPath(accountId) {
  return getAccountPath(accountId, 'guidance/snapshot.json');
}

export function saveSessionRoute(accountId, route) {
  return writeJson(getRoutePath(accountId, route.version), route);
}

export function saveSessionSnapshot(accountId, snapshot) {
  return writeJson(getSnapshotPath(accountId), snapshot);
}

/** The `{ snapshot, route }` of an unfinished session, or null. A recording has no route. */
export async function loadSavedSession(accountId) {
  const snapshot = await readJson(getSnapshotPath(accountId));
  if (!snapshot) return null;
  const { routeVersion } = snapshot.session;
  return {
    snapshot,
    route: routeVersion && (await readJson(getRoutePath(accountId, routeVersion))),
  };
}

export function deleteSavedSession(accountId) {
  return deleteDirectory(getAccountPath(accountId, 'guidance'));
}
