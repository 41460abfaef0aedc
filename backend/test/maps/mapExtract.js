import { createPoint } from '@cavalcade/core/test/support/drafts';
import { createExtract } from '../../src/importers/osm/extract.js';

/**
 * An extract of `features`, each `[coordinates, tags]` with "eastM,northM" pairs: one pair is a node
 * and several are a way. A way's id is its index, which the members of `relations` refer to.
 */
export function createMapExtract(features, relations = []) {
  const nodesByPair = new Map();
  function getNode(pair) {
    if (!nodesByPair.has(pair)) {
      const point = createPoint(...pair.split(',').map(Number));
      nodesByPair.set(pair, { type: 'node', id: nodesByPair.size + 1, ...point });
    }
    return nodesByPair.get(pair);
  }

  const ways = [];
  features.forEach(([coordinates, tags = {}], id) => {
    const nodes = coordinates.split(' ').map(getNode);
    if (nodes.length === 1) nodes[0].tags = tags;
    else ways.push({ type: 'way', id, refs: nodes.map((node) => node.id), tags });
  });
  return createExtract([...nodesByPair.values(), ...ways, ...relations]);
}
