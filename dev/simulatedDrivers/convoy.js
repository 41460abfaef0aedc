import { decodePositionRow } from '@cavalcade/core/group/positionRows';
import { REPORT_KINDS } from '@cavalcade/core/schemas/live';
import { SIMULATED_SPEED_MPS, startSimulatedDriver } from './simulatedDriver.js';

const CAR_GAP_M = 140;
const AHEAD_COUNT = 4;
const REPORT_INTERVAL_MS = 90_000;
const FOLLOW_TIMEOUT_MS = 15_000;

/**
 * Drives one car for each of `tokens`, front first, in laps of `route`. Once a real driver
 * shares a position, the convoy stays around that car instead. The front car sends reports.
 */
export async function startConvoy({ url, driveId, route, tokens }) {
  let anchor = {
    progressM: tokens.length * CAR_GAP_M,
    timestampMs: Date.now() - FOLLOW_TIMEOUT_MS,
  };
  let reportCount = 0;

  function getCenterM() {
    const drivenS = Math.max(0, Date.now() - anchor.timestampMs - FOLLOW_TIMEOUT_MS) / 1000;
    if (drivenS === 0) return anchor.progressM;
    return (anchor.progressM + drivenS * SIMULATED_SPEED_MPS) % route.distanceM;
  }

  const drivers = await Promise.all(
    tokens.map((token, index) => {
      const offsetM = (AHEAD_COUNT - index - 0.5) * CAR_GAP_M;
      return startSimulatedDriver({
        url,
        token,
        driveId,
        route,
        getProgressM: () => getCenterM() + offsetM,
      });
    }),
  );

  drivers[0].socket.on('position', ({ ts, rows }) => {
    for (const { participantId, position } of rows.map((row) => decodePositionRow(row, ts))) {
      const isSimulated = drivers.some((driver) => driver.participantId === participantId);
      if (position && !isSimulated) anchor = position;
    }
  });
  const reportTimer = setInterval(() => {
    const kind = REPORT_KINDS[reportCount++ % REPORT_KINDS.length];
    if (drivers[0].socket.connected) drivers[0].sendReport(kind);
  }, REPORT_INTERVAL_MS);

  return function stopConvoy() {
    clearInterval(reportTimer);
    for (const driver of drivers) driver.stop();
  };
}
