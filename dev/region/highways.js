import { traceRoad } from './curves.js';
import { findValleyPath, linkJunctions } from './junctions.js';
import { HIGHWAYS } from './plan.js';
import { isNearLake } from './terrain.js';
import { findNearestPosition, interpolatePosition, movePosition } from './vectors.js';

const BEND_RAD_BY_CLASS = { primary: 0.4, secondary: 0.65 };
const STRAIGHTENING_FRACTION = 0.3;
const LAKE_CLEARANCE_M = 900;
const OVERLOOK_POINT_INDEX = 25;

/** Where a road from `other` meets `junction`: the junction itself, or the nearest gate of its town. */
export function getEntrance(junction, other) {
  if (!junction.town) return junction;
  return findNearestPosition(
    junction.town.arms.map((arm) => arm.gate),
    other,
  );
}

function straightenPath(path) {
  for (let index = 1; index < path.length - 1; index++) {
    const junction = path[index];
    const middle = interpolatePosition(path[index - 1], path[index + 1], 0.5);
    const isFixed =
      junction.name || junction.linked.length > 0 || isNearLake(middle, LAKE_CLEARANCE_M);
    if (!isFixed) {
      Object.assign(junction, interpolatePosition(junction, middle, STRAIGHTENING_FRACTION));
    }
  }
}

/** Carries the highway's class and number along the town street that ends at `entrance`. */
function extendIntoTown(junction, entrance, { highway, ref }) {
  const arm = junction.town?.arms.find(({ gate }) => gate === entrance);
  if (arm) arm.highwayTags ??= { highway, ref };
}

function buildSection(from, to, { highway, ref, name }, getRandom) {
  linkJunctions(from, to);
  const [start, end] = [getEntrance(from, to), getEntrance(to, from)];
  extendIntoTown(from, start, { highway, ref });
  extendIntoTown(to, end, { highway, ref });
  const maxspeed = Math.max(from.ruggedness, to.ruggedness) > 0.6 ? '35 mph' : '50 mph';
  return {
    positions: traceRoad(start, end, getRandom, BEND_RAD_BY_CLASS[highway]),
    tags: { highway, ref, name, maxspeed, surface: 'asphalt' },
  };
}

/** Routes each planned highway over `junctions`. Returns roads as `{ positions, tags }`. */
export function buildHighways({ getRandom }, junctions) {
  const roads = [];
  for (const plan of HIGHWAYS) {
    const stops = plan.via.map((stop) =>
      junctions.find(({ name }) => name === (stop.name ?? stop)),
    );
    const path = [stops[0]];
    for (const stop of stops.slice(1)) {
      path.push(...findValleyPath(path.at(-1), stop, path).slice(1));
    }
    straightenPath(path);
    path.slice(1).forEach((to, index) => {
      if (!to.linked.includes(path[index])) {
        roads.push(buildSection(path[index], to, plan, getRandom));
      }
    });
  }
  return roads;
}

/** Tags each pass, where one of `highways` starts at a named junction, and adds an overlook below it. */
export function writePasses({ writer }, highways) {
  for (const { positions } of highways.filter((road) => road.positions[0].name)) {
    const [pass] = positions;
    writer.addNode(pass, { mountain_pass: 'yes', name: pass.name });
    const overlook = movePosition(positions[OVERLOOK_POINT_INDEX], 0, 12);
    writer.addNode(overlook, { tourism: 'viewpoint', name: `${pass.name} Overlook` });
  }
}
