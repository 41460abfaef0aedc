import { getBearingDeltaDeg } from '../../src/geometry/bearing.js';
import { getDistanceM } from '../../src/geometry/distance.js';
import { createLine } from '../../src/geometry/line.js';
import { createFlight, getFlightCamera } from '../../src/preview/flight.js';
import { createPoint } from '../support/drafts.js';

const FRAMES_PER_SECOND = 30;
const CORNER = [createPoint(0, 0), createPoint(0, 10_000), createPoint(10_000, 10_000)];
const OUT_AND_BACK = [createPoint(0, 0), createPoint(0, 10_000), createPoint(0, 0)];
const HAIRPINS = Array.from({ length: 60 }, (_, index) =>
  createPoint((index % 2) * 300, index * 150),
);

function listCameras(points) {
  const flight = createFlight(createLine(points));
  const frameCount = Math.round(flight.durationS * FRAMES_PER_SECOND);
  return Array.from({ length: frameCount + 1 }, (_, index) =>
    getFlightCamera(flight, index / frameCount),
  );
}

test.each([
  ['starts', 0],
  ['ends', -1],
])('the flight %s where the route does', (_verb, index) => {
  expect(getDistanceM(listCameras(CORNER).at(index).center, CORNER.at(index))).toBeLessThan(1);
});

test.each([
  ['a corner', CORNER],
  ['hairpins that cross north', HAIRPINS],
  ['a U-turn', OUT_AND_BACK],
])('the camera turns gradually through %s', (_description, points) => {
  const cameras = listCameras(points);

  const turnsDeg = cameras
    .slice(1)
    .map((camera, index) => getBearingDeltaDeg(cameras[index].headingDeg, camera.headingDeg));

  expect(Math.max(...turnsDeg.map(Math.abs))).toBeLessThan(2);
});

test('a very long route is flown higher instead of for longer', () => {
  const flight = createFlight(createLine([createPoint(0, 0), createPoint(0, 960_000)]));

  expect(flight).toMatchObject({ durationS: 240, zoom: expect.closeTo(10) });
});
