import { millisecondsInHour } from 'date-fns/constants';
import { FLAG_RULES } from '../../src/conditions/flagRules.js';
import { findFlags } from '../../src/conditions/flags.js';
import { EMPTY_FORECAST } from '../../src/conditions/forecast.js';
import { createTrip } from '../../src/conditions/trip.js';
import { createDraft, createLeg, createPoint } from '../support/drafts.js';
import { createForecast } from '../support/forecasts.js';

// At the equinox in Vermont the sun rises due east at about 10:40 UTC.
const MIDDAY_MS = Date.parse('2027-09-23T16:00:00Z');
const EARLY_MORNING_MS = Date.parse('2027-09-23T11:15:00Z');
const FORECAST_RANGE = { startMs: MIDDAY_MS - 12 * millisecondsInHour, hourCount: 24 };

function createStraightRoute(eastM, northM, legOverrides) {
  const stops = [createPoint(0, 0), createPoint(eastM, northM)];
  return createDraft({ stops, legs: [createLeg(stops, legOverrides)] });
}

/** The flags of a northbound road at midday, unless `route` or `departureMs` is given. */
function evaluateTrip(getWeather, options) {
  const { route = createStraightRoute(0, 4000), departureMs = MIDDAY_MS } = options ?? {};
  const trip = createTrip(route, departureMs);
  const forecasts = trip.forecastPoints.map((point) =>
    createForecast(FORECAST_RANGE, (timeMs) => getWeather({ timeMs, point })),
  );
  return findFlags(trip, forecasts);
}

function listKinds({ flags }) {
  return flags.map((flag) => flag.kind);
}

test.each([
  ['rain', true, { precipitationMm: 0.2 }],
  ['rain', false, { precipitationMm: 0.1 }],
  ['rain', false, { precipitationMm: 2, weatherCode: 73 }],
  ['ice', true, { surfaceTemperatureC: 1, precipitationMm: 0.1 }],
  ['ice', false, { surfaceTemperatureC: 1.1, precipitationMm: 0.1 }],
  ['ice', true, { surfaceTemperatureC: -3, dewPointC: -3 }],
  ['ice', false, { surfaceTemperatureC: -3, dewPointC: -3.1 }],
  ['ice', true, { surfaceTemperatureC: null, temperatureC: 0, precipitationMm: 0.1 }],
  ['ice', true, { weatherCode: 66 }],
  ['ice', true, { weatherCode: 73 }],
  ['fog', true, { visibilityM: 999 }],
  ['fog', false, { visibilityM: 1000 }],
  ['fog', true, { visibilityM: null, weatherCode: 45 }],
  ['crosswind', true, { gustMps: 11, windFromDeg: 270 }],
  ['crosswind', false, { gustMps: 10.9, windFromDeg: 270 }],
  ['crosswind', true, { gustMps: 16, windFromDeg: 45 }],
  ['crosswind', false, { gustMps: 15, windFromDeg: 45 }],
  ['crosswind', false, { gustMps: 25, windFromDeg: 180 }],
])('%s is %s on a northbound road in %j', (kind, expected, weather) => {
  expect(listKinds(evaluateTrip(() => weather)).includes(kind)).toBe(expected);
});

test.each([
  { sunAltitudeDeg: 0, sunAzimuthDeg: 350, expected: true },
  { sunAltitudeDeg: -0.1, sunAzimuthDeg: 350, expected: false },
  { sunAltitudeDeg: 15, sunAzimuthDeg: 350, expected: true },
  { sunAltitudeDeg: 15.1, sunAzimuthDeg: 350, expected: false },
  { sunAltitudeDeg: 5, sunAzimuthDeg: 15, expected: true },
  { sunAltitudeDeg: 5, sunAzimuthDeg: 16, expected: false },
])(
  'low sun is $expected heading 350° at altitude $sunAltitudeDeg, azimuth $sunAzimuthDeg',
  ({ expected, ...sun }) => {
    expect(FLAG_RULES.lowSun({ ...sun, bearingDeg: 350 })).toBe(expected);
  },
);

test.each([
  { direction: 'east', eastM: 4000, expected: ['lowSun'] },
  { direction: 'west', eastM: -4000, expected: [] },
])('driving $direction after sunrise flags $expected without a forecast', ({ eastM, expected }) => {
  const trip = createTrip(createStraightRoute(eastM, 0), EARLY_MORNING_MS);
  const forecasts = trip.forecastPoints.map(() => EMPTY_FORECAST);

  expect(listKinds(findFlags(trip, forecasts))).toEqual(expected);
});

test.each([
  { hoursAgo: 4, expected: ['ice'] },
  { hoursAgo: 5, expected: [] },
])('a freezing road flags $expected when rain ended $hoursAgo h ago', ({ hoursAgo, expected }) => {
  const result = evaluateTrip(({ timeMs }) => ({
    surfaceTemperatureC: -1,
    precipitationMm: timeMs === MIDDAY_MS - hoursAgo * millisecondsInHour ? 1 : 0,
  }));

  expect(listKinds(result)).toEqual(expected);
});

test('precipitation stamped with the departure hour has already fallen', () => {
  const result = evaluateTrip(({ timeMs }) => ({ precipitationMm: timeMs === MIDDAY_MS ? 5 : 0 }));

  expect(result.flags).toEqual([]);
});

test('a long stop moves the rest of the route into later weather', () => {
  const { stops } = createDraft();
  const route = createDraft({ stops: stops.with(1, { ...stops[1], dwellS: 7200 }) });

  const { flags } = evaluateTrip(
    ({ timeMs }) => ({ visibilityM: timeMs > MIDDAY_MS + millisecondsInHour ? 200 : 9000 }),
    { route },
  );

  expect(flags).toMatchObject([{ kind: 'fog', startM: expect.closeTo(2000, -3) }]);
});

test('a flag covers only the stretch whose forecast has the condition', () => {
  const { flags } = evaluateTrip(
    ({ point }) => ({ visibilityM: point.lat > createPoint(0, 20_000).lat ? 200 : 9000 }),
    { route: createStraightRoute(0, 29_900) },
  );

  expect(flags).toMatchObject([
    { startM: expect.closeTo(20_000, -3), endM: expect.closeTo(29_900, -1) },
  ]);
});

test('a tunnel has no weather', () => {
  const spans = [{ endIndex: 1, durationS: 200, isTunnel: true }];
  const route = createStraightRoute(0, 4000, { spans });

  expect(evaluateTrip(() => ({ precipitationMm: 5 }), { route }).flags).toEqual([]);
});

test('fog is unknown under a model without visibility', () => {
  expect(evaluateTrip(() => ({ visibilityM: null })).unknownKinds).toEqual(['fog']);
});

test('every weather flag is unknown beyond the forecast', () => {
  const { unknownKinds } = evaluateTrip(() => ({}), {
    departureMs: MIDDAY_MS + 48 * millisecondsInHour,
  });

  expect(unknownKinds).toEqual(['rain', 'ice', 'fog', 'crosswind']);
});
