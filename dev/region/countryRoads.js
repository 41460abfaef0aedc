import { traceRoad } from './curves.js';
import { getEntrance } from './highways.js';
import { linkJunctions } from './junctions.js';
import { getRuggedness, isNearLake } from './terrain.js';
import { getAngleDifferenceRad, getAngleRad, movePosition } from './vectors.js';

const MAX_RUGGEDNESS = 0.75;
const MIN_JUNCTION_ANGLE_RAD = 0.75;
const MAX_DEFLECTION_RAD = 0.9;
const GROWTH_ROUND_COUNT = 5;
const MIN_TERTIARY_LINK_COUNT = 5;
const BRANCH_PROBABILITY = 0.4;
const END_AT_JUNCTION_PROBABILITY = 0.65;
const GRAVEL_PROBABILITY = 0.2;
const LANE_PROBABILITY = 0.45;
const HAMLET_PROBABILITY = 0.12;

/** Whether a road from `junction` to `other` would diverge enough from its existing roads. */
function hasClearanceToward(junction, other) {
  const angleRad = getAngleRad(junction, other);
  return junction.linked.every(
    (linked) =>
      getAngleDifferenceRad(getAngleRad(junction, linked), angleRad) > MIN_JUNCTION_ANGLE_RAD,
  );
}

function listOpenNeighbors(junction) {
  return junction.neighbors.filter(
    (other) =>
      other.ruggedness < MAX_RUGGEDNESS &&
      hasClearanceToward(junction, other) &&
      hasClearanceToward(other, junction),
  );
}

function findStraightestNeighbor(previous, junction) {
  const getDeflectionRad = (other) =>
    getAngleDifferenceRad(getAngleRad(previous, junction), getAngleRad(junction, other));
  return listOpenNeighbors(junction)
    .filter((other) => getDeflectionRad(other) < MAX_DEFLECTION_RAD)
    .sort((left, right) => getDeflectionRad(left) - getDeflectionRad(right))[0];
}

/** Links junctions onward from `start`, usually until the road meets another. */
function growPath(start, getRandom) {
  const path = [start];
  const choices = listOpenNeighbors(start);
  let next = choices[Math.floor(getRandom() * choices.length)];
  while (next) {
    const previous = path.at(-1);
    const isEnd =
      next.town || (next.linked.length > 0 && getRandom() < END_AT_JUNCTION_PROBABILITY);
    linkJunctions(previous, next);
    path.push(next);
    next = isEnd ? null : findStraightestNeighbor(previous, next);
  }
  return path;
}

function chooseRoadTags(linkCount, getRandom) {
  if (linkCount >= MIN_TERTIARY_LINK_COUNT) {
    return { highway: 'tertiary', surface: 'asphalt', maxspeed: '40 mph' };
  }
  if (getRandom() < GRAVEL_PROBABILITY) return { highway: 'unclassified', surface: 'gravel' };
  return { highway: 'unclassified', surface: 'asphalt', maxspeed: '35 mph' };
}

function buildRoad({ getRandom, takeName }, start) {
  const path = growPath(start, getRandom);
  if (path.length < 2) return [];
  const tags = { ...chooseRoadTags(path.length - 1, getRandom), name: takeName('road') };
  return path.slice(1).map((to, index) => ({
    positions: traceRoad(getEntrance(path[index], to), getEntrance(to, path[index]), getRandom),
    tags,
  }));
}

/** Grows roads outward from junctions that already have one, so that the network is connected. */
export function buildCountryRoads(generator, junctions) {
  const roads = [];
  for (let round = 0; round < GROWTH_ROUND_COUNT; round++) {
    for (const junction of junctions.filter(({ ruggedness }) => ruggedness < MAX_RUGGEDNESS)) {
      const linkCount = junction.linked.length;
      const isBranching =
        junction.town ||
        linkCount === 1 ||
        (linkCount === 2 && generator.getRandom() < BRANCH_PROBABILITY);
      if (isBranching) roads.push(...buildRoad(generator, junction));
    }
  }
  return roads;
}

function buildLane({ getRandom, takeName }, positions, fraction) {
  const index = Math.floor(positions.length * (fraction + getRandom() * 0.2));
  const start = positions[index];
  const angleRad =
    getAngleRad(positions[index - 1], start) +
    (getRandom() < 0.5 ? 1 : -1) * (1.2 + getRandom() * 0.7);
  return {
    positions: traceRoad(
      start,
      movePosition(start, angleRad, 250 + getRandom() * 550),
      getRandom,
      0.9,
    ),
    tags: {
      highway: 'residential',
      name: takeName('lane'),
      surface: getRandom() < 0.5 ? 'gravel' : 'asphalt',
    },
  };
}

/** Dead-end farm lanes off `roads`. */
export function buildLanes(generator, roads) {
  return roads
    .flatMap(({ positions }) =>
      [0.25, 0.55]
        .filter(() => generator.getRandom() < LANE_PROBABILITY)
        .map((fraction) => buildLane(generator, positions, fraction)),
    )
    .filter(
      ({ positions }) =>
        getRuggedness(positions[0]) < MAX_RUGGEDNESS && !isNearLake(positions.at(-1), 80),
    );
}

export function writeHamlets({ writer, getRandom, takeName }, junctions) {
  for (const junction of junctions.filter(({ name, linked }) => !name && linked.length >= 4)) {
    if (getRandom() < HAMLET_PROBABILITY) {
      writer.addNode(junction, { place: 'hamlet', name: takeName('hamlet') });
    }
  }
}
