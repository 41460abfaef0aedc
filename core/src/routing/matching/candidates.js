import { getBoundsAround } from '../../geometry/bounds.js';
import { findSegmentIndex } from '../../geometry/line.js';
import { projectOntoSegment } from '../../geometry/projection.js';
import { getEdgeLine } from '../../graph/edgeGeometry.js';
import { getSnapPositions } from '../../graph/snapping.js';
import { findEdgesInBounds } from '../../graph/spatialIndex.js';

/** Each closest approach of `line` to `point` within `radiusM`. A hairpin has one on either arm. */
function listClosestApproaches(line, point, radiusM) {
  const approaches = [];
  let approach = null;
  let previousDistanceM = Infinity;
  for (let index = 0; index < line.points.length - 1; index++) {
    const projection = projectOntoSegment(line, index, point);
    const isNearing = projection.distanceM <= previousDistanceM;
    if (approach && !isNearing) approaches.push(approach);
    approach = isNearing ? projection : null;
    previousDistanceM = projection.distanceM;
    // The line cannot come within the radius sooner than this.
    const excessM = projection.distanceM - radiusM;
    if (excessM > radiusM) {
      index = Math.max(index, findSegmentIndex(line, projection.progressM + excessM) - 1);
    }
  }
  if (approach) approaches.push(approach);
  return approaches.filter(({ distanceM }) => distanceM <= radiusM);
}

/** Returns `findCandidates(point)`: each `{ arc, offsetM, distanceM }` of `graph` within `radiusM`. */
export function createCandidateFinder(graph, radiusM) {
  const linesByEdge = new Map();

  function getLine(edge) {
    if (!linesByEdge.has(edge)) linesByEdge.set(edge, getEdgeLine(graph, edge));
    return linesByEdge.get(edge);
  }

  return function findCandidates(point) {
    if (!graph) return [];
    const candidates = [];
    for (const edge of findEdgesInBounds(graph, getBoundsAround(point, radiusM))) {
      for (const { progressM, distanceM } of listClosestApproaches(getLine(edge), point, radiusM)) {
        for (const { arc, offsetM } of getSnapPositions(graph, { edge, offsetM: progressM })) {
          candidates.push({ arc, offsetM, distanceM });
        }
      }
    }
    return candidates;
  };
}
