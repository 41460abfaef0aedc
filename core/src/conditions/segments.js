import { clampValue } from '../geometry/clamp.js';
import { getPointAt } from '../geometry/line.js';

/**
 * Divides `line` into equal segments of at most `lengthM`, or into `maxCount` longer ones. Each is
 * `{ startM, endM, progressM, point }`, where the last two locate its middle.
 */
export function divideLine(line, lengthM, maxCount) {
  const count = clampValue(Math.ceil(line.lengthM / lengthM), 1, maxCount);
  const getProgressM = (index) => Math.floor((line.lengthM * index) / count);
  return Array.from({ length: count }, (_, index) => {
    const progressM = getProgressM(index + 0.5);
    const point = getPointAt(line, progressM);
    return { startM: getProgressM(index), endM: getProgressM(index + 1), progressM, point };
  });
}

/** Joins the ascending `ranges` that are at most `maxSpacingM` apart: `{ startM, endM, parts }`. */
export function mergeRanges(ranges, maxSpacingM) {
  const mergedRanges = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startM - previous.endM <= maxSpacingM) {
      previous.endM = range.endM;
      previous.parts.push(range);
    } else {
      mergedRanges.push({ startM: range.startM, endM: range.endM, parts: [range] });
    }
  }
  return mergedRanges;
}
