import { getBounds } from '@cavalcade/core/geometry/bounds';
import { splitIntoBatches } from '../batches.js';
import { formatPoint } from './mercator.js';

const INSERT_BATCH_SIZE = 5000;
const CANDIDATE_COUNT = 40;
// Sections are ordered by their boxes, so the nearest line is among the first few.
const NEARBY_SECTION_COUNT = 8;

function formatBox({ south, west, north, east }) {
  return `${formatPoint({ lat: south, lon: west })},${formatPoint({ lat: north, lon: east })}`;
}

async function insertInBatches(database, statement, regionName, records) {
  for (const batch of splitIntoBatches(records, INSERT_BATCH_SIZE)) {
    await database.queryRows(statement, [regionName, JSON.stringify(batch)]);
  }
}

export async function deleteRegionPlaces(database, regionName) {
  await database.queryRows('DELETE FROM places WHERE region_name = $1', [regionName]);
  await database.queryRows('DELETE FROM place_words WHERE region_name = $1', [regionName]);
  await database.queryRows('DELETE FROM street_sections WHERE region_name = $1', [regionName]);
}

export function insertPlaces(database, regionName, places) {
  return insertInBatches(
    database,
    `INSERT INTO places (region_name, kind, name, detail, importance, lat, lon, location, terms)
     SELECT $1, kind, name, detail, importance, lat, lon, location, array_to_tsvector(terms)
     FROM json_to_recordset($2) AS place (
       kind text, name text, detail text, importance real,
       lat double precision, lon double precision, location point, terms text[])`,
    regionName,
    places.map((place) => ({ ...place, location: formatPoint(place) })),
  );
}

export function insertPlaceWords(database, regionName, words) {
  return insertInBatches(
    database,
    `INSERT INTO place_words (region_name, word, deletions)
     SELECT $1, word, deletions FROM json_to_recordset($2) AS entry (word text, deletions text[])`,
    regionName,
    words,
  );
}

export function insertStreetSections(database, regionName, sections) {
  return insertInBatches(
    database,
    `INSERT INTO street_sections (region_name, label, line, bounds)
     SELECT $1, label, line, bounds
     FROM json_to_recordset($2) AS section (label text, line path, bounds box)`,
    regionName,
    sections.map(({ label, points }) => ({
      label,
      line: `[${points.map(formatPoint).join(',')}]`,
      bounds: formatBox(getBounds(points)),
    })),
  );
}

/** Refreshes the statistics with which PostgreSQL chooses between the term and location indexes. */
export function analyzePlaces(database) {
  return database.queryRows('ANALYZE places, place_words, street_sections');
}

/** The most important places that match `termQuery`, and the nearest ones if `near` is given. */
export function selectCandidates(database, termQuery, near) {
  return database.queryRows(
    `SELECT DISTINCT name, detail, kind, lat, lon, importance, tsvector_to_array(terms) AS terms
     FROM (
       (SELECT * FROM places WHERE terms @@ $1::tsquery ORDER BY importance DESC LIMIT $3)
       UNION ALL
       (SELECT * FROM places WHERE terms @@ $1::tsquery AND $2::point IS NOT NULL
        ORDER BY location <-> $2::point LIMIT $3)
     ) AS candidate`,
    [termQuery, near ? formatPoint(near) : null, CANDIDATE_COUNT],
  );
}

/** Indexed words that share one of `deletions`, or many trigrams with one of `words`. */
export async function selectSimilarWords(database, { words, deletions }) {
  const rows = await database.queryRows(
    `SELECT word FROM place_words WHERE deletions && $2::text[]
     UNION
     SELECT word FROM unnest($1::text[]) AS typed_word JOIN place_words ON word % typed_word`,
    [words, deletions],
  );
  return rows.map((row) => row.word);
}

/** For each of `points`: the nearest `town`, `place` of `placeKinds` and street, each possibly null. */
export function selectSurroundings(database, points, placeKinds) {
  return database.queryRows(
    `SELECT to_json(town) AS town, to_json(place) AS place, street.label AS street_label,
       street.distance * cos(radians(least(abs(target.lat), 85))) AS street_distance_m
     FROM unnest($1::point[], $2::double precision[]) WITH ORDINALITY AS target (location, lat, position)
     LEFT JOIN LATERAL (
       SELECT name, lat, lon FROM places WHERE kind = 'town'
       ORDER BY location <-> target.location LIMIT 1
     ) AS town ON true
     LEFT JOIN LATERAL (
       SELECT name, kind, lat, lon FROM places WHERE kind = ANY($3)
       ORDER BY location <-> target.location LIMIT 1
     ) AS place ON true
     LEFT JOIN LATERAL (
       SELECT label, target.location <-> line AS distance
       FROM (SELECT * FROM street_sections ORDER BY bounds <-> target.location LIMIT $4) AS section
       ORDER BY distance, label LIMIT 1
     ) AS street ON true
     ORDER BY target.position`,
    [points.map(formatPoint), points.map((point) => point.lat), placeKinds, NEARBY_SECTION_COUNT],
  );
}

export function selectNearestPlaces(database, { kind, point, bounds, limit }) {
  return database.queryRows(
    `SELECT name, detail, kind, lat, lon FROM places
     WHERE kind = $1 AND location <@ $2::box
     ORDER BY location <-> $3::point LIMIT $4`,
    [kind, formatBox(bounds), formatPoint(point), limit],
  );
}

export function selectTowns(database, regionName) {
  return database.queryRows(
    `SELECT name, detail, kind, lat, lon FROM places
     WHERE region_name = $1 AND kind = 'town'
     ORDER BY importance DESC, name`,
    [regionName],
  );
}
