import { projectFromOtherVersion } from './routeVersions.js';

const APPROACH_TIME_S = 25;
const MIN_APPROACH_DISTANCE_M = 400;
const INCIDENT_RADIUS_M = 200;

/**
 * The server's rule: whether `report` goes to a participant whose shared position is `position`.
 * Unknown progress counts as 0, and progress on another route version is not comparable; in both
 * cases the phone decides with `getVisibleReports`.
 */
export function shouldDeliverReport(report, position) {
  const progressM = position?.routeVersion === report.routeVersion ? position.progressM : 0;
  return progressM < report.progressM;
}

/** Expresses `report` on the viewer's `route` (`{ version, line }`). */
export function matchReport(report, route) {
  if (report.routeVersion === route.version) return report;
  const projection = projectFromOtherVersion(route.line, report, report.progressM);
  return { ...report, ...projection, routeVersion: route.version };
}

/**
 * The matched `reports` that lie ahead of `viewer` (`{ progressM, speedMps }`) and are unexpired
 * at the server time `nowMs`, nearest first. `isApproaching` marks those that are due to be spoken.
 */
export function getVisibleReports(reports, viewer, nowMs) {
  const approachDistanceM = Math.max(MIN_APPROACH_DISTANCE_M, viewer.speedMps * APPROACH_TIME_S);
  return reports
    .filter((report) => !report.isOffRoute && Date.parse(report.expiresAt) > nowMs)
    .filter((report) => viewer.progressM < report.progressM)
    .map((report) => {
      const distanceM = report.progressM - viewer.progressM;
      return { ...report, distanceM, isApproaching: distanceM <= approachDistanceM };
    })
    .sort((left, right) => left.distanceM - right.distanceM);
}

/** Whether the reports `left` and `right` are two drivers' reports of the same thing. */
export function isSameIncident(left, right) {
  const distanceM = Math.abs(left.progressM - right.progressM);
  return left.id === right.id || (left.kind === right.kind && distanceM <= INCIDENT_RADIUS_M);
}
