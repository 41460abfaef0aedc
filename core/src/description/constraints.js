// Constraints are what `parseDescription` returns.

const DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Whether `constraints` ask for anything that a drive can be planned from. */
export function hasAnyConstraint(constraints) {
  const { start, isStartGuessed, destination, distanceM, durationS, direction, mode } = constraints;
  const { isLoopSaid, allowUnpaved, via, avoid, stops } = constraints;
  const hasStart = start && !isStartGuessed;
  const values = [
    hasStart,
    destination,
    distanceM,
    durationS,
    direction,
    mode,
    isLoopSaid,
    allowUnpaved,
  ];
  return [...values, ...via, ...avoid, ...stops].some(Boolean);
}

/** The compass bearing of `direction`, or null without one. */
export function getDirectionBearingDeg(direction) {
  if (!direction) return null;
  return (DIRECTIONS.indexOf(direction) * 360) / DIRECTIONS.length;
}

/** The `purpose` of a route stop at a place of `kind`. */
export function getStopPurpose(kind) {
  return kind === 'viewpoint' ? 'photo' : kind;
}
