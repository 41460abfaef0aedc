import { z } from 'zod';
import {
  addOptionalPoint,
  createQueryNumberSchema,
  createTextSchema,
  pointSchema,
} from './common.js';

export const MAX_PLACE_QUERY_LENGTH = 200;
export const DEFAULT_PLACE_COUNT = 10;
const MAX_PLACE_COUNT = 30;

const PLACE_KINDS = [
  'town',
  'street',
  'address',
  'fuel',
  'food',
  'coffee',
  'viewpoint',
  'pass',
  'peak',
  'park',
  'lake',
  'landmark',
  'coordinates',
];

export const placeSchema = pointSchema.extend({
  name: z.string(),
  detail: z.string(),
  kind: z.enum(PLACE_KINDS),
});

/** Query of `GET /places`. `lat` and `lon` are the point that results should be near. */
export const placeQuerySchema = addOptionalPoint(
  z.object({
    q: createTextSchema({ maxLength: MAX_PLACE_QUERY_LENGTH }).default(''),
    limit: createQueryNumberSchema(z.int().min(1).max(MAX_PLACE_COUNT)).optional(),
  }),
);
