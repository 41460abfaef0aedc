import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';

export const VEHICLE_KINDS = ['car', 'motorcycle'];
export const MAX_VEHICLE_COUNT = 50;
const MAX_VEHICLE_TEXT_LENGTH = 60;
const MIN_VEHICLE_YEAR = 1885;
const MAX_VEHICLE_YEAR = 2100;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 1600;

export const vehicleInputSchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(VEHICLE_KINDS),
  make: createTextSchema({ minLength: 1, maxLength: MAX_VEHICLE_TEXT_LENGTH }),
  model: createTextSchema({ minLength: 1, maxLength: MAX_VEHICLE_TEXT_LENGTH }),
  year: z.int().min(MIN_VEHICLE_YEAR).max(MAX_VEHICLE_YEAR).nullable().default(null),
});

function parseYearText(text) {
  return text.trim() === '' ? null : Number(text.normalize('NFKC'));
}

/** The same rules for a form, where the year is typed text. */
export const vehicleFormSchema = vehicleInputSchema.extend({
  year: z.preprocess(parseYearText, vehicleInputSchema.shape.year),
});

export const photoQuerySchema = z.object({ id: idSchema.optional() });

export const vehicleSchema = vehicleInputSchema.extend({
  id: idSchema,
  userId: idSchema,
  photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT),
  photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT),
});

/** The name by which drivers know `vehicle`, such as "1994 Mazda Miata". */
export function formatVehicleName({ year, make, model }) {
  return [year, make, model].filter(Boolean).join(' ');
}
