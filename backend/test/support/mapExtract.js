import { createPoint } from '@cavalcade/core/test/support/drafts';
import { createExtract } from '../../src/importers/osm/extract.js';

const POINT_SPACING_M = 25;
const WAVELENGTH_M = 500;
const AMPLITUDE_M = 70;

/** The points of `line`, which is written as "eastM,northM eastM,northM ...". */
export function parseLine(line) {
  return line.split(' ').map((pair) => createPoint(...pair.split(',').map(Number)));
}

/** A line of continuous bends from `startM` to `endM` east. A negative `amplitudeM` bends south. */
export function createWindingLine(startM, endM, northM = 0, amplitudeM = AMPLITUDE_M) {
  const pairs = [];
  for (let eastM = startM; eastM <= endM; eastM += POINT_SPACING_M) {
    const waveM = amplitudeM * (1 - Math.cos((2 * Math.PI * eastM) / WAVELENGTH_M));
    pairs.push(`${eastM},${Math.round(northM + waveM)}`);
  }
  return pairs.join(' ');
}

/**
 * An extract of `features`, each `[coordinates, tags]` with "eastM,northM" pairs: one pair is a node
 * and several are a way. A way's id is its index, which the members of `relations` refer to.
 */
export function createMapExtract(features, relations = []) {
  const nodesByPair = new Map();
  function getNode(pair) {
    if (!nodesByPair.has(pair)) {
      const [point] = parseLine(pair);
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

/** An extract of `roads`, each a `line` with its OSM tags. Roads meet where they share a point. */
export function createRoadExtract(roads) {
  return createMapExtract(
    roads.map(({ line, ...tags }) => [line, { highway: 'secondary', ...tags }]),
  );
}
