import { InputError } from '@cavalcade/core/errors';
import { decodeLine } from '@cavalcade/core/geometry/line';
import { listCorridorTiles } from '@cavalcade/core/map/tileGrid';
import { CORRIDOR_RADIUS_M, extractCorridorGraph } from '@cavalcade/core/pack/corridor';
import { writePack } from '@cavalcade/core/pack/format';
import { readMergedTile } from '../../tiles/regionTiles.js';

async function readCorridorTiles(regions, line) {
  const tiles = [];
  for (const address of listCorridorTiles(line.points, CORRIDOR_RADIUS_M)) {
    const bytes = await readMergedTile(regions, address);
    if (bytes) tiles.push({ address, bytes });
  }
  return tiles;
}

export default async function runPackTask(regionGraph, { route, regions }) {
  const line = decodeLine(route.geometry);
  const graph = regionGraph && extractCorridorGraph(regionGraph, line);
  if (!graph) {
    const message = `No imported road is within ${CORRIDOR_RADIUS_M} m of the route`;
    throw new InputError('packOutsideRoadData', message);
  }
  return writePack({ route, graph, tiles: await readCorridorTiles(regions, line) });
}
