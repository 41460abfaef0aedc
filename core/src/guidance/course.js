import { findFirstIndex } from '../binarySearch.js';
import { clampValue } from '../geometry/clamp.js';
import { decodeLine } from '../geometry/line.js';
import { getFlaggedRanges } from '../route/ranges.js';

// Look-ups start from the bucket of their progress, so a fix costs the same on any length of route.
const BUCKET_LENGTH_M = 250;

function addStartTimes(spans) {
  let startS = 0;
  return spans.map((span) => {
    const timedSpan = { ...span, startS };
    startS += span.durationS;
    return timedSpan;
  });
}

/** For each bucket of `line`, the index of the first of `items` whose `fieldName` reaches it. */
function createBuckets(line, items, fieldName) {
  const length = Math.floor(line.lengthM / BUCKET_LENGTH_M) + 1;
  return Int32Array.from({ length }, (_, bucket) =>
    findFirstIndex(items, (item) => item[fieldName] >= bucket * BUCKET_LENGTH_M),
  );
}

function getBucketStartIndex(buckets, progressM) {
  return buckets[clampValue(Math.floor(progressM / BUCKET_LENGTH_M), 0, buckets.length - 1)];
}

/** A course is a line that can be followed with prompts. `source` is a route or a rejoin path. */
export function prepareCourse(source) {
  const line = decodeLine(source.geometry);
  const maneuvers = source.maneuvers.filter(({ type }) => type !== 'depart' && type !== 'arrive');
  return {
    line,
    maneuvers,
    maneuverBuckets: createBuckets(line, maneuvers, 'progressM'),
    spans: addStartTimes(source.spans),
    spanBuckets: createBuckets(line, source.spans, 'endM'),
    tunnels: getFlaggedRanges(source, 'isTunnel'),
  };
}

/** Index of the first maneuver of `course` at or after `progressM`, or the maneuver count. */
export function findManeuverIndex(course, progressM) {
  let index = getBucketStartIndex(course.maneuverBuckets, progressM);
  while (course.maneuvers[index]?.progressM < progressM) index++;
  return index;
}

/** The first of the ascending `{ startM, endM }` `ranges` that ends after `progressM`. */
export function findNextRange(ranges, progressM) {
  return ranges[findFirstIndex(ranges, (range) => range.endM > progressM)];
}

/** The span of `course` that contains `progressM`. */
export function findSpan(course, progressM) {
  let index = getBucketStartIndex(course.spanBuckets, progressM);
  while (course.spans[index]?.endM <= progressM) index++;
  return course.spans[index] ?? course.spans.at(-1);
}

function getElapsedS(course, progressM) {
  const span = findSpan(course, progressM);
  const fraction = (progressM - span.startM) / (span.endM - span.startM || 1);
  return span.startS + span.durationS * clampValue(fraction, 0, 1);
}

/** `{ distanceM, durationS }` on `course` from `startM` to `endM`; zero if `endM` is behind. */
export function measureCourse(course, startM, endM) {
  return {
    distanceM: Math.max(0, endM - startM),
    durationS: Math.max(0, getElapsedS(course, endM) - getElapsedS(course, startM)),
  };
}
