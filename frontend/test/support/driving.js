import { createPoint } from '@cavalcade/core/test/support/drafts';
import { retimeLocations, simulateDrive, START_MS } from '@cavalcade/core/test/support/locations';
import { createPoints } from '@cavalcade/core/test/support/routes';
import { act, screen } from '@testing-library/react-native';
import { selectGuidanceSummary, selectLocation } from '../../src/store/guidance';
import { pressControl } from './controls';
import { renderApp } from './renderApp';
import { postDrive } from './sharedDrive';

export const TURN_M = 4000;
export const WAYPOINT_M = 6000;

/** Saves a 10 km route of the test region: north, right onto Ridge Road, past Orchard View. */
export async function saveRidgeRoute(user) {
  const stops = [
    { name: 'Millbrook', ...createPoint(0, 0) },
    { name: 'Orchard View', ...createPoint(2000, 4000) },
    { name: 'Fairview', ...createPoint(6000, 4000) },
  ];
  const draft = await user.client.post('/directions', { mode: 'shortest', stops });
  return user.client.post('/routes', { title: 'Ridge run', ...draft });
}

export function saveDrive(user, route, { startsInMinutes = 5, meetingPoint = route.stops[0] }) {
  return postDrive(user, route, {
    title: 'Club run',
    meetPlace: 'Village Green',
    meetLat: meetingPoint.lat,
    meetLon: meetingPoint.lon,
    startsAt: new Date(Date.now() + startsInMinutes * 60_000).toISOString(),
  });
}

/** Feeds fixes to the fake location service of `services`. Each list follows the previous in time. */
export function createTestCar(services) {
  function continueTimestamps(fixes) {
    const lastTimestampMs = selectLocation(services.store.getState())?.timestampMs ?? START_MS;
    return retimeLocations(fixes, lastTimestampMs + 1000);
  }

  const car = {
    getSummary: () => selectGuidanceSummary(services.store.getState()),
    /** Delivers `fixes` together, as a locked phone does. */
    emitBatch: (fixes) =>
      act(async () => services.location.emitLocations(continueTimestamps(fixes))),
    /** Delivers `fixes` one at a time. */
    emitFixes: (fixes) =>
      act(async () => {
        for (const fix of continueTimestamps(fixes)) services.location.emitLocations([fix]);
      }),
    /** Drives along the active route from the current progress to `endM`. */
    driveTo: (endM) =>
      car.emitFixes(
        simulateDrive(services.guidance.getRoute(), { startM: car.getSummary().progressM, endM }),
      ),
    /** Drives through `vertices`, each `[eastM, northM]`. */
    driveThrough: (vertices) => car.emitFixes(simulateDrive(createPoints(vertices))),
    /** Drives 300 m straight past the turn of the ridge route. */
    async missTurn() {
      await car.driveTo(TURN_M);
      await car.driveThrough([
        [0, TURN_M],
        [0, TURN_M + 300],
      ]);
    },
  };
  return car;
}

/** Launches the app on the Start screen for `params` and starts guidance with the defaults. */
export async function startNavigation(options) {
  const app = await renderApp({ screenName: 'StartDrive', ...options });
  await pressControl('Let’s go');
  await screen.findByText('Finding you');
  return { ...app, car: createTestCar(app.services) };
}
