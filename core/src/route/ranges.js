import { sumValues } from '../sums.js';

/** The `{ startM, endM }` stretches of `route` whose spans have the flag named `flagName`. */
export function getFlaggedRanges(route, flagName) {
  const ranges = [];
  for (const span of route.spans) {
    if (!span[flagName]) continue;
    const previousRange = ranges.at(-1);
    if (previousRange?.endM === span.startM) previousRange.endM = span.endM;
    else ranges.push({ startM: span.startM, endM: span.endM });
  }
  return ranges;
}

/** Total length of the `{ startM, endM }` entries of `ranges`. */
export function getRangesLengthM(ranges) {
  return sumValues(ranges, (range) => range.endM - range.startM);
}
