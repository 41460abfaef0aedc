import { planDirections } from '../../src/routing/directions.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';

// X is 4 km beyond the end of the road.
const { graph, points } = buildGraphFromAscii('A-B-C   X', { ways: { ABC: {} }, gridSizeM: 1000 });
const { A, B, C, X } = points;

test.each([
  ['Summit', [A, { ...X, name: 'Summit' }]],
  ['Stop 3', [A, B, X]],
  ['Stop 2', [A, { ...B, isShapingPoint: true }, X]],
  ['Shaping point 1', [A, B, { ...X, isShapingPoint: true }, C]],
])('calls a point outside the road data "%s", to match the numbered pins', (stopName, stops) => {
  const expected = expect.objectContaining({ details: expect.objectContaining({ stopName }) });

  expect(() => planDirections(graph, { mode: 'balanced', stops })).toThrow(expected);
});
