import { clampValue } from '@cavalcade/core/geometry/clamp';

const STANDING_ZOOM = 16.2;
const FAST_ZOOM = 14.8;
const FAST_SPEED_MPS = 30;
const FULL_OPEN_HEIGHT = 480;
const MIN_HEIGHT_FRACTION = 0.5;
const PITCH_DEG = 30;
// One animation lasts until the next fix, so the map glides instead of stepping.
const FIX_INTERVAL_MS = 1000;

/**
 * A heading-up camera on `position` that shows more road ahead at higher speed. It zooms out when
 * `openHeight`, the uncovered height of the map, is too small to show the next turn in time.
 */
export function createFollowCamera({ lat, lon, headingDeg, speedMps }, openHeight) {
  const heightFraction = clampValue(openHeight / FULL_OPEN_HEIGHT, MIN_HEIGHT_FRACTION, 1);
  const speedFraction = clampValue(speedMps / FAST_SPEED_MPS, 0, 1);
  return {
    center: { lat, lon },
    zoom: STANDING_ZOOM + (FAST_ZOOM - STANDING_ZOOM) * speedFraction + Math.log2(heightFraction),
    headingDeg: headingDeg ?? 0,
    pitchDeg: PITCH_DEG,
    durationMs: FIX_INTERVAL_MS,
  };
}
