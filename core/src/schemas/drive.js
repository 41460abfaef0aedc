import { z } from 'zod';
import {
  createTextSchema,
  dateTimeSchema,
  idSchema,
  latSchema,
  lonSchema,
  pageQuerySchema,
  timeZoneSchema,
} from './common.js';
import {
  MAX_STOP_NAME_LENGTH,
  routeSummarySchema,
  routeVersionSchema,
  titleSchema,
} from './route.js';

const MAX_DRIVE_NOTES_LENGTH = 2000;
export const MAX_GUEST_NAME_LENGTH = 60;

export const RSVP_STATES = ['going', 'maybe', 'no'];
export const DRIVE_ROLES = ['lead', 'sweep'];
export const DRIVE_PERIODS = ['upcoming', 'past'];

const rsvpSchema = z.enum(RSVP_STATES);
const roleSchema = z.enum(DRIVE_ROLES).nullable();

export const participantIdSchema = z.string().regex(/^[\w-]{8}$/);

const driveFieldsSchema = z.object({
  routeId: idSchema,
  title: titleSchema,
  meetPlace: createTextSchema({ minLength: 1, maxLength: MAX_STOP_NAME_LENGTH }),
  meetLat: latSchema,
  meetLon: lonSchema,
  startsAt: dateTimeSchema,
  notes: createTextSchema({ maxLength: MAX_DRIVE_NOTES_LENGTH }),
});

/** Body of `POST /drives`. */
export const driveInputSchema = driveFieldsSchema.extend({
  id: idSchema.optional(),
  notes: driveFieldsSchema.shape.notes.default(''),
});

/** The values of the app's form. `localStart` is the time on the clocks of the meeting place. */
export const driveFormSchema = driveFieldsSchema
  .omit({ routeId: true, startsAt: true })
  .extend({ localStart: z.iso.datetime({ local: true, precision: -1 }) });

export const driveUpdateSchema = driveFieldsSchema.extend({ isClosed: z.boolean() }).partial();

export const driveListQuerySchema = pageQuerySchema.extend({
  period: z.enum(DRIVE_PERIODS).default('upcoming'),
});

export const guestRequestSchema = z.object({ shareToken: z.string() });

/** `role` accepts the role that the organizer offered; null declines the offer or resigns. */
export const attendanceUpdateSchema = z
  .object({
    rsvp: rsvpSchema,
    vehicleId: idSchema.nullable(),
    isNameVisible: z.boolean(),
    guestName: createTextSchema({ maxLength: MAX_GUEST_NAME_LENGTH }),
    role: roleSchema,
  })
  .partial();

export const joinRequestSchema = attendanceUpdateSchema
  .omit({ role: true })
  .extend({ rsvp: rsvpSchema.default('going') });

/** The organizer's change to an attendee. A null `offeredRole` also takes back an accepted role. */
export const attendeeUpdateSchema = z
  .object({ offeredRole: roleSchema, isRemoved: z.boolean() })
  .partial()
  .refine((change) => Object.keys(change).length === 1, {
    error: 'must have exactly one of offeredRole and isRemoved',
  });

/** The caller's own attendance. */
export const attendanceSchema = z.object({
  id: idSchema,
  driveId: idSchema,
  userId: idSchema.nullable(),
  guestId: idSchema.nullable(),
  participantId: participantIdSchema,
  rsvp: rsvpSchema,
  vehicleId: idSchema.nullable(),
  role: roleSchema,
  offeredRole: roleSchema,
  isNameVisible: z.boolean(),
});

/** A drive as one viewer sees it. A viewer without `attendance` gets no names. */
export const driveSchema = driveFieldsSchema.extend({
  id: idSchema,
  timeZone: timeZoneSchema,
  status: z.enum(['planned', 'live', 'ended', 'cancelled']),
  isClosed: z.boolean(),
  shareToken: z.string(),
  shareUrl: z.url(),
  routeVersion: routeVersionSchema,
  route: routeSummarySchema.pick({
    title: true,
    distanceM: true,
    durationS: true,
    stopCount: true,
    coverGeometry: true,
  }),
  counts: z.record(rsvpSchema, z.int()),
  isOrganizer: z.boolean(),
  organizerId: idSchema.nullable(),
  organizerName: z.string().nullable(),
  goingNames: z.array(z.string()),
  attendance: attendanceSchema.nullable(),
});
