import { getPointKey } from '../geometry/coordinates.js';
import { findSegmentIndex } from '../geometry/line.js';

const SECTION_LENGTH_M = 1000;

/** For each point of `line` within `leg`, the index of its last occurrence there. */
function indexLastVisits(line, leg) {
  const lastIndexesByKey = new Map();
  const endIndex = findSegmentIndex(line, leg.endM);
  for (let index = findSegmentIndex(line, leg.startM); index <= endIndex; index++) {
    lastIndexesByKey.set(getPointKey(line.points[index]), index);
  }
  return lastIndexesByKey;
}

/**
 * The short `{ id, kind, startM, endM }` sections that dim `leg` of `line` as it is driven. They are
 * drawn over the route, so a road that the leg takes twice has a section only for the second time.
 */
export function listOverlaySections(line, leg) {
  const lastIndexesByKey = indexLastVisits(line, leg);
  const sections = [];
  for (let startM = leg.startM; startM < leg.endM; startM += SECTION_LENGTH_M) {
    const endM = Math.min(startM + SECTION_LENGTH_M, leg.endM);
    const index = findSegmentIndex(line, (startM + endM) / 2);
    if (lastIndexesByKey.get(getPointKey(line.points[index])) === index) {
      sections.push({ id: `drivenOverlay_${startM}`, kind: 'drivenOverlay', startM, endM });
    }
  }
  return sections;
}
