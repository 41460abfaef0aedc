import { KPH_PER_MPS } from '@cavalcade/core/geometry/units';
import { EDGE_FLAG, ROAD_CLASS } from '@cavalcade/core/graph/attributes';
import { isGate } from './access.js';

// Typical speeds on a straight road that has no posted limit.
const SPEEDS_KPH = {
  [ROAD_CLASS.motorway]: { rural: 105, urban: 95, link: 60 },
  [ROAD_CLASS.trunk]: { rural: 85, urban: 60, link: 50 },
  [ROAD_CLASS.primary]: { rural: 76, urban: 48, link: 40 },
  [ROAD_CLASS.secondary]: { rural: 68, urban: 44, link: 35 },
  [ROAD_CLASS.tertiary]: { rural: 54, urban: 38, link: 30 },
  [ROAD_CLASS.unclassified]: { rural: 38, urban: 28 },
  [ROAD_CLASS.residential]: { rural: 33, urban: 24 },
  [ROAD_CLASS.service]: { rural: 18, urban: 14 },
};
const SURFACE_CAPS_KPH = new Map([
  ['compacted', 80],
  ['fine_gravel', 80],
  ['sand', 20],
  ['mud', 10],
]);
const TRACK_CAPS_KPH = new Map([
  ['grade1', 60],
  ['grade2', 40],
  ['grade3', 30],
  ['grade4', 25],
  ['grade5', 20],
]);
const UNPAVED_CAP_KPH = 40;
const SHARED_SPACE_CAP_KPH = 12;
const SPEED_LIMIT_FRACTION = 0.92;
// A lane can have a high default limit that nobody reaches on it.
const MAX_SPEED_LIMIT_GAIN = 1.25;

// What a driver accepts on a public road, about a quarter of gravity.
const LATERAL_ACCELERATION_MPS2 = 2.5;
const MIN_CURVE_SPEED_MPS = 4;

const FERRY_SPEED_MPS = 5;
const FERRY_BOARDING_S = 600;
const GATE_DELAY_S = 45;
const SIGNAL_DELAY_S = 10;
const STOP_SIGN_DELAY_S = 3;

function getSpeedCapKph({ tags, flags }) {
  if (tags.highway === 'living_street' || tags.oneway === 'alternating') {
    return SHARED_SPACE_CAP_KPH;
  }
  const defaultCapKph = flags & EDGE_FLAG.unpaved ? UNPAVED_CAP_KPH : Infinity;
  return Math.min(
    SURFACE_CAPS_KPH.get(tags.surface) ?? defaultCapKph,
    TRACK_CAPS_KPH.get(tags.tracktype) ?? Infinity,
  );
}

function getCruiseSpeedKph({ roadClass, flags }, speedLimitKph) {
  const speeds = SPEEDS_KPH[roadClass];
  const setting = flags & EDGE_FLAG.urban ? 'urban' : 'rural';
  const typicalKph = flags & EDGE_FLAG.link ? speeds.link : speeds[setting];
  if (!speedLimitKph) return typicalKph;
  return Math.min(speedLimitKph * SPEED_LIMIT_FRACTION, typicalKph * MAX_SPEED_LIMIT_GAIN);
}

/** Time to drive `line` on `road`, slowing for each segment's radius in `radiiM`. */
export function getDrivingDurationS(road, speedLimitKph, line, radiiM) {
  const cruiseKph = Math.min(getCruiseSpeedKph(road, speedLimitKph), getSpeedCapKph(road));
  let durationS = 0;
  radiiM.forEach((radiusM, index) => {
    const curveMps = Math.max(MIN_CURVE_SPEED_MPS, Math.sqrt(LATERAL_ACCELERATION_MPS2 * radiusM));
    const segmentLengthM = line.distancesM[index + 1] - line.distancesM[index];
    durationS += segmentLengthM / Math.min(cruiseKph / KPH_PER_MPS, curveMps);
  });
  return durationS;
}

/** Reads `mm`, `hh:mm` or `hh:mm:ss`. Any other text gives 0. */
function parseDurationS(text = '') {
  const clock = /^(\d+):(\d\d)/.exec(text);
  if (clock) return Number(clock[1]) * 3600 + Number(clock[2]) * 60;
  return /^\d+$/.test(text) ? Number(text) * 60 : 0;
}

/** Time to board and cross on the ferry with `tags`, whose whole way is `wayLengthM` long. */
export function getFerryDurationS(tags, wayLengthM) {
  return FERRY_BOARDING_S + (parseDurationS(tags.duration) || wayLengthM / FERRY_SPEED_MPS);
}

/** Average wait at a node with `tags`. */
export function getNodeDelayS(tags) {
  if (isGate(tags)) return GATE_DELAY_S;
  if (tags.highway === 'traffic_signals') return SIGNAL_DELAY_S;
  return tags.highway === 'stop' ? STOP_SIGN_DELAY_S : 0;
}
