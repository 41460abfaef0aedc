import { secondsInHour } from 'date-fns/constants';
import { getArcEdge, reversePosition } from '../../graph/arcs.js';
import { createDurationBound } from '../heuristic.js';
import { listPathSteps, sumPathSteps } from '../paths.js';
import { connectAnchors } from '../stopSequence.js';
import { growPathTree } from './pathTree.js';
import {
  createFollowingCostModel,
  createScenicCostModel,
  createScenicScorer,
  isSideStreet,
} from './scenicCosts.js';
import { listViaArcs, listViaPaths, measureShortestCycleM } from './viaPaths.js';

const MAX_DURATION_RATIO = 1.49;
// The final search can differ a little from the trees, so their limit is lower.
const MAX_TREE_DURATION_RATIO = 1.46;
// A long leg is improved a section at a time, which bounds the size of the trees.
const MAX_SECTION_DURATION_S = 3 * secondsInHour;
// Keeps rounding errors from starting an extra section at the end of a leg.
const SECTION_TOLERANCE_S = 1;
// One pair of trees is grown for a strong and one for a weak preference for scenic roads.
const MIN_SCENIC_FACTORS = [0.15, 0.5];
const MIN_PLATEAU_FRACTION = 0.05;
// A road below this score has a negative value, so that length alone adds none.
const BREAK_EVEN_SCORE = 0.05;
const SIDE_STREET_VALUE = -0.5;

/** `path` divided into sections of equal duration, each a list of steps. */
function divideIntoSections(graph, path) {
  const totalS = sumPathSteps(graph, [path], (step) => step.durationS);
  const sectionS = totalS / Math.ceil(totalS / MAX_SECTION_DURATION_S);
  const sections = [[]];
  let elapsedS = 0;
  for (const step of listPathSteps(graph, path)) {
    if (elapsedS > sections.length * sectionS + SECTION_TOLERANCE_S) sections.push([]);
    sections.at(-1).push(step);
    elapsedS += step.durationS;
  }
  return sections;
}

/** The arcs of the most valuable way from `sources` to `targets`, which `steps` join quickest. */
function chooseSectionArcs(graph, { steps, sources, targets }, costModels, getEdgeValue) {
  let maxDurationS = 0;
  let directValue = 0;
  for (const { arc, startM, endM, durationS } of steps) {
    maxDurationS += durationS * MAX_TREE_DURATION_RATIO;
    directValue += getEdgeValue(getArcEdge(arc)) * (endM - startM);
  }

  function growTree(costModel, roots, goals, isBackward) {
    const getMinRemainingS = createDurationBound(graph, goals);
    const isInRange = (node, durationS) => durationS + getMinRemainingS(node) <= maxDurationS;
    return growPathTree(graph, roots, { costModel, getEdgeValue, isInRange, isBackward });
  }

  const reversedSources = sources.map((source) => reversePosition(graph, source));
  const best = costModels
    .flatMap((costModel) =>
      listViaPaths(
        growTree(costModel, sources, targets, false),
        growTree(costModel, targets, reversedSources, true),
      ),
    )
    .filter((viaPath) => viaPath.durationS <= maxDurationS && viaPath.value > directValue)
    .filter((viaPath) => viaPath.plateauM >= viaPath.lengthM * MIN_PLATEAU_FRACTION)
    .sort((left, right) => right.value - left.value)
    .find((viaPath) => measureShortestCycleM(graph, listViaArcs(viaPath)) === Infinity);
  return best ? listViaArcs(best) : steps.map((step) => step.arc);
}

/**
 * The most scenic paths through `anchors` that take at most one and a half times as long as
 * `balancedPaths`, which `costModel` gave. `ratedRoads` are `{ geometry, ratingAvg }`.
 */
export function findScenicPaths(graph, anchors, costModel, balancedPaths, ratedRoads) {
  const getScore = createScenicScorer(graph, ratedRoads);
  const getEdgeValue = (edge) =>
    isSideStreet(graph, edge) ? SIDE_STREET_VALUE : getScore(edge) - BREAK_EVEN_SCORE;
  const costModels = MIN_SCENIC_FACTORS.map((minFactor) =>
    createScenicCostModel(graph, costModel, getScore, minFactor),
  );
  const sections = balancedPaths
    .flatMap((path) => divideIntoSections(graph, path))
    .map((steps) => ({
      steps,
      sources: [{ arc: steps[0].arc, offsetM: steps[0].startM }],
      targets: [{ arc: steps.at(-1).arc, offsetM: steps.at(-1).endM }],
    }));
  sections[0].sources = anchors[0].positions;
  sections.at(-1).targets = anchors.at(-1).positions;

  const arcs = sections.flatMap((section) =>
    chooseSectionArcs(graph, section, costModels, getEdgeValue),
  );
  const { paths } = connectAnchors(graph, anchors, createFollowingCostModel(costModel, arcs));
  const getDurationS = (candidate) => sumPathSteps(graph, candidate, (step) => step.durationS);
  const maxDurationS = getDurationS(balancedPaths) * MAX_DURATION_RATIO;
  return paths && getDurationS(paths) <= maxDurationS ? paths : balancedPaths;
}
