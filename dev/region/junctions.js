import { HALF_WIDTH_M } from './plan.js';
import { getRuggedness, isNearLake } from './terrain.js';
import { getSeparationM, interpolatePosition } from './vectors.js';

const SAMPLE_COUNT = 7000;
const VALLEY_SPACING_M = 1900;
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
  const isWet = (fraction) => isNearLake(interpolatePosition(from, to, fraction), SHORE_MARGIN_M);
  return !nearbyJunctions.some(isBlocked) && ![0.25, 0.5, 0.75].some(isWet);
}

/**
 * Scatters possible junctions around `towns` and `passes`. A junction's `neighbors` are those that
 * a road could reach, and `linked` those that a road does reach.
 */
export function scatterJunctions({ towns, passes }, random) {
  const junctions = [
    ...towns.map((town) => createJunction(town, { name: town.name, town })),
    ...passes.map((pass) => createJunction(pass, { name: pass.name })),
  ];
  for (let count = 0; count < SAMPLE_COUNT; count++) {
    const junction = createJunction({
      x: (2 * random() - 1) * HALF_WIDTH_M,
      y: (2 * random() - 1) * HALF_WIDTH_M,
    });
    const spacingM = VALLEY_SPACING_M * (1 + 0.4 * junction.ruggedness);
    const isCrowded = junctions.some((other) => getSeparationM(other, junction) < spacingM);
    if (!isCrowded && !isNearLake(junction, SHORE_MARGIN_M)) junctions.push(junction);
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

/** The junctions from `start` to `end` that keep to the valleys (Dijkstra's algorithm). */
export function findValleyPath(start, end) {
  const visits = new Map([[start, { cost: 0, path: [start] }]]);
  const frontier = [start];
  while (frontier[0] !== end) {
    const junction = frontier.shift();
    const { cost, path } = visits.get(junction);
    for (const neighbor of junction.neighbors) {
      const nextCost = cost + getSeparationM(junction, neighbor) * (1 + 2 * neighbor.ruggedness);
      if (nextCost >= (visits.get(neighbor)?.cost ?? Infinity)) continue;
      visits.set(neighbor, { cost: nextCost, path: [...path, neighbor] });
      frontier.push(neighbor);
    }
    frontier.sort((left, right) => visits.get(left).cost - visits.get(right).cost);
  }
  return visits.get(end).path;
}
