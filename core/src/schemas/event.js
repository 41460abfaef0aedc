import { z } from 'zod';
import {
  addOptionalPoint,
  boundsQuerySchema,
  createQueryNumberSchema,
  createTextSchema,
  dateTimeSchema,
  pageQuerySchema,
} from './common.js';

export const EVENT_KINDS = ['meet', 'show', 'autocross', 'other'];
export const EVENT_SORTS = ['date', 'distance'];
const MAX_EVENT_QUERY_LENGTH = 100;
const MAX_EVENT_RADIUS_M = 1_000_000;

/** Query of `GET /events`. */
export const eventListQuerySchema = addOptionalPoint(
  pageQuerySchema.extend({
    sort: z.enum(EVENT_SORTS).default('date'),
    radiusM: createQueryNumberSchema(z.int().min(1).max(MAX_EVENT_RADIUS_M)).optional(),
    bounds: boundsQuerySchema.optional(),
    kind: z.enum(EVENT_KINDS).optional(),
    from: dateTimeSchema.optional(),
    to: dateTimeSchema.optional(),
    q: createTextSchema({ maxLength: MAX_EVENT_QUERY_LENGTH }).default(''),
    hasReminder: z.stringbool().default(false),
  }),
).refine(({ lat, sort, radiusM }) => lat !== undefined || (sort === 'date' && !radiusM), {
  path: ['lat'],
  error: 'is required by radiusM and by sort=distance',
});
