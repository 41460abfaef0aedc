import { HALF_WIDTH_M } from './plan.js';
import { getRuggedness, isNearLake, sampleNoise } from './terrain.js';
import { getSeparationM, interpolatePosition } from './vectors.js';

const SAMPLE_COUNT = 9000;
const VALLEY_SPACING_M = 1800;
const TOWN_SPACING_M = 1250;
const TOWN_OUTSKIRTS_M = 3500;
const HILL_SCALE_M = 4000;
const MAX_LINK_LENGTH_M = 6000;
const SHORE_MARGIN_M = 250;

function createJunction({ x, y }, fields) {
  return { x, y, ruggedness: getRuggedness({ x, y }), neighbors: [], linked: [], ...fields };
}

/** Gabriel graph rule: no third junction lies in the circle on the pair, so links never cross. */
function canLink(from, to, nearbyJunctions) {
  const middle = interpolatePosition(from, to, 0.5);
  const radiusM = getSeparationM(from, middle);
  const isBlocked = (other) => other !== to && getSeparationM(other, middle) < radiusM;
  const isInLake = (fraction) =>
    isNearLake(interpolatePosition(from, to, fraction), SHORE_MARGIN_M);
  return !nearbyJunctions.some(isBlocked) && ![0.25, 0.5, 0.75].some(isInLake);
}

/**
 * Scatters possible junctions around `towns` and `passes`. A junction's `neighbors` are those that
 * a road could reach, and `linked` those that a road does reach.
 */
export function scatterJunctions({ towns, passes }, getRandom) {
  const junctions = [
    ...towns.map((town) => createJunction(town, { name: town.name, town })),
    ...passes.map((pass) => createJunction(pass, { name: pass.name })),
  ];
  for (let count = 0; count < SAMPLE_COUNT; count++) {
    const junction = createJunction({
      x: (2 * getRandom() - 1) * HALF_WIDTH_M,
      y: (2 * getRandom() - 1) * HALF_WIDTH_M,
    });
    const isOutskirts = towns.some((town) => getSeparationM(town, junction) < TOWN_OUTSKIRTS_M);
    const spacingM = isOutskirts ? TOWN_SPACING_M : VALLEY_SPACING_M;
    const isTooClose = junctions.some((other) => getSeparationM(other, junction) < spacingM);
    if (!isTooClose && !isNearLake(junction, SHORE_MARGIN_M)) junctions.push(junction);
  }
  for (const junction of junctions) {
    const nearby = junctions.filter(
      (other) => other !== junction && getSeparationM(other, junction) < MAX_LINK_LENGTH_M,
    );
    junction.neighbors = nearby.filter((other) => canLink(junction, other, nearby));
  }
  return junctions;
}

export function linkJunctions(from, to) {
  from.linked.push(to);
  to.linked.push(from);
}

function getTerrainCost({ x, y, ruggedness }) {
  return Math.exp(1.1 * sampleNoise(x / HILL_SCALE_M, y / HILL_SCALE_M)) + 0.5 * ruggedness;
}

/** The junctions from `start` to `end` that keep to the valleys and off `avoided` (Dijkstra). */
export function findValleyPath(start, end, avoided) {
  const visits = new Map([[start, { cost: 0, path: [start] }]]);
  const frontier = [start];
  while (frontier[0] !== end) {
    const junction = frontier.shift();
    const { cost, path } = visits.get(junction);
    for (const neighbor of junction.neighbors.filter((other) => !avoided.includes(other))) {
      const nextCost = cost + getSeparationM(junction, neighbor) * getTerrainCost(neighbor);
      if (nextCost >= (visits.get(neighbor)?.cost ?? Infinity)) continue;
      visits.set(neighbor, { cost: nextCost, path: [...path, neighbor] });
      frontier.push(neighbor);
    }
    frontier.sort((left, right) => visits.get(left).cost - visits.get(right).cost);
  }
  return visits.get(end).path;
}
