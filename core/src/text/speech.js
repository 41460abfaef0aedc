import { METERS_PER_FOOT, METERS_PER_KILOMETER, METERS_PER_MILE } from '../geometry/units.js';
import { composeInstruction, splitSignValues } from './instructions.js';

const NETWORK_NAMES = {
  I: 'Interstate',
  US: 'U.S.',
  CR: 'County Road',
  SH: 'State Highway',
  SR: 'State Route',
  TH: 'Town Highway',
};
const US_STATE_CODES = (
  'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH ' +
  'NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY'
).split(' ');
const ROAD_REF_PATTERN = /(?:^|\b([A-Z]{1,3})[ -]?)(\d+)([A-Z]?)\b/;
const QUARTER_MILE_NAMES = ['a quarter mile', 'half a mile', 'three quarters of a mile'];
const MAX_SPOKEN_FEET = 1050;
const MAX_SPOKEN_METERS = 950;
// Meters and feet are spoken in fifties below this, and in hundreds above it.
const FINE_STEP_LIMIT = 300;
// Kilometers and miles are spoken in halves below this.
const HALF_STEP_LIMIT = 3;

/** Splits `digits` into the groups that drivers say: "108" is "1 oh 8" and "1431" is "14 31". */
function groupDigits(digits) {
  if (digits.length < 3 || digits.length > 4 || digits.endsWith('00')) return digits;
  return `${digits.slice(0, -2)} ${digits.slice(-2).replace(/^0/, 'oh ')}`;
}

function formatSpokenNetwork(prefix) {
  if (!prefix || US_STATE_CODES.includes(prefix)) return 'Route';
  // Periods make a speech engine read letters instead of a word.
  return NETWORK_NAMES[prefix] ?? prefix.replace(/./g, '$&.');
}

/** The road number `roadRef` as drivers say it: "VT 108" is "Route 1 oh 8". */
export function formatSpokenRoadRef(roadRef) {
  return roadRef.replace(ROAD_REF_PATTERN, (_match, prefix, digits, suffix) => {
    // A speech engine reads "15 A" and "15A" as amperes.
    return `${formatSpokenNetwork(prefix)} ${groupDigits(digits)}${suffix && `-${suffix}`}`;
  });
}

/** The spoken sentence for `maneuver`. It calls a road by its number, which is what signs show. */
export function formatSpokenInstruction(maneuver) {
  const [roadRef] = splitSignValues(maneuver.roadRef);
  const roadText = roadRef ? formatSpokenRoadRef(roadRef) : maneuver.roadName;
  const destination = formatSpokenRoadRef(maneuver.destination ?? '');
  return composeInstruction({ ...maneuver, destination }, roadText);
}

function roundToStep(value, step) {
  return Math.max(step, Math.round(value / step) * step);
}

function formatShortDistance(value, unitName) {
  return `${roundToStep(value, value < FINE_STEP_LIMIT ? 50 : 100)} ${unitName}`;
}

function formatLongDistance(value, unitName) {
  const rounded = roundToStep(value, value < HALF_STEP_LIMIT ? 0.5 : 1);
  if (rounded === 1) return `1 ${unitName}`;
  return `${Math.floor(rounded)}${Number.isInteger(rounded) ? '' : ' and a half'} ${unitName}s`;
}

/** `distanceM` rounded for speech in `units` ('metric' or 'imperial'), such as "half a mile". */
export function formatSpokenDistance(distanceM, units) {
  if (units === 'metric') {
    if (distanceM < MAX_SPOKEN_METERS) return formatShortDistance(distanceM, 'meters');
    return formatLongDistance(distanceM / METERS_PER_KILOMETER, 'kilometer');
  }
  const feet = distanceM / METERS_PER_FOOT;
  if (feet < MAX_SPOKEN_FEET) return formatShortDistance(feet, 'feet');
  const miles = distanceM / METERS_PER_MILE;
  return QUARTER_MILE_NAMES[Math.round(miles * 4) - 1] ?? formatLongDistance(miles, 'mile');
}
