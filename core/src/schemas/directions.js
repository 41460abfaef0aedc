import { z } from 'zod';
import { geometrySchema, idSchema, pointSchema } from './common.js';
import {
  MAX_DISTANCE_M,
  MAX_LOOP_DISTANCE_M,
  MIN_LOOP_DISTANCE_M,
  routeOptionsSchema,
  routeVersionSchema,
  stopSchema,
} from './route.js';

// About 5,000 km of road.
const MAX_TARGET_GEOMETRY_LENGTH = 500_000;
const LOOP_DISTANCE_MESSAGE = `must be between ${MIN_LOOP_DISTANCE_M} and ${MAX_LOOP_DISTANCE_M}`;

const bearingSchema = z.number().min(0).max(360);

/** Body of `POST /directions/loop`. The same `seed` gives the same loop. */
export const loopRequestSchema = routeOptionsSchema.extend({
  start: stopSchema,
  targetDistanceM: z
    .number()
    .min(MIN_LOOP_DISTANCE_M, LOOP_DISTANCE_MESSAGE)
    .max(MAX_LOOP_DISTANCE_M, LOOP_DISTANCE_MESSAGE),
  seed: z.int().default(0),
  bearingDeg: bearingSchema.nullish(),
});

/** Body of `POST /directions/rejoin`, and the request of `findRejoinPath`. */
export const rejoinRequestSchema = routeOptionsSchema.extend({
  location: pointSchema,
  headingDeg: bearingSchema.nullish(),
  targetGeometry: geometrySchema.max(MAX_TARGET_GEOMETRY_LENGTH),
  targetStartM: z.number().min(0),
  closure: z.object({ location: pointSchema, headingDeg: bearingSchema }).nullish(),
});

/** Body of `POST /directions/rejoin` that names a saved route in place of a target line. */
export const routeRejoinRequestSchema = z.object({
  location: pointSchema,
  headingDeg: bearingSchema.nullish(),
  routeId: idSchema,
  routeVersion: routeVersionSchema.optional(),
  progressM: z.number().min(0).max(MAX_DISTANCE_M),
});
