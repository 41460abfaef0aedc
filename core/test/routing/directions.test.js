import fc from 'fast-check';
import { getDistanceM } from '../../src/geometry/distance.js';
import { extractSubgraph } from '../../src/graph/subgraph.js';
import { getFlaggedRanges, getRangesLengthM } from '../../src/route/ranges.js';
import { createCostModel } from '../../src/routing/costModel.js';
import { planDirections } from '../../src/routing/directions.js';
import { findBestPath } from '../../src/routing/search.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listRoadNames, listTurns, nameWays, planThrough } from '../support/directions.js';
import { createLeg } from '../support/drafts.js';

describe('modes', () => {
  const map = `
    A-------------------B
      C---------------D
  `;
  const ways = nameWays({ AB: { highway: 'residential' }, ACDB: { highway: 'primary' } });

  test.each([
    ['shortest', 'AB'],
    ['balanced', 'ACDB'],
  ])('%s takes the road %s', (mode, expected) => {
    const network = buildGraphFromAscii(map, { ways });

    expect(listRoadNames(planThrough(network, 'AB', { mode }))).toEqual([expected]);
  });
});

test('finds the same cost with landmarks as without', () => {
  const map = `
    A--B---C--D
    E--F---G--H
    I--J---K--L
  `;
  const wayNames = 'AB BC CD EF FG GH IJ JK KL AE EI BF FJ CG GK DH HL'.split(' ');
  const tags = fc.constantFrom(
    {},
    { oneway: 'yes' },
    { highway: 'residential' },
    { surface: 'gravel' },
    { access: 'private' },
  );
  const ways = fc.dictionary(fc.constantFrom(...wayNames), tags, { minKeys: 10, maxKeys: 15 });

  fc.assert(
    fc.property(ways, fc.nat(19), fc.nat(19), (wayTags, sourceArc, targetArc) => {
      const { graph } = buildGraphFromAscii(map, { ways: wayTags });
      const findCost = (searchedGraph) =>
        findBestPath(searchedGraph, {
          sources: [{ arc: sourceArc, offsetM: 20 }],
          targets: [{ arc: targetArc, offsetM: 70 }],
          costModel: createCostModel(searchedGraph, {}),
        })?.cost ?? -1;

      expect(findCost(graph)).toBeCloseTo(findCost(extractSubgraph(graph, () => true)));
    }),
    { seed: 1, numRuns: 150 },
  );
});

describe('stops', () => {
  describe('beside the road', () => {
    const map = `
           V
      A----x----B
    `;
    const network = buildGraphFromAscii(map, { ways: { AB: {} }, gridSizeM: 110 });

    test('moves the stop onto the road', () => {
      const [, stop] = planThrough(network, 'AVB').stops;

      expect(getDistanceM(stop, network.points.x)).toBeLessThan(2);
    });

    test('keeps the chosen point as the marker', () => {
      const { lat, lon } = network.points.V;

      const [, stop] = planThrough(network, 'AVB').stops;

      expect(stop).toMatchObject({ markerLat: lat, markerLon: lon });
    });
  });

  test('routes from the marker of a stop that was planned before', () => {
    const { graph, points } = buildGraphFromAscii('A----B----C', { ways: { ABC: {} } });
    const movedStop = { ...points.B, markerLat: points.C.lat, markerLon: points.C.lon };

    const draft = planDirections(graph, { mode: 'balanced', stops: [points.A, movedStop] });

    expect(draft.distanceM).toBeCloseTo(1000, -1);
  });

  test.each([6, 25])('makes no spur for a pin %i m into the other arm', (gridSizeM) => {
    const map = `
      L-----------Jx-----------R
      ${'\n'.repeat(10)}
                  A
    `;
    const network = buildGraphFromAscii(map, { ways: nameWays({ AJ: {}, LJR: {} }), gridSizeM });

    const draft = planThrough(network, 'AxL');

    expect(listTurns(draft)).toMatchObject([{ type: 'turn', modifier: 'left' }]);
  });

  test('keeps a stop on a dead end', () => {
    const map = `
      A---B---C
          x
          D
    `;
    const network = buildGraphFromAscii(map, { ways: nameWays({ ABC: {}, BD: {} }) });

    const draft = planThrough(network, 'AxC');

    expect(listTurns(draft).map((turn) => turn.type)).toEqual(['turn', 'uTurn', 'turn']);
  });

  test('approaches a stop from the side that needs no U-turn', () => {
    const map = `
      A---B-------C---D
          E------xF
    `;
    const ways = nameWays({ ABCD: {}, BEFC: { highway: 'residential' } });

    const draft = planThrough(buildGraphFromAscii(map, { ways }), 'AxD');

    expect(listRoadNames(draft)).toEqual(['ABCD', 'BEFC', 'ABCD']);
    expect(listTurns(draft)).toHaveLength(2);
  });

  test('passes a pin on the opposite carriageway without a detour', () => {
    const map = `
      D------------x-----------C
      A------------------------B
    `;
    const network = buildGraphFromAscii(map, {
      ways: { AB: { oneway: 'yes' }, BCDA: { oneway: 'yes' } },
      gridSizeM: 20,
    });

    expect(planThrough(network, 'AxB').distanceM).toBeCloseTo(500, -1);
  });

  test('plans through two stops at one point', () => {
    const network = buildGraphFromAscii('A--x--B', { ways: { AB: {} } });

    expect(planThrough(network, 'AxxB').distanceM).toBeCloseTo(600, -1);
  });

  test('serves a stop on an unconnected fragment from the road beside it', () => {
    const map = `
      A----B----C----D
          E-F
    `;
    const network = buildGraphFromAscii(map, { ways: nameWays({ AB: {}, BCD: {}, EF: {} }) });

    expect(listRoadNames(planThrough(network, 'AF'))).toEqual(['AB', 'BCD']);
  });
});

describe('kept legs', () => {
  const map = `
            N
            |
    W-------J---x---E---F
            |       |
            S-------T

    Y-------Z
  `;
  const network = buildGraphFromAscii(map, { ways: nameWays({ WJEF: {}, NJS: {}, STE: {} }) });
  const planLegs = (stopNames) => planThrough(network, stopNames).legs;

  test('keeps the roads of a leg that the router would not choose', () => {
    const { J, S, T, E } = network.points;
    const detour = createLeg([J, S, T, E], { isFixed: true });

    const draft = planThrough(network, 'WJEF', { legs: [null, detour, null] });

    expect(draft.legs[1]).toMatchObject({ geometry: detour.geometry, isFixed: true });
  });

  test('returns the same draft when one leg is rebuilt unchanged', () => {
    const expected = planThrough(network, 'NJxT');
    const legs = [expected.legs[0], null, expected.legs[2]];

    expect(planThrough(network, 'NJxT', { legs })).toEqual(expected);
  });

  test.each([
    ['SJE', [{ type: 'turn', modifier: 'right' }]],
    ['WJE', []],
  ])('corrects the turn into a kept leg when the route becomes %s', (stopNames, expected) => {
    const [, keptLeg] = planLegs('NJE');

    const draft = planThrough(network, stopNames, { legs: [null, keptLeg] });

    expect(listTurns(draft)).toMatchObject(expected);
  });

  test('announces the turn out of a kept leg', () => {
    const [keptLeg] = planLegs('NJS');

    const draft = planThrough(network, 'NJW', { legs: [keptLeg, null] });

    expect(listTurns(draft)).toMatchObject([{ type: 'turn', modifier: 'right' }]);
  });

  test('removes the U-turn of a kept leg that becomes the first', () => {
    const [, keptLeg] = planLegs('xFx');

    const draft = planThrough(network, 'FxW', { legs: [keptLeg, null] });

    expect(listTurns(draft)).toEqual([]);
  });

  test('adds the U-turn that leads into a kept leg', () => {
    const [keptLeg] = planLegs('Fx');

    const draft = planThrough(network, 'xFx', { legs: [null, keptLeg] });

    expect(listTurns(draft)).toMatchObject([{ type: 'uTurn' }]);
  });

  test('joins a fixed leg that lies off the roads by unmatched spans', () => {
    const fixedLeg = createLeg([network.points.Z, network.points.Y], { isFixed: true });

    const draft = planThrough(network, 'NZYN', { legs: [null, fixedLeg, null] });

    expect(getRangesLengthM(getFlaggedRanges(draft, 'isUnmatched'))).toBeCloseTo(600, -1);
  });
});
