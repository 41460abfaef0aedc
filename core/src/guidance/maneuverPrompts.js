import { findManeuverIndex } from './course.js';
import { isStationary } from './fix.js';
import { emitEffect, emitPrompt } from './transition.js';

const CHIME_LEAD_S = 3;
// Events arrive about once a second, so one that is slightly early still counts.
const CHIME_TOLERANCE_MS = 200;
const HEADSET_LEAD_S = 2;
const MERGE_INTERVAL_S = 10;
// With less time than this to the turn, the prompt is spoken at once and has no chime.
const MIN_REACTION_S = 3;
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

function findDueStage(state, distanceM, eventIntervalS) {
  const { speedMps } = state.fix;
  const { spokenStage } = state.maneuverPrompt;
  if (spokenStage === 'imminent' || isStationary(state.fix)) return null;
  // With sparse events a prompt starts early, because the next event would be too late for it.
  const lookAheadS = CHIME_LEAD_S + Math.max(0, eventIntervalS - 1);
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
  return { index, spokenStage: isMerged ? 'imminent' : null, chime: null, mergedIndex: null };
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

// The delay between chime and prompt is at least `eventIntervalS`, since no timer ends it.
function hasTimeForChime(state, distanceM, eventIntervalS) {
  const delayS = Math.max(CHIME_LEAD_S, eventIntervalS);
  return distanceM / state.fix.speedMps >= delayS + MIN_REACTION_S;
}

/**
 * Emits the chime or prompt that is due for the next maneuver of `activeCourse`.
 * `eventIntervalS` is the expected time until the next event.
 */
export function promptManeuver(transition, activeCourse, eventIntervalS) {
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
  const stage = findDueStage(state, distanceM, eventIntervalS);
  const { chime } = state.maneuverPrompt;
  if (chime) {
    const isDue = state.timestampMs >= chime.timestampMs + CHIME_LEAD_S * 1000 - CHIME_TOLERANCE_MS;
    if (isDue) speakManeuver(transition, activeCourse, stage ?? chime.stage);
  } else if (stage && hasTimeForChime(state, distanceM, eventIntervalS)) {
    const { timestampMs } = state;
    state.maneuverPrompt = { ...state.maneuverPrompt, chime: { stage, timestampMs } };
    if (state.settings.chimesOn) emitEffect(transition, 'chime', { kind: 'turn' });
  } else if (stage) {
    speakManeuver(transition, activeCourse, stage);
  }
}
