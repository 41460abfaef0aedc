import { ROAD_CLASS } from '../../graph/attributes.js';
import { getForkModifier, getTurnModifier } from './modifiers.js';

const AHEAD_MAX_DEG = 50;
// Two arms ahead that are closer together than this form a fork.
const FORK_MAX_SPREAD_DEG = 60;
// A side road that is this much straighter than the main road can be mistaken for it.
const MISLEADING_DIFFERENCE_DEG = 45;
const STRAIGHTER_DIFFERENCE_DEG = 20;

function isAhead(arm) {
  return Math.abs(arm.angleDeg) < AHEAD_MAX_DEG;
}

function isMotorway(arm) {
  return arm.roadClass === ROAD_CLASS.motorway;
}

function isStraighter(arm, otherArm, differenceDeg) {
  return Math.abs(otherArm.angleDeg) - Math.abs(arm.angleDeg) > differenceDeg;
}

function findForkRivals(chosen, alternatives) {
  if (!isAhead(chosen)) return [];
  return alternatives.filter(
    (arm) => isAhead(arm) && Math.abs(arm.angleDeg - chosen.angleDeg) < FORK_MAX_SPREAD_DEG,
  );
}

/** An instruction of `type` that names a side if the arm's own angle would not identify it. */
function createInstruction(type, chosen, alternatives) {
  const rivals = findForkRivals(chosen, alternatives).filter(
    (arm) => !isStraighter(chosen, arm, STRAIGHTER_DIFFERENCE_DEG),
  );
  const modifier =
    rivals.length > 0 ? getForkModifier(chosen, rivals) : getTurnModifier(chosen.angleDeg);
  return { type: type === 'turn' && modifier === 'straight' ? 'continue' : type, modifier };
}

/** Whether a driver who hears nothing takes `arm` rather than `otherArm`. */
function isObviousChoice(arm, otherArm) {
  if (arm.isLink !== otherArm.isLink) return otherArm.isLink;
  if (otherArm.roadClass < arm.roadClass && otherArm.isSameRoad) return false;
  if (otherArm.isSameRoad && !arm.isSameRoad && otherArm.roadClass <= arm.roadClass) {
    return isStraighter(arm, otherArm, MISLEADING_DIFFERENCE_DEG);
  }
  const isMainRoad = arm.roadClass < otherArm.roadClass || (arm.isSameRoad && !otherArm.isSameRoad);
  if (isMainRoad) return !isStraighter(otherArm, arm, MISLEADING_DIFFERENCE_DEG);
  return isAhead(arm) && isStraighter(arm, otherArm, STRAIGHTER_DIFFERENCE_DEG);
}

function classifyMotorwayJunction({ approach, chosen, alternatives }) {
  const rivals = alternatives.filter((arm) => !arm.isMinor);
  if (!isMotorway(approach)) return createInstruction('onRamp', chosen, rivals);
  if (chosen.isLink && !approach.isLink && rivals.length > 0) {
    return { type: 'offRamp', modifier: getForkModifier(chosen, rivals) };
  }
  const forkRivals = rivals.filter((arm) => approach.isLink || !arm.isLink);
  if (forkRivals.length > 0) return { type: 'fork', modifier: getForkModifier(chosen, forkRivals) };
  return approach.isLink && !chosen.isLink ? { type: 'merge', modifier: 'straight' } : null;
}

function classifyStreetJunction({ approach, chosen, alternatives }) {
  const rivals = alternatives.filter((arm) => chosen.isMinor || !arm.isMinor);
  const isSlipRoadEnd = approach.isLink && !isMotorway(approach) && rivals.length === 0;
  const isContinuation = chosen.isSameRoad || isAhead(chosen) || isSlipRoadEnd;
  if (isContinuation && rivals.every((arm) => isObviousChoice(chosen, arm))) return null;

  const forkRivals = findForkRivals(chosen, rivals);
  if (forkRivals.length > 0 && !forkRivals.some((arm) => isObviousChoice(arm, chosen))) {
    return { type: 'fork', modifier: getForkModifier(chosen, forkRivals) };
  }
  return createInstruction('turn', chosen, rivals);
}

/** The `{ type, modifier }` that a driver needs at `junction`, or null if the road just goes on. */
export function classifyJunction(junction) {
  return isMotorway(junction.chosen)
    ? classifyMotorwayJunction(junction)
    : classifyStreetJunction(junction);
}
