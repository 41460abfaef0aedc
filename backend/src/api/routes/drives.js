import {
  driveInputSchema,
  driveListQuerySchema,
  driveUpdateSchema,
} from '@cavalcade/core/schemas/drive';
import { Router } from 'express';
import { finishDrive, startDrive } from '../../services/driveLifecycle.js';
import { createDrive, getDrive, listDrives, updateDrive } from '../../services/drives.js';
import { createWriteHandler, getIdParameter } from '../handlers.js';
import { requireActor, requireUser } from '../middleware/authentication.js';

export function createDrivesRouter(context) {
  const router = Router();

  router.get('/drives', requireActor, async (request, response) => {
    const query = driveListQuerySchema.parse(request.query);
    response.json(await listDrives(context, request.actor, query));
  });

  router.get('/drives/:id', requireActor, async (request, response) => {
    response.json(await getDrive(context, request.actor, getIdParameter(request)));
  });

  router.post(
    '/drives',
    requireUser,
    createWriteHandler(
      context,
      (request) => createDrive(context, request.actor, driveInputSchema.parse(request.body)),
      { status: 201 },
    ),
  );

  router.patch(
    '/drives/:id',
    requireUser,
    createWriteHandler(context, (request) => {
      const changes = driveUpdateSchema.parse(request.body);
      return updateDrive(context, request.actor, getIdParameter(request), changes);
    }),
  );

  router.post(
    '/drives/:id/start',
    requireActor,
    createWriteHandler(context, (request) =>
      startDrive(context, request.actor, getIdParameter(request)),
    ),
  );

  router.post(
    '/drives/:id/end',
    requireUser,
    createWriteHandler(context, (request) =>
      finishDrive(context, request.actor, getIdParameter(request), 'ended'),
    ),
  );

  router.post(
    '/drives/:id/cancel',
    requireUser,
    createWriteHandler(context, (request) =>
      finishDrive(context, request.actor, getIdParameter(request), 'cancelled'),
    ),
  );

  return router;
}
