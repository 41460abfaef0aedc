import { splitIntoBatches } from '../batches.js';
import { formatPoint } from './mercator.js';
import { BOUNDS_COLUMN } from './roads.js';

const UPSERT_BATCH_SIZE = 500;

function formatOutline(points) {
  return `(${[...points, ...points.slice(1, -1).reverse()].map(formatPoint).join(',')})`;
}

function toRow(record) {
  return { ...record, ...record.bounds, outline: formatOutline(record.outline) };
}

/** Inserts `records` (see `createRoadRecord`). A road whose id exists keeps its reviews. */
export async function upsertRoads(database, records) {
  for (const batch of splitIntoBatches(records, UPSERT_BATCH_SIZE)) {
    await database.queryRows(
      `INSERT INTO roads (id, region_name, name, road_ref, description, source, regions, towns,
         parts, overview_parts, longest_part_index, length_m, curve_distance_m, score,
         south, west, north, east, outline, terms)
       SELECT id, "regionName", name, "roadRef", description, source, regions, towns,
         parts, "overviewParts", "longestPartIndex", "lengthM", "curveDistanceM", score,
         south, west, north, east, outline, array_to_tsvector(terms)
       FROM json_to_recordset($1) AS road (
         id uuid, "regionName" text, name text, "roadRef" text, description text, source text,
         regions text[], towns text[], parts text[], "overviewParts" text[],
         "longestPartIndex" integer, "lengthM" integer, "curveDistanceM" integer, score integer,
         south float8, west float8, north float8, east float8, outline polygon, terms text[])
       ON CONFLICT (id) DO UPDATE SET
         region_name = excluded.region_name, name = excluded.name, road_ref = excluded.road_ref,
         description = excluded.description, source = excluded.source, regions = excluded.regions,
         towns = excluded.towns, parts = excluded.parts, overview_parts = excluded.overview_parts,
         longest_part_index = excluded.longest_part_index, length_m = excluded.length_m,
         curve_distance_m = excluded.curve_distance_m, score = excluded.score,
         south = excluded.south, west = excluded.west, north = excluded.north, east = excluded.east,
         outline = excluded.outline, terms = excluded.terms`,
      [JSON.stringify(batch.map(toRow))],
    );
  }
}

/** The computed roads of any region that overlap `bounds`, most reviewed first. */
export function selectComputedRoads(database, { south, west, north, east }) {
  return database.queryRows(
    `SELECT id, parts[1] AS geometry FROM roads
     WHERE NOT curated AND north >= $1 AND east >= $2 AND south <= $3 AND west <= $4
     ORDER BY rating_count DESC, length_m DESC`,
    [south, west, north, east],
  );
}

export function selectCuratedRoads(database) {
  return database.queryRows(`SELECT id, name, ${BOUNDS_COLUMN} FROM roads WHERE curated`);
}

/** Deletes the roads of the region `regionName` that have no review and are not among `keptIds`. */
export function deleteObsoleteRoads(database, regionName, keptIds) {
  return database.queryRows(
    'DELETE FROM roads WHERE region_name = $1 AND rating_count = 0 AND id <> ALL ($2)',
    [regionName, keptIds],
  );
}

/** Refreshes the statistics with which PostgreSQL chooses among the indexes of a list query. */
export function analyzeRoads(database) {
  return database.queryRows('ANALYZE roads');
}
