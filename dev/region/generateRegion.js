import { createRandom } from '@cavalcade/core/random';
import { buildCountryRoads, buildLanes, writeHamlets } from './countryRoads.js';
import { createElementWriter } from './elementWriter.js';
import { buildHighways, writePasses } from './highways.js';
import { scatterJunctions } from './junctions.js';
import { writeMotorway } from './motorway.js';
import { createNameSource } from './names.js';
import { writeNature } from './nature.js';
import { HIGHWAYS, TOWNS } from './plan.js';
import { layOutTown, writeTown } from './towns.js';

export const REGION_NAME = 'Alder Valley';
const SEED = 7;

/**
 * The OSM elements of a fictional US region, 100 km across. Every call returns the same ones. The
 * noise scales and weights in this directory only set how the map looks.
 */
export function generateRegionElements() {
  const getRandom = createRandom(SEED);
  const writer = createElementWriter();
  const generator = { writer, getRandom, takeName: createNameSource(getRandom) };

  const towns = TOWNS.map((plan) => layOutTown(plan, getRandom));
  const passes = HIGHWAYS.flatMap(({ via }) => via.filter((stop) => stop.name));
  const junctions = scatterJunctions({ towns, passes }, getRandom);
  const highways = buildHighways(generator, junctions);
  const throughRoads = [...highways, ...buildCountryRoads(generator, junctions)];
  const roads = [...throughRoads, ...buildLanes(generator, throughRoads)];

  for (const { positions, tags } of roads) writer.addWay(positions, tags);
  for (const town of towns) writeTown(generator, town);
  writeMotorway(generator, highways);
  writePasses(generator, highways);
  writeHamlets(generator, junctions);
  writeNature(generator, roads);
  return writer.elements;
}
