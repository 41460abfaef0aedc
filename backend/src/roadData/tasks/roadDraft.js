import { InputError } from '@cavalcade/core/errors';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getFlaggedRanges, getRangesLengthM } from '@cavalcade/core/route/ranges';
import { completeStops } from '@cavalcade/core/route/stops';
import { planDirections } from '@cavalcade/core/routing/directions';
import { matchLineToRoads } from '@cavalcade/core/routing/matching/matchLine';
import { sumValues } from '@cavalcade/core/sums';

// The two directions of a two-way road differ by its roundabouts and one-way streets.
const DIRECTION_TOLERANCE_FRACTION = 0.03;
const UNMATCHED_TOLERANCE_M = 100;

function getUnmatchedLengthM(draft) {
  return getRangesLengthM(getFlaggedRanges(draft, 'isUnmatched'));
}

function sumDistancesM(drafts) {
  return sumValues(drafts, (draft) => draft.distanceM);
}

/** Against a one-way road the matcher either leaves the line unmatched or takes a detour. */
function listLegalDirections(directions) {
  const minUnmatchedM = Math.min(...directions.map(getUnmatchedLengthM));
  const matched = directions.filter(
    (draft) => getUnmatchedLengthM(draft) <= minUnmatchedM + UNMATCHED_TOLERANCE_M,
  );
  const minDistanceM = Math.min(...matched.map((direction) => direction.distanceM));
  return matched.filter(
    ({ distanceM }) => distanceM <= minDistanceM * (1 + DIRECTION_TOLERANCE_FRACTION),
  );
}

/** The draft for `request`, or null if its stops are unconnected or outside the road data. */
function findDirections(graph, request) {
  try {
    return planDirections(graph, { mode: 'balanced', ...request });
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

function measureApproaches(graph, origin, directions) {
  const starts = directions.map(({ stops }) => stops[0]);
  const drafts = starts.map((start) => findDirections(graph, { stops: [origin, start] }));
  if (drafts.some(Boolean)) return drafts.map((draft) => draft?.distanceM ?? Infinity);
  return starts.map((start) => getDistanceM(origin, start));
}

function chooseDirection(graph, origin, directions) {
  if (!origin || directions.length === 1) return directions[0];
  const distancesM = measureApproaches(graph, origin, directions);
  return directions[distancesM.indexOf(Math.min(...distancesM))];
}

/** One draft through all of `drafts`, or null if no road leads from one of them to the next. */
function connectDrafts(graph, drafts) {
  if (drafts.length === 1) return drafts[0];
  const stops = drafts.flatMap((draft) => draft.stops);
  return findDirections(graph, {
    allowUnpaved: drafts.some(({ allowUnpaved }) => allowUnpaved),
    stops: completeStops(stops.map((stop) => ({ ...stop, isShapingPoint: true }))),
    legs: drafts.flatMap(({ legs }) => [null, ...legs]).slice(1),
  });
}

/** The longest run of consecutive `drafts` that roads connect, preferring one on known roads. */
function selectConnectedRun(graph, drafts) {
  const runs = [];
  drafts.forEach((draft, index) => {
    if (index > 0 && connectDrafts(graph, [drafts[index - 1], draft])) runs.at(-1).push(draft);
    else runs.push([draft]);
  });
  const isOnRoads = (run) => run.some(({ spans }) => spans.some((span) => !span.isUnmatched));
  const candidates = runs.some(isOnRoads) ? runs.filter(isOnRoads) : runs;
  return candidates.sort((left, right) => sumDistancesM(right) - sumDistancesM(left))[0];
}

/**
 * A draft with a fixed leg along each of the encoded lines `parts`, and routed legs between them.
 * Of the legal directions it takes the one that starts nearer to `origin`. `omittedPartCount` counts
 * the parts that no imported road connects with the rest.
 */
export default function planRoadDraft(graph, { parts, origin, isCoarse }) {
  const matchPart = (points) => matchLineToRoads(graph, { points, isCoarse });
  const lines = parts.map(decodePolyline);
  const partDrafts = lines.map(matchPart);
  const forwardDrafts = selectConnectedRun(graph, partDrafts);
  const backwardDrafts = forwardDrafts
    .map((draft) => matchPart(lines[partDrafts.indexOf(draft)].toReversed()))
    .reverse();
  const directions = [forwardDrafts, backwardDrafts]
    .map((drafts) => connectDrafts(graph, drafts))
    .filter(Boolean);
  const draft = chooseDirection(graph, origin, listLegalDirections(directions));
  return { ...draft, omittedPartCount: parts.length - forwardDrafts.length };
}
