import { getManeuverSide } from '@cavalcade/core/text/instructions';

// A head unit draws only glyphs and bitmaps, so the phone's SVG arrows cannot be used here.
const TURN_ICONS = {
  straight: 'arrow-up',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  slightLeft: 'arrow-top-left',
  left: 'arrow-left-top',
  sharpLeft: 'arrow-bottom-left',
};
const TYPE_ICONS = { arrive: 'flag-checkered', ferry: 'ferry', merge: 'call-merge' };
const COMPASS_ICONS = [
  'arrow-up',
  'arrow-top-right',
  'arrow-right',
  'arrow-bottom-right',
  'arrow-down',
  'arrow-bottom-left',
  'arrow-left',
  'arrow-top-left',
];

function getManeuverIcon(maneuver) {
  if (maneuver.type === 'roundabout') return maneuver.isClockwise ? 'rotate-right' : 'rotate-left';
  if (maneuver.type === 'uTurn') return `arrow-u-down-${getManeuverSide(maneuver) ?? 'left'}`;
  return TYPE_ICONS[maneuver.type] ?? TURN_ICONS[maneuver.modifier];
}

/** The icon name for a result of `describeBanner`. */
export function getStepIcon({ maneuver, icon, rotationDeg }) {
  if (maneuver) return getManeuverIcon(maneuver);
  if (!rotationDeg) return icon;
  return COMPASS_ICONS.at(Math.round((rotationDeg / 360) * COMPASS_ICONS.length));
}
