const grantPermission = async () => 'granted';

/**
 * A location service that passes on simulated fixes, or those of `realLocation` once switched to it.
 * `getSimulatedFix()` supplies the simulated car's current fix.
 */
export function createSimulatedLocation(realLocation, getSimulatedFix) {
  let isRealGps = false;
  let trackingOptions = null;
  // Fast playback runs ahead of the clock, and guidance drops fixes older than its newest.
  let clockLeadMs = 0;

  const delegateCall = (name, simulateCall) => () =>
    isRealGps ? realLocation[name]() : simulateCall();

  function startRealTracking({ onLocations, notification }) {
    const shiftFix = (fix) => ({ ...fix, timestampMs: fix.timestampMs + clockLeadMs });
    return realLocation.startTracking({
      onLocations: (fixes) => onLocations(fixes.map(shiftFix)),
      notification,
    });
  }

  async function startTracking(options) {
    trackingOptions = options;
    clockLeadMs = 0;
    if (isRealGps) await startRealTracking(options);
  }

  async function stopTracking() {
    trackingOptions = null;
    if (isRealGps) await realLocation.stopTracking();
  }

  /** Resolves to whether the real GPS is now in use, which needs the user's permission. */
  async function setRealGps(isRequested) {
    if (isRealGps) await realLocation.stopTracking();
    isRealGps = isRequested && (await realLocation.requestPermission()) === 'granted';
    if (isRealGps && trackingOptions) await startRealTracking(trackingOptions);
    return isRealGps;
  }

  function emitFix(fix) {
    clockLeadMs = Math.max(0, fix.timestampMs - Date.now());
    trackingOptions?.onLocations([fix]);
  }

  const service = {
    getPermission: delegateCall('getPermission', grantPermission),
    requestPermission: delegateCall('requestPermission', grantPermission),
    getBackgroundPermission: delegateCall('getBackgroundPermission', grantPermission),
    requestBackgroundPermission: delegateCall('requestBackgroundPermission', grantPermission),
    getCurrentLocation: delegateCall('getCurrentLocation', getSimulatedFix),
    startTracking,
    stopTracking,
  };
  return { service, setRealGps, emitFix };
}
