const STRAIGHT_MAX_DEG = 20;
const SLIGHT_MAX_DEG = 50;
const SHARP_MIN_DEG = 135;

/** The modifier for a change of direction by `angleDeg`. Positive is right. */
export function getTurnModifier(angleDeg) {
  const sizeDeg = Math.abs(angleDeg);
  const isRight = angleDeg > 0;
  if (sizeDeg < STRAIGHT_MAX_DEG) return 'straight';
  if (sizeDeg < SLIGHT_MAX_DEG) return isRight ? 'slightRight' : 'slightLeft';
  if (sizeDeg < SHARP_MIN_DEG) return isRight ? 'right' : 'left';
  return isRight ? 'sharpRight' : 'sharpLeft';
}

/** The modifier that distinguishes the arm `chosen` from the nearly parallel `otherArms`. */
export function getForkModifier(chosen, otherArms) {
  if (otherArms.every((arm) => arm.angleDeg <= chosen.angleDeg)) return 'slightRight';
  return otherArms.every((arm) => arm.angleDeg >= chosen.angleDeg) ? 'slightLeft' : 'straight';
}
