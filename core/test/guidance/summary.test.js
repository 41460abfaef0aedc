import { createDraftFromLine } from '../../src/route/lineDraft.js';
import { GuidanceSession } from '../support/guidanceSession.js';
import { createRoute } from '../support/routes.js';
import { createSessionAt, createStopsRoute, expectNear } from './fixtures.js';

const route = createRoute([
  [0, 0, { span: { roadName: 'Valley Road', speedLimitKph: 80, durationS: 100 } }],
  [0, 2000, { turn: 'right', span: { durationS: 20 } }],
  [200, 2000, { turn: { type: 'roundabout', exitNumber: 2 }, span: { durationS: 400 } }],
  [2000, 2000, { stop: { isShapingPoint: true }, span: { durationS: 50 } }],
  [3000, 2000],
]);

function summarizeAt(drivenRoute, progressM) {
  return createSessionAt(drivenRoute, progressM).getSummary();
}

test('shows the whole route before the first fix', () => {
  const summary = new GuidanceSession(route).getSummary();

  expect(summary).toMatchObject({ phase: 'locating', position: null, remainingDurationS: 570 });
});

test.each([
  [1000, 'turn', 1000],
  [2100, 'roundabout', 100],
  [2220, 'roundabout', 0],
  [3000, 'arrive', 2000],
])('at %i m shows the %s in %i m', (progressM, type, distanceM) => {
  const { maneuver } = summarizeAt(route, progressM);

  expect(maneuver).toMatchObject({ type, distanceM: expect.closeTo(distanceM, -1) });
});

test.each([
  [1000, { exitNumber: 2 }],
  [2100, null],
])('at %i m hints at the following maneuver %j', (progressM, thenManeuver) => {
  expect(summarizeAt(route, progressM)).toMatchObject({ thenManeuver });
});

test.each([
  [1000, 80],
  [3000, null],
])('at %i m shows the speed limit %s', (progressM, expectedKph) => {
  expect(summarizeAt(route, progressM).speedLimitKph).toBe(expectedKph);
});

test('takes the remaining time from the roads still ahead', () => {
  expectNear(summarizeAt(route, 1000).remainingDurationS, 520, 1);
});

test('counts neither the start nor a shaping point as a remaining stop', () => {
  expect(new GuidanceSession(route).getSummary().remainingStopCount).toBe(1);
});

test.each([
  [4000, 3600],
  [7000, 0],
])('at %i m has %i s of planned stops left', (progressM, expectedS) => {
  expect(summarizeAt(createStopsRoute(), progressM).remainingDwellS).toBe(expectedS);
});

test('measures the way to the next stop', () => {
  expect(summarizeAt(createStopsRoute(), 4000).nextStop).toMatchObject({
    name: 'Lunch',
    distanceM: expect.closeTo(2000, -1),
    durationS: expect.closeTo(100, 0),
  });
});

test('bounds the current leg by the stops on either side', () => {
  const { currentLeg } = summarizeAt(createStopsRoute(), 4000);

  expect(currentLeg).toEqual({ startM: expect.closeTo(3000, -1), endM: expect.closeTo(6000, -1) });
});

test('says when only a line without road data can be followed', () => {
  const lineRoute = createDraftFromLine({ stops: route.stops, geometry: route.geometry });

  expect(summarizeAt(lineRoute, 1000).isUnmatched).toBe(true);
});
