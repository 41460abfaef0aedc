import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { sumValues } from '@cavalcade/core/sums';

const MAX_JOINED_GAP_M = 100;
const MAX_SPUR_FRACTION = 0.05;

/** Of the ways to attach one of `parts` to either end of `sequence`, the one with the least gap. */
function findNearestAttachment(sequence, parts) {
  const [start, end] = [sequence[0][0], sequence.at(-1).at(-1)];
  const attachments = [...parts].flatMap((part) => [
    { part, isAtEnd: true, isReversed: false, gapM: getDistanceM(end, part[0]) },
    { part, isAtEnd: false, isReversed: false, gapM: getDistanceM(start, part.at(-1)) },
    { part, isAtEnd: true, isReversed: true, gapM: getDistanceM(end, part.at(-1)) },
    { part, isAtEnd: false, isReversed: true, gapM: getDistanceM(start, part[0]) },
  ]);
  return attachments.reduce((nearest, next) => (next.gapM < nearest.gapM ? next : nearest));
}

function joinTouchingParts(sequence) {
  const groups = [];
  sequence.forEach((points, index) => {
    const gapM = index > 0 ? getDistanceM(sequence[index - 1].at(-1), points[0]) : Infinity;
    if (gapM <= MAX_JOINED_GAP_M) groups.at(-1).push(gapM === 0 ? points.slice(1) : points);
    else groups.push([points]);
  });
  return groups.map((group) => group.flat());
}

/**
 * Puts the lines `parts`, which come in any order and direction, into driving order and joins those
 * that touch. A spur is left out: a small part that is shorter than the detour to reach it.
 */
export function orderParts(parts) {
  const [longestPart, ...otherParts] = parts.toSorted(
    (left, right) => getPathLengthM(right) - getPathLengthM(left),
  );
  const maxSpurLengthM = sumValues(parts, getPathLengthM) * MAX_SPUR_FRACTION;
  const sequence = [longestPart];
  const remainingParts = new Set(otherParts);
  while (remainingParts.size > 0) {
    const { part, isAtEnd, isReversed, gapM } = findNearestAttachment(sequence, remainingParts);
    remainingParts.delete(part);
    if (getPathLengthM(part) < Math.min(gapM, maxSpurLengthM)) continue;
    const points = isReversed ? part.toReversed() : part;
    if (isAtEnd) sequence.push(points);
    else sequence.unshift(points);
  }
  return joinTouchingParts(sequence);
}
