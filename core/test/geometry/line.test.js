import fc from 'fast-check';
import { getBearingDeg, getBearingDeltaDeg } from '../../src/geometry/bearing.js';
import { getDistanceM, getPathLengthM } from '../../src/geometry/distance.js';
import { createLine, getBearingAt, getPointAt, sliceLine } from '../../src/geometry/line.js';
import { decodePolyline, encodePolyline } from '../../src/geometry/polyline.js';
import { projectOntoLine } from '../../src/geometry/projection.js';
import { simplifyPoints } from '../../src/geometry/simplify.js';
import { createPoint } from '../support/drafts.js';

const line = createLine([createPoint(0, 0), createPoint(0, 1000), createPoint(1000, 1000)]);

test('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceM({ lat: 10, lon: 5 }, { lat: 11, lon: 5 })).toBeCloseTo(111_195, 0);
});

test('gives a bearing of 270 degrees to the west', () => {
  expect(getBearingDeg(createPoint(0, 0), createPoint(-100, 0))).toBeCloseTo(270);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 90, 0],
])('rotates from %d to %d degrees by %d', (fromDeg, toDeg, expected) => {
  expect(getBearingDeltaDeg(fromDeg, toDeg)).toBe(expected);
});

test('decodes an encoded polyline to the same points', () => {
  const points = [
    { lat: 38.5, lon: -120.2 },
    { lat: -40.70001, lon: 120.95 },
  ];

  expect(decodePolyline(encodePolyline(points))).toEqual(points);
});

test('clamps progress beyond the end to the last point', () => {
  expect(getPointAt(line, 5000)).toEqual(line.points[2]);
});

test('gives the direction of travel at the end of a line', () => {
  expect(getBearingAt(line, line.lengthM)).toBeCloseTo(90, 0);
});

test('slices a line around a corner', () => {
  expect(getPathLengthM(sliceLine(line, 800, 1300))).toBeCloseTo(500, 1);
});

test('measures the offset of a point beside the line', () => {
  expect(projectOntoLine(line, createPoint(30, 400)).distanceM).toBeCloseTo(30, 1);
});

test('projects any point of a line back to its progress', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1999 }), (progressM) => {
    expect(projectOntoLine(line, getPointAt(line, progressM)).progressM).toBeCloseTo(progressM, 1);
  });

  fc.assert(property, { seed: 1 });
});

test('drops a point that lies within the tolerance', () => {
  const points = [createPoint(0, 0), createPoint(2, 500), createPoint(0, 1000)];

  expect(simplifyPoints(points, 5)).toEqual([points[0], points[2]]);
});
