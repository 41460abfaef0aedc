import { InputError } from '@cavalcade/core/errors';
import { getPathLengthM } from '@cavalcade/core/geometry/distance';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getLocalDate } from '@cavalcade/core/recording/localDate';
import { createCoverGeometry } from '@cavalcade/core/route/cover';
import { getElapsedDurationS, recordingSummarySchema } from '@cavalcade/core/schemas/recording';
import {
  deleteRecordingRow,
  insertRecording,
  selectRecording,
  selectRecordingSummaries,
  selectUserTimeZone,
  updateRecordingTitle,
} from '../db/recordings.js';
import { createNotFoundError } from '../errors.js';
import { createPage, decodeCursor } from './pagination.js';

const MAX_TRACK_POINT_COUNT = 200_000;
const MAX_TRACK_DISTANCE_M = 40_000_000;
const MAX_COVER_SAMPLE_COUNT = 2000;
const sortKeySchema = recordingSummarySchema.pick({ startedAt: true, id: true });

function requireRecording(recording) {
  if (!recording) throw createNotFoundError('The recording');
  return recording;
}

function measureTrack(track) {
  const points = decodePolyline(track);
  if (points.length < 2 || points.length > MAX_TRACK_POINT_COUNT) {
    const message = `track must have 2 to ${MAX_TRACK_POINT_COUNT} points, received ${points.length}`;
    throw new InputError('invalidTrack', message);
  }
  if (points.some((point) => Math.abs(point.lat) > 90 || Math.abs(point.lon) > 180)) {
    throw new InputError('invalidTrack', 'track has a coordinate outside the valid range');
  }
  const distanceM = Math.round(getPathLengthM(points));
  if (distanceM > MAX_TRACK_DISTANCE_M) {
    const message = `track is limited to ${MAX_TRACK_DISTANCE_M} m, received ${distanceM} m`;
    throw new InputError('invalidTrack', message);
  }
  // Simplification is quadratic in the worst case, so its input is bounded.
  const stride = Math.ceil(points.length / MAX_COVER_SAMPLE_COUNT);
  const samples = points.filter((_point, index) => index % stride === 0);
  return { distanceM, coverGeometry: createCoverGeometry(samples) };
}

export async function getRecording(context, actor, recordingId) {
  return requireRecording(await selectRecording(context.database, actor.userId, recordingId));
}

export async function listRecordings(context, actor, { cursor, limit }) {
  const rows = await selectRecordingSummaries(context.database, actor.userId, {
    after: decodeCursor(cursor, sortKeySchema),
    limit: limit + 1,
  });
  return createPage(rows, limit, ({ startedAt, id }) => ({ startedAt, id }));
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
