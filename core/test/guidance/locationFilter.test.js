import { createLocationFilter, filterLocations } from '../../src/guidance/locationFilter.js';
import { replayLocations } from '../../src/guidance/replay.js';
import { createPoint, ORIGIN } from '../support/drafts.js';
import {
  joinLocations,
  overrideFields,
  simulateDrive,
  simulateStationaryLocations,
} from '../support/locations.js';
import { filterByType } from '../support/replay.js';
import { createPoints, createStraightRoute } from '../support/routes.js';

const DISTANT_POINT = { lat: 51.5, lon: -0.1 };
const eastwardLocations = simulateDrive(
  createPoints([
    [0, 0],
    [400, 0],
  ]),
);

function getFixes(locations) {
  return filterLocations(createLocationFilter(), locations).fixes;
}

test.each([-1, 0, null, undefined])('derives the motion that is reported as %s', (value) => {
  const locations = overrideFields(eastwardLocations, { speedMps: value, headingDeg: value });

  const fix = getFixes(locations).at(-1);

  expect(fix.speedMps).toBeCloseTo(20, 0);
  expect(fix.headingDeg).toBeCloseTo(90, 0);
});

test('derives no speed from the jitter of a parked phone', () => {
  const locations = simulateStationaryLocations(ORIGIN, { durationS: 300, noiseM: 50 });

  const settledFixes = getFixes(locations).slice(5);

  expect(settledFixes.filter((fix) => fix.speedMps > 0)).toEqual([]);
});

test.each([
  ['a repeated timestamp', {}],
  ['an older timestamp', { timestampMs: 1000 }],
  ['the accuracy of a cell tower', { accuracyM: 900, timestampMs: Number.MAX_SAFE_INTEGER }],
  ['no timestamp', { timestampMs: undefined }],
  ['no latitude', { lat: NaN, timestampMs: Number.MAX_SAFE_INTEGER }],
  ['a longitude out of range', { lon: 181, timestampMs: Number.MAX_SAFE_INTEGER }],
])('drops a location with %s', (_name, fields) => {
  const { filter } = filterLocations(createLocationFilter(), eastwardLocations);

  const { fixes } = filterLocations(filter, [{ ...eastwardLocations.at(-1), ...fields }]);

  expect(fixes).toEqual([]);
});

test.each([
  [2, 0],
  [3, 1],
])('of %i agreeing locations after a jump, accepts %i', (locationCount, expectedCount) => {
  const options = { durationS: locationCount - 1 };
  const jumpedLocations = simulateStationaryLocations(createPoint(9000, 0), options);

  const fixes = getFixes(joinLocations(eastwardLocations, jumpedLocations));

  expect(fixes).toHaveLength(eastwardLocations.length + expectedCount);
});

test('passes no outlier on to sharing or recording', () => {
  const route = createStraightRoute({ lengthM: 2000 });
  const locations = simulateDrive(route);
  const [replacedLocation] = locations.splice(50, 1, { ...locations[50], ...DISTANT_POINT });

  const effects = filterByType(replayLocations(route, locations), 'location');

  expect(effects).toHaveLength(locations.length - 1);
  expect(effects.map((effect) => effect.timestampMs)).not.toContain(replacedLocation.timestampMs);
});
