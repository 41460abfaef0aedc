import { selectGuidanceSummary, selectLocation } from '@cavalcade/frontend/src/store/guidance';
import { findHomeLocation, planRecordingLine } from './homeLocation';
import { createSimulatedLocation } from './simulatedLocation';
import { createSimulatedNetwork } from './simulatedNetwork';
import {
  advanceVehicle,
  createVehicle,
  createWaitingVehicle,
  followRejoinPath,
  getVehiclePose,
  missNextTurn,
} from './vehicle';

const SPEED_MPS = 20;
const STEP_MS = 1000;

/** A car that drives whatever guidance shows. Give the app `deviceServices`, then call `attach`. */
export function createDriveSimulator(realServices) {
  const location = createSimulatedLocation(realServices.location, getCurrentFix);
  const network = createSimulatedNetwork(realServices);
  const listeners = new Set();
  let settings = {
    isActive: false,
    isPlaying: true,
    playbackRate: 1,
    isGpsLost: false,
    isSignalLost: false,
    isRealGps: false,
    isPanelHidden: false,
    startMs: null,
  };
  let services, line, vehicle, pose, followedGeometry, timer;
  let clockMs = 0;

  function createFix(speedMps, timestampMs) {
    return { headingDeg: null, ...pose, speedMps, timestampMs, accuracyM: 5, isSimulated: true };
  }

  async function getCurrentFix() {
    if (!pose) {
      const homeLocation = await findHomeLocation(services.api);
      pose ??= homeLocation;
    }
    return pose && createFix(0, Date.now());
  }

  function steerVehicle(summary) {
    if (summary.rejoinGeometry && summary.rejoinGeometry !== followedGeometry) {
      vehicle = followRejoinPath(vehicle, line, summary);
    } else if (vehicle.detour?.isWaiting && summary.phase === 'onRoute') {
      vehicle = createVehicle(summary.progressM);
    }
    followedGeometry = summary.rejoinGeometry;
  }

  /** Simulates one second at `speedMps`. */
  function runStep(speedMps) {
    if (!settings.isActive) return;
    const summary = selectGuidanceSummary(services.store.getState());
    if (summary) steerVehicle(summary);
    const previousPose = getVehiclePose(vehicle, line);
    vehicle = advanceVehicle(vehicle, line, speedMps);
    pose = getVehiclePose(vehicle, line);
    clockMs += STEP_MS;
    const hasMoved = pose.lat !== previousPose.lat || pose.lon !== previousPose.lon;
    if (!settings.isGpsLost) location.emitFix(createFix(hasMoved ? speedMps : 0, clockMs));
  }

  function updateSettings(changes) {
    settings = { ...settings, ...changes };
    const { isActive, isRealGps, isPlaying, playbackRate } = settings;
    clearInterval(timer);
    if (isActive && !isRealGps) {
      timer = setInterval(
        () => runStep(isPlaying ? SPEED_MPS : 0),
        STEP_MS / (isPlaying ? playbackRate : 1),
      );
    }
    for (const listener of listeners) listener();
  }

  function setSignalLost(isSignalLost) {
    network.setIsCut(isSignalLost);
    updateSettings({ isSignalLost });
    // A phone reports the change of network, which makes the app probe the server.
    services.connection.probeServer();
  }

  // The car begins on the route, unless the driver chose to join from where it is parked.
  async function startSession({ entry }) {
    const state = services.store.getState();
    const lastFix = selectLocation(state);
    const isJoining = pose && !lastFix && (entry?.type === 'here' || entry?.type === 'stop');
    line =
      services.guidance.getLine() ?? (await planRecordingLine(services.api, await getCurrentFix()));
    vehicle = isJoining
      ? createWaitingVehicle(pose)
      : createVehicle(selectGuidanceSummary(state)?.progressM ?? 0);
    clockMs = lastFix?.timestampMs ?? settings.startMs ?? Date.now();
    updateSettings({ isActive: true });
  }

  function handleGuidanceEvent({ type, session, effect }) {
    if (type === 'sessionStarted') startSession(session);
    if (type === 'sessionEnded') updateSettings({ isActive: false, isGpsLost: false });
    if (effect?.type === 'routeChanged') {
      line = services.guidance.getLine();
      vehicle = createVehicle(effect.progressM);
    }
  }

  return {
    deviceServices: { location: location.service, ...network.services },
    attach(appServices) {
      services = appServices;
      services.guidance.subscribe(handleGuidanceEvent);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSettings: () => settings,
    updateSettings,
    setSignalLost,
    setRealGps: async (isOn) => updateSettings({ isRealGps: await location.setRealGps(isOn) }),
    missTurn() {
      if (!vehicle.detour) {
        vehicle = missNextTurn(vehicle, line, services.guidance.getRoute()?.maneuvers ?? []);
      }
    },
    advanceBy(distanceM) {
      for (let drivenM = 0; drivenM < distanceM; drivenM += SPEED_MPS) runStep(SPEED_MPS);
    },
  };
}
