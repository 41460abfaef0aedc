import { getBearingDeltaDeg, movePoint } from '@cavalcade/core/geometry/bearing';
import {
  createLine,
  decodeLine,
  getBearingAt,
  getPointAt,
  sliceLine,
} from '@cavalcade/core/geometry/line';
import { projectOntoLine } from '@cavalcade/core/geometry/projection';

const OVERSHOOT_M = 450;
const TURN_SEARCH_DISTANCE_M = 5000;
const JUNCTION_RADIUS_M = 20;
const MIN_DEPARTURE_ANGLE_DEG = 45;
const REJOIN_SEARCH_DISTANCE_M = 15_000;

// A vehicle is at `progressM` on the route's line, or at `detour.progressM` on `detour.line`.
// When the detour ends, it continues on the route from `progressM`.

export function createVehicle(progressM) {
  return { progressM, detour: null };
}

/** A vehicle that stays at `point`, away from the route, until it is given a rejoin path. */
export function createWaitingVehicle(point) {
  return {
    progressM: 0,
    detour: { line: createLine([point, point]), progressM: 0, isWaiting: true },
  };
}

/** `{ lat, lon, headingDeg }` of `vehicle`, whose route is `line`. */
export function getVehiclePose(vehicle, line) {
  const { line: currentLine, progressM } = vehicle.detour ?? { line, progressM: vehicle.progressM };
  return {
    ...getPointAt(currentLine, progressM),
    headingDeg: getBearingAt(currentLine, progressM),
  };
}

export function advanceVehicle(vehicle, line, distanceM) {
  const { detour } = vehicle;
  if (!detour) return createVehicle(Math.min(line.lengthM, vehicle.progressM + distanceM));
  if (detour.isWaiting) return vehicle;
  const progressM = detour.progressM + distanceM;
  return { ...vehicle, detour: progressM < detour.line.lengthM ? { ...detour, progressM } : null };
}

function getDepartureBearingDeg(line, departureM) {
  const incomingDeg = getBearingAt(line, departureM - JUNCTION_RADIUS_M);
  const outgoingDeg = getBearingAt(line, departureM + JUNCTION_RADIUS_M);
  const isCorner = Math.abs(getBearingDeltaDeg(incomingDeg, outgoingDeg)) > MIN_DEPARTURE_ANGLE_DEG;
  return isCorner ? incomingDeg : incomingDeg + 90;
}

/**
 * Sends `vehicle` straight on at the next of `maneuvers`, or off the road at once if none is near.
 * Unless it is given a rejoin path, it turns round and comes back.
 */
export function missNextTurn(vehicle, line, maneuvers) {
  const turn = maneuvers.find(({ type, progressM }) => {
    const distanceM = progressM - vehicle.progressM;
    return type === 'turn' && distanceM > 0 && distanceM < TURN_SEARCH_DISTANCE_M;
  });
  const departureM = turn?.progressM ?? vehicle.progressM + JUNCTION_RADIUS_M;
  const junction = getPointAt(line, departureM);
  const farPoint = movePoint(junction, getDepartureBearingDeg(line, departureM), OVERSHOOT_M);
  const points = [...sliceLine(line, vehicle.progressM, departureM), farPoint, junction];
  return { progressM: departureM, detour: { line: createLine(points), progressM: 0 } };
}

/** Sends `vehicle` along the rejoin path of `summary`, and from its end along `line` again. */
export function followRejoinPath(vehicle, line, summary) {
  const path = decodeLine(summary.rejoinGeometry);
  const pose = getVehiclePose(vehicle, line);
  const points = [pose, ...sliceLine(path, projectOntoLine(path, pose).progressM, path.lengthM)];
  const { progressM } = projectOntoLine(line, points.at(-1), {
    startM: summary.progressM,
    endM: summary.progressM + REJOIN_SEARCH_DISTANCE_M,
  });
  return { progressM, detour: { line: createLine(points), progressM: 0 } };
}
