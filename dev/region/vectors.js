import { clampValue } from '@cavalcade/core/geometry/clamp';

// Plane geometry on `{ x, y }` positions in meters. Angles are radians, counterclockwise from east.

export function getSeparationM(from, to) {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function getAngleRad(from, to) {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getAngleDifferenceRad(firstRad, secondRad) {
  return Math.acos(Math.cos(firstRad - secondRad));
}

export function movePosition({ x, y }, angleRad, distanceM) {
  return { x: x + Math.cos(angleRad) * distanceM, y: y + Math.sin(angleRad) * distanceM };
}

export function interpolatePosition(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getDistanceToPathM(position, path) {
  let distanceM = Infinity;
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1];
    const to = path[index];
    const dotProduct =
      (position.x - from.x) * (to.x - from.x) + (position.y - from.y) * (to.y - from.y);
    const fraction = clampValue(dotProduct / getSeparationM(from, to) ** 2, 0, 1);
    distanceM = Math.min(
      distanceM,
      getSeparationM(position, interpolatePosition(from, to, fraction)),
    );
  }
  return distanceM;
}

export function findNearestPosition(positions, target) {
  return positions.reduce((nearest, position) =>
    getSeparationM(position, target) < getSeparationM(nearest, target) ? position : nearest,
  );
}
