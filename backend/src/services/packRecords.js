import { deletePackRecords, selectPackRecords, upsertPackRecord } from '../db/packs.js';
import { computeSha256 } from '../hashing.js';
import { canReadRoute } from './routeAccess.js';

/** An edit that `actor` may not read, such as one made after the drive ended, changes nothing. */
async function describeRecord(context, actor, record) {
  const { routeId, routeVersion, latestVersion, status } = record;
  if (!(await canReadRoute(context, actor, routeId, latestVersion))) {
    return { ...record, latestVersion: routeVersion };
  }
  const isStale = status === 'ready' && routeVersion < latestVersion;
  return { ...record, status: isStale ? 'stale' : status };
}

/** The pack records of the device that is signed in with `token`. */
export async function listPackRecords(context, actor, token) {
  const records = [];
  for (const record of await selectPackRecords(context.database, computeSha256(token))) {
    records.push(await describeRecord(context, actor, record));
  }
  return records;
}

/** Replaces that device's records. Those of deleted routes and of others' routes are left out. */
export async function replacePackRecords(context, actor, token, records) {
  const tokenHash = computeSha256(token);
  await deletePackRecords(context.database, tokenHash);
  for (const record of records) {
    if (await canReadRoute(context, actor, record.routeId, record.routeVersion)) {
      await upsertPackRecord(context.database, tokenHash, record);
    }
  }
}
