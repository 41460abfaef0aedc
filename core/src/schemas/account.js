import { z } from 'zod';
import { createTextSchema, dateTimeSchema, idSchema, timeZoneSchema } from './common.js';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_S = 600;
const MAX_DISPLAY_NAME_LENGTH = 60;
export const FREE_AI_PLANS_PER_DAY = 2;
export const FREE_PREVIEW_COUNT = 1;

const MAX_EMAIL_LENGTH = 254;
const MAX_GUEST_TOKEN_COUNT = 200;

// zod's default pattern refuses valid addresses such as r&d@example.com.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;
// Spaces, hyphens and invisible format characters come along when a code is copied from a mail.
const CODE_SEPARATORS = /[\s\u200b-\u200f\u2060-]/g;

/** The characters of a typed or pasted sign-in code, without separators. */
export function normalizeEmailCode(text) {
  return text.normalize('NFKC').replace(CODE_SEPARATORS, '');
}

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

const emailCodeSchema = z
  .string()
  .overwrite(normalizeEmailCode)
  .regex(/^\d+$/, 'must hold only digits')
  .length(EMAIL_CODE_LENGTH);

const displayNameSchema = createTextSchema({ minLength: 1, maxLength: MAX_DISPLAY_NAME_LENGTH });

// The device supplies these values, so an unusable one is dropped and does not block sign-in.
const signInFields = {
  guestTokens: z.array(z.string().max(200)).max(MAX_GUEST_TOKEN_COUNT).catch([]),
  timeZone: timeZoneSchema.optional().catch(undefined),
};

export const emailRequestSchema = z.object({ email: emailSchema });

export const emailSignInSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  ...signInFields,
});

export const platformSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1).max(10_000),
  nonce: z.string().min(16).max(200),
  authorizationCode: z.string().max(1000).nullish(),
  // Apple's sheet has already asked for a name, and App Review rejects asking again.
  displayName: displayNameSchema.optional().catch(undefined),
  ...signInFields,
});

export const profileSchema = z.object({ displayName: displayNameSchema });

export const unitsSchema = z.enum(['metric', 'imperial']);

const settingFields = {
  timeZone: timeZoneSchema,
  units: unitsSchema.nullable(),
  chimesOn: z.boolean(),
  voiceOn: z.boolean(),
  isHeadsetMode: z.boolean(),
  isSharingByDefault: z.boolean(),
  isNameVisibleByDefault: z.boolean(),
};

export const userUpdateSchema = profileSchema.extend(settingFields).partial();

export const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  displayName: z.string(),
  authProvider: z.enum(['apple', 'google', 'email']),
  createdAt: dateTimeSchema,
  isSubscriber: z.boolean(),
  subscriptionExpiresAt: dateTimeSchema.nullable(),
  aiPlansToday: z.int(),
  aiPlansDate: z.iso.date(),
  previewsUsed: z.int(),
  streakDays: z.int(),
  lastDriveDate: z.iso.date().nullable(),
  totalDistanceM: z.number(),
  recordingCount: z.int(),
  ...settingFields,
});

export const signInReplySchema = z.object({ token: z.string(), user: userSchema });
