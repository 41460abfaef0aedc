import { InputError } from '@cavalcade/core/errors';
import { decodeLine } from '@cavalcade/core/geometry/line';
import { listCorridorTiles } from '@cavalcade/core/map/tileGrid';
import { CORRIDOR_RADIUS_M, extractCorridorGraph } from '@cavalcade/core/pack/corridor';
import { writePack } from '@cavalcade/core/pack/format';
import { readMergedTiles } from '../../tiles/regionTiles.js';

export default async function runPackTask(regionGraph, { route, regions }) {
  const line = decodeLine(route.geometry);
  const graph = regionGraph && extractCorridorGraph(regionGraph, line);
  if (!graph) {
    const message = `No imported road is within ${CORRIDOR_RADIUS_M} m of the route`;
    throw new InputError('packOutsideRoadData', message);
  }
  const tiles = await readMergedTiles(regions, listCorridorTiles(line.points, CORRIDOR_RADIUS_M));
  return writePack({ route, graph, tiles });
}
