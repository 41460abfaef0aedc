import { clampValue } from '../../src/geometry/clamp.js';
import { getBearingAt, getPointAt } from '../../src/geometry/line.js';
import { findManeuverIndex, findSpan } from '../../src/guidance/course.js';
import { createReceiver } from './locations.js';

const ACCELERATION_MPS2 = 2;
const TURN_SPEED_MPS = 5;
const MAX_SPEED_MPS = 33;
const DROPOUTS_PER_S = 1 / 200;
const MAX_DROPOUT_S = 30;

/** A car that drives a prepared course one second at a time, with a noisy, intermittent GPS. */
export class SimulatedCar {
  constructor({ noiseM, getRandom }) {
    this.getRandom = getRandom;
    this.receiveFix = createReceiver(noiseM, getRandom);
    this.speedMps = 0;
    this.remainingDropoutS = 0;
  }

  followCourse(course, progressM = 0) {
    this.course = course;
    this.progressM = Math.min(progressM, course.line.lengthM);
  }

  isAtCourseEnd() {
    return this.progressM === this.course.line.lengthM;
  }

  getTrueLocation() {
    const { line } = this.course;
    const headingDeg = getBearingAt(line, this.progressM);
    return { ...getPointAt(line, this.progressM), headingDeg, speedMps: this.speedMps };
  }

  /** The speed of the road, reduced in time for the next maneuver. */
  getTargetSpeedMps() {
    const { course, progressM } = this;
    const span = findSpan(course, progressM);
    const roadSpeedMps = (span.endM - span.startM) / (span.durationS || 1);
    const maneuverM = course.maneuvers[findManeuverIndex(course, progressM)]?.progressM ?? Infinity;
    const brakingSpeedMps = Math.sqrt(2 * ACCELERATION_MPS2 * (maneuverM - progressM));
    return clampValue(Math.min(roadSpeedMps, brakingSpeedMps), TURN_SPEED_MPS, MAX_SPEED_MPS);
  }

  /** Drives for one second, then returns the fix for `timestampMs`, or null in a dropout. */
  driveOneSecond(timestampMs) {
    const speedMps = Math.min(this.speedMps + ACCELERATION_MPS2, this.getTargetSpeedMps());
    this.speedMps = this.isAtCourseEnd() ? 0 : speedMps;
    this.followCourse(this.course, this.progressM + this.speedMps);
    if (this.remainingDropoutS > 0) {
      this.remainingDropoutS--;
      return null;
    }
    if (this.getRandom() < DROPOUTS_PER_S) {
      this.remainingDropoutS = Math.ceil(this.getRandom() * MAX_DROPOUT_S);
    }
    return this.receiveFix({ ...this.getTrueLocation(), timestampMs });
  }
}
