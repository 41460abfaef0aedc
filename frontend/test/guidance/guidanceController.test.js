import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import {
  overrideFields,
  simulateDrive,
  simulateStationaryLocations,
} from '@cavalcade/core/test/support/locations';
import { waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { ME_KEY } from '../../src/services/currentUser';
import { selectGuidanceSession } from '../../src/store/guidance';
import { selectWrites } from '../../src/store/writes';
import { createTestCar, saveDrive, saveRidgeRoute, TURN_M } from '../support/driving';
import { setUpRealServer } from '../support/realServer';
import { killServices, startServices } from '../support/renderApp';

const server = setUpRealServer({ hasRegion: true });
let user, route, services, network, car;

async function launchServices(options) {
  ({ services, network } = await startServices({ server, user, ...options }));
  car = createTestCar(services);
}

function relaunchServices(options) {
  killServices(services);
  return launchServices(options);
}

function listSpokenTexts() {
  return services.audio.utterances.map(({ text }) => text);
}

async function fetchRecordings() {
  await waitFor(() => expect(selectWrites(services.store.getState())).toEqual([]));
  return (await user.client.get('/recordings')).items;
}

beforeEach(async () => {
  user = await server.createUser({ isSubscriber: true });
  route = await saveRidgeRoute(user);
  await launchServices();
  await services.guidance.start({ route, isRecording: true });
});

afterEach(() => jest.restoreAllMocks());

describe('speech', () => {
  test('speaks a whole drive in the user’s units', async () => {
    await services.preferences.updatePreferences({ units: 'metric' });

    await car.driveTo(route.distanceM);

    expect(listSpokenTexts()).toEqual([
      'Head out on Route 12 when you’re ready.',
      expect.stringMatching(/^In \d+ meters, turn right onto Ridge Road\.$/),
      'Turn right onto Ridge Road.',
      expect.stringMatching(/^Orchard View is \d+ meters ahead\.$/),
      'You’ve reached Orchard View.',
      'Your destination is just ahead.',
      'You’ve arrived at Fairview.',
    ]);
  });

  test('keeps the chimes when the voice is off', async () => {
    await services.preferences.updatePreferences({ voiceOn: false });

    await car.driveTo(TURN_M);

    expect(services.audio).toMatchObject({ chimes: ['turn', 'turn'], utterances: [] });
  });

  test('makes no sound while muted', async () => {
    services.guidance.setMuted(true);

    await car.driveTo(TURN_M);

    expect(services.audio).toMatchObject({ chimes: [], utterances: [] });
  });
});

describe('a locked phone', () => {
  test('applies a batch in timestamp order', async () => {
    await car.driveTo(1000);
    const fixes = simulateDrive(route, { endM: 1240 }).slice(-10);

    services.location.emitLocations(fixes.reverse());

    expect(car.getSummary().progressM).toBeCloseTo(1240, -1);
  });

  test('does not announce a turn that a batch has already passed', async () => {
    await car.driveTo(TURN_M - 1200);

    await car.emitBatch(simulateDrive(route, { startM: TURN_M - 1180, endM: TURN_M + 100 }));

    expect(listSpokenTexts().join(' ')).not.toMatch(/Ridge Road/);
  });

  test('stops tracking at End', async () => {
    await services.guidance.end();

    expect(services.location.isTracking()).toBe(false);
  });

  test('stops tracking by itself on arrival', async () => {
    await car.driveTo(route.distanceM);

    await waitFor(() => expect(services.location.isTracking()).toBe(false));
  });

  test.each([
    [9, true],
    [11, false],
  ])('keeps a sharing car visible %d minutes after arrival: %s', async (minutes, expected) => {
    await services.guidance.start({
      route,
      drive: await saveDrive(user, route, {}),
      isSharing: true,
    });
    await car.emitBatch(simulateDrive(route));
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + minutes * 60_000);

    await car.emitBatch(simulateDrive(route).slice(-1));

    expect(services.location.isTracking()).toBe(expected);
  });

  test('does nothing with a batch that arrives after End', async () => {
    await car.driveTo(1000);
    await services.guidance.end();
    await fetchRecordings();
    const listener = jest.fn();
    services.guidance.subscribe(listener);
    const countOutputs = () =>
      [network.requests, services.audio.utterances, services.audio.chimes].map(
        ({ length }) => length,
      );
    const countsBefore = countOutputs();

    services.location.emitLocations(simulateDrive(route, { endM: 2000, offsetM: 80 }));

    expect(listener).not.toHaveBeenCalled();
    expect(countOutputs()).toEqual(countsBefore);
  });
});

describe('a killed app', () => {
  beforeEach(() => car.driveTo(7000));

  test('resumes within 10 s of its progress without signal', async () => {
    await relaunchServices({ isOnline: false });

    await services.guidance.resume();

    expect(car.getSummary().progressM).toBeGreaterThanOrEqual(6800);
    expect(services.guidance.listStops().map(({ status }) => status)).toEqual([
      'reached',
      'reached',
      'pending',
    ]);
  });

  test('resumes on the route version that it had switched to', async () => {
    services.guidance.switchRoute(
      await user.client.put(`/routes/${route.id}`, { ...route, title: 'Edited' }),
    );
    await car.driveTo(7100);
    await relaunchServices({ isOnline: false });

    await services.guidance.resume();

    expect(car.getSummary()).toMatchObject({ routeVersion: 2, nextStop: { name: 'Fairview' } });
  });

  test('uploads one recording of the whole drive once signal returns', async () => {
    await relaunchServices({ isOnline: false });
    await services.guidance.resume();
    await car.driveTo(9000);
    await services.guidance.end();

    await relaunchServices();

    expect(await fetchRecordings()).toMatchObject([
      { title: 'Ridge run', distanceM: expect.closeTo(9000, -2) },
    ]);
  });

  test('keeps the recording of a session that is too old to resume', async () => {
    await relaunchServices();
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 25 * millisecondsInHour);

    const savedSession = await services.guidance.findSavedSession();

    expect(savedSession).toBeNull();
    expect(await fetchRecordings()).toHaveLength(1);
  });

  test('does not resume with only an approximate location', async () => {
    await relaunchServices();
    services.location.setPermission('approximate');

    await expect(services.guidance.resume()).rejects.toMatchObject({
      code: 'preciseLocationRequired',
    });
  });

  test('offers nothing after End', async () => {
    await services.guidance.end();

    await relaunchServices();

    expect(await services.guidance.findSavedSession()).toBeNull();
  });
});

describe('a meeting place away from the start', () => {
  const meetingPoint = createPoint(6000, 0);

  async function findPathEnd() {
    await waitFor(() => expect(car.getSummary().rejoinStatus).toBe('following'));
    return decodePolyline(car.getSummary().rejoinGeometry).at(-1);
  }

  beforeEach(async () => {
    const drive = await saveDrive(user, route, { meetingPoint });
    await services.guidance.start({ route, drive });
    await car.driveThrough([
      [6000, -1500],
      [6000, -1400],
    ]);
  });

  test('is the first destination', async () => {
    expect(getDistanceM(await findPathEnd(), meetingPoint)).toBeLessThan(10);
  });

  test('is followed by the start of the route', async () => {
    await car.driveThrough([
      [6000, -1380],
      [6000, 0],
    ]);

    expect(getDistanceM(await findPathEnd(), route.stops[0])).toBeLessThan(10);
  });
});

describe('recording', () => {
  test('uploads nothing when it is switched off', async () => {
    await services.guidance.start({ route, isRecording: false });
    await car.driveTo(6000);

    await services.guidance.end();

    expect(await fetchRecordings()).toEqual([]);
  });

  test('continues without a route after a kill', async () => {
    await services.guidance.startRecording();
    await car.emitBatch(simulateDrive(route, { endM: 3000 }));
    await relaunchServices();

    await services.guidance.resume();
    await car.emitBatch(simulateDrive(route, { startM: 3000, endM: 5000 }));
    await services.guidance.end();

    expect(await fetchRecordings()).toMatchObject([{ distanceM: expect.closeTo(5000, -2) }]);
  });

  test('marks a drive on simulated fixes', async () => {
    await car.emitBatch(
      overrideFields(simulateDrive(route, { endM: 5500 }), { isSimulated: true }),
    );

    await services.guidance.end();

    expect(await fetchRecordings()).toMatchObject([{ isSimulated: true }]);
  });
});

describe('rejoining without signal', () => {
  beforeEach(() => {
    services.packs.findRejoinPath = (_pack, request) =>
      user.client.post('/directions/rejoin', request);
    network.isOnline = false;
  });

  test('uses the offline pack of a driver who was a subscriber at Start', async () => {
    services.queryClient.setQueryData(ME_KEY, await user.client.get('/me'));
    await services.guidance.start({ route });

    await car.missTurn();

    await waitFor(() => expect(car.getSummary().rejoinStatus).toBe('following'));
  });

  test('gives a parked driver a path within 10 s of the signal returning', async () => {
    const parkedFixes = simulateStationaryLocations(createPoint(0, TURN_M + 300), {
      durationS: 10,
    });
    await car.missTurn();
    await waitFor(() => expect(car.getSummary().rejoinStatus).toBe('failed'));
    await car.emitFixes(parkedFixes);

    network.isOnline = true;
    await services.api.get('/health');
    await car.emitFixes(parkedFixes);

    await waitFor(() => expect(car.getSummary().rejoinStatus).toBe('following'));
  });

  test('finds no path without a known subscription', async () => {
    await car.missTurn();

    await waitFor(() => expect(car.getSummary().rejoinStatus).toBe('failed'));
    expect(selectGuidanceSession(services.store.getState()).isSubscriber).toBe(false);
  });
});
