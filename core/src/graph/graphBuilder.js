import { getBounds } from '../geometry/bounds.js';
import { buildAdjacency } from './adjacency.js';
import { EDGE_FLAG, hasEdgeFlag } from './attributes.js';
import { Column } from './column.js';
import { findComponents } from './components.js';
import { findDeadEndArcs } from './deadEnds.js';
import { getEdgePoints } from './edgeGeometry.js';
import { writeEdgeRecord } from './edgeRecords.js';
import { SECTION_TYPES, writeSections } from './format.js';
import { openGraph } from './graph.js';
import { buildLandmarks } from './landmarks.js';
import { compileRestrictions } from './restrictions.js';
import { buildSpatialIndex } from './spatialIndex.js';
import { createTextTable } from './texts.js';

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, convertValue(value)]),
  );
}

// A ferry can end far outside the region, so it does not count towards the bounds.
function* listRoadPoints(sections) {
  for (let edge = 0; edge < sections.edgeLengthsM.length; edge++) {
    if (!hasEdgeFlag(sections, edge, EDGE_FLAG.ferry)) yield* getEdgePoints(sections, edge);
  }
}

/**
 * Collects nodes and edges, numbered in the order of addition. `buildTopology` then returns the
 * sections that `completeGraph` takes; the functions of `arcs.js` already work on them.
 */
export function createGraphBuilder() {
  const columns = mapValues(SECTION_TYPES, (ArrayType) => new Column(ArrayType));
  const texts = createTextTable();
  columns.edgePointOffsets.push(0);

  /** `exitRef` is the number of the motorway exit at the node, if it is one. */
  function addNode(exitRef) {
    columns.nodeExitRefIds.push(texts.addText(exitRef));
    return columns.nodeExitRefIds.length - 1;
  }

  function addEdge(record) {
    writeEdgeRecord(columns, texts, record);
    return columns.edgeLengthsM.length - 1;
  }

  function buildTopology() {
    const sections = mapValues(columns, (column) => column.toArray());
    const adjacency = buildAdjacency(sections, columns.nodeExitRefIds.length);
    return { ...sections, ...texts.getSections(), ...adjacency };
  }

  return { addNode, addEdge, buildTopology };
}

/**
 * Indexes `topology` and opens it as a graph; null if it has no edge. `restrictions` lists the
 * forbidden arc sequences. `hasLandmarks` adds the tables that speed up long searches.
 */
export function completeGraph(topology, { restrictions, hasLandmarks }) {
  if (topology.edgeLengthsM.length === 0) return null;
  const { south, west, north, east } = getBounds(listRoadPoints(topology));
  const sections = {
    ...topology,
    ...compileRestrictions(restrictions, topology.arcHeads.length),
    boundsDegrees: [south, west, north, east],
    nodeComponents: findComponents(topology, topology.nodeDegrees.length),
    arcDeadEndFlags: findDeadEndArcs(topology),
    spatialIndexBytes: buildSpatialIndex(topology),
  };
  const landmarks = hasLandmarks ? buildLandmarks(sections) : {};
  return openGraph(writeSections({ ...sections, ...landmarks }));
}
