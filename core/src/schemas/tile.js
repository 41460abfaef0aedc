import { z } from 'zod';
import { MAX_TILE_ZOOM } from '../map/tileGrid.js';
import { createQueryNumberSchema } from './common.js';

const tileIndexSchema = createQueryNumberSchema(z.int().min(0));

/** Path parameters of `GET /tiles/:z/:x/:y.pbf`. */
export const tileAddressSchema = z
  .object({
    z: createQueryNumberSchema(z.int().min(0).max(MAX_TILE_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((address) => Math.max(address.x, address.y) < 2 ** address.z, {
    error: 'x and y must be less than 2 to the power of z',
  });
