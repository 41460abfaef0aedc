import { findFirstIndex } from '../binarySearch.js';
import { clampValue } from '../geometry/clamp.js';
import { decodeLine } from '../geometry/line.js';
import { getFlaggedRanges } from '../route/ranges.js';

function addStartTimes(spans) {
  let startS = 0;
  return spans.map((span) => {
    const timedSpan = { ...span, startS };
    startS += span.durationS;
    return timedSpan;
  });
}

/** A course is a line that can be followed with prompts. `source` is a route or a rejoin path. */
export function prepareCourse(source) {
  return {
    line: decodeLine(source.geometry),
    maneuvers: source.maneuvers.filter(({ type }) => type !== 'depart' && type !== 'arrive'),
    spans: addStartTimes(source.spans),
    tunnels: getFlaggedRanges(source, 'isTunnel'),
  };
}

/** Index of the first maneuver of `course` at or after `progressM`, or the maneuver count. */
export function findManeuverIndex(course, progressM) {
  return findFirstIndex(course.maneuvers, (maneuver) => maneuver.progressM >= progressM);
}

/** The first of the ascending `{ startM, endM }` `ranges` that ends after `progressM`. */
export function findNextRange(ranges, progressM) {
  return ranges[findFirstIndex(ranges, (range) => range.endM > progressM)];
}

/** The span of `course` that contains `progressM`. */
export function findSpan(course, progressM) {
  return findNextRange(course.spans, progressM) ?? course.spans.at(-1);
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
