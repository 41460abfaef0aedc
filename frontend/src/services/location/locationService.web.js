import * as Location from 'expo-location';
import { convertPosition, getCurrentLocation } from './currentLocation';

async function getPermission() {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function requestPermission() {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** A browser has one location permission and no background task. */
export function createLocationService() {
  let watchId = null;

  async function startTracking({ onLocations }) {
    watchId = navigator.geolocation.watchPosition(
      (position) => onLocations([convertPosition(position)]),
      null,
      { enableHighAccuracy: true },
    );
  }

  async function stopTracking() {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    getPermission,
    requestPermission,
    getBackgroundPermission: getPermission,
    requestBackgroundPermission: requestPermission,
    getCurrentLocation,
    startTracking,
    stopTracking,
  };
}
