import { reportInputSchema } from '@cavalcade/core/schemas/live';
import { Router } from 'express';
import { createSoloReport, listSoloReports } from '../../services/reports.js';
import { createWriteHandler, getIdParameter } from '../handlers.js';
import { requireActor } from '../middleware/authentication.js';

export function createReportsRouter(context) {
  const router = Router();

  router.get('/routes/:id/reports', requireActor, async (request, response) => {
    response.json(await listSoloReports(context, request.actor, getIdParameter(request)));
  });

  router.post(
    '/routes/:id/reports',
    requireActor,
    createWriteHandler(
      context,
      (request) => {
        const input = reportInputSchema.parse(request.body);
        return createSoloReport(context, request.actor, getIdParameter(request), input);
      },
      { status: 201 },
    ),
  );

  return router;
}
