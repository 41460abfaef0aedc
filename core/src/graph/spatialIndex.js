import Flatbush from 'flatbush';
import { getBounds } from '../geometry/bounds.js';
import { getEdgePoints } from './edgeGeometry.js';
import { COORDINATE_UNITS_PER_DEGREE } from './format.js';

function toIndexBox({ south, west, north, east }) {
  return [west, south, east, north].map((degrees) =>
    Math.round(degrees * COORDINATE_UNITS_PER_DEGREE),
  );
}

/** The bytes of an R-tree over the edges in `sections`. */
export function buildSpatialIndex(sections) {
  const edgeCount = sections.edgeLengthsM.length;
  const index = new Flatbush(edgeCount, undefined, Int32Array);
  for (let edge = 0; edge < edgeCount; edge++) {
    index.add(...toIndexBox(getBounds(getEdgePoints(sections, edge))));
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** The edges of `graph` whose bounding box meets `bounds` and that pass `isEdgeAccepted`. */
export function findEdgesInBounds(graph, bounds, isEdgeAccepted) {
  return graph.spatialIndex.search(...toIndexBox(bounds), isEdgeAccepted);
}
