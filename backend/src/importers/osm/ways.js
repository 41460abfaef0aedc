import { findLowerBound } from '@cavalcade/core/binarySearch';
import { Column } from '@cavalcade/core/graph/column';
import { isCarRoad, isRoundabout } from './roadTags.js';

const SORT_ROWS_PER_DEGREE = 20;

/** The car roads of `extract`, row by row, so that a search finds neighbors close in memory. */
export function listCarRoads(extract) {
  return extract.ways
    .filter((way) => isCarRoad(way.tags))
    .map((way) => {
      const { lat = 0, lon = 0 } = extract.getNode(way.refs[0]) ?? {};
      return { way, row: Math.floor(lat * SORT_ROWS_PER_DEGREE), lon };
    })
    .sort((left, right) => left.row - right.row || left.lon - right.lon)
    .map(({ way }) => way);
}

/** Returns `isShared(nodeId)`: whether `ways` pass the node more than once. */
function createSharedNodeIndex(ways) {
  const column = new Column(Float64Array);
  for (const way of ways) way.refs.forEach((id) => column.push(id));
  const ids = column.toArray().sort();
  return (id) => ids[findLowerBound(ids, id) + 1] === id;
}

function listSegmentKeys(refs) {
  return refs.slice(1).map((id, index) => [id, refs[index]].sort().join());
}

/** Returns `isRingCopy(refs)`. Some roads are drawn through a roundabout along the ring's own nodes. */
function createRingIndex(ways) {
  const rings = ways.filter((way) => isRoundabout(way.tags));
  const nodeIds = new Set(rings.flatMap((way) => way.refs));
  const segmentKeys = new Set(rings.flatMap((way) => listSegmentKeys(way.refs)));
  return (refs) =>
    nodeIds.has(refs[0]) && listSegmentKeys(refs).every((key) => segmentKeys.has(key));
}

/**
 * Returns `splitWay(way)`, which gives the node ids of each edge of one of `ways`. An edge ends at
 * a junction, at a node that passes `isBlocked`, and before a node that `extract` lacks.
 */
export function createWaySplitter(extract, ways, isBlocked) {
  const isShared = createSharedNodeIndex(ways);
  const isRingCopy = createRingIndex(ways);
  return function splitWay(way) {
    const parts = [[]];
    for (const id of way.refs.filter((ref, index) => ref !== way.refs[index - 1])) {
      if (!extract.getNode(id)) {
        parts.push([]);
        continue;
      }
      parts.at(-1).push(id);
      if (isShared(id) || isBlocked(id)) parts.push([id]);
    }
    return parts.filter((refs) => refs.length > 1 && (isRoundabout(way.tags) || !isRingCopy(refs)));
  };
}
