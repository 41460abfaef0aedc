import { routeSheetQuerySchema } from '@cavalcade/core/schemas/export';
import { GPX_MEDIA_TYPE } from '@cavalcade/core/schemas/import';
import { Router } from 'express';
import { createGpxFile, createRouteSheet } from '../../services/exports.js';
import { getRoute, loadRoute } from '../../services/routes.js';
import { getIdParameter } from '../handlers.js';
import { requireActor } from '../middleware/authentication.js';
import { createSharedDriveLookup } from '../middleware/sharedDrive.js';

export function createExportsRouter(context) {
  const router = Router();
  const lookUpSharedDrive = createSharedDriveLookup(context);

  function loadRequestedRoute(request) {
    const { actor, drive } = request;
    if (drive) return loadRoute(context, drive.routeId, drive.routeVersion);
    return getRoute(context, actor, getIdParameter(request));
  }

  async function sendGpxFile(request, response) {
    const route = await loadRequestedRoute(request);
    const { fileName, content } = await createGpxFile(context, route, request.drive);
    response.attachment(fileName).type(GPX_MEDIA_TYPE).send(content);
  }

  async function sendRouteSheet(request, response) {
    const { units } = routeSheetQuerySchema.parse(request.query);
    const route = await loadRequestedRoute(request);
    response.send(await createRouteSheet(context, { route, drive: request.drive, units }));
  }

  router.get('/routes/:id/gpx', requireActor, sendGpxFile);
  router.get('/routes/:id/sheet', requireActor, sendRouteSheet);
  router.get('/share/:shareToken/gpx', lookUpSharedDrive, sendGpxFile);
  router.get('/share/:shareToken/sheet', lookUpSharedDrive, sendRouteSheet);

  return router;
}
