import { STATE_CODE } from './plan.js';
import { sampleNoise } from './terrain.js';
import { interpolatePosition, movePosition } from './vectors.js';

const BLOCK_SIZE_M = 150;
const GRID_DISTORTION_M = 55;
const ROUNDABOUT_RADIUS_M = 22;
const ROUNDABOUT_POINTS_PER_ARM = 4;
const MIN_TOWN_POPULATION = 4000;
// The empty name stands for the central street, which `ARMS` names.
const ROW_NAMES = [
  'Canal',
  'Depot',
  'Mill',
  'Water',
  'School',
  '',
  'Church',
  'Pleasant',
  'Summer',
  'Prospect',
  'Highland',
];
const COLUMN_NAMES = [
  'Walnut',
  'Cherry',
  'Pine',
  'Elm',
  'Maple',
  '',
  'Park',
  'Union',
  'Court',
  'Grove',
  'Lincoln',
];
// Counterclockwise from the east, which is the direction of travel on the roundabout.
const ARMS = [
  { name: 'Main Street', column: 1, row: 0 },
  { name: 'North Street', column: 0, row: 1 },
  { name: 'Main Street', column: -1, row: 0 },
  { name: 'Bridge Street', column: 0, row: -1 },
];
const STREET_TAGS = { highway: 'residential', surface: 'asphalt', maxspeed: '25 mph' };

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns `getCorner(column, row)`, which gives the same position object for the same corner. */
function createGrid(center, rotationRad) {
  const cornersByKey = new Map();
  return function getCorner(column, row) {
    const key = `${column},${row}`;
    if (!cornersByKey.has(key)) {
      const rowStart = movePosition(center, rotationRad + Math.PI / 2, row * BLOCK_SIZE_M);
      const { x, y } = movePosition(rowStart, rotationRad, column * BLOCK_SIZE_M);
      cornersByKey.set(key, {
        x: x + GRID_DISTORTION_M * sampleNoise(x / 500, y / 500),
        y: y + GRID_DISTORTION_M * sampleNoise(y / 500, x / 500),
      });
    }
    return cornersByKey.get(key);
  };
}

/** Lays out the street grid of `plan`. Country roads attach to the `gate` at the end of each arm. */
export function layOutTown(plan, getRandom) {
  const blockCount = Math.min(5, 2 + Math.round(plan.population / 2200));
  const rotationRad = (getRandom() - 0.5) * 0.9;
  const getCorner = createGrid(plan, rotationRad);
  const arms = ARMS.map(({ name, column, row }) => {
    const positions = listIntegers(1, blockCount + 1).map((step) =>
      getCorner(column * step, row * step),
    );
    return { name, positions, gate: positions.at(-1), highwayTags: null };
  });
  return { ...plan, blockCount, rotationRad, getCorner, arms };
}

function writeSideStreets({ writer, getRandom }, { blockCount, getCorner }) {
  for (const offset of listIntegers(-blockCount, blockCount).filter(Boolean)) {
    const maxReach = Math.sqrt((blockCount + 0.5) ** 2 - offset ** 2);
    const pickReach = () => Math.max(1, Math.floor(maxReach - getRandom() * 1.4));
    const nameIndex = offset + ROW_NAMES.indexOf('');
    const rowCorners = listIntegers(-pickReach(), pickReach()).map((column) =>
      getCorner(column, offset),
    );
    const columnCorners = listIntegers(-pickReach(), pickReach()).map((row) =>
      getCorner(offset, row),
    );
    writer.addWay(rowCorners, { ...STREET_TAGS, name: `${ROW_NAMES[nameIndex]} Street` });
    writer.addWay(columnCorners, { ...STREET_TAGS, name: `${COLUMN_NAMES[nameIndex]} Avenue` });
  }
}

/** Returns the position on the roundabout at which each arm starts. */
function writeRoundabout({ writer }, { getCorner, rotationRad }) {
  const pointCount = ARMS.length * ROUNDABOUT_POINTS_PER_ARM;
  const ring = listIntegers(0, pointCount - 1).map((index) =>
    movePosition(
      getCorner(0, 0),
      rotationRad + (2 * Math.PI * index) / pointCount,
      ROUNDABOUT_RADIUS_M,
    ),
  );
  writer.addWay([...ring, ring[0]], {
    highway: 'primary',
    junction: 'roundabout',
    maxspeed: '15 mph',
  });
  return ARMS.map((_, index) => ring[index * ROUNDABOUT_POINTS_PER_ARM]);
}

function writeArms(generator, town) {
  const starts = town.hasRoundabout
    ? writeRoundabout(generator, town)
    : ARMS.map(() => town.getCorner(0, 0));
  town.arms.forEach(({ name, positions, highwayTags }, index) => {
    const tags = {
      highway: 'tertiary',
      ...highwayTags,
      name,
      surface: 'asphalt',
      maxspeed: '30 mph',
    };
    generator.writer.addWay([starts[index], ...positions], tags);
  });
}

function writeBusinesses({ writer, getRandom, takeName }, town) {
  ['cafe', 'restaurant', 'fuel', 'cafe'].forEach((amenity, index) => {
    const { name: street, positions } = town.arms[index];
    const frontage = interpolatePosition(positions[0], positions[1], 0.5);
    writer.addNode(movePosition(frontage, town.rotationRad + ((index - 1) * Math.PI) / 2, 18), {
      amenity,
      name: takeName(amenity),
      'addr:housenumber': String(10 + Math.floor(getRandom() * 180)),
      'addr:street': street,
    });
  });
}

function writeGreen({ writer }, { name, getCorner }) {
  const [near, far] = [0.16, 0.9];
  const ring = [
    getCorner(near, near),
    getCorner(far, near),
    getCorner(far, far),
    getCorner(near, far),
  ];
  writer.addWay([...ring, ring[0]], { leisure: 'park', natural: 'wood', name: `${name} Green` });
}

export function writeTown(generator, town) {
  generator.writer.addNode(town.getCorner(0.4, 0), {
    place: town.population >= MIN_TOWN_POPULATION ? 'town' : 'village',
    name: town.name,
    population: String(town.population),
    'addr:state': STATE_CODE,
  });
  writeArms(generator, town);
  writeSideStreets(generator, town);
  writeBusinesses(generator, town);
  writeGreen(generator, town);
}
