import { formatRoadLabel, getManeuverSide } from '@cavalcade/core/text/instructions';
import {
  ForkType,
  KeepType,
  ManeuverType,
  OffRampType,
  OnRampType,
  TrafficSide,
  TurnType,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { dayColors } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { createGlyph } from './images';
import { convertEstimate } from './trips';

const TURN_TYPES = {
  slightLeft: TurnType.SlightLeft,
  left: TurnType.NormalLeft,
  sharpLeft: TurnType.SharpLeft,
  slightRight: TurnType.SlightRight,
  right: TurnType.NormalRight,
  sharpRight: TurnType.SharpRight,
};

/** The fields from which an instrument cluster or a head-up display draws its own arrow. */
function classifyManeuver(maneuver) {
  const side = getManeuverSide(maneuver);
  const isRight = side === 'right';
  if (maneuver.type === 'arrive') return { maneuverType: ManeuverType.Arrive };
  if (maneuver.type === 'ferry') return { maneuverType: ManeuverType.EnterFerry };
  if (maneuver.type === 'roundabout') {
    return { maneuverType: ManeuverType.Roundabout, exitNumber: maneuver.exitNumber };
  }
  if (maneuver.type === 'uTurn') {
    const turnType = isRight ? TurnType.UTurnRight : TurnType.UTurnLeft;
    return { maneuverType: ManeuverType.Turn, turnType };
  }
  if (!side) return { maneuverType: ManeuverType.Straight };
  if (maneuver.type === 'fork') {
    return { maneuverType: ManeuverType.Fork, forkType: isRight ? ForkType.Right : ForkType.Left };
  }
  if (maneuver.type === 'merge') {
    return { maneuverType: ManeuverType.Keep, keepType: isRight ? KeepType.Right : KeepType.Left };
  }
  if (maneuver.type === 'onRamp') {
    const onRampType = isRight ? OnRampType.NormalRight : OnRampType.NormalLeft;
    return { maneuverType: ManeuverType.OnRamp, onRampType };
  }
  if (maneuver.type === 'offRamp') {
    const offRampType = isRight ? OffRampType.SlightRight : OffRampType.SlightLeft;
    return { maneuverType: ManeuverType.OffRamp, offRampType };
  }
  return { maneuverType: ManeuverType.Turn, turnType: TURN_TYPES[maneuver.modifier] };
}

function createStepGlyph(step) {
  return createGlyph(step.icon, { color: dayColors.highlight });
}

function convertMessage(step) {
  return {
    type: 'message',
    // CarPlay shows only the title.
    title: Platform.OS === 'ios' ? joinDetails([step.title, step.text]) : step.title,
    text: step.text,
    image: createStepGlyph(step),
    cardBackgroundColor: step.color,
  };
}

function convertStep(step, id) {
  const { maneuver } = step;
  const roadLabel = maneuver && formatRoadLabel(maneuver);
  return {
    type: 'routing',
    id,
    ...(maneuver ? classifyManeuver(maneuver) : { maneuverType: ManeuverType.Straight }),
    trafficSide: maneuver?.isClockwise ? TrafficSide.Left : TrafficSide.Right,
    roadName: roadLabel ? [roadLabel] : undefined,
    attributedInstructionVariants: [{ text: step.text }],
    symbolImage: createStepGlyph(step),
    travelEstimates: convertEstimate(step.estimate),
    cardBackgroundColor: step.color,
  };
}

/**
 * The argument of `updateManeuvers` for `steps`. CarPlay updates only the distance of an id that it
 * knows, and drops a known maneuver that comes with a new one, so the ids change together.
 */
export function convertSteps(steps) {
  if (!steps[0].estimate) return convertMessage(steps[0]);
  const key = steps.map(({ icon, text, color }) => [icon, text, color]).join();
  return steps.map((step, index) => convertStep(step, `${index}:${key}`));
}
