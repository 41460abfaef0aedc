import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodeLine } from '@cavalcade/core/geometry/line';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { createDraft, createPoint } from '@cavalcade/core/test/support/drafts';
import {
  advanceVehicle,
  createVehicle,
  followRejoinPath,
  getVehiclePose,
  missNextTurn,
} from '../app/simulator/vehicle.js';

const route = createDraft();
const line = decodeLine(route.geometry);

function overshootTurn() {
  return advanceVehicle(missNextTurn(createVehicle(3000), line, route.maneuvers), line, 1200);
}

test('goes straight on at a missed turn', () => {
  expect(getDistanceM(getVehiclePose(overshootTurn(), line), createPoint(0, 4200))).toBeLessThan(5);
});

test('continues on the route from the end of a rejoin path', () => {
  const rejoinGeometry = encodePolyline([
    createPoint(0, 4100),
    createPoint(0, 4300),
    createPoint(500, 4000),
  ]);

  const vehicle = followRejoinPath(overshootTurn(), line, { rejoinGeometry, progressM: 4000 });

  expect(advanceVehicle(vehicle, line, 1000)).toEqual({
    progressM: expect.closeTo(4500, -1),
    detour: null,
  });
});
