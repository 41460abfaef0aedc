import { InputError } from '../errors.js';
import { getPathLengthM } from '../geometry/distance.js';
import { decodePolyline } from '../geometry/polyline.js';
import { createCoverGeometry } from '../route/cover.js';

const MAX_TRACK_POINT_COUNT = 200_000;
const MAX_TRACK_DISTANCE_M = 40_000_000;

/** Validates the polyline `track` and returns its `{ distanceM, coverGeometry }`. */
export function measureTrack(track) {
  const points = decodePolyline(track);
  if (points.length < 2 || points.length > MAX_TRACK_POINT_COUNT) {
    const message = `track must have 2 to ${MAX_TRACK_POINT_COUNT} points, received ${points.length}`;
    throw new InputError('invalidTrack', message);
  }
  if (points.some((point) => Math.abs(point.lat) > 90 || Math.abs(point.lon) > 180)) {
    throw new InputError('invalidTrack', 'track has a coordinate outside the valid range');
  }
  const distanceM = Math.round(getPathLengthM(points));
  if (distanceM > MAX_TRACK_DISTANCE_M) {
    const message = `track is limited to ${MAX_TRACK_DISTANCE_M} m, received ${distanceM} m`;
    throw new InputError('invalidTrack', message);
  }
  return { distanceM, coverGeometry: createCoverGeometry(points) };
}
