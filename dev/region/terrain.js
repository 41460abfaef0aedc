import { HALF_WIDTH_M, LAKES, RIDGES, TOWNS } from './plan.js';
import { findNearestPosition, getDistanceToPathM, getSeparationM } from './vectors.js';

const TOWN_CLEARING_RADIUS_M = 2200;
const BORDER_FADE_M = 5000;

function hashLatticePoint(column, row) {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row + 0x9e37, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35) / 2 ** 31;
}

function blendValues(from, to, fraction) {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Smooth value noise from -1 to 1, with features about one unit apart. */
export function sampleNoise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const south = blendValues(
    hashLatticePoint(column, row),
    hashLatticePoint(column + 1, row),
    x - column,
  );
  const north = blendValues(
    hashLatticePoint(column, row + 1),
    hashLatticePoint(column + 1, row + 1),
    x - column,
  );
  return blendValues(south, north, y - row);
}

function sampleFractalNoise(position, scaleM, octaveCount) {
  let x = position.x / scaleM;
  let y = position.y / scaleM;
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    // Each octave is rotated, which hides the square lattice.
    const rotatedX = 1.6 * x - 1.2 * y;
    y = 1.2 * x + 1.6 * y + 7;
    x = rotatedX;
    sum += sampleNoise(x, y) * 0.65 ** octave;
  }
  return sum;
}

/** From 0 on a valley floor to 1 on the crest of a ridge. */
export function getRuggedness(position) {
  let ruggedness = 0;
  for (const { spine, widthM } of RIDGES) {
    ruggedness = Math.max(
      ruggedness,
      Math.exp(-((getDistanceToPathM(position, spine) / widthM) ** 2)),
    );
  }
  return ruggedness;
}

/** Approximate distance inside the shore of `lake`; negative on land. */
export function getLakeInsetM(lake, position) {
  const widthM = lake.widthM * (1 + 0.42 * sampleFractalNoise(position, lake.widthM * 2.6, 4));
  return widthM - getDistanceToPathM(position, lake.spine);
}

export function isNearLake(position, marginM) {
  return LAKES.some(
    (lake) =>
      getDistanceToPathM(position, lake.spine) < 2 * lake.widthM + marginM &&
      getLakeInsetM(lake, position) > -marginM,
  );
}

/** Positive in woods, which cover the ridges and thin out toward towns and the border. */
export function getWoodDensity(position) {
  const townDistanceM = getSeparationM(position, findNearestPosition(TOWNS, position));
  const clearing = 2 * Math.exp(-((townDistanceM / TOWN_CLEARING_RADIUS_M) ** 2));
  const borderDistanceM = HALF_WIDTH_M - Math.max(Math.abs(position.x), Math.abs(position.y));
  const borderFade = 3 * Math.max(0, 1 - borderDistanceM / BORDER_FADE_M) ** 2;
  return (
    sampleFractalNoise(position, 9000, 5) +
    1.5 * getRuggedness(position) -
    0.2 -
    clearing -
    borderFade
  );
}
