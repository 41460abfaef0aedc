import { GPS_LOSS_S, isMoving, MAX_SHORT_GAP_S } from './fix.js';
import { emitEffect } from './transition.js';

/** Marks GPS as lost once the last fix of `transition` is 10 s old. */
export function detectGpsLoss(transition) {
  const { state } = transition;
  const fixAgeS = (state.timestampMs - state.fix.timestampMs) / 1000;
  if (state.isGpsLost || fixAgeS < GPS_LOSS_S) return;
  state.isGpsLost = true;
  // A parked phone or a relaunched app is expected to lack fixes, which is no reason to speak.
  state.isGpsLossAnnounced = isMoving(state.fix) && fixAgeS <= MAX_SHORT_GAP_S;
  if (state.isGpsLossAnnounced) emitEffect(transition, 'gpsLost');
}

/** Ends a loss of GPS in `transition`, which has received a fix. */
export function clearGpsLoss(transition) {
  const { state } = transition;
  if (state.isGpsLossAnnounced) emitEffect(transition, 'gpsRestored');
  state.isGpsLost = false;
  state.isGpsLossAnnounced = false;
}
