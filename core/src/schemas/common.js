import { z } from 'zod';

/** About 15,000 km of road. The server decodes a whole route on its main thread. */
export const MAX_GEOMETRY_LENGTH = 1_500_000;

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MIN_COORDINATE_MAGNITUDE = 1e-12;
const MAX_DATE_TIME_LENGTH = 40;

// PostgreSQL's trigonometry raises an underflow error for values that are almost zero.
function createCoordinateSchema(limitDeg) {
  return z
    .number()
    .min(-limitDeg)
    .max(limitDeg)
    .overwrite((degrees) => (Math.abs(degrees) < MIN_COORDINATE_MAGNITUDE ? 0 : degrees));
}

export const idSchema = z.guid();
export const latSchema = createCoordinateSchema(90);
export const lonSchema = createCoordinateSchema(180);
export const pointSchema = z.object({ lat: latSchema, lon: lonSchema });
export const geometrySchema = z
  .string()
  .max(MAX_GEOMETRY_LENGTH)
  .regex(/^[?-~]+$/, 'must be an encoded polyline');
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .max(MAX_DATE_TIME_LENGTH)
  .regex(/^2[01]/, 'must be between the years 2000 and 2199')
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'must have a UTC offset of less than 15 hours');

// PostgreSQL stores neither NUL nor an unpaired surrogate, and XML forbids the others.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff\ufffe\uffff]/gu;

/** Schema of user-typed text: normalized, trimmed and `minLength` to `maxLength` characters long. */
export function createTextSchema({ minLength = 0, maxLength }) {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim())
    .min(minLength)
    .max(maxLength);
}

/** Schema of a query-string parameter whose numeric value must satisfy `numberSchema`. */
export function createQueryNumberSchema(numberSchema) {
  return z.string().trim().min(1).transform(Number).pipe(numberSchema);
}

function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');

export const pointQuerySchema = z.object({
  lat: createQueryNumberSchema(latSchema),
  lon: createQueryNumberSchema(lonSchema),
});

/** `querySchema` with the parameters `lat` and `lon`, which are given together or not at all. */
export function addOptionalPoint(querySchema) {
  return querySchema
    .extend(pointQuerySchema.partial().shape)
    .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
      path: ['lon'],
      error: 'must be given together with lat',
    });
}

export const boundsQuerySchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([lonSchema, latSchema, lonSchema, latSchema].map(createQueryNumberSchema)))
  .transform(([west, south, east, north]) => ({ south, west, north, east }))
  .refine(
    ({ south, west, north, east }) => west <= east && south <= north,
    'must be west,south,east,north',
  );

export const pageQuerySchema = z.object({
  limit: createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(500).optional(),
});

/** Schema of a list reply whose items satisfy `itemSchema`. */
export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.looseObject({}).optional() }),
});
