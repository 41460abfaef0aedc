import { getActiveCourse } from './activeCourse.js';
import { findNextRange } from './course.js';
import { getDestinationSide } from './destinationSide.js';
import { isMoving } from './fix.js';
import { promptManeuver } from './maneuverPrompts.js';
import { getNextStop } from './stopStatuses.js';
import { emitEffect, emitPrompt } from './transition.js';

const DESTINATION_SIDE_DISTANCE_M = 300;
const STOP_LEAD_S = 20;
const MIN_STOP_LEAD_M = 200;
const COVERAGE_GAP_LEAD_M = 1500;
// Roughly the time that one prompt takes to speak.
const PROMPT_DURATION_MS = 5000;

function announceDestinationSide(transition, progressM) {
  const { state, route } = transition;
  const stop = getNextStop(state, route);
  const distanceM = route.line.lengthM - progressM;
  if (state.destinationSide || stop.kind !== 'destination') return;
  if (distanceM > DESTINATION_SIDE_DISTANCE_M) return;
  state.destinationSide = getDestinationSide(route);
  emitEffect(transition, 'destinationSide', { side: state.destinationSide, distanceM, stop });
}

function announceStop(transition, progressM) {
  const { state, route } = transition;
  const stop = getNextStop(state, route);
  if (stop.kind !== 'waypoint' || stop.id === state.announcedStopId) return;
  const distanceM = stop.progressM - progressM;
  const leadM = Math.max(MIN_STOP_LEAD_M, STOP_LEAD_S * state.fix.speedMps);
  if (distanceM <= 0 || distanceM > leadM) return;
  state.announcedStopId = stop.id;
  emitPrompt(transition, 'stopAhead', { stop, distanceM });
}

function announceCoverageGap(transition, progressM) {
  const { state, route } = transition;
  const gap = findNextRange(route.coverageGaps, progressM);
  if (!gap || gap.endM === state.announcedGapEndM) return;
  const startM = Math.max(gap.startM, progressM);
  const distanceM = startM - progressM;
  if (distanceM > COVERAGE_GAP_LEAD_M) return;
  state.announcedGapEndM = gap.endM;
  emitPrompt(transition, 'coverageGap', { distanceM, lengthM: gap.endM - startM });
}

function canSpeakNotice(state) {
  if (state.maneuverPrompt?.chime || !isMoving(state.fix)) return false;
  return state.timestampMs - state.lastPromptAtMs >= PROMPT_DURATION_MS;
}

/**
 * Emits what the driver should hear about the road ahead. It runs once for each event, so a batch
 * or a gap leaves no backlog. `intervals` are those of `promptManeuver`.
 */
export function announceRoadAhead(transition, intervals) {
  const { state, route } = transition;
  const activeCourse = getActiveCourse(state, route);
  if (!activeCourse?.track.match || activeCourse.track.isReversing) return;
  const { progressM, isRejoin } = activeCourse;
  if (state.phase === 'waiting' && progressM === 0) return;

  promptManeuver(transition, activeCourse, intervals);
  if (isRejoin) return;
  announceDestinationSide(transition, progressM);
  if (canSpeakNotice(state)) announceStop(transition, progressM);
  if (canSpeakNotice(state)) announceCoverageGap(transition, progressM);
}
