import { measureTrack } from '@cavalcade/core/recording/measureTrack';
import { getElapsedDurationS, recordingSummarySchema } from '@cavalcade/core/schemas/recording';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import {
  deleteRecordingRow,
  insertRecording,
  selectRecording,
  selectRecordingSummaries,
  updateRecordingTitle,
} from '../db/recordings.js';
import { selectUserTimeZone } from '../db/users.js';
import { createNotFoundError } from '../errors.js';
import { loadPage } from './pagination.js';

const sortKeySchema = recordingSummarySchema.pick({ startedAt: true, id: true });

function requireRecording(recording) {
  if (!recording) throw createNotFoundError('The recording');
  return recording;
}

export async function getRecording(context, actor, recordingId) {
  return requireRecording(await selectRecording(context.database, actor.userId, recordingId));
}

export function listRecordings(context, actor, query) {
  return loadPage(query, sortKeySchema, (page) =>
    selectRecordingSummaries(context.database, actor.userId, page),
  );
}

/** A second upload with the same `input.id` returns the stored recording. */
export async function createRecording(context, actor, input) {
  const { database } = context;
  const timeZone = input.timeZone ?? (await selectUserTimeZone(database, actor.userId));
  const recording = await insertRecording(database, actor.userId, {
    ...input,
    ...measureTrack(input.track),
    movingDurationS: input.movingDurationS ?? getElapsedDurationS(input),
    timeZone,
    localDate: getLocalDate(input.startedAt, timeZone),
  });
  return recording ?? getRecording(context, actor, input.id);
}

export async function renameRecording(context, actor, recordingId, title) {
  return requireRecording(
    await updateRecordingTitle(context.database, actor.userId, recordingId, title),
  );
}

export async function deleteRecording(context, actor, recordingId) {
  requireRecording(await deleteRecordingRow(context.database, actor.userId, recordingId));
}
