import { formatPoint } from './mercator.js';

export const BOUNDS_COLUMN = `json_build_object('south', south, 'west', west, 'north', north, 'east', east) AS bounds`;

const COMMON_COLUMNS = `
  id, name, road_ref, array_to_string(regions, ', ') AS region, towns, curated, length_m,
  curve_distance_m, score, rating_avg, rating_count,
  ${BOUNDS_COLUMN}`;

/**
 * Roads that pass `filter`, nearest to `filter.near` first, or best first without it. Each has the
 * `sortValue` from which a later page continues.
 */
export function selectRoads(database, filter, { after, limit }) {
  const { near, bounds, termQuery, region, curated, minLengthM, maxLengthM, minRating } = filter;
  // PostgreSQL plans with the parameter values, so it removes each condition whose value is null.
  return database.queryRows(
    `SELECT ${COMMON_COLUMNS}, sort_value,
       overview_parts AS parts, overview_parts[longest_part_index + 1] AS geometry
     FROM roads JOIN (
       SELECT id, sort_value
       FROM roads,
         LATERAL (SELECT CASE
           WHEN $1::point IS NULL THEN (-score)::float8
           -- A search passes over many roads, so it takes the cheaper distance to their boxes.
           WHEN $6::tsquery IS NOT NULL THEN box(outline) <-> $1
           ELSE outline <-> $1
         END) AS ordering (sort_value)
       WHERE ($2::float8 IS NULL OR (north >= $2 AND east >= $3 AND south <= $4 AND west <= $5))
         AND ($6::tsquery IS NULL OR terms @@ $6)
         AND ($7::text IS NULL OR regions @> ARRAY[$7])
         AND ($8::boolean IS NULL OR curated = $8)
         AND ($9::integer IS NULL OR length_m >= $9)
         AND ($10::integer IS NULL OR length_m <= $10)
         AND ($11::float8 IS NULL OR rating_avg >= $11)
         AND ($12::float8 IS NULL OR (sort_value, id) > ($12, $13::uuid))
       ORDER BY sort_value FETCH FIRST ($14) ROWS WITH TIES
     ) AS page USING (id)
     ORDER BY sort_value, id LIMIT $14`,
    [
      near && formatPoint(near),
      bounds?.south,
      bounds?.west,
      bounds?.north,
      bounds?.east,
      termQuery,
      region || null,
      curated,
      minLengthM,
      maxLengthM,
      minRating,
      after?.sortValue,
      after?.id,
      limit,
    ],
  );
}

export function selectRoad(database, roadId) {
  return database.queryRow(
    `SELECT ${COMMON_COLUMNS}, description, source, parts, parts[longest_part_index + 1] AS geometry
     FROM roads WHERE id = $1`,
    [roadId],
  );
}

export function selectRoadRegions(database) {
  return database.queryRows(
    `SELECT region AS name, count(*) FILTER (WHERE NOT curated)::integer AS computed_count,
       count(*) FILTER (WHERE curated)::integer AS curated_count
     FROM roads, unnest(regions) AS region GROUP BY region ORDER BY region`,
  );
}

export function selectRatedRoads(database, { bounds, minRating, maxLengthM, limit }) {
  return database.queryRows(
    `SELECT parts, rating_sum, rating_count FROM roads
     WHERE north >= $1 AND east >= $2 AND south <= $3 AND west <= $4
       AND rating_avg >= $5 AND length_m <= $6
     ORDER BY rating_sum DESC, id LIMIT $7`,
    [bounds.south, bounds.west, bounds.north, bounds.east, minRating, maxLengthM, limit],
  );
}
