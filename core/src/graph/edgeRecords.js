import { getBearingDeg } from '../geometry/bearing.js';
import { createLine, getPointAt } from '../geometry/line.js';
import { getEdgeArcs } from './arcs.js';
import { getRoadLabel } from './attributes.js';
import { getEdgePoints } from './edgeGeometry.js';
import { COORDINATE_UNITS_PER_DEGREE } from './format.js';
import { getText } from './texts.js';

// An edge record is `{ points, curveWeights, roadClass, flags, scenicScore, roadName, roadRef, arcs }`.
// `curveWeights[i]` says how tight the segment after `points[i]` is; 0 is straight. `arcs` holds
// `{ head, durationS, speedLimitKph, destination }` for the forward and the backward direction,
// with an infinite duration for a direction that is closed.

// A driver judges a turn by about this much of each road.
const BEARING_DISTANCE_M = 20;
const CURVE_WEIGHT_SCALE = 100;
// Costs are divided by lengths, so an edge between two coincident nodes still has one.
const MIN_EDGE_LENGTH_M = 0.01;

function writePoints(columns, line, curveWeights) {
  let curveDistanceM = 0;
  line.points.forEach((point, index) => {
    const weight = curveWeights[index] ?? 0;
    columns.pointLats.push(Math.round(point.lat * COORDINATE_UNITS_PER_DEGREE));
    columns.pointLons.push(Math.round(point.lon * COORDINATE_UNITS_PER_DEGREE));
    columns.pointOffsetsM.push(line.distancesM[index]);
    columns.pointCurveWeights.push(Math.round(weight * CURVE_WEIGHT_SCALE));
    if (weight > 0) curveDistanceM += line.distancesM[index + 1] - line.distancesM[index];
  });
  columns.edgePointOffsets.push(columns.pointLats.length);
  columns.edgeCurveDistancesM.push(curveDistanceM);
}

function writeArcs(columns, texts, line, arcs) {
  const bearingsDeg = [
    getBearingDeg(line.points[0], getPointAt(line, BEARING_DISTANCE_M)),
    getBearingDeg(line.points.at(-1), getPointAt(line, line.lengthM - BEARING_DISTANCE_M)),
  ];
  arcs.forEach((arc, index) => {
    columns.arcHeads.push(arc.head);
    columns.arcDurationsS.push(arc.durationS);
    columns.arcBearingsDeg.push(Math.round(bearingsDeg[index]));
    columns.arcSpeedLimitsKph.push(Math.round(arc.speedLimitKph ?? 0));
    columns.arcDestinationIds.push(texts.addText(arc.destination));
  });
}

/** Appends the edge `record` to `columns`, and its texts to the text table `texts`. */
export function writeEdgeRecord(columns, texts, record) {
  const line = createLine(record.points);
  columns.edgeLengthsM.push(Math.max(line.lengthM, MIN_EDGE_LENGTH_M));
  columns.edgeClasses.push(record.roadClass);
  columns.edgeFlags.push(record.flags);
  columns.edgeScenicScores.push(record.scenicScore);
  columns.edgeNameIds.push(texts.addText(record.roadName));
  columns.edgeRefIds.push(texts.addText(record.roadRef));
  writePoints(columns, line, record.curveWeights);
  writeArcs(columns, texts, line, record.arcs);
}

/** The record of `edge`, as `writeEdgeRecord` received it. */
export function readEdgeRecord(graph, edge) {
  const { edgePointOffsets, pointCurveWeights } = graph;
  const weights = pointCurveWeights.subarray(edgePointOffsets[edge], edgePointOffsets[edge + 1]);
  return {
    points: getEdgePoints(graph, edge),
    curveWeights: Array.from(weights, (weight) => weight / CURVE_WEIGHT_SCALE),
    roadClass: graph.edgeClasses[edge],
    flags: graph.edgeFlags[edge],
    scenicScore: graph.edgeScenicScores[edge],
    ...getRoadLabel(graph, edge),
    arcs: getEdgeArcs(edge).map((arc) => ({
      head: graph.arcHeads[arc],
      durationS: graph.arcDurationsS[arc],
      speedLimitKph: graph.arcSpeedLimitsKph[arc],
      destination: getText(graph, graph.arcDestinationIds[arc]),
    })),
  };
}
