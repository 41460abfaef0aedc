import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { dateTimeSchema, idSchema, latSchema, lonSchema } from './common.js';
import { MAX_DISTANCE_M, routeVersionSchema, stopSchema } from './route.js';

export const POSITION_INTERVAL_MS = 3000;
export const REPORT_INTERVAL_MS = 30_000;
export const REPORT_LIFETIME_MS = millisecondsInHour;
export const REPORT_KINDS = ['police', 'hazard', 'person', 'animal'];

const progressSchema = z.number().min(0).max(MAX_DISTANCE_M);

export const handshakeSchema = z.object({
  token: z.string().min(1).max(200),
  driveId: idSchema.toLowerCase(),
});

/** The `position` that a client emits. Parsing drops `speedMps`, so the server never holds it. */
export const positionInputSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  routeProgressM: progressSchema,
  routeVersion: routeVersionSchema,
  isOffRoute: z.boolean().default(false),
});

const reportFields = {
  id: idSchema,
  kind: z.enum(REPORT_KINDS),
  lat: latSchema,
  lon: lonSchema,
  progressM: progressSchema,
  routeVersion: routeVersionSchema,
};

/** A report as its sender submits it. `ageS` is the time that it waited in the client's queue. */
export const reportInputSchema = z.object({ ...reportFields, ageS: z.number().min(0).default(0) });

/** A report as other drivers receive it. It never identifies its sender. */
export const reportSchema = z.strictObject({
  ...reportFields,
  driveId: idSchema.nullable(),
  routeId: idSchema,
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});

/** The `regroup` that a client emits. A null `stopId` ends the regroup. */
export const regroupInputSchema = z.object({ stopId: stopSchema.shape.id.unwrap().nullable() });
