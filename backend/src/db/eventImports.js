import { splitIntoBatches } from '../batches.js';

const UPSERT_BATCH_SIZE = 2000;

/** Makes a second import wait for the caller's transaction. Reads and reminders are not blocked. */
export async function lockEventImports(database) {
  await database.queryRows('LOCK TABLE events IN SHARE ROW EXCLUSIVE MODE');
}

/** The events that an import of `sources` and `seriesKeys` can update. */
export function selectRelatedEvents(database, sources, seriesKeys) {
  return database.queryRows(
    `SELECT id, source, uid, occurrence_date, series_key, title, starts_at, expires_at, time_zone,
       lat, lon, city, state, is_cancelled
     FROM events WHERE source = ANY ($1) OR series_key = ANY ($2)
     ORDER BY is_cancelled, starts_at`,
    [sources, seriesKeys],
  );
}

export async function upsertEvents(database, events) {
  for (const batch of splitIntoBatches(events, UPSERT_BATCH_SIZE)) {
    await database.queryRows(
      `INSERT INTO events (id, source, uid, occurrence_date, series_key, title, kind, starts_at,
         ends_at, expires_at, is_all_day, is_cancelled, lat, lon, time_zone, address, city, state,
         description, url, terms)
       SELECT id, source, uid, "occurrenceDate", "seriesKey", title, kind, "startsAt",
         "endsAt", "expiresAt", "isAllDay", "isCancelled", lat, lon, "timeZone", address, city, state,
         description, url, array_to_tsvector(terms)
       FROM json_to_recordset($1) AS event (
         id uuid, source text, uid text, "occurrenceDate" text, "seriesKey" text, title text,
         kind text, "startsAt" timestamptz, "endsAt" timestamptz, "expiresAt" timestamptz,
         "isAllDay" boolean, "isCancelled" boolean, lat float8, lon float8, "timeZone" text,
         address text, city text, state text, description text, url text, terms text[])
       ON CONFLICT (id) DO UPDATE SET
         source = excluded.source, uid = excluded.uid, occurrence_date = excluded.occurrence_date,
         series_key = excluded.series_key, title = excluded.title, kind = excluded.kind,
         starts_at = excluded.starts_at, ends_at = excluded.ends_at,
         expires_at = excluded.expires_at, is_all_day = excluded.is_all_day,
         is_cancelled = excluded.is_cancelled, lat = excluded.lat, lon = excluded.lon,
         time_zone = excluded.time_zone, address = excluded.address, city = excluded.city,
         state = excluded.state, description = excluded.description, url = excluded.url,
         terms = excluded.terms`,
      [JSON.stringify(batch)],
    );
  }
}

export async function cancelEvents(database, eventIds) {
  await database.queryRows('UPDATE events SET is_cancelled = true WHERE id = ANY ($1)', [eventIds]);
}

/** Recomputes `previous_expires_at` in each series of `seriesKeys`. */
export async function linkSeries(database, seriesKeys) {
  await database.queryRows(
    `UPDATE events SET previous_expires_at = linked.previous_expires_at
     FROM (
       SELECT id, lag(expires_at, 1, '-infinity')
         OVER (PARTITION BY series_key ORDER BY starts_at) AS previous_expires_at
       FROM events WHERE series_key = ANY ($1) AND NOT is_cancelled
     ) linked
     WHERE events.id = linked.id AND events.previous_expires_at <> linked.previous_expires_at`,
    [seriesKeys],
  );
}

/** Without current statistics, the planner picks the wrong index until autovacuum has run. */
export async function analyzeEvents(database) {
  await database.queryRows('ANALYZE events');
}
