import { getAccountPath, readJson, writeJson } from './accountFiles';

function getPath(accountId) {
  return getAccountPath(accountId, 'queued-reports.json');
}

/** The `{ reports, lastTapAtMs }` stored for the drive or solo route `scopeId`, or null. */
export async function loadReportQueue(accountId, scopeId) {
  const stored = await readJson(getPath(accountId));
  return stored?.scopeId === scopeId ? stored : null;
}

export function saveReportQueue(accountId, scopeId, queue) {
  return writeJson(getPath(accountId), { scopeId, ...queue });
}
