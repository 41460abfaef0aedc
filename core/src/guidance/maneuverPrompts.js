import { findManeuverIndex } from './course.js';
import { isStationary } from './fix.js';
import { emitEffect, emitPrompt } from './transition.js';

const CHIME_LEAD_S = 3;
// Events arrive about once a second, so one that is slightly early still counts.
const CHIME_TOLERANCE_MS = 200;
const HEADSET_LEAD_S = 2;
const MERGE_INTERVAL_S = 10;
// The time that a driver needs between a prompt and its turn.
const MIN_REACTION_S = 3;
// In a run of close turns, the chime of the next prompt plays this long before the current turn.
const EARLY_CHIME_S = 2;
// An advance prompt is left out unless it precedes the imminent one by this time.
const MIN_STAGE_INTERVAL_S = 12;

const ADVANCE = { leadS: 35, minDistanceM: 200 };
const IMMINENT = { leadS: 7, minDistanceM: 40 };

function getPromptDistanceM(stage, { fix, settings }) {
  const headsetLeadM = settings.isHeadsetMode ? HEADSET_LEAD_S * fix.speedMps : 0;
  return Math.max(stage.minDistanceM, stage.leadS * fix.speedMps) + headsetLeadM;
}

/** The maneuver after `index` on `course`, if it follows within 10 s at `speedMps`. */
export function findThenManeuver(course, index, speedMps) {
  const [maneuver, nextManeuver] = course.maneuvers.slice(index, index + 2);
  if (!nextManeuver) return null;
  const isClose = nextManeuver.progressM - maneuver.progressM < MERGE_INTERVAL_S * speedMps;
  return isClose ? nextManeuver : null;
}

function findDueStage(state, distanceM, fixIntervalS) {
  const { speedMps } = state.fix;
  const { spokenStage } = state.maneuverPrompt;
  if (spokenStage === 'imminent' || isStationary(state.fix)) return null;
  // With sparse fixes a prompt starts early, because the next fix would be too late for it.
  const lookAheadS = CHIME_LEAD_S + Math.max(0, fixIntervalS - 1);
  const distanceAfterChimeM = distanceM - lookAheadS * speedMps;
  const untilImminentS = (distanceAfterChimeM - getPromptDistanceM(IMMINENT, state)) / speedMps;
  if (untilImminentS <= 0) return 'imminent';
  if (spokenStage === 'advance' || untilImminentS < MIN_STAGE_INTERVAL_S) return null;
  return distanceAfterChimeM <= getPromptDistanceM(ADVANCE, state) ? 'advance' : null;
}

// A turn just announced as "then ..." is not repeated, unless it has a close successor of its own.
function createManeuverPrompt(state, { course, progressM }, index) {
  const { speedMps } = state.fix;
  const isMerged =
    state.maneuverPrompt?.mergedIndex === index &&
    course.maneuvers[index].progressM - progressM < MERGE_INTERVAL_S * speedMps &&
    !findThenManeuver(course, index, speedMps);
  const chime = state.maneuverPrompt?.chime ?? null;
  return { index, spokenStage: isMerged ? 'imminent' : null, chime, mergedIndex: null };
}

function speakManeuver(transition, { course, progressM, isRejoin }, stage) {
  const { state } = transition;
  const { index } = state.maneuverPrompt;
  const maneuver = course.maneuvers[index];
  const thenManeuver = findThenManeuver(course, index, state.fix.speedMps);
  const mergedIndex = thenManeuver && stage === 'imminent' ? index + 1 : null;
  state.maneuverPrompt = { index, spokenStage: stage, chime: null, mergedIndex };
  const distanceM = maneuver.progressM - progressM;
  emitPrompt(transition, 'maneuver', { stage, maneuver, distanceM, thenManeuver, isRejoin });
}

function playChime(transition, index, stage) {
  const { state } = transition;
  const chime = { index, stage, timestampMs: state.timestampMs };
  state.maneuverPrompt = { ...state.maneuverPrompt, chime };
  if (state.settings.chimesOn) emitEffect(transition, 'chime', { kind: 'turn' });
}

// By the end of the chime another maneuver can be next, and only that one may be spoken.
function speakAfterChime(transition, activeCourse, dueStage) {
  const { state } = transition;
  const { index, chime } = state.maneuverPrompt;
  if (state.timestampMs < chime.timestampMs + CHIME_LEAD_S * 1000 - CHIME_TOLERANCE_MS) return;
  const stage = dueStage ?? (chime.index === index ? chime.stage : null);
  if (stage) speakManeuver(transition, activeCourse, stage);
  else state.maneuverPrompt = { ...state.maneuverPrompt, chime: null };
}

// No timer ends the delay after a chime, so between batches it lasts until the next event.
function isNextEventTooLate(state, distanceM, eventIntervalS) {
  const untilTurnS = distanceM / state.fix.speedMps;
  return eventIntervalS > CHIME_LEAD_S && untilTurnS < eventIntervalS + MIN_REACTION_S;
}

/** Whether the turn after `index` needs a prompt, and follows too closely to chime between them. */
function needsEarlyChime({ fix }, { course, progressM }, index) {
  const { speedMps } = fix;
  if (!findThenManeuver(course, index + 1, speedMps)) return false;
  const [maneuver, nextManeuver] = course.maneuvers.slice(index, index + 2);
  return (
    maneuver.progressM - progressM <= EARLY_CHIME_S * speedMps &&
    nextManeuver.progressM - maneuver.progressM < (CHIME_LEAD_S + MIN_REACTION_S) * speedMps
  );
}

/**
 * Emits the chime or prompt that is due for the next maneuver of `activeCourse`. `fixIntervalS`
 * and `eventIntervalS` are the expected times until the next fix and the next event of any type.
 */
export function promptManeuver(transition, activeCourse, { fixIntervalS, eventIntervalS }) {
  const { state } = transition;
  const { course, progressM } = activeCourse;
  const index = findManeuverIndex(course, progressM);
  if (index === course.maneuvers.length) {
    state.maneuverPrompt = null;
    return;
  }
  if (state.maneuverPrompt?.index !== index) {
    state.maneuverPrompt = createManeuverPrompt(state, activeCourse, index);
  }

  const distanceM = course.maneuvers[index].progressM - progressM;
  const stage = findDueStage(state, distanceM, fixIntervalS);
  if (state.maneuverPrompt.chime) {
    speakAfterChime(transition, activeCourse, stage);
  } else if (stage && isNextEventTooLate(state, distanceM, eventIntervalS)) {
    speakManeuver(transition, activeCourse, stage);
  } else if (stage) {
    playChime(transition, index, stage);
  } else if (needsEarlyChime(state, activeCourse, index)) {
    playChime(transition, index + 1, 'imminent');
  }
}
