import { getArcEdge, getArcHead, getTurnAngleDeg, reverseArc } from '../graph/arcs.js';
import { EDGE_FLAG, getArcClass, hasArcFlag, ROAD_CLASS } from '../graph/attributes.js';
import { MOTORWAY_TIME_FACTOR } from '../graph/landmarks.js';

// Every cost is in seconds. The shortest mode converts distance at this speed.
const REFERENCE_SPEED_MPS = 15;
// The shortest mode would otherwise cut through car parks and yards.
const SHORTEST_SERVICE_FACTOR = 2;
const SHORTEST_TURN_FACTOR = 0.1;

// An avoided road is expensive rather than closed, so that a stop on one is still reached.
const AVOIDED_ROAD_FACTOR = 8;
const DEFAULT_AVOIDANCE_COST_S = 1800;
const REQUESTED_AVOIDANCE_COST_S = 3 * 3600;
const REQUESTED_AVOIDANCE_FLAGS = EDGE_FLAG.motorway | EDGE_FLAG.toll | EDGE_FLAG.ferry;

const DEFAULT_U_TURN_COST_S = 360;
const STRAIGHT_ANGLE_DEG = 35;
// Times of a 90-degree turn. Other angles scale linearly.
const NEAR_SIDE_TURN_S = 4;
const CROSSING_TURN_S = 8;

/** Time lost at the junction from `fromArc` to `toArc`. Crossing oncoming traffic takes longer. */
export function getTurnDurationS(graph, fromArc, toArc) {
  if (graph.nodeDegrees[getArcHead(graph, fromArc)] <= 2) return 0;
  const angleDeg = getTurnAngleDeg(graph, fromArc, toArc);
  if (Math.abs(angleDeg) < STRAIGHT_ANGLE_DEG) return 0;
  const isRightTurn = angleDeg > 0;
  const isCrossing = isRightTurn === hasArcFlag(graph, fromArc, EDGE_FLAG.leftHandTraffic);
  return ((isCrossing ? CROSSING_TURN_S : NEAR_SIDE_TURN_S) * Math.abs(angleDeg)) / 90;
}

/** The EDGE_FLAG bits of the roads that the route options `options` avoid. */
export function getAvoidedFlags(options) {
  let flags = EDGE_FLAG.restricted;
  if (!options.allowUnpaved) flags |= EDGE_FLAG.unpaved;
  if (options.avoidMotorways) flags |= EDGE_FLAG.motorway;
  if (options.avoidTolls) flags |= EDGE_FLAG.toll;
  if (options.avoidFerries) flags |= EDGE_FLAG.ferry;
  return flags;
}

function sumEntryPenalties(enteredFlags) {
  let cost = 0;
  if (enteredFlags & EDGE_FLAG.restricted) cost += DEFAULT_AVOIDANCE_COST_S;
  if (enteredFlags & EDGE_FLAG.unpaved) cost += DEFAULT_AVOIDANCE_COST_S;
  if (enteredFlags & REQUESTED_AVOIDANCE_FLAGS) cost += REQUESTED_AVOIDANCE_COST_S;
  return cost;
}

function createDistanceMetric({ arcDurationsS, edgeClasses, edgeLengthsM, landmarkDistancesM }) {
  return {
    landmarkCosts: landmarkDistancesM,
    landmarkScale: 1 / REFERENCE_SPEED_MPS,
    turnFactor: SHORTEST_TURN_FACTOR,
    getBaseCost(arc, edge) {
      if (arcDurationsS[arc] === Infinity) return Infinity;
      const factor = edgeClasses[edge] === ROAD_CLASS.service ? SHORTEST_SERVICE_FACTOR : 1;
      return (edgeLengthsM[edge] * factor) / REFERENCE_SPEED_MPS;
    },
  };
}

function createDurationMetric({ arcDurationsS, edgeFlags, landmarkDurationsS }) {
  return {
    landmarkCosts: landmarkDurationsS,
    landmarkScale: 1,
    turnFactor: 1,
    getBaseCost: (arc, edge) =>
      arcDurationsS[arc] * (edgeFlags[edge] & EDGE_FLAG.motorway ? MOTORWAY_TIME_FACTOR : 1),
  };
}

/**
 * The costs of a search on `graph`: distance if `options.mode` is 'shortest', otherwise time.
 * `options` holds the route options, and optionally the `uTurnCostS` of turning at a node.
 */
export function createCostModel(graph, options) {
  const { edgeFlags } = graph;
  const { mode, uTurnCostS = DEFAULT_U_TURN_COST_S } = options;
  const avoidedFlags = getAvoidedFlags(options);
  const { getBaseCost, turnFactor, landmarkCosts, landmarkScale } =
    mode === 'shortest' ? createDistanceMetric(graph) : createDurationMetric(graph);

  function getArcCost(arc) {
    const edge = getArcEdge(arc);
    return getBaseCost(arc, edge) * (edgeFlags[edge] & avoidedFlags ? AVOIDED_ROAD_FACTOR : 1);
  }

  function getArcPenalty(arc) {
    return getArcCost(arc) - getBaseCost(arc, getArcEdge(arc));
  }

  function getEntryPenalty(fromArc, toArc) {
    const newFlags = edgeFlags[getArcEdge(toArc)] & ~edgeFlags[getArcEdge(fromArc)];
    return sumEntryPenalties(newFlags & avoidedFlags);
  }

  function getTurnCost(fromArc, toArc) {
    if (toArc === reverseArc(fromArc)) return uTurnCostS;
    return turnFactor * getTurnDurationS(graph, fromArc, toArc) + getEntryPenalty(fromArc, toArc);
  }

  return { getArcCost, getTurnCost, getArcPenalty, getEntryPenalty, landmarkCosts, landmarkScale };
}

/** Whether `arc` is on the main road network and `costModel` does not avoid it. */
export function isOpenMainRoad(graph, costModel, arc) {
  return getArcClass(graph, arc) <= ROAD_CLASS.secondary && costModel.getArcPenalty(arc) === 0;
}

/**
 * `costModel` with each arc's cost, apart from its penalty, multiplied by `getArcFactor(arc)`.
 * No factor may be below `minFactor`.
 */
export function weightCostModel(costModel, getArcFactor, minFactor = 1) {
  function getArcCost(arc) {
    const cost = costModel.getArcCost(arc);
    if (cost === Infinity) return cost;
    const penalty = costModel.getArcPenalty(arc);
    return (cost - penalty) * getArcFactor(arc) + penalty;
  }
  return { ...costModel, getArcCost, landmarkScale: costModel.landmarkScale * minFactor };
}
