import { readFileSync } from 'node:fs';
import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { sumValues } from '@cavalcade/core/sums';
import { parseGpx } from '../../src/importers/gpx/parseGpx.js';
import { readGpxOutline } from '../../src/importers/gpx/readGpxOutline.js';
import { getDatasetPath } from '../support/datasets.js';

const readSample = (fileName) => readFileSync(getDatasetPath(`gpx/${fileName}`));
const samples = JSON.parse(readSample('expected.json'));

function countElements({ waypoints, routes, tracks }) {
  const routePoints = routes.flatMap((route) => route.points);
  const segments = tracks.flatMap((track) => track.segments);
  return {
    wptCount: waypoints.length,
    rteCount: routes.length,
    rteptCount: routePoints.length,
    rptCount: routePoints.flatMap((point) => point.roadPoints).length,
    viaPointCount: routePoints.filter((point) => point.isViaPoint).length,
    trkCount: tracks.length,
    trksegCount: segments.length,
    trkptCount: segments.flat().length,
  };
}

function listPaths({ waypoints, routes, tracks }, geometrySource) {
  if (geometrySource === 'trk') return tracks.flatMap((track) => track.segments);
  if (geometrySource === 'wpt') return [waypoints];
  return routes.map((route) => route.points.flatMap((point) => [point, ...point.roadPoints]));
}

describe.each(samples)('$file', (expected) => {
  const bytes = readSample(expected.file);

  test('has the expected element counts', () => {
    expect(expected).toMatchObject(countElements(parseGpx(bytes)));
  });

  test('has the expected length', () => {
    const paths = listPaths(parseGpx(bytes), expected.geometrySource);

    const lengthM = sumValues(paths, getPathLengthM);

    expect(Math.abs(lengthM - expected.lengthM)).toBeLessThanOrEqual(1);
  });

  test('has the expected end points', () => {
    const points = listPaths(parseGpx(bytes), expected.geometrySource).flat();

    const ends = [points[0], points.at(-1)].map(({ lat, lon }) => [lat, lon]);

    expect(ends).toEqual([expected.first, expected.last]);
  });

  test('gives an outline that starts at the first point', () => {
    const { geometry, stops } = readGpxOutline(bytes);

    const [start] = geometry ? decodePolyline(geometry) : stops;

    const [lat, lon] = expected.first;
    expect(getDistanceM(start, { lat, lon })).toBeLessThan(1);
  });
});

test('lists a whole three-day tour before its days', () => {
  const { parts } = readGpxOutline(readSample('furkot-three-days.gpx'));

  expect(parts.map((part) => part.isWholeTrip)).toEqual([true, false, false, false]);
});

test('reads the same stops from Latin-1 as from UTF-16', () => {
  const latin1Outline = readGpxOutline(readSample('itnconv-latin1-gpx10.gpx'));
  const utf16Outline = readGpxOutline(readSample('derived-utf16le.gpx'));

  expect(latin1Outline.stops).toEqual(utf16Outline.stops);
});

test('discloses the damaged names of a file that declares the wrong encoding', () => {
  const { notices } = readGpxOutline(readSample('mislabelled-says-utf8-is-latin1.gpx'));

  expect(notices).toContainEqual({ code: 'namesDamaged' });
});
