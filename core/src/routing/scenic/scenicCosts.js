import { clampValue } from '../../geometry/clamp.js';
import { decodeLine } from '../../geometry/line.js';
import { getArcEdge } from '../../graph/arcs.js';
import { EDGE_FLAG, hasEdgeFlag, MAX_SCENIC_SCORE, ROAD_CLASS } from '../../graph/attributes.js';
import { getTurnDurationS, weightCostModel } from '../costModel.js';
import { traceLine } from '../lineTracing.js';

const NEUTRAL_RATING = 3;
const SCORE_PER_STAR = 0.25;
const RATED_ROAD_TOLERANCE_M = 30;

const MOTORWAY_FACTOR = 2.5;
const TOWN_ROAD_FACTOR = 1.2;
const COUNTRY_LANE_FACTOR = 1.3;
const SIDE_STREET_FACTOR = 4;
// Leaving a road for a few bends and coming straight back is not worth two turns.
const EXTRA_TURN_FACTOR = 4;
const UNCHOSEN_ARC_FACTOR = 200;

/** The change in score of each edge under `ratedRoads`. */
function mapRatingBonuses(graph, ratedRoads) {
  const bonusesByEdge = new Map();
  for (const { geometry, ratingAvg } of ratedRoads) {
    for (const { arc } of traceLine(graph, decodeLine(geometry), RATED_ROAD_TOLERANCE_M)) {
      bonusesByEdge.set(getArcEdge(arc), (ratingAvg - NEUTRAL_RATING) * SCORE_PER_STAR);
    }
  }
  return bonusesByEdge;
}

/** Returns `getScore(edge)`, from 0 to 1, for curves, setting and the ratings of `ratedRoads`. */
export function createScenicScorer(graph, ratedRoads = []) {
  const bonusesByEdge = mapRatingBonuses(graph, ratedRoads);
  return function getScore(edge) {
    const score = graph.edgeScenicScores[edge] / MAX_SCENIC_SCORE;
    return clampValue(score + (bonusesByEdge.get(edge) ?? 0), 0, 1);
  };
}

/** Whether `edge` is a housing street or a service road. */
export function isSideStreet(graph, edge) {
  const roadClass = graph.edgeClasses[edge];
  if (roadClass === ROAD_CLASS.residential) return hasEdgeFlag(graph, edge, EDGE_FLAG.urban);
  return roadClass === ROAD_CLASS.service;
}

function getRoadKindFactor(graph, edge) {
  if (hasEdgeFlag(graph, edge, EDGE_FLAG.motorway)) return MOTORWAY_FACTOR;
  if (isSideStreet(graph, edge)) return SIDE_STREET_FACTOR;
  if (hasEdgeFlag(graph, edge, EDGE_FLAG.urban)) return TOWN_ROAD_FACTOR;
  return graph.edgeClasses[edge] === ROAD_CLASS.residential ? COUNTRY_LANE_FACTOR : 1;
}

/** `costModel` where time on a road of score 1 costs `minFactor` of that on a road of score 0. */
export function createScenicCostModel(graph, costModel, getScore, minFactor) {
  function getArcFactor(arc) {
    const edge = getArcEdge(arc);
    const deficit = 1 - getScore(edge);
    // Few roads score above one half, so the cost falls with the cube. `**` is much slower.
    const scoreFactor = minFactor + (1 - minFactor) * (deficit * deficit * deficit);
    return getRoadKindFactor(graph, edge) * scoreFactor;
  }
  const getTurnCost = (fromArc, toArc) =>
    costModel.getTurnCost(fromArc, toArc) +
    EXTRA_TURN_FACTOR * getTurnDurationS(graph, fromArc, toArc);
  return { ...weightCostModel(costModel, getArcFactor, minFactor), getTurnCost };
}

/** `costModel` under which a search follows `arcs` wherever turn restrictions allow. */
export function createFollowingCostModel(costModel, arcs) {
  const chosenArcs = new Set(arcs);
  return weightCostModel(costModel, (arc) => (chosenArcs.has(arc) ? 1 : UNCHOSEN_ARC_FACTOR));
}
