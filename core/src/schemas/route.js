import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import {
  createQueryNumberSchema,
  createTextSchema,
  dateTimeSchema,
  geometrySchema,
  idSchema,
  latSchema,
  lonSchema,
  pageQuerySchema,
} from './common.js';

export const MAX_STOP_COUNT = 500;
export const MAX_TITLE_LENGTH = 120;
export const MAX_STOP_NAME_LENGTH = 120;
export const MAX_STOP_NOTES_LENGTH = 500;
export const MAX_DWELL_S = secondsInDay;
export const MIN_LOOP_DISTANCE_M = 20_000;
export const MAX_LOOP_DISTANCE_M = 400_000;
/** The circumference of the Earth bounds every stored distance. */
export const MAX_DISTANCE_M = 40_000_000;
export const MAX_DURATION_S = 60 * secondsInDay;

export const ROUTE_MODES = ['scenic', 'balanced', 'shortest', 'loop'];
const ROUTE_SOURCES = ['manual', 'ai', 'gpx', 'link', 'curated'];
export const STOP_PURPOSES = ['coffee', 'food', 'fuel', 'photo', 'rest', 'regroup'];
export const MANEUVER_TYPES = [
  'depart',
  'turn',
  'continue',
  'fork',
  'onRamp',
  'offRamp',
  'merge',
  'roundabout',
  'uTurn',
  'ferry',
  'arrive',
];
export const MANEUVER_MODIFIERS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
];

const roadTextSchema = createTextSchema({ maxLength: 600 }).optional();
const pointIndexSchema = z.int().min(0);
const durationSchema = z.number().min(0).max(MAX_DURATION_S);
const legDistanceSchema = z.number().min(0).max(MAX_DISTANCE_M);

export const titleSchema = createTextSchema({ minLength: 1, maxLength: MAX_TITLE_LENGTH });

export const routeOptionsSchema = z.object({
  allowUnpaved: z.boolean().default(false),
  avoidMotorways: z.boolean().default(false),
  avoidTolls: z.boolean().default(false),
  avoidFerries: z.boolean().default(false),
});

export const stopDetailsSchema = z.object({
  name: createTextSchema({ maxLength: MAX_STOP_NAME_LENGTH }).nullish(),
  purpose: z.enum(STOP_PURPOSES).nullish(),
  dwellS: z.int().min(0).max(MAX_DWELL_S).optional(),
  notes: createTextSchema({ maxLength: MAX_STOP_NOTES_LENGTH }).optional(),
});

/** `lat` and `lon` lie on the route; `markerLat` and `markerLon` are the point that the user chose. */
export const stopSchema = stopDetailsSchema.extend({
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional(),
  lat: latSchema,
  lon: lonSchema,
  markerLat: latSchema.optional(),
  markerLon: lonSchema.optional(),
  isShapingPoint: z.boolean().optional(),
  isAutoNamed: z.boolean().optional(),
});

/** An instruction at point `pointIndex`. The road fields describe the road that it leads onto. */
const maneuverSchema = z.object({
  type: z.enum(MANEUVER_TYPES),
  modifier: z.enum(MANEUVER_MODIFIERS),
  pointIndex: pointIndexSchema,
  roadName: roadTextSchema,
  roadRef: roadTextSchema,
  destination: roadTextSchema,
  exitRef: roadTextSchema,
  exitNumber: z.int().min(1).max(99).optional(),
  isClockwise: z.boolean().optional(),
});

/** A stretch with uniform attributes, from the previous span's `endIndex` to its own. */
const spanSchema = z.object({
  endIndex: pointIndexSchema,
  durationS: durationSchema,
  roadName: roadTextSchema,
  roadRef: roadTextSchema,
  speedLimitKph: z.number().positive().max(300).optional(),
  isUnpaved: z.boolean().optional(),
  isTunnel: z.boolean().optional(),
  isFerry: z.boolean().optional(),
  isToll: z.boolean().optional(),
  isMotorway: z.boolean().optional(),
  isUnmatched: z.boolean().optional(),
});

/** The road between two consecutive stops. `isFixed` marks roads that the user chose exactly. */
export const legSchema = z.object({
  geometry: geometrySchema,
  curveDistanceM: legDistanceSchema.default(0),
  isFixed: z.boolean().default(false),
  maneuvers: z.array(maneuverSchema),
  spans: z.array(spanSchema).min(1),
});

const stopsSchema = z.array(stopSchema).min(2).max(MAX_STOP_COUNT);

/** Body of `POST /directions`. A non-null entry of `legs` is kept; a null entry is computed. */
export const directionsRequestSchema = routeOptionsSchema
  .extend({
    mode: z.enum(ROUTE_MODES),
    stops: stopsSchema,
    legs: z.array(legSchema.nullable()).optional(),
  })
  .refine((request) => !request.legs || request.legs.length === request.stops.length - 1, {
    path: ['legs'],
    error: 'must have one entry for each pair of consecutive stops',
  });

/** Body of `POST /routes`. The fields after `legs` are read only when it is absent. */
export const routeInputSchema = routeOptionsSchema.extend({
  id: idSchema.optional(),
  title: titleSchema,
  mode: z.enum(ROUTE_MODES).default('balanced'),
  source: z.enum(ROUTE_SOURCES).default('manual'),
  stops: stopsSchema,
  legs: z.array(legSchema).optional(),
  geometry: geometrySchema.optional(),
  durationS: durationSchema.optional(),
  maneuvers: z.array(maneuverSchema).optional(),
});

export const routeVersionSchema = z.int32().min(1);
export const routeUpdateSchema = routeInputSchema.extend({ version: routeVersionSchema });

export const routeVersionQuerySchema = z.object({
  version: createQueryNumberSchema(routeVersionSchema).optional(),
});

export const routeListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema({ maxLength: MAX_TITLE_LENGTH }).default(''),
});

/** An item of `GET /routes`. `coverGeometry` is simplified for drawing on a card. */
export const routeSummarySchema = z.object({
  id: idSchema,
  title: titleSchema,
  version: routeVersionSchema,
  mode: z.enum(ROUTE_MODES),
  source: z.enum(ROUTE_SOURCES),
  distanceM: z.int(),
  durationS: z.int(),
  stopCount: z.int(),
  coverGeometry: geometrySchema,
  updatedAt: dateTimeSchema,
});
