import fc from 'fast-check';
import { getPointAt } from '../../src/geometry/line.js';
import { encodePolyline } from '../../src/geometry/polyline.js';
import { summarizeGuidance } from '../../src/guidance/summary.js';
import { assembleDraft } from '../../src/route/assembleDraft.js';
import { createLeg, createPoint, ORIGIN } from '../support/drafts.js';
import { getRequestRange, GuidanceSession } from '../support/guidanceSession.js';
import { simulateDrive } from '../support/locations.js';
import { filterByType } from '../support/replay.js';
import { createRoute } from '../support/routes.js';

const GRID_SIZE_M = 400;
const ROUNDING_TOLERANCE_M = 3;
// An invariant that is checked on too few effects proves nothing.
const MIN_SAMPLE_COUNT = 30;
const NOISY_DRIVE = { noiseM: 10, intervalS: 2 };

// Routes on a small grid cross, overlap and retrace themselves.
const coordinate = fc.integer({ min: 0, max: 3 }).map((index) => index * GRID_SIZE_M);
const vertexFields = fc.constantFrom({ turn: 'left' }, { turn: 'right', stop: 'Stop' });
const routeArbitrary = fc
  .array(fc.tuple(coordinate, coordinate, vertexFields), { minLength: 3, maxLength: 8 })
  .map((vertices) => createRoute([[0, 0], [0, GRID_SIZE_M], ...vertices]));

function driveAlongRoute(session, { distanceM }) {
  const { progressM } = session.state;
  session.driveRoute(progressM, progressM + distanceM, NOISY_DRIVE);
}

function driveElsewhere(session, { point }) {
  session.sendLocations(simulateDrive([session.state.fix ?? ORIGIN, point], NOISY_DRIVE));
}

function deliverBatch(session, { point }) {
  session.sendBatch(simulateDrive([session.state.fix ?? ORIGIN, point], NOISY_DRIVE));
}

function loseGps(session, { distanceM }) {
  session.sendTicks(11);
  session.advanceClock(distanceM / 10);
  const startM = session.state.progressM + distanceM;
  session.driveRoute(startM, startM + 100, NOISY_DRIVE);
}

function answerRequest(session) {
  const request = session.getEffects('rejoinRequest').at(-1)?.request;
  if (!request) return;
  const stops = [request.location, getPointAt(session.preparedRoute.line, request.targetStartM)];
  const path = assembleDraft({ stops, legs: [createLeg(stops)] });
  session.answerRequest({ ...path, targetProgressM: request.targetStartM });
}

function sendDriverAction(session, { eventType, isAccepted }) {
  session.dispatchEvent(eventType, { isAccepted, stopId: session.preparedRoute.stops[1].id });
}

function editRoute(session, { route }) {
  session.switchRoute(route);
}

const actionArbitrary = fc.record({
  perform: fc.constantFrom(
    driveAlongRoute,
    driveElsewhere,
    deliverBatch,
    loseGps,
    answerRequest,
    // Listed twice to double its probability, since it covers five event types.
    sendDriverAction,
    sendDriverAction,
    editRoute,
  ),
  distanceM: fc.integer({ min: 100, max: 1500 }),
  point: fc.tuple(coordinate, coordinate).map(([eastM, northM]) => createPoint(eastM, northM)),
  eventType: fc.constantFrom('skipStop', 'undoSkip', 'joinHere', 'joinAtStop', 'questionAnswered'),
  isAccepted: fc.boolean(),
  route: routeArbitrary,
});

/** Keeps the result of every update, so that a property can be checked at each one. */
class RecordingSession extends GuidanceSession {
  updates = [];

  dispatchEvent(type, fields) {
    const effects = super.dispatchEvent(type, fields);
    const { state, preparedRoute } = this;
    const summary = summarizeGuidance(state, preparedRoute);
    this.updates.push({ state, stateJson: JSON.stringify(state), summary, effects, preparedRoute });
    return effects;
  }
}

function simulateUpdates([route, isAtStart, actions]) {
  const session = new RecordingSession(route);
  if (isAtStart) session.driveRoute(0, 200);
  for (const action of actions) action.perform(session, action);
  return session.updates;
}

const actionsArbitrary = fc.array(actionArbitrary, { minLength: 8, maxLength: 16 });
const updates = fc
  .sample(fc.tuple(routeArbitrary, fc.boolean(), actionsArbitrary), {
    seed: 20_270_606,
    numRuns: 100,
  })
  .flatMap(simulateUpdates);

function listEffects(type, kind) {
  return updates.flatMap((update) =>
    filterByType(update.effects, type, kind).map((effect) => ({ ...update, effect })),
  );
}

test('the geometry of the route never changes', () => {
  for (const { line, route } of new Set(updates.map((update) => update.preparedRoute))) {
    expect(encodePolyline(line.points)).toBe(route.geometry);
    expect(route.geometry).toBe(assembleDraft(route).geometry);
  }
});

test('no stop is reached while an earlier one is pending', () => {
  const arrivals = listEffects('stopReached');

  expect(arrivals.length).toBeGreaterThan(MIN_SAMPLE_COUNT);
  for (const { effect, state } of arrivals) {
    expect(state.stopStatuses.slice(0, effect.stop.order)).not.toContain('pending');
  }
});

test('no rejoin target lies past the next unreached stop', () => {
  const requests = listEffects('rejoinRequest');

  expect(requests.length).toBeGreaterThan(MIN_SAMPLE_COUNT);
  for (const { effect, summary } of requests) {
    const { endM } = getRequestRange(effect.request);
    expect(endM).toBeLessThan(summary.nextStop.progressM + ROUNDING_TOLERANCE_M);
  }
});

test('no planned turn is prompted away from the route', () => {
  const prompts = listEffects('prompt', 'maneuver').filter(({ effect }) => !effect.isRejoin);

  expect(prompts.length).toBeGreaterThan(MIN_SAMPLE_COUNT);
  for (const { state } of prompts) expect(['waiting', 'onRoute']).toContain(state.phase);
});

test('no update changes an earlier state', () => {
  const changedUpdates = updates.filter(
    ({ state, stateJson }) => JSON.stringify(state) !== stateJson,
  );

  expect(changedUpdates).toHaveLength(0);
});
