import { InputError } from '../errors.js';
import { isValidPoint } from '../geometry/coordinates.js';
import { getPathLengthM } from '../geometry/distance.js';
import { decodePolyline } from '../geometry/polyline.js';
import { createCoverGeometry } from '../route/cover.js';
import { MAX_DISTANCE_M } from '../schemas/route.js';

const MAX_TRACK_POINT_COUNT = 200_000;

/** Validates the polyline `track` and returns its `{ distanceM, coverGeometry }`. */
export function measureTrack(track) {
  const points = decodePolyline(track);
  if (points.length < 2 || points.length > MAX_TRACK_POINT_COUNT) {
    const message = `track must have 2 to ${MAX_TRACK_POINT_COUNT} points, received ${points.length}`;
    throw new InputError('invalidTrack', message);
  }
  if (!points.every(isValidPoint)) {
    throw new InputError('invalidTrack', 'track has a coordinate outside the valid range');
  }
  const distanceM = Math.round(getPathLengthM(points));
  if (distanceM > MAX_DISTANCE_M) {
    const message = `track is limited to ${MAX_DISTANCE_M} m, received ${distanceM} m`;
    throw new InputError('invalidTrack', message);
  }
  return { distanceM, coverGeometry: createCoverGeometry(points) };
}
