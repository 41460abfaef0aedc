import { millisecondsInHour } from 'date-fns/constants';
import { decodeLine, getPointAt } from '../../src/geometry/line.js';
import {
  applyPositionRows,
  applyPresence,
  applyReports,
  applyRoute,
  createGroupState,
} from '../../src/group/groupState.js';
import { buildGroupView } from '../../src/group/groupView.js';
import { encodePositionRow } from '../../src/group/positionRows.js';
import { countAheadAndBehind } from '../../src/group/roadOrder.js';
import { createDraft, createLeg, createPoint } from '../support/drafts.js';

function createGroupRoute(version, draft) {
  return { version, line: decodeLine(draft.geometry), stops: draft.stops };
}

const route = createGroupRoute(1, createDraft());
const overlook = route.stops[1];
// The first leg bends 750 m west, which makes it 2,500 m long instead of 2,000 m.
const detourLeg = createLeg([createPoint(0, 0), createPoint(-750, 1000), createPoint(0, 2000)]);
const editedRoute = createGroupRoute(2, createDraft({ legs: [detourLeg, createDraft().legs[1]] }));

function addCar(state, participantId, progressM, { timestampMs = 0, ...fields } = {}) {
  const position = { ...getPointAt(route.line, progressM), progressM, routeVersion: 1, ...fields };
  const row = encodePositionRow({ participantId, position, updatedAtMs: timestampMs }, timestampMs);
  const presence = { selfId: 'self', participants: [{ participantId }], removedIds: [] };
  return applyPositionRows(applyPresence(state, presence), { ts: timestampMs, rows: [row] });
}

function createState(progressById = {}) {
  const presence = { selfId: 'self', participants: [{ participantId: 'self' }], removedIds: [] };
  let state = applyPresence(createGroupState(route), presence);
  for (const [id, progressM] of Object.entries(progressById)) state = addCar(state, id, progressM);
  return state;
}

function createReportState(progressM) {
  const expiresAt = new Date(millisecondsInHour).toISOString();
  const point = getPointAt(route.line, progressM);
  return applyReports(createState(), [
    { id: 'r', ...point, progressM, routeVersion: 1, expiresAt },
  ]);
}

function buildView(
  state,
  progressM,
  { nowMs = 0, previousView, isSharing = true, speedMps = 20 } = {},
) {
  const viewer = { ...getPointAt(state.route.line, progressM), progressM, speedMps, isSharing };
  return buildGroupView(state, { viewer, nowMs, previousView });
}

function findCar(view, participantId) {
  return view.cars.find((car) => car.participantId === participantId);
}

describe('road order', () => {
  test('lists the cars front first with the viewer among them', () => {
    const view = buildView(createState({ back: 900, front: 1500 }), 1000);

    expect(view.cars.map((car) => car.participantId)).toEqual(['front', 'self', 'back']);
  });

  test.each([
    [1001, true],
    [999, false],
  ])('compares a new car at %d m strictly', (progressM, expected) => {
    expect(findCar(buildView(createState({ car: progressM }), 1000), 'car').isAhead).toBe(expected);
  });

  test.each([
    [1019, true],
    [1021, false],
  ])('needs 20 m to reverse a displayed order (viewer at %d m)', (progressM, expected) => {
    const state = createState({ car: 1000 });

    const view = buildView(state, progressM, { previousView: buildView(state, 990) });

    expect(findCar(view, 'car').isAhead).toBe(expected);
  });

  test('keeps a car 40 m ahead in front while its position ages', () => {
    const state = addCar(createState({ car: 965 }), 'car', 1040, { timestampMs: 3000 });

    const view = buildView(state, 1100, { nowMs: 7000 });

    expect(findCar(view, 'car')).toMatchObject({ isAhead: true, gapM: 40 });
  });

  test('shows a car that has turned around dropping back', () => {
    const state = createState({ car: 1010 });
    const previousView = buildView(state, 1000);

    const view = buildView(addCar(state, 'car', 965, { timestampMs: 3000 }), 1000, {
      previousView,
    });

    expect(findCar(view, 'car').isAhead).toBe(false);
  });
});

describe('fading', () => {
  test.each([
    [60_000, false],
    [61_000, true],
  ])('at an age of %d ms isFaded is %s', (nowMs, expected) => {
    const view = buildView(createState({ car: 500 }), 1000, { nowMs });

    expect(findCar(view, 'car').isFaded).toBe(expected);
  });

  test('leaves a faded car out of the counts', () => {
    const cars = [{ isAhead: true }, { isAhead: true, isFaded: true }, { isAhead: false }];

    expect(countAheadAndBehind(cars)).toEqual({ aheadCount: 1, behindCount: 1 });
  });
});

describe('split', () => {
  test('counts the cars behind the gap', () => {
    const view = buildView(createState({ first: 2900, second: 1500, third: 1400 }), 3000);

    expect(view.split).toEqual({ gapM: 1400, behindCount: 2 });
  });

  test('is absent in a long group without a gap', () => {
    expect(buildView(createState({ a: 2200, b: 1400, c: 600 }), 3000).split).toBeNull();
  });

  test('lasts until the gap has clearly closed', () => {
    const previousView = buildView(createState({ car: 1900 }), 3000);

    expect(buildView(createState({ car: 2100 }), 3000, { previousView }).split).not.toBeNull();
  });

  test('is not caused by cars that lose signal in the middle of the group', () => {
    const state = addCar(createState({ faded: 1600 }), 'sweep', 1500, { timestampMs: 90_000 });

    expect(buildView(state, 3000, { nowMs: 90_000 }).split).toBeNull();
  });
});

describe('stopped cars', () => {
  test.each([
    ['away from a stop', 1000, 0, 1],
    ['at a stop', 1950, 0, 0],
    ['in the same queue as the viewer', 1400, 0, 0],
    ['without signal', 1000, 61_000, 0],
  ])('whether a stationary car %s is listed', (_name, progressM, nowMs, expectedCount) => {
    const state = addCar(createState(), 'car', progressM, { isStopped: true });

    expect(buildView(state, 1500, { nowMs }).stoppedCars).toHaveLength(expectedCount);
  });
});

describe('regroup', () => {
  const state = { ...createState({ arrived: 1950, driving: 900 }), regroupStopId: overlook.id };

  test('proposes the first stop that the front car has not passed', () => {
    expect(buildView(createState({ lead: 2500 }), 1000).nextRegroupStop.name).toBe('Lakeside');
  });

  test('counts the sharing cars that have arrived', () => {
    const view = buildView(state, 2000, { isSharing: false });

    expect(view.regroup).toMatchObject({ arrivedCount: 1, carCount: 2 });
  });

  test('ends for a viewer who has driven on', () => {
    expect(buildView(state, 2600).regroup).toBeNull();
  });
});

describe('reports', () => {
  test.each([
    ['ahead of the viewer', 900, 0, 1],
    ['already passed', 1001, 0, 0],
    ['60 minutes old', 900, millisecondsInHour, 0],
  ])('visibility of a report that is %s', (_name, progressM, nowMs, expectedCount) => {
    const view = buildView(createReportState(1000), progressM, { nowMs });

    expect(view.reports).toHaveLength(expectedCount);
  });

  test.each([
    [10, false],
    [30, true],
  ])('whether a report 600 m ahead is approaching at %d m/s', (speedMps, expected) => {
    const view = buildView(createReportState(1000), 400, { speedMps });

    expect(view.reports[0].isApproaching).toBe(expected);
  });
});

describe('route versions', () => {
  test('projects a car on the old version onto the new line', () => {
    const state = addCar(applyRoute(createState(), editedRoute), 'car', 3000);

    expect(findCar(buildView(state, 3200), 'car').progressM).toBeCloseTo(3500, -1);
  });

  test('moves known cars onto the new line', () => {
    const state = applyRoute(createState({ car: 3000 }), editedRoute);

    expect(findCar(buildView(state, 3200), 'car').isAhead).toBe(true);
  });

  test('moves a report onto the new line', () => {
    const view = buildView(applyRoute(createReportState(3000), editedRoute), 3200);

    expect(view.reports[0].distanceM).toBeCloseTo(300, -1);
  });

  test('hides a report on a road that the new line does not use', () => {
    expect(buildView(applyRoute(createReportState(1000), editedRoute), 0).reports).toEqual([]);
  });

  test('projects onto the return pass of a road that is driven twice', () => {
    const [start, turn] = [createPoint(0, 0), createPoint(0, 4000)];
    const legs = [createLeg([start, turn]), createLeg([turn, start])];
    const outAndBack = createGroupRoute(2, createDraft({ stops: [start, turn, start], legs }));

    const state = addCar(applyRoute(createState(), outAndBack), 'car', 6900, createPoint(0, 1000));

    expect(findCar(buildView(state, 0), 'car').progressM).toBeCloseTo(7000, -1);
  });
});
