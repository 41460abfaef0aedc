import { createExtract } from '../../src/importers/osm/extract.js';
import { parseLine } from '../support/roads.js';

const POINT_SPACING_M = 25;
const WAVELENGTH_M = 500;
const AMPLITUDE_M = 70;

/** A line of continuous bends from `startM` to `endM` east, in the form that `parseLine` reads. */
export function createWindingLine(startM, endM, northM = 0) {
  const pairs = [];
  for (let eastM = startM; eastM <= endM; eastM += POINT_SPACING_M) {
    const waveM = AMPLITUDE_M * (1 - Math.cos((2 * Math.PI * eastM) / WAVELENGTH_M));
    pairs.push(`${eastM},${Math.round(northM + waveM)}`);
  }
  return pairs.join(' ');
}

/** An extract of `ways`, each a `line` with its OSM tags. Ways meet where they share a point. */
export function createRoadExtract(ways) {
  const pairs = [...new Set(ways.flatMap(({ line }) => line.split(' ')))];
  return createExtract([
    ...pairs.map((pair, index) => ({ type: 'node', id: index + 1, ...parseLine(pair)[0] })),
    ...ways.map(({ line, ...tags }, index) => ({
      type: 'way',
      id: index + 1,
      refs: line.split(' ').map((pair) => pairs.indexOf(pair) + 1),
      tags: { highway: 'secondary', ...tags },
    })),
  ]);
}
