import { eventListQuerySchema } from '@cavalcade/core/schemas/event';
import { Router } from 'express';
import { getEvent, listEvents } from '../../services/events.js';
import { getIdParameter } from '../handlers.js';

export function createEventsRouter(context) {
  const router = Router();

  router.get('/events', async (request, response) => {
    const query = eventListQuerySchema.parse(request.query);
    response.json(await listEvents(context, request.actor, query));
  });

  router.get('/events/:id', async (request, response) => {
    response.json(await getEvent(context, getIdParameter(request)));
  });

  return router;
}
