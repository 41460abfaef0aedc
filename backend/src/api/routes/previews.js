import { Router } from 'express';
import { consumePreview } from '../../services/entitlements.js';
import { createWriteHandler } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

export function createPreviewsRouter(context) {
  const router = Router();

  router.post(
    '/previews',
    requireUser,
    createWriteHandler(context, (request) => consumePreview(context, request.actor.userId)),
  );

  return router;
}
