import { routeReferenceSchema, tripRequestSchema } from '@cavalcade/core/schemas/conditions';
import { Router } from 'express';
import { getFlags, getWeather } from '../../services/conditions.js';
import { getPopularTimes } from '../../services/popularTimes.js';
import { createRateLimit } from '../handlers.js';
import { requireActor } from '../middleware/authentication.js';

const CONDITIONS_LIMIT = { name: 'conditions', maxCount: 240, windowS: 60 };

/** These requests change nothing. They use POST because an unsaved draft does not fit in a URL. */
export function createConditionsRouter(context) {
  const router = Router();
  const guards = [requireActor, createRateLimit(context, CONDITIONS_LIMIT)];

  router.post('/conditions/weather', guards, async (request, response) => {
    response.json(await getWeather(context, request.actor, tripRequestSchema.parse(request.body)));
  });

  router.post('/conditions/flags', guards, async (request, response) => {
    response.json(await getFlags(context, request.actor, tripRequestSchema.parse(request.body)));
  });

  router.post('/conditions/popular-times', guards, async (request, response) => {
    const reference = routeReferenceSchema.parse(request.body);
    response.json(await getPopularTimes(context, request.actor, reference));
  });

  return router;
}
