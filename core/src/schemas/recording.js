import { z } from 'zod';
import { dateTimeSchema, geometrySchema, idSchema, timeZoneSchema } from './common.js';
import { MAX_DURATION_S, titleSchema } from './route.js';

/** Time from `recording.startedAt` to `recording.endedAt`, including time parked. */
export function getElapsedDurationS(recording) {
  return Math.round((new Date(recording.endedAt) - new Date(recording.startedAt)) / 1000);
}

function hasValidDuration(recording) {
  const elapsedS = getElapsedDurationS(recording);
  return elapsedS >= 0 && elapsedS <= MAX_DURATION_S;
}

/** Body of `POST /recordings`. The server measures `track`, so the body has no distance. */
export const recordingInputSchema = z
  .object({
    id: idSchema.optional(),
    driveId: idSchema.nullish(),
    title: titleSchema.default('Recorded drive'),
    track: geometrySchema,
    startedAt: dateTimeSchema,
    endedAt: dateTimeSchema,
    movingDurationS: z.int().min(0).max(MAX_DURATION_S).optional(),
    timeZone: timeZoneSchema.optional(),
    isSimulated: z.boolean().default(false),
  })
  .refine(hasValidDuration, {
    path: ['endedAt'],
    error: `must be 0 to ${MAX_DURATION_S} s after startedAt`,
  });

export const recordingUpdateSchema = z.object({ title: titleSchema });

/** An item of `GET /recordings`. A single recording adds `track`. */
export const recordingSummarySchema = z.object({
  id: idSchema,
  driveId: idSchema.nullable(),
  title: z.string(),
  coverGeometry: geometrySchema,
  distanceM: z.int(),
  movingDurationS: z.int(),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  timeZone: z.string(),
  isSimulated: z.boolean(),
});
