import { getArcEdge, getArcLengthM, getArcsLengthM } from '@cavalcade/core/graph/arcs';
import { getRoadLabel, MAX_SCENIC_SCORE } from '@cavalcade/core/graph/attributes';
import { getArcPoints } from '@cavalcade/core/graph/edgeGeometry';
import { groupItems } from '@cavalcade/core/groupItems';
import { sumValues } from '@cavalcade/core/sums';
import { listRoadChains } from './roadChains.js';

// Woods or water alone stay below this fraction, so an edge must also bend to be scenic.
const MIN_SCENIC_FRACTION = 0.13;
const MAX_PLAIN_LENGTH_M = 2500;
const MIN_ROAD_LENGTH_M = 3000;
const MIN_ROAD_SCORE = 900;

function getScenicFraction(graph, arc) {
  return graph.edgeScenicScores[getArcEdge(arc)] / MAX_SCENIC_SCORE;
}

/** The stretches of `chain` that begin and end on scenic edges and have no long plain part. */
function splitScenicStretches(graph, chain) {
  const stretches = [];
  let plainArcs = [];
  for (const arc of chain) {
    if (getScenicFraction(graph, arc) < MIN_SCENIC_FRACTION) {
      plainArcs.push(arc);
      continue;
    }
    const isContinued =
      stretches.length > 0 && getArcsLengthM(graph, plainArcs) <= MAX_PLAIN_LENGTH_M;
    if (isContinued) stretches.at(-1).push(...plainArcs, arc);
    else stretches.push([arc]);
    plainArcs = [];
  }
  return stretches;
}

function sumArcValues(arcs, getValue) {
  return Math.round(sumValues(arcs, getValue));
}

/** The `roadName` or `roadRef` (`field`) that covers most of `arcs`; undefined if most has none. */
function getMainLabel(graph, arcs, field) {
  const arcsByLabel = groupItems(arcs, (arc) => getRoadLabel(graph, getArcEdge(arc))[field]);
  const [[label]] = [...arcsByLabel].sort(
    ([, left], [, right]) => getArcsLengthM(graph, right) - getArcsLengthM(graph, left),
  );
  return label;
}

function describeStretch(graph, arcs) {
  const roadRef = getMainLabel(graph, arcs, 'roadRef');
  return {
    name: getMainLabel(graph, arcs, 'roadName') ?? roadRef,
    roadRef,
    aliases: [
      ...new Set(arcs.flatMap((arc) => Object.values(getRoadLabel(graph, getArcEdge(arc))))),
    ],
    edges: arcs.map(getArcEdge),
    points: arcs.flatMap((arc, index) => getArcPoints(graph, arc).slice(index === 0 ? 0 : 1)),
    curveDistanceM: sumArcValues(arcs, (arc) => graph.edgeCurveDistancesM[getArcEdge(arc)]),
    score: sumArcValues(arcs, (arc) => getArcLengthM(graph, arc) * getScenicFraction(graph, arc)),
  };
}

/** The roads of `graph` that are good to drive, best first. `score` is in fully scenic meters. */
export function findBestRoads(graph) {
  return listRoadChains(graph)
    .flatMap((chain) => splitScenicStretches(graph, chain))
    .filter((arcs) => getArcsLengthM(graph, arcs) >= MIN_ROAD_LENGTH_M)
    .map((arcs) => describeStretch(graph, arcs))
    .filter((road) => road.name && road.score >= MIN_ROAD_SCORE)
    .sort((left, right) => right.score - left.score);
}
