import { fileURLToPath } from 'node:url';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { buildGraph } from '../../src/importers/osm/buildGraph.js';
import { createExtract, readExtract } from '../../src/importers/osm/extract.js';
import { getRegionName } from '../../src/importers/osm/regionName.js';

function createNode(id) {
  return { type: 'node', id, ...createPoint(id * 100, 0) };
}

function createRoad(refs) {
  return { type: 'way', id: 1, refs, tags: { highway: 'primary' } };
}

test('finds nodes that arrive out of order', () => {
  const extract = createExtract([3, 1, 2].map(createNode));

  expect(extract.getNode(3).lon).toBeCloseTo(createNode(3).lon, 6);
});

test('keeps the longest copy of a way that two files clip differently', () => {
  const extract = createExtract([createRoad([1, 2]), createRoad([1, 2, 3]), createRoad([2, 3])]);

  expect(extract.ways).toEqual([createRoad([1, 2, 3])]);
});

test('interrupts a road at a node beyond the border', () => {
  const extract = createExtract([...[1, 2, 4, 5].map(createNode), createRoad([1, 2, 3, 4, 5])]);

  expect(Array.from(buildGraph(extract).edgeLengthsM, Math.round)).toEqual([100, 100]);
});

test('refuses an extract without roads', () => {
  expect(() => buildGraph(createExtract([createNode(1)]))).toThrow('no road');
});

test('names a file that is not in PBF format', async () => {
  const filePath = fileURLToPath(import.meta.url);

  await expect(readExtract([filePath])).rejects.toThrow(`${filePath} is truncated or is not`);
});

test.each([
  [['downloads/vermont-latest.osm.pbf'], 'vermont'],
  [['vermont-260101.osm.pbf'], 'vermont'],
  [['vermont.osm.pbf', 'maine.pbf'], 'maine+vermont'],
])('names the region of %j %s', (filePaths, expected) => {
  expect(getRegionName(filePaths)).toBe(expected);
});
