import { InputError } from '../errors.js';
import { getPositionPoint } from '../graph/edgeGeometry.js';
import { createRandom } from '../random.js';
import { assembleDraft } from '../route/assembleDraft.js';
import { getRouteOptions } from '../route/options.js';
import { getStopMarker } from '../route/stops.js';
import { createCostModel } from './costModel.js';
import { buildLegs, removeEndManeuvers } from './legs.js';
import { divideLoop } from './loop/loopPaths.js';
import { LENGTH_TOLERANCE } from './loop/loopQuality.js';
import { searchLoop } from './loop/loopSearch.js';
import { createScenicCostModel, createScenicScorer } from './scenic/scenicCosts.js';
import { createOutsideRoadDataError } from './stopErrors.js';
import { getEndPositions, moveSnapToComponent, snapStop } from './stopSnapping.js';

const LARGEST_COMPONENT = 0;
const MIN_SCENIC_FACTOR = 0.3;
// Consecutive seeds head in directions that are as far apart as possible.
const GOLDEN_ANGLE_DEG = 137.508;

function findStartPositions(graph, start, options) {
  const point = getStopMarker(start);
  const snap = graph && snapStop(graph, point, options);
  if (!snap) throw createOutsideRoadDataError([start], 0);
  const connectedSnap = moveSnapToComponent(graph, point, snap, LARGEST_COMPONENT, options);
  return getEndPositions(graph, connectedSnap ?? snap);
}

/**
 * A scenic round trip on `graph` for `request` (see `loopRequestSchema`), as an editable draft.
 * If no loop is within 10% of the target, it is the closest found and `isWithinTolerance` is false.
 */
export function generateLoop(graph, request) {
  const { start, targetDistanceM, bearingDeg, seed } = request;
  const options = getRouteOptions(request);
  const positions = findStartPositions(graph, start, options);
  // A crossing would count towards the distance without being a drive.
  const costModel = createCostModel(graph, { ...options, avoidFerries: true });
  const getScore = createScenicScorer(graph, request.ratedRoads);
  const loop = searchLoop({
    graph,
    start: getStopMarker(start),
    positions,
    targetDistanceM,
    bearingDeg: bearingDeg ?? (seed * GOLDEN_ANGLE_DEG) % 360,
    isBearingRequested: bearingDeg != null,
    getScore,
    getRandom: createRandom(seed),
    costModel: createScenicCostModel(graph, costModel, getScore, MIN_SCENIC_FACTOR),
  });
  if (!loop) {
    const message = `No loop near targetDistanceM ${targetDistanceM} leads from start back to it`;
    throw new InputError('loopNotFound', message, { targetDistanceM });
  }

  const paths = divideLoop(graph, loop, positions);
  const waypoints = paths
    .slice(1)
    .map((path) => getPositionPoint(graph, { arc: path.arcs[0], offsetM: path.startOffsetM }));
  const finish = { ...getStopMarker(start), name: start.name };
  const draft = assembleDraft({
    mode: 'loop',
    ...options,
    stops: [start, ...waypoints, finish],
    legs: removeEndManeuvers(buildLegs(graph, paths)),
  });
  const isWithinTolerance = Math.abs(draft.distanceM / targetDistanceM - 1) <= LENGTH_TOLERANCE;
  return { ...draft, targetDistanceM, isWithinTolerance };
}
