import { getLandCover } from './landCover.js';
import { createRaster } from './raster.js';

const SHORE_RADIUS_CELLS = 2;
// Farm ponds, tanks and brooks add nothing to the view from a road.
const MIN_SCENIC_WATER_AREA_M2 = 20_000;

/** Constant-time lookups of a road's setting in `extract`: in woods, or within about 200 m of a shore. */
export function createSettingIndex(extract) {
  const { woods, waters, rivers, coastlines } = getLandCover(extract);
  const woodRaster = createRaster();
  for (const { rings } of woods) woodRaster.fillPolygon(rings);

  const shores = [
    ...waters
      .filter(({ areaM2 }) => areaM2 >= MIN_SCENIC_WATER_AREA_M2)
      .flatMap(({ rings }) => rings),
    ...rivers.filter(({ tags }) => tags.waterway === 'river').map(({ points }) => points),
    ...coastlines,
  ];
  const shoreRaster = createRaster();
  for (const points of shores) shoreRaster.strokeLine(points, SHORE_RADIUS_CELLS);

  return { isWooded: woodRaster.isMarked, isNearWater: shoreRaster.isMarked };
}
