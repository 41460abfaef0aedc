import { decodeLine } from '../geometry/line.js';
import { getArcEdge } from '../graph/arcs.js';
import { EDGE_FLAG, MAX_SCENIC_SCORE, ROAD_CLASS } from '../graph/attributes.js';
import { weightCostModel } from './costModel.js';
import { traceLine } from './lineTracing.js';

const NEUTRAL_RATING = 3;
const SCORE_PER_STAR = 0.25;
const RATED_ROAD_TOLERANCE_M = 30;

const MOTORWAY_FACTOR = 2;
const TOWN_ROAD_FACTOR = 1.2;
const HOUSING_STREET_FACTOR = 4;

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

/** Returns `getScore(edge)` from 0 to 1: curves and setting, and the ratings of `ratedRoads`. */
export function createScenicScorer(graph, ratedRoads = []) {
  const bonusesByEdge = mapRatingBonuses(graph, ratedRoads);
  return function getScore(edge) {
    const score = graph.edgeScenicScores[edge] / MAX_SCENIC_SCORE + (bonusesByEdge.get(edge) ?? 0);
    return Math.min(1, Math.max(0, score));
  };
}

function getRoadKindFactor({ edgeClasses, edgeFlags }, edge) {
  if (edgeClasses[edge] === ROAD_CLASS.motorway) return MOTORWAY_FACTOR;
  if (edgeClasses[edge] === ROAD_CLASS.service) return HOUSING_STREET_FACTOR;
  if (!(edgeFlags[edge] & EDGE_FLAG.urban)) return 1;
  return edgeClasses[edge] === ROAD_CLASS.residential ? HOUSING_STREET_FACTOR : TOWN_ROAD_FACTOR;
}

/** `costModel` where a second on a road of score 0 costs `strength` more than on the best road. */
export function createScenicCostModel(graph, costModel, getScore, strength) {
  return weightCostModel(
    costModel,
    (edge) => getRoadKindFactor(graph, edge) * (1 + strength * (1 - getScore(edge)) ** 3),
  );
}
