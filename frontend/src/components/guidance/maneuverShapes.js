import { RADIANS_PER_DEGREE } from '@cavalcade/core/geometry/distance';
import { getManeuverSide } from '@cavalcade/core/text/instructions';

// Shapes lie on a 48-unit square and turn right; a left turn is the mirror image. `path` ends at the
// arrow's `tip`, which points along `headingDeg`. `otherRoad` is the road not taken.
export const SHAPE_SIZE = 48;

const STRAIGHT = { path: 'M24 43V6', tip: [24, 6], headingDeg: 0 };
const SLIGHT_TURN = { path: 'M16 43V30Q16 25 19.5 21.5L34 7', tip: [34, 7], headingDeg: 45 };
const TURN = { path: 'M10 43V29Q10 16 23 16H41', tip: [41, 16], headingDeg: 90 };
const SHARP_TURN = { path: 'M10 43V15Q10 4 18 12L39 33', tip: [39, 33], headingDeg: 135 };
const U_TURN = { path: 'M10 43V18A11.5 11.5 0 0 1 33 18V39', tip: [33, 39], headingDeg: 180 };
const FORK = {
  path: 'M21 43V32Q21 27 24 23L37 7',
  tip: [37, 7],
  headingDeg: 39,
  otherRoad: 'M21 32Q21 27 18 23L7 10',
};
const RAMP = {
  path: 'M13 43V38Q13 33 17 29L37 9',
  tip: [37, 9],
  headingDeg: 45,
  otherRoad: 'M13 38V6',
};
const MERGE = {
  path: 'M11 43Q11 36 19 31T28 20V6',
  tip: [28, 6],
  headingDeg: 0,
  otherRoad: 'M28 20V43',
};

const TURN_ANGLES_DEG = {
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 125,
  slightLeft: -45,
  left: -90,
  sharpLeft: -125,
};
const TURN_SHAPES = { 0: STRAIGHT, 45: SLIGHT_TURN, 90: TURN, 125: SHARP_TURN };
const SIDE_SHAPES = { fork: FORK, onRamp: RAMP, offRamp: RAMP, merge: MERGE };
const RING_RADIUS = 8;
const EXIT_RADIUS = 21;

function getRingPoint(bearingDeg, radius) {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const point = [24 + radius * Math.sin(bearingRad), 25 - radius * Math.cos(bearingRad)];
  return point.map((value) => Number(value.toFixed(1)));
}

/** An anticlockwise roundabout that is entered from below and left along `headingDeg`. */
function createRoundaboutShape(headingDeg) {
  const tip = getRingPoint(headingDeg, EXIT_RADIUS);
  const exitPoint = getRingPoint(headingDeg, RING_RADIUS);
  const largeArcFlag = headingDeg < 0 ? 1 : 0;
  return {
    path: `M24 45V33A8 8 0 ${largeArcFlag} 0 ${exitPoint.join(' ')}L${tip.join(' ')}`,
    otherRoad: 'M24 33A8 8 0 0 0 24 17A8 8 0 0 0 24 33',
    tip,
    headingDeg,
    headLength: 6.5,
  };
}

/** The shape for `maneuver`, with `isMirrored` set if it must be flipped. */
export function getManeuverShape(maneuver) {
  const angleDeg = TURN_ANGLES_DEG[maneuver.modifier];
  const side = getManeuverSide(maneuver);
  if (maneuver.type === 'roundabout') {
    const isMirrored = Boolean(maneuver.isClockwise);
    return { ...createRoundaboutShape(isMirrored ? -angleDeg : angleDeg), isMirrored };
  }
  if (maneuver.type === 'uTurn') return { ...U_TURN, isMirrored: side !== 'right' };
  const shape = (side && SIDE_SHAPES[maneuver.type]) ?? TURN_SHAPES[Math.abs(angleDeg)];
  return { ...shape, isMirrored: side === 'left' };
}
