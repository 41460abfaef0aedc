import { POSITION_INTERVAL_MS } from '@cavalcade/core/schemas/live';

// A tick waits a second longer than a fix does, so that a moving car sends only fresh fixes.
const TICK_INTERVAL_MS = POSITION_INTERVAL_MS + 1000;
const MAX_FIX_AGE_MS = 5000;
const PARKED_SPEED_MPS = 1;

/** Passes the latest fix to `sendPosition`, at most every 3 s and only while `canSend()`. */
export function createPositionSender({ canSend, sendPosition }) {
  let fix = null;
  let fixAtMs = 0;
  let sentFix = null;
  let sentAtMs = 0;

  // A parked phone may deliver no fixes and must stay visible. A car in a tunnel must fade.
  function isFixCurrent() {
    if (fix.location.speedMps < PARKED_SPEED_MPS) return true;
    return fix !== sentFix && Date.now() - fixAtMs <= MAX_FIX_AGE_MS;
  }

  function sendIfDue(intervalMs) {
    if (!fix || !canSend() || Date.now() - sentAtMs < intervalMs || !isFixCurrent()) return;
    const { location, progressM, routeVersion, isOffRoute } = fix;
    const { lat, lon, speedMps } = location;
    sentFix = fix;
    sentAtMs = Date.now();
    sendPosition({ lat, lon, speedMps, routeProgressM: progressM, routeVersion, isOffRoute });
  }

  function handleFix(nextFix) {
    fix = nextFix;
    fixAtMs = Date.now();
    sendIfDue(POSITION_INTERVAL_MS);
  }

  return { handleFix, handleTick: () => sendIfDue(TICK_INTERVAL_MS) };
}
