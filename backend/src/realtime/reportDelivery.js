import { shouldDeliverReport } from '@cavalcade/core/group/reports';
import { isOwnReport, toReportReply } from '../services/reports.js';

function deleteExpiredReports(room) {
  const now = room.context.getNow();
  for (const report of room.reportsById.values()) {
    if (new Date(report.expiresAt) <= now) room.reportsById.delete(report.id);
  }
}

function emitDueReports(room, socket) {
  const { actor, participantId, deliveredReportIds } = socket.data;
  const { position } = room.states.get(participantId);
  for (const report of room.reportsById.values()) {
    if (deliveredReportIds.has(report.id) || isOwnReport(actor, report)) continue;
    if (!shouldDeliverReport(report, position)) continue;
    deliveredReportIds.add(report.id);
    socket.emit('report', toReportReply(report));
  }
}

/** Sends each of `sockets` the unexpired reports ahead of it that it has not received yet. */
export function deliverReports(room, sockets) {
  deleteExpiredReports(room);
  for (const socket of sockets) emitDueReports(room, socket);
}

/** Merges stored `reports` into `room` and delivers them. */
export function mergeReports(room, reports) {
  for (const report of reports) room.reportsById.set(report.id, report);
  deliverReports(room, room.sockets);
}
