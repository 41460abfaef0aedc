import { ROAD_CLASS } from '../../graph/attributes.js';
import { getForkModifier, getTurnModifier } from './modifiers.js';

const AHEAD_MAX_DEG = 50;
// Two arms ahead that are closer together than this form a fork.
const FORK_MAX_SPREAD_DEG = 60;
// A main road that bends more than this at a junction is announced as a turn.
const BEND_MAX_DEG = 75;
// By how much one arm is straighter than another, clearly or just noticeably.
const CLEAR_DIFFERENCE_DEG = 45;
const NOTICEABLE_DIFFERENCE_DEG = 20;

function isAhead(arm) {
  return Math.abs(arm.angleDeg) < AHEAD_MAX_DEG;
}

function isMotorway(arm) {
  return arm.roadClass === ROAD_CLASS.motorway;
}

function isStraighter(arm, otherArm, differenceDeg) {
  return Math.abs(otherArm.angleDeg) - Math.abs(arm.angleDeg) > differenceDeg;
}

function findForkArms(chosen, alternatives) {
  if (!isAhead(chosen)) return [];
  return alternatives.filter(
    (arm) => isAhead(arm) && Math.abs(arm.angleDeg - chosen.angleDeg) < FORK_MAX_SPREAD_DEG,
  );
}

/** An instruction of `type` that names a side if the arm's own angle would not identify it. */
function createInstruction(type, chosen, alternatives) {
  const otherArms = findForkArms(chosen, alternatives).filter(
    (arm) => !isStraighter(chosen, arm, CLEAR_DIFFERENCE_DEG),
  );
  const modifier =
    otherArms.length > 0 ? getForkModifier(chosen, otherArms) : getTurnModifier(chosen.angleDeg);
  return { type: type === 'turn' && modifier === 'straight' ? 'continue' : type, modifier };
}

/** Whether a driver who hears nothing takes `arm` rather than `otherArm`. */
function isObviousChoice(arm, otherArm) {
  if (otherArm.isLink && !arm.isLink) return isAhead(arm);
  if (arm.roadClass < otherArm.roadClass && !arm.isLink) {
    const isBend = Math.abs(arm.angleDeg) < BEND_MAX_DEG;
    return isBend && !isStraighter(otherArm, arm, CLEAR_DIFFERENCE_DEG);
  }
  if (otherArm.roadClass < arm.roadClass && otherArm.isSameRoad) return false;
  const isLeavingRoad = (otherArm.isSameRoad && !arm.isSameRoad) || arm.isLink;
  const differenceDeg = isLeavingRoad ? CLEAR_DIFFERENCE_DEG : NOTICEABLE_DIFFERENCE_DEG;
  return isAhead(arm) && isStraighter(arm, otherArm, differenceDeg);
}

/** Whether `approach` ends at a more important road, onto which `chosen` turns. */
function isJoiningMainRoad(approach, chosen, otherArms) {
  const isMoreImportant = (arm) => arm.roadClass < approach.roadClass;
  const isTurning = getTurnModifier(chosen.angleDeg) !== 'straight';
  return isTurning && isMoreImportant(chosen) && otherArms.some(isMoreImportant);
}

function classifyMotorwayJunction({ approach, chosen, alternatives }) {
  const otherArms = alternatives.filter((arm) => !arm.isMinor);
  if (!isMotorway(approach)) return createInstruction('onRamp', chosen, otherArms);
  if (chosen.isLink && !approach.isLink && otherArms.length > 0) {
    return { type: 'offRamp', modifier: getForkModifier(chosen, otherArms) };
  }
  const forkArms = otherArms.filter((arm) => approach.isLink || !arm.isLink);
  if (forkArms.length > 0) return { type: 'fork', modifier: getForkModifier(chosen, forkArms) };
  return approach.isLink && !chosen.isLink ? { type: 'merge', modifier: 'straight' } : null;
}

function classifyStreetJunction({ approach, chosen, alternatives }) {
  const otherArms = alternatives.filter((arm) => chosen.isMinor || !arm.isMinor);
  if (isJoiningMainRoad(approach, chosen, otherArms)) {
    return createInstruction('turn', chosen, otherArms);
  }
  const isSlipRoadEnd = approach.isLink && !isMotorway(approach) && otherArms.length === 0;
  const isContinuation = chosen.isSameRoad || isAhead(chosen) || isSlipRoadEnd;
  if (isContinuation && otherArms.every((arm) => isObviousChoice(chosen, arm))) return null;

  const forkArms = findForkArms(chosen, otherArms);
  if (forkArms.length > 0 && !forkArms.some((arm) => isObviousChoice(arm, chosen))) {
    return { type: 'fork', modifier: getForkModifier(chosen, forkArms) };
  }
  return createInstruction('turn', chosen, otherArms);
}

/** The `{ type, modifier }` that a driver needs at `junction`, or null if the road continues. */
export function classifyJunction(junction) {
  return isMotorway(junction.chosen)
    ? classifyMotorwayJunction(junction)
    : classifyStreetJunction(junction);
}
