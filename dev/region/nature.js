import { isHole, traceContours } from './contours.js';
import { traceRiver } from './curves.js';
import { HALF_WIDTH_M, LAKES, RIVERS, TOWNS } from './plan.js';
import { getLakeInsetM, getWoodDensity, isNearLake } from './terrain.js';
import { getSeparationM, interpolatePosition, movePosition } from './vectors.js';

const WOODS_AREA = { center: { x: 0, y: 0 }, radiusM: HALF_WIDTH_M, cellSizeM: 220 };
const CELLS_PER_LAKE_WIDTH = 10;
const POND_SAMPLE_COUNT = 300;
const TOWN_CLEARANCE_M = 2000;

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

function writePonds({ writer, getRandom, takeName }, roads) {
  const roadPositions = roads.flatMap(({ positions }) =>
    positions.filter((_, index) => index % 4 === 0),
  );
  const pickCoordinate = () => (2 * getRandom() - 1) * HALF_WIDTH_M;
  for (let count = 0; count < POND_SAMPLE_COUNT; count++) {
    const center = { x: pickCoordinate(), y: pickCoordinate() };
    const widthM = 90 + getRandom() * 160;
    const isClearOf = (positions, distanceM) =>
      positions.every((position) => getSeparationM(position, center) > distanceM);
    if (
      !isClearOf(roadPositions, 3.5 * widthM) ||
      !isClearOf(TOWNS, TOWN_CLEARANCE_M) ||
      isNearLake(center, 4 * widthM)
    ) {
      continue;
    }
    const spine = [center, movePosition(center, getRandom() * 2 * Math.PI, 2 * widthM)];
    writeLake(writer, { name: takeName('pond'), spine, widthM });
  }
}

export function writeNature(generator, roads) {
  const { writer, getRandom } = generator;
  writePonds(generator, roads);
  writeMultipolygon(writer, traceContours(getWoodDensity, WOODS_AREA), { natural: 'wood' });
  for (const lake of LAKES) writeLake(writer, lake);
  for (const { name, course } of RIVERS) {
    course.slice(1).forEach((to, index) => {
      writer.addWay(traceRiver(course[index], to, getRandom), { waterway: 'river', name });
    });
  }
}
