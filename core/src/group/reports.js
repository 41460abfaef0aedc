import { projectFromOtherVersion } from './routeVersions.js';

const APPROACH_TIME_S = 25;
const MIN_APPROACH_DISTANCE_M = 400;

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
 * The matched `reports` that lie ahead of `progressM` and are unexpired at the server time
 * `nowMs`, nearest first, each with its `distanceM`.
 */
export function getVisibleReports(reports, progressM, nowMs) {
  return reports
    .filter((report) => !report.isOffRoute && Date.parse(report.expiresAt) > nowMs)
    .filter((report) => progressM < report.progressM)
    .map((report) => ({ ...report, distanceM: report.progressM - progressM }))
    .sort((left, right) => left.distanceM - right.distanceM);
}

/** Whether a driver at `speedMps` is close enough to the visible `report` to hear of it. */
export function isApproachingReport(report, speedMps) {
  return report.distanceM <= Math.max(MIN_APPROACH_DISTANCE_M, speedMps * APPROACH_TIME_S);
}
