import { getFlaggedRanges } from '../route/ranges.js';

// Progress moves a boundary inside one chunk, so the rest of a long route is not drawn again.
const PROGRESS_CHUNK_M = 2000;

/** The `{ kind, startM, endM }` stretches of `route` that have their own line style, by priority. */
export function listStyledRanges(route) {
  const spannedRoute = { spans: route.spans ?? [] };
  const assignKind = (kind, ranges) => ranges.map(({ startM, endM }) => ({ kind, startM, endM }));
  return [
    ...assignKind('unmatched', getFlaggedRanges(spannedRoute, 'isUnmatched')),
    ...assignKind('unpaved', getFlaggedRanges(spannedRoute, 'isUnpaved')),
    ...assignKind('coverageGap', route.coverageGaps ?? []),
  ];
}

function getSectionKind(middleM, styledRanges, { progressM, legEndM }) {
  if (progressM != null && middleM < progressM) return 'driven';
  const range = styledRanges.find(({ startM, endM }) => startM <= middleM && middleM < endM);
  if (range) return range.kind;
  if (progressM == null) return 'route';
  return legEndM == null || middleM < legEndM ? 'current' : 'later';
}

function listProgressBoundariesM({ progressM, legEndM }) {
  if (progressM == null) return [];
  const chunkStartM = Math.floor(progressM / PROGRESS_CHUNK_M) * PROGRESS_CHUNK_M;
  return [chunkStartM, progressM, chunkStartM + PROGRESS_CHUNK_M, legEndM];
}

/**
 * Cuts a line of `lengthM` into `{ id, kind, startM, endM }` sections by `styledRanges` and `progress`
 * (`{ progressM, legEndM }`). They never overlap, because Apple Maps keeps no order among its lines.
 */
export function splitRouteSections(lengthM, styledRanges, progress) {
  const innerBoundariesM = [
    ...styledRanges.flatMap(({ startM, endM }) => [startM, endM]),
    ...listProgressBoundariesM(progress),
  ].filter((boundaryM) => boundaryM >= 1 && boundaryM <= lengthM - 1);
  const boundariesM = [0, ...new Set(innerBoundariesM), lengthM].sort(
    (left, right) => left - right,
  );
  return boundariesM.slice(1).map((endM, index) => {
    const startM = boundariesM[index];
    const kind = getSectionKind((startM + endM) / 2, styledRanges, progress);
    // The id names the end that progress does not move, so the native line is updated in place.
    return { id: `${kind}_${kind === 'driven' ? startM : endM}`, kind, startM, endM };
  });
}
