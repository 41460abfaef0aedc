import { pageQuerySchema } from '@cavalcade/core/schemas/common';
import { recordingInputSchema, recordingUpdateSchema } from '@cavalcade/core/schemas/recording';
import { Router } from 'express';
import {
  createRecording,
  deleteRecording,
  getRecording,
  listRecordings,
  renameRecording,
} from '../../services/recordings.js';
import { createWriteHandler, getIdParameter } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

export function createRecordingsRouter(context) {
  const router = Router();

  router.get('/recordings', requireUser, async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listRecordings(context, request.actor, query));
  });

  router.get('/recordings/:id', requireUser, async (request, response) => {
    response.json(await getRecording(context, request.actor, getIdParameter(request)));
  });

  router.post(
    '/recordings',
    requireUser,
    createWriteHandler(
      context,
      (request) => {
        const input = recordingInputSchema.parse(request.body);
        return createRecording(context, request.actor, input);
      },
      { status: 201 },
    ),
  );

  router.patch(
    '/recordings/:id',
    requireUser,
    createWriteHandler(context, (request) => {
      const { title } = recordingUpdateSchema.parse(request.body);
      return renameRecording(context, request.actor, getIdParameter(request), title);
    }),
  );

  router.delete(
    '/recordings/:id',
    requireUser,
    createWriteHandler(context, (request) =>
      deleteRecording(context, request.actor, getIdParameter(request)),
    ),
  );

  return router;
}
