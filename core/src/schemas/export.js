import { z } from 'zod';

/** Query of a route sheet. Without `units` it uses those of the country where the route starts. */
export const routeSheetQuerySchema = z.object({
  units: z.enum(['metric', 'imperial']).optional(),
});
