import { millisecondsInHour } from 'date-fns/constants';

/** The time today at which the sun at the longitude `lon` stands as it does at `solarHour`. */
function getSolarTimeMs(lon, solarHour) {
  return new Date().setUTCHours(solarHour, 0, 0, 0) - Math.round(lon / 15) * millisecondsInHour;
}

/** Makes the simulator wait for the scene, at midday unless `solarHour` says otherwise. */
export async function pauseSimulator(page, route, solarHour = 12) {
  await page.evaluate(
    (startMs) =>
      globalThis.cavalcade.simulator.updateSettings({
        isPlaying: false,
        isPanelHidden: true,
        startMs,
      }),
    getSolarTimeMs(route.stops[0].lon, solarHour),
  );
}

/** Starts guidance on `route`, or on the drive `driveId`, with the simulated car at the start. */
export async function startSimulatedDrive(page, { solarHour, ...options }) {
  await pauseSimulator(page, options.route, solarHour);
  await page.evaluate(async ({ driveId, ...startOptions }) => {
    const { api, guidance } = globalThis.cavalcade.services;
    const drive = driveId ? await api.get(`/drives/${driveId}`) : null;
    await guidance.start({ drive, ...startOptions });
  }, options);
}

/** Drives straight on at the next turn until guidance reports that the car is off the route. */
export async function leaveRoute(page) {
  await page.evaluate(() => globalThis.cavalcade.simulator.missTurn());
  await page.waitForFunction(() => {
    const { services, simulator } = globalThis.cavalcade;
    simulator.advanceBy(100);
    return services.store.getState().guidance.summary.phase === 'offRoute';
  });
}

/** Moves the simulated car `distanceM` along its way at once. */
export function advanceCar(page, distanceM) {
  return page.evaluate((lengthM) => globalThis.cavalcade.simulator.advanceBy(lengthM), distanceM);
}
