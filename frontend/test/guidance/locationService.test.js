import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { createLocationService } from '../../src/services/location/locationService';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => true,
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestBackgroundPermissionsAsync: async () => ({ status: 'denied' }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => Promise.reject(new Error('Location services are disabled')),
  watchPositionAsync: async () => ({ remove() {} }),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [[, runTask]] = TaskManager.defineTask.mock.calls;
const POSITION = {
  timestamp: 1000.4,
  mocked: true,
  coords: { latitude: 44.5, longitude: -72.7, speed: 20, heading: 90, accuracy: 5 },
};
const location = createLocationService();
const onLocations = jest.fn();

function startTracking() {
  return location.startTracking({
    onLocations,
    notification: { title: 'Ridge run', body: 'Guiding you' },
  });
}

afterEach(async () => {
  await location.stopTracking();
  jest.clearAllMocks();
});

test.each([
  [{ status: 'granted', granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'denied', granted: false, ios: { accuracy: 'reduced' } }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

test('reads the background permission as undetermined before the first request', async () => {
  expect(await location.getBackgroundPermission()).toBe('undetermined');
});

test('reads a refused background permission as denied after the next launch', async () => {
  await location.requestBackgroundPermission();

  expect(await createLocationService().getBackgroundPermission()).toBe('denied');
});

test('has no current location while location services are off', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await location.getCurrentLocation()).toBeNull();
});

test('passes the positions of the background task on as fixes', async () => {
  await startTracking();

  await runTask({ data: { locations: [POSITION] } });

  expect(onLocations).toHaveBeenCalledWith([
    {
      lat: 44.5,
      lon: -72.7,
      timestampMs: 1000,
      speedMps: 20,
      headingDeg: 90,
      accuracyM: 5,
      isSimulated: true,
    },
  ]);
});

test('unregisters a background task that runs without a session', async () => {
  await runTask({ data: { locations: [POSITION] } });

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', true],
  ['background', false],
])('asks for a foreground service while the app is %s: %s', async (appState, expected) => {
  AppState.currentState = appState;

  await startTracking();

  const [[, options]] = Location.startLocationUpdatesAsync.mock.calls;
  expect('foregroundService' in options).toBe(expected);
});
