import { pointQuerySchema } from '@cavalcade/core/schemas/common';
import { placeQuerySchema } from '@cavalcade/core/schemas/place';
import { Router } from 'express';
import { createLastPage } from '../../services/pagination.js';
import { nameLocations, searchPlaces } from '../../services/places.js';
import { createRateLimit } from '../handlers.js';

const PLACE_LIMIT = { name: 'places', maxCount: 1200, windowS: 60 };

export function createPlacesRouter(context) {
  const router = Router();
  const limitRate = createRateLimit(context, PLACE_LIMIT);

  router.get('/places', limitRate, async (request, response) => {
    const items = await searchPlaces(context, placeQuerySchema.parse(request.query));
    response.json(createLastPage(items));
  });

  router.get('/places/reverse', limitRate, async (request, response) => {
    const point = pointQuerySchema.parse(request.query);
    const [name] = await nameLocations(context, [point]);
    response.json({ name, ...point });
  });

  return router;
}
