import { ORIGIN } from '@cavalcade/core/test/support/drafts';
import { simulateDrive, simulateStationaryLocations } from '@cavalcade/core/test/support/locations';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import { saveRidgeRoute, startNavigation, TURN_M, WAYPOINT_M } from '../support/driving';
import { getMapLines } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';

const server = setUpRealServer({ hasRegion: true });
let route, services, car;

beforeEach(async () => {
  const user = await server.createUser();
  route = await saveRidgeRoute(user);
  ({ services, car } = await startNavigation({ server, user, params: { routeId: route.id } }));
});

/** Drives 60 m to the right of the route for 10 s, from `startM`. */
async function leaveRoute(startM) {
  await car.driveTo(startM);
  await car.emitFixes(simulateDrive(route, { startM, endM: startM + 200, offsetM: 60 }));
}

async function findRejoinLine() {
  const getRejoinLine = () => getMapLines().find(({ id }) => id === 'rejoin');
  await waitFor(() => expect(getRejoinLine()).toBeDefined());
  return getRejoinLine();
}

test('acceptance check 5: leaving the route by 60 m for 10 s plays the falling chime once', async () => {
  await leaveRoute(1000);

  expect(services.audio.chimes).toEqual(['offRoute']);
});

test('acceptance check 5: the rejoin path ends at the unreached stop that the car has overshot', async () => {
  await leaveRoute(WAYPOINT_M - 60);

  const { points } = await findRejoinLine();

  expect(points.at(-1).lon).toBeLessThanOrEqual(route.stops[1].lon + 1e-5);
  expect(screen.getByText('Next: Orchard View · 2 stops left')).toBeVisible();
});

test('acceptance check 5: following the rejoin path returns to the unchanged route', async () => {
  await car.missTurn();

  await car.emitFixes(simulateDrive((await findRejoinLine()).points, { startM: 160 }));
  await car.driveThrough([
    [1020, 4000],
    [1200, 4000],
  ]);

  expect(car.getSummary()).toMatchObject({ phase: 'onRoute', nextStop: { name: 'Orchard View' } });
  expect(services.guidance.getRoute().geometry).toBe(route.geometry);
});

test('acceptance check 6: five minutes of 50 m jitter at the start is not off-route', async () => {
  await car.emitFixes(simulateStationaryLocations(ORIGIN, { durationS: 300, noiseM: 50 }));

  expect(car.getSummary().phase).toBe('waiting');
  expect(services.audio.chimes).toEqual([]);
});

test('acceptance check 11: a turn chimes while chimes are on', async () => {
  await car.driveTo(TURN_M);

  expect(services.audio.chimes).toContain('turn');
});

test('acceptance check 11: a turn is spoken without a chime once chimes are off', async () => {
  await pressControl('Drive options');
  await pressControl('Map & Driving');
  await pressControl('Turn chimes', 'switch');

  await car.driveTo(TURN_M);

  expect(services.audio.chimes).toEqual([]);
  expect(services.audio.utterances.at(-1).text).toBe('Turn right onto Ridge Road.');
});
