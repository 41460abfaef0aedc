import { z } from 'zod';
import { dateTimeSchema, idSchema } from './common.js';
import { legSchema, routeInputSchema, routeVersionSchema } from './route.js';

const draftSchema = routeInputSchema.pick({ stops: true }).extend({ legs: z.array(legSchema) });

/** Names a saved route by `routeId`, or carries the planner's unsaved `draft`. */
export const routeReferenceSchema = z
  .object({
    routeId: idSchema.optional(),
    routeVersion: routeVersionSchema.optional(),
    draft: draftSchema.optional(),
  })
  .refine(({ routeId, draft }) => Boolean(routeId) !== Boolean(draft), {
    path: ['routeId'],
    error: 'exactly one of routeId and draft is required',
  });

/** Body of `POST /conditions/weather` and `POST /conditions/flags`. */
export const tripRequestSchema = routeReferenceSchema.safeExtend({ departsAt: dateTimeSchema });
