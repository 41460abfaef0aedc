import { splitIntoBatches } from '../batches.js';

const UPSERT_BATCH_SIZE = 500;

/** Text that changes with every coverage import, or null while there is no coverage data. */
export async function selectCoverageRevision(database) {
  const row = await database.queryRow(
    'SELECT max(updated_at)::text AS revision FROM coverage_tiles',
  );
  return row.revision;
}

/** The tiles with `tileIds`, each the union of its sources, and the names of those sources. */
export async function selectCoverage(database, tileIds) {
  const rows = await database.queryRows(
    `SELECT tile_id, bit_or(cells) AS cells, array_agg(source) AS sources
     FROM coverage_tiles WHERE tile_id = ANY($1) GROUP BY tile_id`,
    [tileIds],
  );
  return {
    tiles: new Map(rows.map((row) => [row.tileId, Buffer.from(row.cells)])),
    sources: [...new Set(rows.flatMap((row) => row.sources))].sort(),
  };
}

/** Adds the covered cells of `tiles` to those already stored for `source`. */
export async function mergeCoverageTiles(database, source, tiles) {
  for (const tileIds of splitIntoBatches([...tiles.keys()], UPSERT_BATCH_SIZE)) {
    await database.queryRows(
      `INSERT INTO coverage_tiles (tile_id, source, cells)
       SELECT tile_id, $1, cells FROM unnest($2::integer[], $3::varbit[]) AS tile (tile_id, cells)
       ON CONFLICT (tile_id, source) DO UPDATE
       SET cells = coverage_tiles.cells | excluded.cells, updated_at = excluded.updated_at`,
      [source, tileIds, tileIds.map((tileId) => tiles.get(tileId).toString())],
    );
  }
}

export async function deleteCoverageTiles(database) {
  await database.queryRows('DELETE FROM coverage_tiles');
}
