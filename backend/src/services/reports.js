import { REPORT_INTERVAL_MS, REPORT_LIFETIME_MS } from '@cavalcade/core/schemas/live';
import {
  deleteReportsExpiredAt,
  insertReport,
  selectCooldown,
  selectReport,
  selectUnexpiredReports,
} from '../db/reports.js';
import { createNotFoundError, HttpError } from '../errors.js';
import { createLastPage } from './pagination.js';
import { canReadRoute } from './routeAccess.js';
import { getActorId } from './sessions.js';

export function isOwnReport(actor, report) {
  return report.senderId === getActorId(actor);
}

/** The fields of the stored `report` that other drivers may see. */
export function toReportReply(report) {
  const { id, driveId, routeId, kind, lat, lon, progressM, routeVersion, createdAt, expiresAt } =
    report;
  return { id, driveId, routeId, kind, lat, lon, progressM, routeVersion, createdAt, expiresAt };
}

/** Explains why `report` was not inserted. A repeat of a stored report resolves to that report. */
async function resolveConflict(context, report) {
  const stored = await selectReport(context.database, report.id);
  if (stored) {
    const isRepeat = ['senderId', 'routeId', 'driveId'].every((key) => stored[key] === report[key]);
    if (isRepeat) return stored;
    throw new HttpError(409, 'invalidRequest', `id ${report.id} belongs to another report`);
  }
  const cooldown = await selectCooldown(context.database, report.senderId);
  const remainingMs = cooldown ? cooldown.endsAt - context.getNow() : 0;
  const retryAfterS = Math.max(1, Math.ceil(remainingMs / 1000));
  const message = `One report is allowed per ${REPORT_INTERVAL_MS / 1000} s; retry after ${retryAfterS} s`;
  throw new HttpError(429, 'rateLimited', message, { retryAfterS });
}

/** Stores a report for `{ routeId, driveId }`. The caller has checked the access of `actor`. */
export async function saveReport(context, actor, { routeId, driveId }, { ageS, ...fields }) {
  if (ageS * 1000 >= REPORT_LIFETIME_MS) {
    const message = `ageS must be below ${REPORT_LIFETIME_MS / 1000}, received ${ageS}`;
    throw new HttpError(410, 'reportExpired', message);
  }
  const now = context.getNow();
  const createdAtMs = now.getTime() - ageS * 1000;
  const report = {
    ...fields,
    routeId,
    driveId,
    senderId: getActorId(actor),
    userId: actor.userId,
    createdAt: new Date(createdAtMs),
    expiresAt: new Date(createdAtMs + REPORT_LIFETIME_MS),
  };
  const cooldownEndsAt = new Date(now.getTime() + REPORT_INTERVAL_MS);
  const inserted = await insertReport(context.database, report, { now, cooldownEndsAt });
  return inserted ?? resolveConflict(context, report);
}

export function listReports(context, { routeId, driveId }) {
  return selectUnexpiredReports(context.database, { routeId, driveId }, context.getNow());
}

async function assertRouteAccess(context, actor, routeId) {
  if (!(await canReadRoute(context, actor, routeId))) throw createNotFoundError('The route');
}

export async function createSoloReport(context, actor, routeId, input) {
  await assertRouteAccess(context, actor, routeId);
  return toReportReply(await saveReport(context, actor, { routeId, driveId: null }, input));
}

/** The reports of other solo drivers. The phone filters them, so it sends no location. */
export async function listSoloReports(context, actor, routeId) {
  await assertRouteAccess(context, actor, routeId);
  const reports = await listReports(context, { routeId, driveId: null });
  const items = reports.filter((report) => !isOwnReport(actor, report)).map(toReportReply);
  return createLastPage(items);
}

export function deleteExpiredReports(context) {
  return deleteReportsExpiredAt(context.database, context.getNow());
}
