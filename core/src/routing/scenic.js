import { getArcEdge } from '../graph/arcs.js';
import { sumPathSteps } from './paths.js';
import { createScenicCostModel, createScenicScorer } from './scenicCosts.js';
import { connectAnchors } from './stopSequence.js';

const MAX_DURATION_RATIO = 1.49;
const STRENGTHS = [20, 5, 2, 0.7];

/** The most scenic paths through `anchors` within one and a half times the time of `balancedPaths`. */
export function findScenicPaths(graph, anchors, costModel, balancedPaths, ratedRoads) {
  const getScore = createScenicScorer(graph, ratedRoads);
  const getDurationS = (paths) => sumPathSteps(graph, paths, (step) => step.durationS);
  const getValue = (paths) =>
    sumPathSteps(
      graph,
      paths,
      (step) => getScore(getArcEdge(step.arc)) * (step.endM - step.startM),
    );
  const maxDurationS = getDurationS(balancedPaths) * MAX_DURATION_RATIO;
  let bestPaths = balancedPaths;
  for (const strength of STRENGTHS) {
    const scenicModel = createScenicCostModel(graph, costModel, getScore, strength);
    const { paths } = connectAnchors(graph, anchors, scenicModel);
    if (paths && getDurationS(paths) <= maxDurationS && getValue(paths) > getValue(bestPaths)) {
      bestPaths = paths;
    }
  }
  return bestPaths;
}
