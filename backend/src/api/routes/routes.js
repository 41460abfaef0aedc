import {
  routeInputSchema,
  routeListQuerySchema,
  routeUpdateSchema,
  routeVersionQuerySchema,
} from '@cavalcade/core/schemas/route';
import { Router } from 'express';
import {
  createRoute,
  deleteRoute,
  getRoute,
  listRoutes,
  updateRoute,
} from '../../services/routes.js';
import { createWriteHandler, getIdParameter } from '../handlers.js';
import { requireActor, requireUser } from '../middleware/authentication.js';

export function createRoutesRouter(context) {
  const router = Router();

  router.get('/routes', requireUser, async (request, response) => {
    const query = routeListQuerySchema.parse(request.query);
    response.json(await listRoutes(context, request.actor, query));
  });

  router.get('/routes/:id', requireActor, async (request, response) => {
    const { version } = routeVersionQuerySchema.parse(request.query);
    response.json(await getRoute(context, request.actor, getIdParameter(request), version));
  });

  router.post(
    '/routes',
    requireUser,
    createWriteHandler(
      context,
      (request) => createRoute(context, request.actor, routeInputSchema.parse(request.body)),
      { status: 201 },
    ),
  );

  router.put(
    '/routes/:id',
    requireUser,
    createWriteHandler(context, (request) => {
      const input = routeUpdateSchema.parse(request.body);
      return updateRoute(context, request.actor, getIdParameter(request), input);
    }),
  );

  router.delete(
    '/routes/:id',
    requireUser,
    createWriteHandler(context, (request) =>
      deleteRoute(context, request.actor, getIdParameter(request)),
    ),
  );

  return router;
}
