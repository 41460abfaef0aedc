import { z } from 'zod';
import { idSchema } from './common.js';
import { routeVersionSchema } from './route.js';

export const MAX_PACK_COUNT = 100;

const packRecordSchema = z.object({
  routeId: idSchema.toLowerCase(),
  /** The version that the device holds; null before the first download is complete. */
  routeVersion: routeVersionSchema.nullable(),
  bytes: z.int32().min(0),
  status: z.enum(['queued', 'downloading', 'ready', 'stale', 'failed']),
});

export const packListSchema = z.object({ items: z.array(packRecordSchema).max(MAX_PACK_COUNT) });
