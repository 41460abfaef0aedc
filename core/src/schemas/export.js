import { z } from 'zod';
import { unitsSchema } from './account.js';

/** Query of a route sheet. Without `units` it uses those of the country where the route starts. */
export const routeSheetQuerySchema = z.object({
  units: unitsSchema.optional(),
});
