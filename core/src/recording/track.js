import { getDistanceM } from '../geometry/distance.js';
import { decodePolyline, encodePolyline } from '../geometry/polyline.js';

export const MIN_RECORDING_DISTANCE_M = 200;
const MIN_MOVING_SPEED_MPS = 1;
const MIN_POINT_SPACING_M = 15;
const MAX_ACCURACY_M = 50;
// Jitter around a parked phone can look like motion for a few seconds.
const MIN_MOTION_MS = 6000;
const FIX_INTERVAL_S = 1;

/** An empty track. A track is plain JSON, and its `geometry` is an encoded polyline. */
export function createTrack() {
  return {
    geometry: '',
    lastPoint: null,
    distanceM: 0,
    movingDurationS: 0,
    parkedAtMs: 0,
    startedAtMs: null,
    endedAtMs: null,
  };
}

// A polyline stores each point as an offset from the previous one, so it can grow at its end.
function encodeNextPoint(lastPoint, point) {
  if (!lastPoint) return encodePolyline([point]);
  return encodePolyline([lastPoint, point]).slice(encodePolyline([lastPoint]).length);
}

/** Extends `track` by the filtered `fix`. A parked or inaccurate fix adds only elapsed time. */
export function appendTrackFix(track, fix) {
  const times = { startedAtMs: track.startedAtMs ?? fix.timestampMs, endedAtMs: fix.timestampMs };
  if (fix.speedMps < MIN_MOVING_SPEED_MPS) {
    return { ...track, ...times, parkedAtMs: fix.timestampMs };
  }
  if (fix.accuracyM > MAX_ACCURACY_M) return { ...track, ...times };
  const point = { lat: fix.lat, lon: fix.lon };
  const stepM = track.lastPoint ? getDistanceM(track.lastPoint, point) : 0;
  // A parked phone can deliver no fixes, so a gap counts only as long as its distance takes.
  const intervalS = (fix.timestampMs - (track.endedAtMs ?? fix.timestampMs)) / 1000;
  const movingDurationS =
    track.movingDurationS + Math.min(intervalS, stepM / fix.speedMps + FIX_INTERVAL_S);
  const isTooClose = track.lastPoint && stepM < MIN_POINT_SPACING_M;
  if (isTooClose || fix.timestampMs - track.parkedAtMs < MIN_MOTION_MS) {
    return { ...track, ...times, movingDurationS };
  }
  return {
    ...track,
    ...times,
    geometry: track.geometry + encodeNextPoint(track.lastPoint, point),
    lastPoint: point,
    distanceM: track.distanceM + stepM,
    movingDurationS,
  };
}

/** The points of `track` from the end of `earlierTrack`, which is an earlier value of it. */
export function getPointsSince(track, earlierTrack) {
  const origin = earlierTrack.lastPoint ? encodePolyline([earlierTrack.lastPoint]) : '';
  return decodePolyline(origin + track.geometry.slice(earlierTrack.geometry.length));
}
