import { z } from 'zod';
import {
  addOptionalPoint,
  boundsQuerySchema,
  createQueryNumberSchema,
  createTextSchema,
  geometrySchema,
  pageQuerySchema,
  pointSchema,
} from './common.js';

export const STAR_VALUES = [1, 2, 3, 4, 5];
const MAX_REVIEW_LENGTH = 1000;
export const MAX_REGION_NAME_LENGTH = 80;
const MAX_ROAD_QUERY_LENGTH = 200;
// Several times the length of any cover geometry.
const MAX_DRIVEN_GEOMETRY_LENGTH = 50_000;

/** Query of `GET /roads`. */
export const roadListQuerySchema = addOptionalPoint(
  pageQuerySchema.extend({
    bounds: boundsQuerySchema.optional(),
    q: createTextSchema({ maxLength: MAX_ROAD_QUERY_LENGTH }).default(''),
    region: createTextSchema({ maxLength: MAX_REGION_NAME_LENGTH }).default(''),
    curated: z.stringbool().optional(),
    minLengthM: createQueryNumberSchema(z.int32().min(0)).optional(),
    maxLengthM: createQueryNumberSchema(z.int32().min(0)).optional(),
    minRating: createQueryNumberSchema(z.number().min(1).max(5)).optional(),
  }),
);

/** Body of `POST /roads/:id/draft`. `origin` is where the car comes from. */
export const roadDraftRequestSchema = z.object({ origin: pointSchema.nullish() }).default({});

/** Body of `POST /roads/driven`. */
export const drivenRoadsRequestSchema = z.object({
  geometry: geometrySchema.max(MAX_DRIVEN_GEOMETRY_LENGTH),
});

/** Body of `PUT /roads/:id/review`. */
export const reviewInputSchema = z.object({
  stars: z.literal(STAR_VALUES),
  text: createTextSchema({ maxLength: MAX_REVIEW_LENGTH }).default(''),
});
