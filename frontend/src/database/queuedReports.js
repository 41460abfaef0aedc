import { getAccountPath, readJson, writeJson } from './accountFiles';

function getPath(accountId, scopeId) {
  return getAccountPath(accountId, `reports/${scopeId}.json`);
}

/** The `{ reports, lastTapAtMs }` stored for the drive or solo route `scopeId`, or null. */
export function loadReportQueue(accountId, scopeId) {
  return readJson(getPath(accountId, scopeId));
}

export function saveReportQueue(accountId, scopeId, queue) {
  return writeJson(getPath(accountId, scopeId), queue);
}
