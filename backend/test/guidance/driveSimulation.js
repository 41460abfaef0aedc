import { projectOntoLine } from '@cavalcade/core/geometry/projection';
import { prepareCourse } from '@cavalcade/core/guidance/course';
import { createRandom } from '@cavalcade/core/random';
import { findRejoinPath } from '@cavalcade/core/routing/rejoin';
import { GuidanceSession } from '@cavalcade/core/test/support/guidanceSession';
import { filterByType } from '@cavalcade/core/test/support/replay';
import { SimulatedCar } from '@cavalcade/core/test/support/simulatedCar';
import { planRandomRoute, planWrongTurn } from './randomRoutes.js';

const NOISE_M = 10;
const TIMEOUT_S = 6 * 3600;
// The off-route rule, restated here so that the engine is not checked against itself.
const DEPARTURE = { distanceM: 40, speedMps: 3, fixCount: 6 };

/** One random drive on `graph`, by a driver who follows every rejoin path and answers no question. */
export class DriveSimulation {
  constructor(graph, { seed, hasWrongTurn }) {
    this.graph = graph;
    this.getRandom = createRandom(seed);
    this.session = new GuidanceSession(planRandomRoute(graph, this.getRandom));
    this.route = this.session.preparedRoute;
    this.car = new SimulatedCar({ noiseM: NOISE_M, getRandom: this.getRandom });
    this.wrongTurnM = hasWrongTurn
      ? this.route.line.lengthM * (0.1 + this.getRandom() / 2)
      : Infinity;
    this.departureFixCount = 0;
    this.result = { seed, maxProgressErrorM: 0, hasDeparted: false, hasMissedDeparture: false };
    this.followRoute(0);
  }

  followRoute(progressM) {
    this.activity = 'route';
    this.car.followCourse(this.route, progressM);
  }

  followPath(activity, path) {
    if (!path) return;
    this.activity = activity;
    this.path = path;
    this.car.followCourse(prepareCourse(path));
  }

  steerCar() {
    const { graph, getRandom, car, route } = this;
    if (this.activity === 'rejoin' && car.isAtCourseEnd()) {
      this.wrongTurnM = Infinity;
      this.followRoute(this.path.targetProgressM);
    } else if (this.activity === 'route' && car.progressM >= this.wrongTurnM) {
      this.followPath(
        'wrongTurn',
        planWrongTurn(graph, getRandom, car.getTrueLocation(), route.line),
      );
    }
  }

  checkDeparture(fix) {
    const isAway =
      fix?.speedMps > DEPARTURE.speedMps &&
      projectOntoLine(this.route.line, fix).distanceM > DEPARTURE.distanceM;
    this.departureFixCount = isAway ? this.departureFixCount + 1 : 0;
    if (this.departureFixCount < DEPARTURE.fixCount) return;
    this.result.hasDeparted = true;
    this.result.hasMissedDeparture ||= this.session.state.phase === 'onRoute';
  }

  checkProgress() {
    const { result, session, car } = this;
    if (session.state.phase !== 'onRoute' || !session.state.track.match) return;
    const errorM = Math.abs(session.state.progressM - car.progressM);
    result.maxProgressErrorM = Math.max(result.maxProgressErrorM, errorM);
  }

  simulateSecond() {
    const { session } = this;
    this.steerCar();
    session.advanceClock(1);
    const fix = this.car.driveOneSecond(session.nowMs);
    const effects = fix
      ? session.dispatchEvent('locations', { locations: [fix] })
      : session.dispatchEvent('tick');
    if (this.activity === 'wrongTurn') this.checkDeparture(fix);
    if (this.activity === 'route' && fix) this.checkProgress();

    for (const { request } of filterByType(effects, 'rejoinRequest')) {
      const path = findRejoinPath(this.graph, request);
      session.answerRequest(path);
      this.followPath('rejoin', path);
    }
  }

  runDrive() {
    const { session } = this;
    for (let second = 0; second < TIMEOUT_S && session.state.phase !== 'arrived'; second++) {
      this.simulateSecond();
    }
    return {
      ...this.result,
      hasArrived: session.state.phase === 'arrived',
      offRouteCount: session.getEffects('offRoute').length,
      wrongDirectionCount: session.getEffects('wrongDirection').length,
    };
  }
}
