import { getRoadLabel } from '../../src/graph/attributes.js';
import { openGraph } from '../../src/graph/graph.js';
import { findNearbyEdges } from '../../src/graph/snapping.js';
import { extractSubgraph } from '../../src/graph/subgraph.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listRoadNames, nameWays, planThrough } from '../support/directions.js';

const MAP = `
  Z---A---B---C
      x   |   |
          D---E
`;
const network = buildGraphFromAscii(MAP, {
  ways: nameWays({ ZA: {}, AB: { name: 'Triq l-Għakrux' }, BD: {}, BCED: {} }),
  restrictions: [{ from: 'AB', via: 'B', to: 'BD', restriction: 'no_right_turn' }],
});
const { graph, points } = network;

describe('openGraph', () => {
  test('gives the same directions from a copy of the file', () => {
    const copy = openGraph(graph.buffer.slice(0));

    expect(planThrough({ graph: copy, points }, 'ZD')).toEqual(planThrough(network, 'ZD'));
  });

  test.each([
    ['empty', new ArrayBuffer(0)],
    ['another kind of file', new ArrayBuffer(4096)],
    ['truncated', graph.buffer.slice(0, -8)],
  ])('refuses a file that is %s', (_description, buffer) => {
    expect(() => openGraph(buffer)).toThrow(expect.objectContaining({ code: 'invalidGraph' }));
  });
});

test('lists nearby edges from the nearest', () => {
  const snaps = findNearbyEdges(graph, points.x, 405);

  expect(snaps.map((snap) => Math.round(snap.distanceM))).toEqual([100, 100, 400]);
});

describe('extractSubgraph', () => {
  const subgraph = extractSubgraph(graph, (edge) => getRoadLabel(graph, edge).roadName !== 'ZA');

  test('leaves out the excluded edges', () => {
    expect(subgraph.edgeCount).toBe(graph.edgeCount - 1);
  });

  test('keeps road names', () => {
    const draft = planThrough({ graph: subgraph, points }, 'AB');

    expect(listRoadNames(draft)).toEqual(['Triq l-Għakrux']);
  });

  test('keeps turn restrictions', () => {
    expect(listRoadNames(planThrough({ graph: subgraph, points }, 'AD'))).toContain('BCED');
  });

  test('returns null if no edge is included', () => {
    expect(extractSubgraph(graph, () => false)).toBeNull();
  });
});
