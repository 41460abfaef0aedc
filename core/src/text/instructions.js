const TURN_ACTIONS = {
  straight: 'Go straight',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
};
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
// A sign can list many towns or road numbers, and a driver has time for the first two.
const MAX_SIGN_VALUE_COUNT = 2;

/** The positive integer `number` as an English ordinal, such as "2nd". */
export function formatOrdinal(number) {
  const isTeen = Math.floor((number % 100) / 10) === 1;
  return `${number}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
}

/** 'left' or 'right' for `maneuver.modifier`, or null if it goes straight. */
export function getManeuverSide({ modifier }) {
  if (modifier === 'straight') return null;
  return /left/i.test(modifier) ? 'left' : 'right';
}

/** The first values of `text`, a list separated by slashes or semicolons. */
export function splitSignValues(text) {
  const values = (text ?? '').split(/;| \/ /).map((value) => value.trim());
  return values.filter(Boolean).slice(0, MAX_SIGN_VALUE_COUNT);
}

function getLastWord(text) {
  return text.split(' ').at(-1);
}

function getRoadParts({ roadName, roadRef }) {
  const refs = splitSignValues(roadRef);
  // A name such as "State Route 15" only repeats a number.
  const isNameRedundant = refs.map(getLastWord).includes(getLastWord(roadName ?? ''));
  return [!isNameRedundant && roadName, refs.join(' / ')].filter(Boolean);
}

/** The name and number of `road` (a maneuver or a span), such as "Main Street · VT 108". */
export function formatRoadLabel(road) {
  return getRoadParts(road).join(' · ');
}

/** What the driver does at `maneuver`, without the road, such as "Turn right". */
export function formatAction(maneuver) {
  const side = getManeuverSide(maneuver);
  const onSide = side ? ` on the ${side}` : '';
  switch (maneuver.type) {
    case 'depart':
      return 'Head out';
    case 'continue':
      return side ? TURN_ACTIONS[maneuver.modifier] : 'Continue';
    case 'fork':
      return `Keep ${side ?? 'straight'}`;
    case 'onRamp':
      return `Take the ramp${onSide}`;
    case 'offRamp':
      return maneuver.exitRef ? `Take exit ${maneuver.exitRef}${onSide}` : `Take the exit${onSide}`;
    case 'merge':
      return side ? `Merge ${side}` : 'Merge';
    case 'roundabout':
      if (!maneuver.exitNumber) return 'Enter the roundabout';
      return `At the roundabout, take the ${formatOrdinal(maneuver.exitNumber)} exit`;
    case 'uTurn':
      return 'Make a U-turn';
    case 'ferry':
      return 'Take the ferry';
    case 'arrive':
      return 'Arrive at your destination';
    default:
      return TURN_ACTIONS[maneuver.modifier];
  }
}

function getRoadPreposition(maneuver) {
  if (maneuver.type === 'continue' && getManeuverSide(maneuver)) return 'to stay on';
  return ['depart', 'continue', 'uTurn'].includes(maneuver.type) ? 'on' : 'onto';
}

/** The sentence for `maneuver`, which calls the road that it leads onto `roadText`. */
export function composeInstruction(maneuver, roadText) {
  const parts = [formatAction(maneuver)];
  if (roadText && maneuver.type !== 'arrive' && maneuver.type !== 'ferry') {
    parts.push(getRoadPreposition(maneuver), roadText);
  }
  const destinations = splitSignValues(maneuver.destination);
  if (destinations.length > 0) parts.push('toward', destinations.join(', '));
  return parts.join(' ');
}

/** The written sentence for `maneuver`, such as "Turn right onto Main Street (VT 108)". */
export function formatInstruction(maneuver) {
  const [first, second] = getRoadParts(maneuver);
  return composeInstruction(maneuver, second ? `${first} (${second})` : first);
}

/** The few words beside the arrow of `maneuver`: its road, else its sign, else its action. */
export function formatBannerText(maneuver) {
  if (['arrive', 'uTurn', 'ferry'].includes(maneuver.type)) return formatAction(maneuver);
  const label = formatRoadLabel(maneuver) || splitSignValues(maneuver.destination).join(', ');
  const exitText = formatExitLabel(maneuver);
  return [exitText, label].filter(Boolean).join(' · ') || formatAction(maneuver);
}

/** "2nd exit" for a roundabout, "Exit 10" for a numbered ramp, or '' for any other `maneuver`. */
export function formatExitLabel({ exitNumber, exitRef }) {
  if (exitNumber) return `${formatOrdinal(exitNumber)} exit`;
  return exitRef ? `Exit ${exitRef}` : '';
}
