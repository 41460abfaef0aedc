import { movePoint } from '../../src/geometry/bearing.js';
import { getPathLengthM } from '../../src/geometry/distance.js';
import { encodePolyline } from '../../src/geometry/polyline.js';
import { assembleDraft } from '../../src/route/assembleDraft.js';

export const ORIGIN = { lat: 44.5, lon: -72.7 };
export const SPEED_MPS = 20;

/** The point `eastM` east and `northM` north of `ORIGIN`. */
export function createPoint(eastM, northM) {
  return movePoint(movePoint(ORIGIN, 90, eastM), 0, northM);
}

/** A leg through `points`, driven at 20 m/s. */
export function createLeg(points, overrides = {}) {
  return {
    geometry: encodePolyline(points),
    curveDistanceM: 0,
    isFixed: false,
    maneuvers: [],
    spans: [{ endIndex: points.length - 1, durationS: getPathLengthM(points) / SPEED_MPS }],
    ...overrides,
  };
}

/** A 6 km draft: 2 km north to a stop, 2 km north to a right turn, then 2 km east. */
export function createDraft(overrides = {}) {
  const [start, middle, corner, finish] = [
    createPoint(0, 0),
    createPoint(0, 2000),
    createPoint(0, 4000),
    createPoint(2000, 4000),
  ];
  const turn = { type: 'turn', modifier: 'right', pointIndex: 1, roadName: 'Lake Road' };
  return assembleDraft({
    mode: 'balanced',
    stops: [
      { ...start, name: 'Village Green' },
      { ...middle, name: 'Overlook' },
      { ...finish, name: 'Lakeside' },
    ],
    legs: [createLeg([start, middle]), createLeg([middle, corner, finish], { maneuvers: [turn] })],
    ...overrides,
  });
}
