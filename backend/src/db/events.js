import { EARTH_RADIUS_M } from '@cavalcade/core/geometry/distance';

const SUMMARY_COLUMNS = `id, title, kind, starts_at, ends_at, expires_at, time_zone, is_all_day,
  is_cancelled, lat, lon, address, city, state`;

// Null without an origin.
const DISTANCE_M = `CASE WHEN $1::float8 IS NOT NULL THEN
  (${EARTH_RADIUS_M} * acos(greatest(-1, least(1,
    unit_x * (cosd($1) * cosd($2)) + unit_y * (cosd($1) * sind($2)) + unit_z * sind($1)))))::integer
  END`;

// The straight line through the Earth. It grows with `DISTANCE_M`, and an index sorts by it.
const CHORD_LENGTH = `cube(ARRAY[unit_x, unit_y, unit_z])
  <-> cube(ARRAY[cosd($1) * cosd($2), cosd($1) * sind($2), sind($1)])`;

// PostgreSQL plans each request with its values, so a condition on a null parameter costs nothing.
const FILTER = `lat BETWEEN $3 AND $4 AND lon BETWEEN $5 AND $6
  AND expires_at > $7
  AND (NOT $8 OR previous_expires_at <= $7)
  AND ($9::timestamptz IS NULL OR starts_at < $9)
  AND ($10::text IS NULL OR kind = $10)
  AND ($11::tsquery IS NULL OR terms @@ $11)
  AND ($12::integer IS NULL OR ${DISTANCE_M} <= $12)
  AND ($13::uuid IS NOT NULL OR NOT is_cancelled)
  AND ($13 IS NULL OR id = ANY (ARRAY(SELECT event_id FROM reminders WHERE user_id = $13)))`;

/** The parameters $1 to $13 of `FILTER`. */
function listFilterValues(filter) {
  const { origin, bounds, from, isNextOfSeries, to, kind, termQuery, radiusM } = filter;
  return [
    origin?.lat,
    origin?.lon,
    bounds.south,
    bounds.north,
    bounds.west,
    bounds.east,
    from,
    isNextOfSeries,
    to,
    kind,
    termQuery,
    radiusM,
    filter.reminderUserId,
  ];
}

/** Up to `limit` events that pass `filter`, in order of start, following the sort key `after`. */
export function selectEventsByDate(database, filter, { after, limit }) {
  return database.queryRows(
    `SELECT ${SUMMARY_COLUMNS}, ${DISTANCE_M} AS distance_m FROM events
     WHERE ${FILTER} AND ($15::timestamptz IS NULL OR (starts_at, id) > ($15, $16::uuid))
     ORDER BY starts_at, id LIMIT $14`,
    [...listFilterValues(filter), limit, after?.startsAt, after?.id],
  );
}

function selectNearestEvents(database, filter, { after, limit }, selectionOrder) {
  return database.queryRows(
    `SELECT ${SUMMARY_COLUMNS}, distance_m FROM events JOIN (
       SELECT id, ${DISTANCE_M} AS distance_m FROM events
       WHERE ${FILTER} AND ($15::timestamptz IS NULL
         OR (${DISTANCE_M}, starts_at, id) > ($17::integer, $15, $16::uuid))
       ORDER BY ${selectionOrder} LIMIT $14
     ) nearest USING (id)
     ORDER BY distance_m, starts_at, id`,
    [...listFilterValues(filter), limit, after?.startsAt, after?.id, after?.distanceM],
  );
}

/** Like `selectEventsByDate`, in order of distance from `filter.origin`. */
export function selectEventsByDistance(database, filter, page) {
  return selectNearestEvents(database, filter, page, 'distance_m, starts_at, id');
}

/** Like `selectEventsByDistance`, but the choice among events of the last distance is arbitrary. */
export function selectEventsByChordLength(database, filter, page) {
  return selectNearestEvents(database, filter, page, CHORD_LENGTH);
}

export function selectEvent(database, eventId) {
  return database.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, description, url, source FROM events WHERE id = $1`,
    [eventId],
  );
}

/** The next `limit` dates of the series of `eventId` that follow both that event and `now`. */
export function selectLaterDates(database, eventId, { now, limit }) {
  return database.queryRows(
    `SELECT later.id, later.starts_at, later.time_zone, later.is_all_day
     FROM events JOIN events later USING (series_key)
     WHERE events.id = $1 AND later.starts_at > events.starts_at AND later.expires_at > $2
       AND NOT later.is_cancelled
     ORDER BY later.starts_at LIMIT $3`,
    [eventId, now, limit],
  );
}
