import { gunzipSync } from 'node:zlib';
import { tileAddressSchema } from '@cavalcade/core/schemas/tile';
import { Router } from 'express';
import { createLastPage } from '../../services/pagination.js';
import { listMappedRegions, readTile } from '../../services/tiles.js';

const TILE_CACHE_CONTROL = 'public, max-age=86400, stale-while-revalidate=604800';
// An empty tile fills as soon as its region is imported.
const EMPTY_TILE_CACHE_CONTROL = 'public, max-age=300';

function sendTile(request, response, tile) {
  response.type('application/vnd.mapbox-vector-tile').vary('Accept-Encoding');
  response.set('Cache-Control', TILE_CACHE_CONTROL);
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(tile);
  else response.send(gunzipSync(tile));
}

export function createTilesRouter(context) {
  const router = Router();

  router.get('/tiles/:z/:x/:y.pbf', async (request, response) => {
    const tile = await readTile(context, tileAddressSchema.parse(request.params));
    if (tile) sendTile(request, response, tile);
    else response.set('Cache-Control', EMPTY_TILE_CACHE_CONTROL).status(204).end();
  });

  router.get('/regions', async (_request, response) => {
    response.json(createLastPage(await listMappedRegions(context)));
  });

  return router;
}
