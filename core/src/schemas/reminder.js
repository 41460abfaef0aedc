import { z } from 'zod';
import { DEFAULT_LEAD_S, LEAD_OPTIONS_S } from '../reminder/reminderTime.js';

/** Body of `PUT /events/:id/reminder` and `PUT /drives/:id/reminder`. */
export const reminderInputSchema = z
  .object({ leadS: z.literal(LEAD_OPTIONS_S).default(DEFAULT_LEAD_S) })
  .prefault({});
