import { ROAD_CLASS } from '../../src/graph/attributes.js';
import { extractSubgraph } from '../../src/graph/subgraph.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listTurns, nameWays, planThrough } from '../support/directions.js';

const SYDNEY = { lat: -33.8, lon: 151 };

function findTurns(map, options, stopNames) {
  return listTurns(planThrough(buildGraphFromAscii(map, options), stopNames));
}

describe('street junctions', () => {
  const crossroads = `
        C
        |
    A---B---D
        |
        E
  `;

  test.each([
    ['AC', [{ type: 'turn', modifier: 'left', roadName: 'Mill Road', roadRef: 'VT 9 / VT 100' }]],
    ['AE', [{ type: 'turn', modifier: 'right' }]],
    ['AD', []],
  ])('describes the crossroads driven %s', (stopNames, expected) => {
    const ways = { ABD: { name: 'Main Street' }, CBE: { name: 'Mill Road', ref: 'VT 9;VT 100' } };

    expect(findTurns(crossroads, { ways }, stopNames)).toMatchObject(expected);
  });

  test('announces a T-junction at which the road keeps its name', () => {
    const ways = { ABC: { name: 'Main Street' }, BE: { name: 'Mill Road' } };

    expect(findTurns(crossroads, { ways }, 'AC')).toMatchObject([{ modifier: 'left' }]);
  });

  test.each([
    ['D', 'BCD'],
    ['F', 'BEF'],
  ])('names the road to %s in a kept leg where two roads start alike', (lastStop, roadName) => {
    const map = `
                D
      B---------C-----E
      |               F
      1
      |
      |
      A
    `;
    const ways = nameWays({ AB: {}, BCD: {}, BEF: {} });
    const network = buildGraphFromAscii(map, { ways, gridSizeM: 10 });
    const [, keptLeg] = planThrough(network, `A1${lastStop}`).legs;

    const draft = planThrough(network, `A1${lastStop}`, { legs: [null, keptLeg] });

    expect(listTurns(draft)).toMatchObject([{ modifier: 'right', roadName }]);
  });

  test('announces going straight on where the main road turns off', () => {
    const ways = {
      ABC: { name: 'Main Street' },
      BD: { name: 'Farm Lane', highway: 'residential' },
    };

    expect(findTurns(crossroads, { ways }, 'AD')).toMatchObject([{ type: 'continue' }]);
  });

  test('announces only the two real turns of a pass with 30 bends', () => {
    const map = `
      1  a c e g i k m o q s u w y A C   4
      2   b d f h j l n p r t v x z B D  5
      3                                  6
    `;
    const ways = nameWays({ 123: {}, '2abcdefghijklmnopqrstuvwxyzABCD5': {}, 456: {} });

    expect(findTurns(map, { ways }, '16')).toHaveLength(2);
  });

  test.each([
    ['AC', 'slightLeft'],
    ['AD', 'slightRight'],
  ])('names the side of a fork driven %s', (stopNames, modifier) => {
    const map = `
              C
      A---B
              D
    `;
    const ways = nameWays({ AB: {}, BC: {}, BD: {} });

    expect(findTurns(map, { ways }, stopNames)).toMatchObject([{ type: 'fork', modifier }]);
  });

  test('finds no fork on a road that is mapped twice', () => {
    expect(findTurns('A--B--C--D', { ways: { ABCD: {}, BC: {} } }, 'AD')).toEqual([]);
  });

  test('announces a turn across a median as one U-turn', () => {
    const map = `
      D---------E---F
      A---------B---C
    `;
    const carriageway = { name: 'Parkway', oneway: 'yes' };
    const options = { ways: { ABC: carriageway, FED: carriageway, BE: {} }, gridSizeM: 20 };

    expect(findTurns(map, options, 'AD')).toMatchObject([{ type: 'uTurn' }]);
  });
});

test('announces each ramp maneuver of a motorway trip', () => {
  const map = `
    A--------B---------C--------D
        F                   H
        E                   G
  `;
  const ramp = { highway: 'motorway_link', oneway: 'yes' };
  const ways = {
    ABCD: { highway: 'motorway', ref: 'I 89' },
    EF: {},
    FB: ramp,
    CH: { ...ramp, destination: 'Stowe;Waterbury' },
    HG: {},
  };
  const nodes = { C: { highway: 'motorway_junction', ref: '10' } };

  expect(findTurns(map, { ways, nodes }, 'EG')).toMatchObject([
    { type: 'onRamp', roadRef: 'I 89' },
    { type: 'merge', roadRef: 'I 89' },
    { type: 'offRamp', modifier: 'slightRight', exitRef: '10', destination: 'Stowe, Waterbury' },
  ]);
});

test('announces boarding a ferry', () => {
  const ways = { AB: {}, BC: { route: 'ferry', motorcar: 'yes', name: 'Lake Ferry' }, CD: {} };

  expect(findTurns('A--B------C--D', { ways }, 'AD')).toMatchObject([
    { type: 'ferry', roadName: 'Lake Ferry' },
  ]);
});

describe('roundabouts', () => {
  const map = `
                   1



                   N

                  a b       X
                h     c
    4        W            E        2
                g     d
                  f e

                   S



                   3
  `;
  const oneWay = { oneway: 'yes' };

  /** Four arms, each split into an entry and an exit. */
  function buildRoundabout({ isClockwise, extraWays }) {
    const orient = (letters) => (isClockwise ? [...letters].reverse().join('') : letters);
    const ways = {
      [orient('ahgfedcba')]: { junction: 'roundabout' },
      ...Object.fromEntries(['bNa', 'dEc', 'fSe', 'hWg'].map((arm) => [orient(arm), oneWay])),
      ...nameWays({ N1: {}, E2: {}, S3: {}, W4: {} }),
      ...extraWays,
    };
    return buildGraphFromAscii(map, {
      ways,
      gridSizeM: 10,
      origin: isClockwise ? SYDNEY : undefined,
    });
  }

  test.each([
    [false, '32', 1],
    [false, '31', 2],
    [false, '34', 3],
    [true, '34', 1],
    [true, '31', 2],
    [true, '32', 3],
  ])(
    'counts no entry as an exit (clockwise %s, driven %s)',
    (isClockwise, stopNames, exitNumber) => {
      const draft = planThrough(buildRoundabout({ isClockwise }), stopNames);

      expect(listTurns(draft)).toMatchObject([{ type: 'roundabout', exitNumber, isClockwise }]);
    },
  );

  test('counts a service road that a subgraph leaves out', () => {
    const { graph, points } = buildRoundabout({ extraWays: { cX: { highway: 'service' } } });
    const subgraph = extractSubgraph(
      graph,
      (edge) => graph.edgeClasses[edge] !== ROAD_CLASS.service,
    );

    const draft = planThrough({ graph: subgraph, points }, '31');

    expect(listTurns(draft)).toMatchObject([{ exitNumber: 3, roadName: 'N1' }]);
  });

  test('counts no exit for a road that is drawn along the ring', () => {
    const draft = planThrough(buildRoundabout({ extraWays: { edcb: {} } }), '31');

    expect(listTurns(draft)).toMatchObject([{ type: 'roundabout', exitNumber: 2 }]);
  });

  test('gives one maneuver where a short piece of road duplicates part of the ring', () => {
    const smallMap = `
          1

          c

        d   bx
            e      2

          a

          3
    `;
    const ways = {
      aebcda: { junction: 'roundabout', maxspeed: '5' },
      exb: { highway: 'trunk' },
      e2: {},
      '3a': {},
      c1: {},
    };
    const network = buildGraphFromAscii(smallMap, { ways, gridSizeM: 4 });

    expect(listTurns(planThrough(network, '31'))).toMatchObject([{ type: 'roundabout' }]);
  });

  test('gives one maneuver when a stop lies on the ring', () => {
    const draft = planThrough(buildRoundabout({}), '3c1');

    expect(listTurns(draft)).toMatchObject([{ type: 'roundabout', exitNumber: 2 }]);
  });

  test('corrects the exit in a kept leg when the leg after it changes', () => {
    const network = buildRoundabout({});
    const [keptLeg] = planThrough(network, '3c1').legs;

    const draft = planThrough(network, '3c4', { legs: [keptLeg, null] });

    expect(listTurns(draft)).toMatchObject([{ exitNumber: 3 }]);
  });
});
