import { buildGraph } from '@cavalcade/backend/importers/osm/buildGraph';
import { createExtract } from '@cavalcade/backend/importers/osm/extract';
import { movePoint } from '../../src/geometry/bearing.js';
import { ORIGIN } from './drafts.js';

function readPoints(map, origin, gridSizeM) {
  const points = {};
  map.split('\n').forEach((row, rowIndex) => {
    for (const match of row.matchAll(/[A-Za-z0-9]/g)) {
      const columnPoint = movePoint(origin, 90, match.index * gridSizeM);
      points[match[0]] = movePoint(columnPoint, 180, rowIndex * gridSizeM);
    }
  });
  return points;
}

function getNodeId(name) {
  return name.charCodeAt(0);
}

function createRestriction({ from, via, to, ...tags }, index, wayNames) {
  const createWayMember = (name, role) => ({ type: 'way', ref: wayNames.indexOf(name) + 1, role });
  const viaMembers = Array.isArray(via)
    ? via.map((name) => createWayMember(name, 'via'))
    : [{ type: 'node', ref: getNodeId(via), role: 'via' }];
  const members = [createWayMember(from, 'from'), ...viaMembers, createWayMember(to, 'to')];
  return { type: 'relation', id: index + 1, members, tags: { type: 'restriction', ...tags } };
}

/**
 * Runs the real importer on the ASCII `map` and returns `{ graph, points }`. Each letter or digit
 * is a point, and one character is `gridSizeM` in both directions. `ways` holds the tags of each
 * way by its node letters, and `nodes` the tags of nodes. A restriction is
 * `{ from, via, to, ...tags }`, where `via` is a node letter or an array of way names.
 */
export function buildGraphFromAscii(map, options) {
  const { ways, nodes = {}, restrictions = [], gridSizeM = 100, origin = ORIGIN } = options;
  const points = readPoints(map, origin, gridSizeM);
  const wayNames = Object.keys(ways);
  const elements = [
    ...Object.entries(points).map(([name, point]) => ({
      type: 'node',
      id: getNodeId(name),
      ...point,
      tags: nodes[name],
    })),
    ...wayNames.map((name, index) => ({
      type: 'way',
      id: index + 1,
      refs: [...name].map(getNodeId),
      tags: { highway: 'secondary', ...ways[name] },
    })),
    ...restrictions.map((restriction, index) => createRestriction(restriction, index, wayNames)),
  ];
  return { graph: buildGraph(createExtract(elements)), points };
}
