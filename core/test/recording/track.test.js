import { getPathLengthM } from '../../src/geometry/distance.js';
import { encodePolyline } from '../../src/geometry/polyline.js';
import { createLocationFilter, filterLocations } from '../../src/guidance/locationFilter.js';
import { appendTrackFix, createTrack, getPointsSince } from '../../src/recording/track.js';
import { createPoint, ORIGIN } from '../support/drafts.js';
import { simulateDrive, simulateStationaryLocations, START_MS } from '../support/locations.js';

const ROAD = [ORIGIN, createPoint(0, 1000), createPoint(-1000, 1000)];

function recordTrack(locations) {
  const { fixes } = filterLocations(createLocationFilter(), locations);
  return fixes.reduce(appendTrackFix, createTrack());
}

test('grows the same polyline as encoding every fix at once', () => {
  const locations = simulateDrive(ROAD);

  expect(recordTrack(locations).geometry).toBe(encodePolyline(locations));
});

test('measures the distance driven', () => {
  expect(recordTrack(simulateDrive(ROAD)).distanceM).toBeCloseTo(2000, -1);
});

test('counts all of a slow crawl as moving time', () => {
  expect(recordTrack(simulateDrive(ROAD, { speedMps: 2 })).movingDurationS).toBe(1000);
});

test('does not count a stop without fixes as moving time', () => {
  const beforeLunch = simulateDrive(ROAD, { endM: 1000 });
  const afterLunch = simulateDrive(ROAD, { startM: 1000, startMs: START_MS + 3600_000 });

  expect(recordTrack([...beforeLunch, ...afterLunch]).movingDurationS).toBeCloseTo(100, -1);
});

test('records no distance for an hour of parked jitter', () => {
  const locations = simulateStationaryLocations(ORIGIN, { durationS: 3600, noiseM: 50 });

  expect(recordTrack(locations).distanceM).toBeLessThan(100);
});

test('leaves out a fix thousands of kilometers away', () => {
  const locations = simulateDrive(ROAD);
  locations[30] = { ...locations[30], lat: 0, lon: 0 };

  expect(recordTrack(locations).distanceM).toBeCloseTo(2000, -1);
});

test('lists the points added since an earlier value of the track', () => {
  const earlierTrack = recordTrack(simulateDrive(ROAD, { endM: 1400 }));

  const points = getPointsSince(recordTrack(simulateDrive(ROAD)), earlierTrack);

  expect(getPathLengthM(points)).toBeCloseTo(600, -1);
});
