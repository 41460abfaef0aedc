function indexByEnd(ways) {
  const waysByNodeId = new Map();
  for (const way of ways) {
    for (const nodeId of [way.refs[0], way.refs.at(-1)]) {
      if (!waysByNodeId.has(nodeId)) waysByNodeId.set(nodeId, []);
      waysByNodeId.get(nodeId).push(way);
    }
  }
  return waysByNodeId;
}

function extendChain(nodeIds, waysByNodeId, unusedWays) {
  while (nodeIds[0] !== nodeIds.at(-1)) {
    const endId = nodeIds.at(-1);
    const way = waysByNodeId.get(endId).find((candidate) => unusedWays.has(candidate));
    if (!way) return;
    unusedWays.delete(way);
    const refs = way.refs[0] === endId ? way.refs : way.refs.toReversed();
    for (let index = 1; index < refs.length; index++) nodeIds.push(refs[index]);
  }
}

/** The points of `nodeIds`, without the nodes that `extract` lacks. */
export function getPoints(extract, nodeIds) {
  return nodeIds.map((nodeId) => extract.getNode(nodeId)).filter(Boolean);
}

export function isClosed(points) {
  return points[0].lat === points.at(-1).lat && points[0].lon === points.at(-1).lon;
}

/** Joins `ways` end to end into arrays of points. A chain keeps the direction of its first way. */
export function joinWays(extract, ways) {
  const unusedWays = new Set(ways.filter((way) => way.refs.length >= 2));
  const waysByNodeId = indexByEnd(unusedWays);
  const chains = [];
  for (const way of unusedWays) {
    unusedWays.delete(way);
    const nodeIds = [...way.refs];
    extendChain(nodeIds, waysByNodeId, unusedWays);
    extendChain(nodeIds.reverse(), waysByNodeId, unusedWays);
    chains.push(getPoints(extract, nodeIds.reverse()));
  }
  return chains.filter((points) => points.length >= 2);
}
