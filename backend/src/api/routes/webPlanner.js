import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { HttpError } from '../../errors.js';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../../frontend/dist', import.meta.url));

export function createWebPlannerRouter() {
  const router = Router();

  router.get('/', (_request, response) => response.redirect('/app/'));

  // Exported scripts and assets have a content hash in their names.
  for (const directoryName of ['_expo', 'assets']) {
    const options = { immutable: true, maxAge: '1y' };
    router.use(
      `/app/${directoryName}`,
      express.static(`${BUILD_DIRECTORY}/${directoryName}`, options),
    );
  }
  router.use('/app', express.static(BUILD_DIRECTORY));

  router.get('/app{/*screenPath}', (_request, response) => {
    if (!existsSync(BUILD_DIRECTORY)) {
      throw new HttpError(503, 'unavailable', 'The web planner is not built: run npm run build');
    }
    response.sendFile('index.html', { root: BUILD_DIRECTORY });
  });

  return router;
}
