import { decodeLine } from '@cavalcade/core/geometry/line';
import { findCoverageGaps, listCellSegments, listTileIds } from '../coverage/coverageGaps.js';
import { selectCoverage, selectCoverageRevision } from '../db/coverage.js';

/** `draft` with its `coverageGaps`, which are null when unknown, and their `coverageSources`. */
export async function attachCoverage({ database }, draft) {
  const unknownDraft = { ...draft, coverageGaps: null };
  if ((await selectCoverageRevision(database)) === null) return unknownDraft;
  const line = decodeLine(draft.geometry);
  const segments = listCellSegments(line);
  const { tiles, sources } = await selectCoverage(database, listTileIds(segments));
  if (tiles.size === 0) return unknownDraft;
  const coverageGaps = findCoverageGaps(line, segments, tiles);
  return { ...draft, coverageGaps, coverageSources: sources };
}
