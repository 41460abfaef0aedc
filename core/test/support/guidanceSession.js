import { decodeLine } from '../../src/geometry/line.js';
import { prepareRoute } from '../../src/guidance/preparedRoute.js';
import { createGuidanceState } from '../../src/guidance/state.js';
import { listStops, listUpcomingManeuvers, summarizeGuidance } from '../../src/guidance/summary.js';
import { updateGuidance } from '../../src/guidance/updateGuidance.js';
import { createPoint } from './drafts.js';
import {
  retimeLocations,
  simulateDrive,
  simulateStationaryLocations,
  START_MS,
} from './locations.js';
import { filterByType } from './replay.js';
import { createPoints } from './routes.js';

/** The `{ startM, endM }` stretch of the route that a rejoin `request` allows. */
export function getRequestRange({ targetStartM, targetGeometry }) {
  return { startM: targetStartM, endM: targetStartM + decodeLine(targetGeometry).lengthM };
}

/** Runs guidance as the phone does, with a simulated clock, and collects every effect. */
export class GuidanceSession {
  constructor(route, settings) {
    this.preparedRoute = prepareRoute(route);
    this.state = createGuidanceState(this.preparedRoute, settings);
    this.effects = [];
    this.nowMs = START_MS;
  }

  dispatchEvent(type, fields) {
    const event = { type, timestampMs: this.nowMs, ...fields };
    const { state, effects } = updateGuidance(this.state, event, this.preparedRoute);
    this.state = state;
    this.effects.push(...effects);
    return effects;
  }

  /** Delivers `locations` one by one, from one second after now. Returns their effects. */
  sendLocations(locations) {
    return retimeLocations(locations, this.nowMs + 1000).flatMap((location) => {
      this.nowMs = location.timestampMs;
      return this.dispatchEvent('locations', { locations: [location] });
    });
  }

  /** Delivers `locations` in one event, newest first. */
  sendBatch(locations) {
    const batch = retimeLocations(locations, this.nowMs + 1000);
    this.nowMs = batch.at(-1).timestampMs;
    return this.dispatchEvent('locations', { locations: batch.reverse() });
  }

  driveRoute(startM, endM, options) {
    const { points } = this.preparedRoute.line;
    return this.sendLocations(simulateDrive(points, { startM, endM, ...options }));
  }

  /** Drives through `vertices`, each `[eastM, northM]`, at 20 m/s. */
  driveThrough(...vertices) {
    return this.sendLocations(simulateDrive(createPoints(vertices)));
  }

  parkAt([eastM, northM], durationS, noiseM = 0) {
    const point = createPoint(eastM, northM);
    return this.sendLocations(simulateStationaryLocations(point, { durationS, noiseM }));
  }

  /** Lets `durationS` pass with no event, as in the background. */
  advanceClock(durationS) {
    this.nowMs += durationS * 1000;
  }

  /** Lets `durationS` pass with one tick a second and no fix. */
  sendTicks(durationS) {
    return Array.from({ length: durationS }).flatMap(() => {
      this.advanceClock(1);
      return this.dispatchEvent('tick');
    });
  }

  /** Answers the latest rejoin request with `path`, or with a failure if it is null. */
  answerRequest(path) {
    const { requestId } = this.getEffects('rejoinRequest').at(-1);
    return this.dispatchEvent('rejoinPathReceived', { requestId, path });
  }

  switchRoute(route) {
    const previousRoute = this.preparedRoute;
    this.preparedRoute = prepareRoute(route);
    return this.dispatchEvent('routeChanged', { previousRoute });
  }

  getEffects(type, kind) {
    return filterByType(this.effects, type, kind);
  }

  getRequestRange() {
    return getRequestRange(this.getEffects('rejoinRequest').at(-1).request);
  }

  getSummary() {
    return summarizeGuidance(this.state, this.preparedRoute);
  }

  getStopStatus(name) {
    return listStops(this.state, this.preparedRoute).find((stop) => stop.name === name).status;
  }

  listManeuvers() {
    return listUpcomingManeuvers(this.state, this.preparedRoute);
  }
}
