import { buildGraph } from '../../src/importers/osm/buildGraph.js';
import { findBestRoads } from '../../src/importers/roads/findBestRoads.js';
import { createRoadExtract, createWindingLine } from '../support/mapExtract.js';

const WINDING_LINE = createWindingLine(0, 4000);

function findRoads(ways) {
  return findBestRoads(buildGraph(createRoadExtract(ways)));
}

function getNames(roads) {
  return roads.map((road) => road.name);
}

test('finds a winding paved road', () => {
  expect(getNames(findRoads([{ name: 'Gap Road', line: WINDING_LINE }]))).toEqual(['Gap Road']);
});

test.each([
  ['straight', { line: '0,0 4000,0 8000,0' }],
  ['short', { line: createWindingLine(0, 1500) }],
  ['gravel', { surface: 'gravel' }],
  ['private', { access: 'private' }],
  ['motorway', { highway: 'motorway' }],
  ['residential', { highway: 'residential' }],
  ['nameless', { name: undefined }],
])('ignores a %s road', (_kind, way) => {
  expect(findRoads([{ name: 'Gap Road', line: WINDING_LINE, ...way }])).toEqual([]);
});

test('follows a road number through a change of name', () => {
  const roads = findRoads([
    { name: 'East Hill', ref: 'VT 9', line: createWindingLine(0, 2000) },
    { name: 'Gap Road', ref: 'VT 9;VT 100', line: createWindingLine(2000, 6000) },
  ]);

  expect(roads).toMatchObject([
    { name: 'Gap Road', aliases: expect.arrayContaining(['East Hill']) },
  ]);
});

test.each([
  [2000, 1],
  [3000, 2],
])('makes a road with a straight of %i m into %i', (straightM, expectedCount) => {
  const roads = findRoads([
    { name: 'Gap Road', line: createWindingLine(-4000, 0) },
    { name: 'Gap Road', line: `0,0 ${straightM},0` },
    { name: 'Gap Road', line: createWindingLine(straightM, straightM + 4000) },
  ]);

  expect(roads).toHaveLength(expectedCount);
});

test('ranks the road with more bends first', () => {
  const roads = findRoads([
    { name: 'Short Pass', line: WINDING_LINE },
    { name: 'Long Pass', line: createWindingLine(4000, 12_000) },
  ]);

  expect(getNames(roads)).toEqual(['Long Pass', 'Short Pass']);
});

test('stores a one-way road in its legal direction', () => {
  const [{ points }] = findRoads([{ name: 'Gap Road', oneway: '-1', line: WINDING_LINE }]);

  expect(points[0].lon).toBeGreaterThan(points.at(-1).lon);
});
