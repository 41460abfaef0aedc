import * as Location from 'expo-location';

const MAX_LAST_KNOWN_AGE_MS = 30_000;
const MAX_LAST_KNOWN_ACCURACY_M = 100;
const POSITION_TIMEOUT_MS = 10_000;
// Closing Android's settings dialog brings the app to the foreground, which reads the position again.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/** Converts a position of expo-location or of the browser to a fix. */
export function convertPosition({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    speedMps: coords.speed,
    headingDeg: coords.heading,
    accuracyM: coords.accuracy,
    isSimulated: Boolean(mocked),
  };
}

async function readPosition() {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  const lastKnownPosition = await Location.getLastKnownPositionAsync({
    maxAge: MAX_LAST_KNOWN_AGE_MS,
    requiredAccuracy: MAX_LAST_KNOWN_ACCURACY_M,
  });
  return lastKnownPosition ?? Location.getCurrentPositionAsync(POSITION_OPTIONS);
}

/** Resolves to a recent fix, or to null without permission, location services or a timely fix. */
export function getCurrentLocation() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    readPosition()
      .then((position) => resolve(position && convertPosition(position)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
