import { encodePolyline } from '../../src/geometry/polyline.js';
import { extractSubgraph } from '../../src/graph/subgraph.js';
import { findRejoinPath } from '../../src/routing/rejoin.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listRoadNames, listTurns, nameWays } from '../support/directions.js';

const [NORTH_DEG, EAST_DEG, SOUTH_DEG, WEST_DEG] = [0, 90, 180, 270];

/** The path from the point `x` of `network` to the stretch through `targetNames`. */
function planRejoin({ graph, points }, headingDeg, targetNames) {
  const targetGeometry = encodePolyline([...targetNames].map((name) => points[name]));
  return findRejoinPath(graph, {
    location: points.x,
    headingDeg,
    targetGeometry,
    targetStartM: 5000,
  });
}

describe('after a missed turn', () => {
  const map = `
    E---F
    x   |
    B---C---D
    A
  `;
  const network = buildGraphFromAscii(map, { ways: nameWays({ ABE: {}, EFC: {}, BCD: {} }) });

  test('leads round the block', () => {
    expect(listRoadNames(planRejoin(network, NORTH_DEG, 'BCD'))).toEqual(['ABE', 'EFC']);
  });

  test('reports the route progress at which the path ends', () => {
    expect(planRejoin(network, NORTH_DEG, 'BCD').targetProgressM).toBeCloseTo(5400, -1);
  });

  test('ends with the turn onto the route', () => {
    const path = planRejoin(network, NORTH_DEG, 'BCD');

    expect(listTurns(path)).toMatchObject([{ modifier: 'left', roadName: 'BCD' }]);
  });

  test.each([SOUTH_DEG, null])('leads straight back with the heading %s', (headingDeg) => {
    expect(planRejoin(network, headingDeg, 'BCD').distanceM).toBeCloseTo(100, -1);
  });

  test('reaches a single point from either direction', () => {
    const path = planRejoin(network, SOUTH_DEG, 'AA');

    expect(path).toMatchObject({ distanceM: expect.closeTo(200, -1), targetProgressM: 5000 });
  });

  test('finds the same path on a subgraph', () => {
    const graph = extractSubgraph(network.graph, () => true);

    const actual = planRejoin({ ...network, graph }, NORTH_DEG, 'BCD');

    expect(actual).toEqual(planRejoin(network, NORTH_DEG, 'BCD'));
  });
});

test('starts forwards after a missed exit on a divided road', () => {
  const map = `
    F---------------------------------E
    A---B---x-------------------------D
          G---H
  `;
  const motorway = { highway: 'motorway' };
  const ways = nameWays({ ABD: motorway, DE: {}, EF: motorway, FA: {}, BGH: { oneway: 'yes' } });

  const path = planRejoin(buildGraphFromAscii(map, { ways }), EAST_DEG, 'BGH');

  expect(listRoadNames(path)).toEqual(['ABD', 'DE', 'EF', 'FA', 'ABD']);
});

test('turns round a little ahead when the next junction is far', () => {
  const map = `
    A---B--x----------------------------------C
        D
  `;
  const network = buildGraphFromAscii(map, { ways: nameWays({ ABC: {}, BD: {} }) });

  const path = planRejoin(network, EAST_DEG, 'BD');

  expect(listTurns(path)).toMatchObject([
    { type: 'uTurn', progressM: expect.closeTo(150, -1) },
    { type: 'turn', modifier: 'left' },
  ]);
});

test('measures nearness by road, not across a river', () => {
  const map = `
    A---B-------C---D
        x-------E
  `;
  const network = buildGraphFromAscii(map, { ways: { AB: {}, BCD: {}, xEC: {} } });

  expect(planRejoin(network, EAST_DEG, 'ABCD').targetProgressM).toBeCloseTo(6200, -1);
});

test('finds no path from an unconnected island', () => {
  const network = buildGraphFromAscii('A-B-C     x-y', {
    ways: { AB: {}, BC: {}, xy: {} },
    gridSizeM: 1000,
  });

  expect(planRejoin(network, EAST_DEG, 'AB')).toBeNull();
});

describe('after turning back at a closed road', () => {
  const map = `
    E-----------F
    |           |
    |           |
    |           |
    A---x-g-s---B---C
  `;
  const ways = nameWays({ ABC: {}, AEFB: {} });
  const { graph, points } = buildGraphFromAscii(map, { ways, gridSizeM: 500 });

  function findPathAroundGate(targetNames) {
    return findRejoinPath(graph, {
      location: points.x,
      headingDeg: WEST_DEG,
      targetGeometry: encodePolyline([...targetNames].map((name) => points[name])),
      targetStartM: 0,
      closure: { location: points.g, headingDeg: EAST_DEG },
    });
  }

  test('leads around the closure', () => {
    expect(listRoadNames(findPathAroundGate('sBC'))).toEqual(['ABC', 'AEFB']);
  });

  test('finds no path to a stretch that lies wholly behind the closure', () => {
    expect(findPathAroundGate('sB')).toBeNull();
  });
});
