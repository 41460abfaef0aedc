import { getPositionPoint } from '../../graph/edgeGeometry.js';
import { findBestPath } from '../search.js';

// An excursion up to this many search radii long is noise if a road of similar length spans it.
const MAX_EXCURSION_RADII = 10;
const MAX_BRIDGE_LENGTH_RATIO = 1.5;

function getMatchPoint(graph, { position, sample }) {
  return position ? getPositionPoint(graph, position) : sample.point;
}

function createStep(graph, previousMatch, match) {
  const { path, position, sample } = match;
  const step = {
    from: previousMatch.position,
    to: position,
    endsAtStop: sample.isStop,
    sampledM: sample.stepM,
  };
  if (path) {
    step.path = { ...path, arcs: [...path.arcs] };
  } else {
    const [start, end] = [getMatchPoint(graph, previousMatch), getMatchPoint(graph, match)];
    step.points = [start, ...sample.skippedPoints, end];
  }
  return step;
}

function isContinuation(piece, step) {
  if (!piece || piece.endsAtStop) return false;
  if (piece.path && step.path) return piece.path.arcs.at(-1) === step.path.arcs[0];
  return !piece.path && !step.path;
}

function extendPiece(piece, step) {
  piece.to = step.to;
  piece.endsAtStop = step.endsAtStop;
  piece.sampledM += step.sampledM;
  if (piece.path) {
    for (const arc of step.path.arcs.slice(1)) piece.path.arcs.push(arc);
    piece.path.endOffsetM = step.path.endOffsetM;
  } else {
    for (const point of step.points.slice(1)) piece.points.push(point);
  }
}

function joinSteps(steps) {
  const pieces = [];
  for (const step of steps) {
    if (isContinuation(pieces.at(-1), step)) extendPiece(pieces.at(-1), step);
    else pieces.push(step);
  }
  return pieces;
}

function bridgeExcursion({ graph, costModel, radiusM }, piece) {
  const { from, to, points, endsAtStop, sampledM } = piece;
  if (!points || !from || !to) return piece;
  // The length between samples leaves out the jitter of a parked receiver.
  if (sampledM > MAX_EXCURSION_RADII * radiusM) return piece;
  const maxCost = sampledM * MAX_BRIDGE_LENGTH_RATIO;
  const result = findBestPath(graph, { sources: [from], targets: [to], costModel, maxCost });
  return result ? { from, to, endsAtStop, sampledM, path: result.path } : piece;
}

/**
 * Groups `matches` into pieces, each either a road `path` or drawn `points`. A piece ends at a
 * stop (`endsAtStop`), at a U-turn, and where the line leaves or joins the roads.
 */
export function buildPieces(matcher, matches) {
  const steps = matches
    .slice(1)
    .map((match, index) => createStep(matcher.graph, matches[index], match));
  return joinSteps(joinSteps(steps).map((piece) => bridgeExcursion(matcher, piece)));
}
