import { InputError } from '@cavalcade/core/errors';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getFlaggedRanges, getRangesLengthM } from '@cavalcade/core/route/ranges';
import { completeStops } from '@cavalcade/core/route/stops';
import { planDirections } from '@cavalcade/core/routing/directions';
import { matchLineToRoads } from '@cavalcade/core/routing/matching/matchLine';

// The two directions of a two-way road differ by its roundabouts and one-way streets.
const DIRECTION_TOLERANCE_FRACTION = 0.03;
const UNMATCHED_TOLERANCE_M = 100;

function matchDirection(graph, parts, isCoarse) {
  const drafts = parts.map((points) => matchLineToRoads(graph, { points, isCoarse }));
  const unmatchedRanges = drafts.flatMap((draft) => getFlaggedRanges(draft, 'isUnmatched'));
  return {
    drafts,
    start: parts[0][0],
    distanceM: drafts.reduce((sum, draft) => sum + draft.distanceM, 0),
    unmatchedM: getRangesLengthM(unmatchedRanges),
  };
}

/** Against a one-way road the matcher either leaves the line unmatched or takes a detour. */
function listLegalDirections(directions) {
  const minUnmatchedM = Math.min(...directions.map((direction) => direction.unmatchedM));
  const matched = directions.filter(
    ({ unmatchedM }) => unmatchedM <= minUnmatchedM + UNMATCHED_TOLERANCE_M,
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
  const drafts = directions.map(({ start }) => findDirections(graph, { stops: [origin, start] }));
  if (drafts.some(Boolean)) return drafts.map((draft) => draft?.distanceM ?? Infinity);
  return directions.map(({ start }) => getDistanceM(origin, start));
}

function chooseDirection(graph, origin, directions) {
  if (!origin || directions.length === 1) return directions[0];
  const distancesM = measureApproaches(graph, origin, directions);
  return directions[distancesM.indexOf(Math.min(...distancesM))];
}

function connectParts(graph, drafts) {
  if (drafts.length === 1) return drafts[0];
  const stops = drafts.flatMap((draft) => draft.stops);
  const draft = findDirections(graph, {
    allowUnpaved: drafts.some(({ allowUnpaved }) => allowUnpaved),
    stops: completeStops(stops.map((stop) => ({ ...stop, isShapingPoint: true }))),
    legs: drafts.flatMap(({ legs }) => [null, ...legs]).slice(1),
  });
  if (!draft) {
    throw new InputError(
      'roadPartsUnconnected',
      'No imported road connects the parts of this road',
    );
  }
  return draft;
}

/**
 * A draft with a fixed leg along each of the encoded lines `parts`, and routed legs between them.
 * Of the legal directions it takes the one that starts nearer to `origin`.
 */
export default function planRoadDraft(graph, { parts, origin, isCoarse }) {
  const forwardParts = parts.map(decodePolyline);
  const backwardParts = forwardParts.map((points) => points.toReversed()).reverse();
  const directions = listLegalDirections([
    matchDirection(graph, forwardParts, isCoarse),
    matchDirection(graph, backwardParts, isCoarse),
  ]);
  return connectParts(graph, chooseDirection(graph, origin, directions).drafts);
}
