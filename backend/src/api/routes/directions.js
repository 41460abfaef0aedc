import {
  loopRequestSchema,
  rejoinRequestSchema,
  routeRejoinRequestSchema,
} from '@cavalcade/core/schemas/directions';
import { directionsRequestSchema } from '@cavalcade/core/schemas/route';
import { Router } from 'express';
import { planLoop, planRejoin, planRoute, planRouteRejoin } from '../../services/directions.js';
import { createDisconnectSignal, createRateLimit } from '../handlers.js';
import { requireActor, requireUser } from '../middleware/authentication.js';

const PLANNING_LIMIT = { name: 'planning', maxCount: 6000, windowS: 60 };
// Rejoining has its own limit, so that planning never uses up a driver's guidance.
const REJOIN_LIMIT = { name: 'rejoin', maxCount: 3000, windowS: 60 };

export function createDirectionsRouter(context) {
  const router = Router();
  const limitPlanning = createRateLimit(context, PLANNING_LIMIT);
  const limitRejoining = createRateLimit(context, REJOIN_LIMIT);

  router.post('/directions', requireUser, limitPlanning, async (request, response) => {
    const input = directionsRequestSchema.parse(request.body);
    response.json(await planRoute(context, input, { signal: createDisconnectSignal(response) }));
  });

  router.post('/directions/loop', requireUser, limitPlanning, async (request, response) => {
    const input = loopRequestSchema.parse(request.body);
    response.json(await planLoop(context, input, { signal: createDisconnectSignal(response) }));
  });

  router.post('/directions/rejoin', requireActor, limitRejoining, async (request, response) => {
    const signal = createDisconnectSignal(response);
    if (request.body?.routeId) {
      const input = routeRejoinRequestSchema.parse(request.body);
      response.json(await planRouteRejoin(context, request.actor, input, { signal }));
    } else {
      const input = rejoinRequestSchema.parse(request.body);
      response.json(await planRejoin(context, input, { signal }));
    }
  });

  return router;
}
