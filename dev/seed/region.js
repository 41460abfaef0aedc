import { createExtract, readExtract } from '@cavalcade/backend/importers/osm/extract';
import { importRegion } from '@cavalcade/backend/importers/osm/importRegion';
import { getRegionName } from '@cavalcade/backend/importers/osm/regionName';
import { listTowns } from '@cavalcade/backend/services/places';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { sumValues } from '@cavalcade/core/sums';
import { generateRegionElements, REGION_NAME } from '../region/generateRegion.js';

const CANDIDATE_TOWN_COUNT = 16;
const MIN_TOWN_SPACING_M = 7000;

export function getSeedRegionName(osmFile) {
  return osmFile ? getRegionName([osmFile]) : REGION_NAME;
}

/** The largest towns that lie well apart, by distance from the most central one. */
function selectTowns(allTowns) {
  const towns = [];
  for (const town of allTowns.slice(0, CANDIDATE_TOWN_COUNT)) {
    if (towns.every((other) => getDistanceM(town, other) > MIN_TOWN_SPACING_M)) towns.push(town);
  }
  const getTotalDistanceM = (town) => sumValues(towns, (other) => getDistanceM(town, other));
  const [centralTown] = towns.toSorted(
    (left, right) => getTotalDistanceM(left) - getTotalDistanceM(right),
  );
  return towns.sort(
    (left, right) => getDistanceM(centralTown, left) - getDistanceM(centralTown, right),
  );
}

/** Imports `osmFile`, or the fictional region without one, and picks its towns. */
export async function seedRegion(context, osmFile) {
  const extract = osmFile ? await readExtract([osmFile]) : createExtract(generateRegionElements());
  // Fictional roads would otherwise be drawn over the real ones.
  if (osmFile) {
    await context.database.queryRows('DELETE FROM regions WHERE name = $1', [REGION_NAME]);
  }
  const region = await importRegion(context, { name: getSeedRegionName(osmFile), extract });
  return { region, towns: selectTowns(await listTowns(context, region.name)) };
}
