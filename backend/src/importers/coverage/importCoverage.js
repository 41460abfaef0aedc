import { markCircle } from '../../coverage/coverageGrid.js';
import { deleteCoverageTiles, mergeCoverageTiles } from '../../db/coverage.js';
import { openCsvFile } from '../csvFile.js';
import { parseRows } from '../csvRows.js';
import { runFileImport } from '../fileImport.js';
import { COVERAGE_LAYOUTS } from './coverageLayouts.js';

// 100 MB, which holds the whole of the United States.
const MAX_BUFFERED_TILE_COUNT = 40_000;

async function importCoverageFile(database, filePath, report) {
  const { layout, rows } = await openCsvFile(filePath, COVERAGE_LAYOUTS);
  const tiles = new Map();
  for await (const { record: point } of parseRows(rows, layout.schema, report)) {
    markCircle(tiles, point, layout.radiusM);
    report.acceptRow();
    if (tiles.size >= MAX_BUFFERED_TILE_COUNT) {
      await mergeCoverageTiles(database, layout.source, tiles);
      tiles.clear();
    }
  }
  await mergeCoverageTiles(database, layout.source, tiles);
}

/** Adds the coverage in `filePaths` to the stored coverage, or replaces it with `isReplacing`. */
export function importCoverage(context, { isReplacing = false, ...options }) {
  const { database } = context;
  return database.runTransaction(async () => {
    if (isReplacing) await deleteCoverageTiles(database);
    return runFileImport(context, options, (filePath, report) =>
      importCoverageFile(database, filePath, report),
    );
  });
}
