import {
  positionInputSchema,
  regroupInputSchema,
  reportInputSchema,
} from '@cavalcade/core/schemas/live';
import { HttpError } from '../errors.js';
import { assertDriveLive, createDriveReport, setRegroupStop } from '../services/liveDrives.js';
import { toReportReply } from '../services/reports.js';
import { leaveDrive, sharePosition, stopSharing } from './participantStates.js';
import { mergeReports } from './reportDelivery.js';
import { waitUntilCurrent } from './room.js';

async function handlePosition(room, { participantId }, payload) {
  const input = positionInputSchema.parse(payload);
  assertDriveLive(room.drive);
  await sharePosition(room, participantId, input);
}

async function handleReport(room, { actor }, payload) {
  const input = reportInputSchema.parse(payload);
  const report = await createDriveReport(room.context, actor, room.drive, input);
  room.io.serverSideEmit('reports', room.driveId, [report]);
  await waitUntilCurrent(room);
  mergeReports(room, [report]);
  return { report: toReportReply(report) };
}

async function handleRegroup(room, { participantId }, payload) {
  const { stopId } = regroupInputSchema.parse(payload);
  await setRegroupStop(room.context, room.attendees.get(participantId), room.drive, stopId);
}

export const CLIENT_EVENT_HANDLERS = new Map([
  ['position', handlePosition],
  ['sharing:stop', (room, { participantId }) => stopSharing(room, participantId)],
  ['leave', (room, { participantId }) => leaveDrive(room, participantId)],
  ['report', handleReport],
  ['regroup', handleRegroup],
]);

/** Performs the event `eventName` of a socket in `room`. The result goes in its acknowledgement. */
export function handleClientEvent(room, socketData, eventName, payload) {
  const handleEvent = CLIENT_EVENT_HANDLERS.get(eventName);
  if (!handleEvent) {
    throw new HttpError(400, 'invalidRequest', `The event "${eventName}" is unknown`);
  }
  return handleEvent(room, socketData, payload);
}
