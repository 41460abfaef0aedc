import { getPoints, joinWays } from './chains.js';
import { buildPolygons, listAreaRelations } from './polygons.js';

const RIVER_WATERWAYS = ['river', 'canal', 'stream'];

// The graph, the tiles and road discovery all read the land cover of the same extract.
const landCoverByExtract = new WeakMap();

function isWood(tags) {
  return tags.natural === 'wood' || tags.landuse === 'forest';
}

function isWater(tags) {
  return tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir';
}

function collectPolygons(extract, isSelected) {
  const wayAreas = extract.ways
    .filter((way) => isSelected(way.tags) && way.refs[0] === way.refs.at(-1))
    .map((way) => ({ tags: way.tags, outerWays: [way] }));
  const areas = [...wayAreas, ...listAreaRelations(extract, isSelected)];
  return areas.flatMap((area) => buildPolygons(extract, area));
}

function collectRivers(extract) {
  return extract.ways
    .filter(({ tags }) => RIVER_WATERWAYS.includes(tags.waterway))
    .map((way) => ({ tags: way.tags, points: getPoints(extract, way.refs) }))
    .filter((river) => river.points.length >= 2);
}

/**
 * The natural features of `extract`: `woods` and `waters` (polygons), `rivers` (`{ tags, points }`)
 * and `coastlines` (arrays of points, with the land on their left).
 */
export function getLandCover(extract) {
  if (!landCoverByExtract.has(extract)) {
    const coastlineWays = extract.ways.filter(({ tags }) => tags.natural === 'coastline');
    landCoverByExtract.set(extract, {
      woods: collectPolygons(extract, isWood),
      waters: collectPolygons(extract, isWater),
      rivers: collectRivers(extract),
      coastlines: joinWays(extract, coastlineWays),
    });
  }
  return landCoverByExtract.get(extract);
}
