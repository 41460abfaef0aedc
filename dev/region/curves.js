import { getRuggedness, sampleNoise } from './terrain.js';
import { getAngleRad, getSeparationM, interpolatePosition, movePosition } from './vectors.js';

const ORIGIN = { x: 0, y: 0 };
const RIVER_STEP_M = 60;
const MOUNTAIN_STEP_M = 22;
const VALLEY_STEP_M = 60;

/** Walks with `getHeadingRad(distanceM, fraction)`, then rotates and scales the walk to end at `to`. */
function traceCurve(from, to, stepM, getHeadingRad) {
  const stepCount = Math.max(2, Math.round(getSeparationM(from, to) / stepM));
  const walk = [ORIGIN];
  for (let step = 0; step < stepCount; step++) {
    walk.push(movePosition(walk.at(-1), getHeadingRad(step * stepM, step / (stepCount - 1)), 1));
  }
  const rotationRad = getAngleRad(from, to) - getAngleRad(ORIGIN, walk.at(-1));
  const scale = getSeparationM(from, to) / getSeparationM(ORIGIN, walk.at(-1));
  const transformStep = (step) =>
    movePosition(
      from,
      getAngleRad(ORIGIN, step) + rotationRad,
      getSeparationM(ORIGIN, step) * scale,
    );
  return [from, ...walk.slice(1, -1).map(transformStep), to];
}

/** A road from `from` to `to` that sweeps in valleys and tightens to switchbacks on ridges. */
export function traceRoad(from, to, getRandom, bendRad = 0.7) {
  const seed = getRandom() * 1000;
  const isMountainous = getRuggedness(interpolatePosition(from, to, 0.5)) > 0.3;
  return traceCurve(
    from,
    to,
    isMountainous ? MOUNTAIN_STEP_M : VALLEY_STEP_M,
    (distanceM, fraction) => {
      const ruggedness = getRuggedness(interpolatePosition(from, to, fraction));
      const sweep =
        sampleNoise(distanceM / 800, seed) + 0.6 * sampleNoise(distanceM / 240, seed + 9);
      const phaseRad = distanceM / 85 + 3.5 * sampleNoise(distanceM / 600, seed + 18);
      const switchbackRad =
        ruggedness ** 2 * (0.95 + 0.7 * sampleNoise(distanceM / 700, seed + 27));
      const junctionEasing = Math.min(1, 8 * fraction, 8 * (1 - fraction));
      return (
        junctionEasing *
        ((bendRad + 0.55 * ruggedness) * sweep + switchbackRad * Math.sin(phaseRad))
      );
    },
  );
}

export function traceRiver(from, to, getRandom) {
  const seed = getRandom() * 1000;
  return traceCurve(from, to, RIVER_STEP_M, (distanceM) => {
    const phaseRad = distanceM / 190 + 4 * sampleNoise(distanceM / 900, seed);
    return 0.8 * Math.sin(phaseRad) + 0.8 * sampleNoise(distanceM / 1400, seed + 9);
  });
}
