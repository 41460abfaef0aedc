import { isHole, traceContours } from './contours.js';
import { traceRiver } from './curves.js';
import { HALF_WIDTH_M, LAKES, RIVERS } from './plan.js';
import { getLakeInsetM, getWoodDensity } from './terrain.js';
import { getSeparationM, interpolatePosition } from './vectors.js';

const WOODS_AREA = { center: { x: 0, y: 0 }, radiusM: HALF_WIDTH_M, cellSizeM: 220 };
const CELLS_PER_LAKE_WIDTH = 12;

function writeMultipolygon(writer, rings, tags) {
  const members = rings.map((ring) => ({
    type: 'way',
    ref: writer.addWay(ring, {}),
    role: isHole(ring) ? 'inner' : 'outer',
  }));
  writer.addRelation(members, { type: 'multipolygon', ...tags });
}

function writeLake(writer, lake) {
  const { name, spine, widthM } = lake;
  const center = interpolatePosition(spine[0], spine.at(-1), 0.5);
  const rings = traceContours((position) => getLakeInsetM(lake, position), {
    center,
    radiusM: getSeparationM(center, spine[0]) + 2 * widthM,
    cellSizeM: widthM / CELLS_PER_LAKE_WIDTH,
  });
  writeMultipolygon(writer, rings, { natural: 'water', name });
}

export function writeNature({ writer, random }) {
  writeMultipolygon(writer, traceContours(getWoodDensity, WOODS_AREA), { natural: 'wood' });
  for (const lake of LAKES) writeLake(writer, lake);
  for (const { name, course } of RIVERS) {
    course.slice(1).forEach((to, index) => {
      writer.addWay(traceRiver(course[index], to, random), { waterway: 'river', name });
    });
  }
}
