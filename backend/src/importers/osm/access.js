// From the most to the least specific.
const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const OPEN_VALUES = new Set(['yes', 'permissive', 'designated']);
const CLOSED_VALUES = new Set([
  'no',
  'agricultural',
  'forestry',
  'emergency',
  'psv',
  'bus',
  'military',
]);
const RESTRICTED_VALUES = new Set(['private', 'destination', 'delivery', 'customers', 'permit']);

const GATES = new Set(['gate', 'lift_gate', 'swing_gate']);
const OPEN_BARRIERS = new Set([
  'cattle_grid',
  'toll_booth',
  'border_control',
  'sally_port',
  'entrance',
  'arch',
  'no',
]);
const CAR_HEIGHT_M = 2;

/** What `tags` allow a car: 'open', 'restricted', 'closed', or null if they do not say. */
export function getCarAccess(tags) {
  const key = ACCESS_KEYS.find((name) => tags[name]);
  if (!key) return null;
  const values = tags[key].split(';').map((value) => value.trim());
  if (values.some((value) => OPEN_VALUES.has(value))) return 'open';
  if (values.some((value) => RESTRICTED_VALUES.has(value))) return 'restricted';
  return values.some((value) => CLOSED_VALUES.has(value)) ? 'closed' : null;
}

/** Whether the semicolon-separated `vehicleClasses` include cars. */
export function includesCars(vehicleClasses = '') {
  return vehicleClasses.split(';').some((name) => ACCESS_KEYS.includes(name.trim()));
}

export function isGate(tags) {
  return GATES.has(tags.barrier);
}

/** Whether a node with `tags` stops a car. */
export function isBlockingBarrier(tags) {
  if (!tags.barrier) return false;
  const access = getCarAccess(tags);
  if (access) return access === 'closed';
  if (tags.barrier === 'height_restrictor') return parseFloat(tags.maxheight) < CAR_HEIGHT_M;
  if (tags.barrier === 'kerb') return tags.kerb !== 'lowered' && tags.kerb !== 'flush';
  return !isGate(tags) && !OPEN_BARRIERS.has(tags.barrier) && tags.bollard !== 'rising';
}
