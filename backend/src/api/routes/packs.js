import { PACK_MEDIA_TYPE } from '@cavalcade/core/pack/format';
import { packListSchema } from '@cavalcade/core/schemas/pack';
import { Router } from 'express';
import { listPackRecords, replacePackRecords } from '../../services/packRecords.js';
import { buildOfflinePack } from '../../services/packs.js';
import { createLastPage } from '../../services/pagination.js';
import { createRateLimit, createWriteHandler, getIdParameter } from '../handlers.js';
import { getBearerToken, requireActor, requireUser } from '../middleware/authentication.js';

const DOWNLOAD_LIMIT = { name: 'packs', maxCount: 60, windowS: 600 };

export function createPacksRouter(context) {
  const router = Router();
  const limitRate = createRateLimit(context, DOWNLOAD_LIMIT);

  router.get('/routes/:id/offline-pack', requireActor, limitRate, async (request, response) => {
    const bytes = await buildOfflinePack(context, request.actor, getIdParameter(request));
    response.set('Cache-Control', 'no-store').type(PACK_MEDIA_TYPE).send(bytes);
  });

  router.get('/offline-packs', requireUser, async (request, response) => {
    const items = await listPackRecords(context, request.actor, getBearerToken(request));
    response.json(createLastPage(items));
  });

  router.put(
    '/offline-packs',
    requireUser,
    createWriteHandler(context, (request) => {
      const { items } = packListSchema.parse(request.body);
      return replacePackRecords(context, request.actor, getBearerToken(request), items);
    }),
  );

  return router;
}
