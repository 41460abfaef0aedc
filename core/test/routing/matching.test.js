import { movePoint } from '../../src/geometry/bearing.js';
import { getPathLengthM } from '../../src/geometry/distance.js';
import { createLine, getPointAt } from '../../src/geometry/line.js';
import { getFlaggedRanges, getRangesLengthM } from '../../src/route/ranges.js';
import { matchLineToRoads } from '../../src/routing/matching/matchLine.js';
import { routeInputSchema } from '../../src/schemas/route.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listTurns } from '../support/directions.js';

const TRACE_SPACING_M = 20;
// Near the golden angle, so that consecutive offsets cover all directions evenly.
const NOISE_STEP_DEG = 137;

/** A point every 20 m along `corners`, displaced by `noiseM` in changing directions. */
function createTrace(corners, noiseM = 0) {
  const line = createLine(corners);
  const stepCount = Math.round(line.lengthM / TRACE_SPACING_M);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    movePoint(getPointAt(line, (line.lengthM * index) / stepCount), index * NOISE_STEP_DEG, noiseM),
  );
}

function listTurnNames(draft) {
  return listTurns(draft).map(({ type, modifier }) => (type === 'uTurn' ? type : modifier));
}

function getUnmatchedM(draft) {
  return getRangesLengthM(getFlaggedRanges(draft, 'isUnmatched'));
}

const { graph, points } = buildGraphFromAscii(
  `
        E---------F
        |         |
        |         |
   A----B----S----C----D         X----Y
                  |
                  |
                  G
  `,
  {
    ways: {
      ABSCD: { name: 'Main Street' },
      BEFC: { name: 'Hill Road' },
      CG: { name: 'Quarry Road', surface: 'gravel' },
      XY: { name: 'Shore Road', oneway: 'yes' },
    },
  },
);

function getCorners(nodeNames) {
  return [...nodeNames].map((nodeName) => points[nodeName]);
}

test('follows the longer road that a noisy trace took', () => {
  const draft = matchLineToRoads(graph, { points: createTrace(getCorners('ABEFCD'), 8) });

  expect(draft.distanceM).toBeCloseTo(2600, -2);
});

test('gives instructions at junctions only, not at bends', () => {
  const draft = matchLineToRoads(graph, { points: createTrace(getCorners('ABEFCD'), 8) });

  expect(listTurnNames(draft)).toEqual(['left', 'left']);
});

test('follows the roads between the vertices of a sparse line', () => {
  const draft = matchLineToRoads(graph, { points: getCorners('AEFD') });

  expect(draft.distanceM).toBeCloseTo(2600, -1);
});

test('makes one fixed leg between each pair of stops', () => {
  const stops = [points.A, movePoint(points.S, 180, 80), points.D];

  const draft = matchLineToRoads(graph, { points: getCorners('ABCD'), stops });

  expect(draft.legs.map((leg) => leg.isFixed)).toEqual([true, true]);
});

test('keeps the turn at a stop that lies on a junction', () => {
  const draft = matchLineToRoads(graph, { points: getCorners('ABE'), stops: getCorners('ABE') });

  expect(listTurnNames(draft)).toEqual(['left']);
});

test.each(['BSC', 'CSB', 'BEFC'])(
  'adds no turn at the junctions where %s starts or ends',
  (nodeNames) => {
    expect(listTurnNames(matchLineToRoads(graph, { points: getCorners(nodeNames) }))).toEqual([]);
  },
);

test('turns around where the line does', () => {
  const draft = matchLineToRoads(graph, { points: createTrace(getCorners('ASA'), 3) });

  expect(listTurnNames(draft)).toEqual(['uTurn']);
});

test('ignores the jitter of a parked car', () => {
  const jitter = Array.from({ length: 200 }, (_, index) =>
    movePoint(points.S, index * NOISE_STEP_DEG, 20),
  );
  const trace = [...createTrace(getCorners('AS')), ...jitter, ...createTrace(getCorners('SD'))];

  expect(matchLineToRoads(graph, { points: trace }).distanceM).toBeCloseTo(2000, -1);
});

test('passes a break in a car park that is not on the map', () => {
  const carPark = movePoint(points.S, 180, 90);
  const jitter = Array.from({ length: 600 }, (_, index) =>
    movePoint(carPark, index * NOISE_STEP_DEG, 4),
  );
  const arrival = createTrace([...getCorners('AS'), carPark]);
  const departure = createTrace([carPark, ...getCorners('SD')]);

  const draft = matchLineToRoads(graph, { points: [...arrival, ...jitter, ...departure] });

  expect(draft.distanceM).toBeCloseTo(2000, -1);
});

test('keeps a small turning loop of a line that was planned on the same roads', () => {
  const turningLoop = buildGraphFromAscii(
    `
    A-----------------------------B-C
                                  E-D
    `,
    { ways: { AB: {}, BCD: {}, DEB: {} }, gridSizeM: 8 },
  );
  const corners = [...'ABCDEBA'].map((nodeName) => turningLoop.points[nodeName]);

  const draft = matchLineToRoads(turningLoop.graph, { points: corners });

  expect(draft.distanceM).toBeCloseTo(getPathLengthM(corners), -1);
});

test('ignores a single outlier', () => {
  const trace = createTrace(getCorners('AD'));
  trace[50] = movePoint(trace[50], 180, 150);

  expect(matchLineToRoads(graph, { points: trace }).distanceM).toBeCloseTo(2000, -1);
});

test('keeps a stretch without a road as drawn', () => {
  const draft = matchLineToRoads(graph, { points: createTrace(getCorners('AY')) });

  expect(getFlaggedRanges(draft, 'isUnmatched')).toEqual([
    { startM: expect.closeTo(2000, -2), endM: expect.closeTo(3000, -2) },
  ]);
});

test('does not match against the direction of a one-way road', () => {
  const draft = matchLineToRoads(graph, { points: createTrace(getCorners('YX')) });

  expect(getUnmatchedM(draft)).toBeCloseTo(500, -1);
});

test('keeps the whole line as drawn without a graph', () => {
  expect(getUnmatchedM(matchLineToRoads(null, { points: getCorners('ABE') }))).toBeCloseTo(800, -1);
});

test('allows unpaved roads on a route that uses one', () => {
  expect(matchLineToRoads(graph, { points: getCorners('SCG') }).allowUnpaved).toBe(true);
});

test('matches a coarse line that lies 80 m from its road', () => {
  const coarsePoints = createTrace(getCorners('AD')).map((point) => movePoint(point, 180, 80));

  const draft = matchLineToRoads(graph, { points: coarsePoints, isCoarse: true });

  expect(new Set(draft.spans.map((span) => span.roadName))).toEqual(new Set(['Main Street']));
});

test('stays on its arm of a hairpin when noise crosses to the other', () => {
  const hairpin = buildGraphFromAscii(
    `
    A-----------------------------B
    D-----------------------------C
    `,
    { ways: { ABCD: {} }, gridSizeM: 14 },
  );
  const corners = [...'ABCD'].map((nodeName) => hairpin.points[nodeName]);

  const draft = matchLineToRoads(hairpin.graph, { points: createTrace(corners, 9) });

  expect(draft.distanceM).toBeCloseTo(getPathLengthM(corners), -2);
});

test('gives a draft that can be saved when two stops coincide', () => {
  const draft = matchLineToRoads(graph, {
    points: createTrace(getCorners('AY')),
    stops: getCorners('ASSY'),
  });

  expect(routeInputSchema.safeParse({ title: 'Shore', ...draft }).success).toBe(true);
});

test('rejects a line without two distinct points', () => {
  expect(() => matchLineToRoads(graph, { points: getCorners('AA') })).toThrow('2 distinct points');
});
