import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { projectPoint } from '@cavalcade/core/map/mercator';
import { listTilesInBox, TILE_EXTENT } from '@cavalcade/core/map/tileGrid';
import { isPointInRing } from '../../src/importers/areas/polygons.js';
import { readTile } from '../../src/services/tiles.js';

const SURFACE_ZOOM = 12;
const SURFACES_TOP_FIRST = ['water', 'woods', 'land', 'sea'];

export function getTileAddress(point, z) {
  return listTilesInBox(projectPoint(point), projectPoint(point), z)[0];
}

/** The name of the area layer that a map shows at `point`. */
export async function readSurface(context, point) {
  const bytes = await readTile(context, getTileAddress(point, SURFACE_ZOOM));
  const layers = bytes ? decodeTile(bytes) : {};
  const { x, y } = projectPoint(point);
  const toTileUnits = (coordinate) => ((coordinate * 2 ** SURFACE_ZOOM) % 1) * TILE_EXTENT;
  const target = { lon: toTileUnits(x), lat: toTileUnits(y) };
  const isInRing = (ring) =>
    isPointInRing(
      target,
      ring.map((vertex) => ({ lon: vertex.x, lat: vertex.y })),
    );
  const isInFeature = ({ parts }) => parts.filter(isInRing).length % 2 === 1;
  return SURFACES_TOP_FIRST.find((name) => layers[name]?.some(isInFeature)) ?? 'land';
}
