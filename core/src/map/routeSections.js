import { getFlaggedRanges } from '../route/ranges.js';

// A boundary this near to an end of the line is that end, after rounding.
const END_TOLERANCE_M = 1;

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

function getSectionKind(middleM, styledRanges, currentLeg) {
  if (currentLeg && middleM < currentLeg.startM) return 'driven';
  const range = styledRanges.find(({ startM, endM }) => startM <= middleM && middleM < endM);
  if (range) return range.kind;
  if (!currentLeg) return 'route';
  return middleM < currentLeg.endM ? 'current' : 'later';
}

/**
 * Cuts a line of `lengthM` into `{ id, kind, startM, endM }` sections by `styledRanges` and the
 * optional `currentLeg`. They never overlap, because Apple Maps draws the last changed line on top.
 */
export function splitRouteSections(lengthM, styledRanges, currentLeg) {
  const innerBoundariesM = (currentLeg ? [...styledRanges, currentLeg] : styledRanges)
    .flatMap(({ startM, endM }) => [startM, endM])
    .filter((boundaryM) => boundaryM >= END_TOLERANCE_M && boundaryM <= lengthM - END_TOLERANCE_M);
  const boundariesM = [0, ...new Set(innerBoundariesM), lengthM].sort(
    (left, right) => left - right,
  );
  return boundariesM.slice(1).map((endM, index) => {
    const startM = boundariesM[index];
    const kind = getSectionKind((startM + endM) / 2, styledRanges, currentLeg);
    return { id: `${kind}_${endM}`, kind, startM, endM };
  });
}
