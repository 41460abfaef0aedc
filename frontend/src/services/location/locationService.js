import * as Location from 'expo-location';
import { AppState } from 'react-native';
import {
  loadWasBackgroundRequested,
  saveBackgroundRequested,
} from '../../database/backgroundPermission';
import { convertPosition, getCurrentLocation } from './currentLocation';
import { LOCATION_TASK_NAME, setPositionsListener, stopLocationTask } from './locationTask';

const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function convertPermission({ status, granted, ios, android }) {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return granted && isApproximate ? 'approximate' : status;
}

// iOS asks only once, but after each launch expo-location reports a refusal as undetermined again.
async function getBackgroundPermission() {
  const { status } = await Location.getBackgroundPermissionsAsync();
  return status === 'undetermined' && (await loadWasBackgroundRequested()) ? 'denied' : status;
}

async function requestBackgroundPermission() {
  const { status } = await Location.requestBackgroundPermissionsAsync();
  // On a full disk the drive still starts, and the app asks again after the next launch.
  await saveBackgroundRequested().catch(() => {});
  return status;
}

function startLocationTask(notification) {
  const foregroundService = {
    notificationTitle: notification.title,
    notificationBody: notification.body,
    killServiceOnDestroy: true,
  };
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...TRACKING_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // Android starts no foreground service from the background, where the car can start a drive.
    ...(AppState.currentState === 'active' && { foregroundService }),
  });
}

export function createLocationService() {
  let subscriptions = [];

  async function stopTracking() {
    setPositionsListener(null);
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
    await stopLocationTask();
  }

  /**
   * Calls `onLocations` with each batch of fixes. The task works while the phone is locked, and the
   * watcher has less delay in the foreground. Guidance drops the fixes that arrive from both.
   */
  async function startTracking({ onLocations, notification }) {
    const handlePositions = (positions) => onLocations(positions.map(convertPosition));
    const handleAppState = (state) => {
      // A failure leaves the task as it was registered before.
      if (state === 'active') startLocationTask(notification).catch(() => {});
    };
    setPositionsListener(handlePositions);
    subscriptions = [
      await Location.watchPositionAsync(TRACKING_OPTIONS, (position) =>
        handlePositions([position]),
      ),
      AppState.addEventListener('change', handleAppState),
    ];
    await startLocationTask(notification);
  }

  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await Location.requestForegroundPermissionsAsync()),
    getBackgroundPermission,
    requestBackgroundPermission,
    getCurrentLocation,
    startTracking,
    stopTracking,
  };
}
