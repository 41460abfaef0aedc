import {
  gpxImportQuerySchema,
  linkImportSchema,
  MAX_GPX_BYTES,
  recordingImportSchema,
} from '@cavalcade/core/schemas/import';
import express, { Router } from 'express';
import { importGpx, importLink, importRecording } from '../../services/imports.js';
import { createDisconnectSignal, createRateLimit } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

const IMPORT_LIMIT = { name: 'import', maxCount: 600, windowS: 3600 };

// Clients label GPX with many media types, so the content decides.
const parseFileBody = express.raw({ type: () => true, limit: MAX_GPX_BYTES });

export function createImportsRouter(context) {
  const router = Router();
  const guards = [requireUser, createRateLimit(context, IMPORT_LIMIT)];

  router.post('/import/gpx', guards, parseFileBody, async (request, response) => {
    const query = gpxImportQuerySchema.parse(request.query);
    const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const signal = createDisconnectSignal(response);
    response.json(await importGpx(context, { bytes, ...query }, { signal }));
  });

  router.post('/import/link', guards, async (request, response) => {
    const { url } = linkImportSchema.parse(request.body);
    response.json(await importLink(context, url, { signal: createDisconnectSignal(response) }));
  });

  router.post('/import/recording', guards, async (request, response) => {
    const { recordingId } = recordingImportSchema.parse(request.body);
    const signal = createDisconnectSignal(response);
    response.json(await importRecording(context, request.actor, recordingId, { signal }));
  });

  return router;
}
