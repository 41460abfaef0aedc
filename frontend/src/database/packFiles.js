import { getAccountPath, readJson, writeJson } from './accountFiles';
import { deleteDirectory, readBytes, writeFile } from './fileSystem';

function getListPath(accountId) {
  return getAccountPath(accountId, 'packs/list.json');
}

// With a directory for each route, deleting a pack also removes what an interrupted write left.
function getDirectoryPath(accountId, routeId) {
  return getAccountPath(accountId, `packs/${routeId}`);
}

function getFilePath(accountId, routeId) {
  return `${getDirectoryPath(accountId, routeId)}/pack.bin`;
}

export async function loadPackList(accountId) {
  // Packs can be downloaded again, so an unreadable list must not keep the app from starting.
  return (await readJson(getListPath(accountId)).catch(() => null)) ?? [];
}

export function savePackList(accountId, packs) {
  return writeJson(getListPath(accountId), packs);
}

export function readPackFile(accountId, routeId) {
  return readBytes(getFilePath(accountId, routeId));
}

export function writePackFile(accountId, routeId, bytes) {
  return writeFile(getFilePath(accountId, routeId), bytes);
}

export function deletePackFile(accountId, routeId) {
  return deleteDirectory(getDirectoryPath(accountId, routeId));
}
