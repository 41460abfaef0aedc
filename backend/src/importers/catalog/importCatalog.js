import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { expandBounds, getBoundsCenter, isPointInBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { groupItems } from '@cavalcade/core/groupItems';
import { sumValues } from '@cavalcade/core/sums';
import { analyzeRoads, selectCuratedRoads, upsertRoads } from '../../db/roadImports.js';
import { getNameKey } from '../../places/words.js';
import { runFileImport } from '../fileImport.js';
import { getCurveWeight, getSegmentRadiiM } from '../osm/curvature.js';
import { listRegionNames } from '../roads/regionNames.js';
import { createRoadRecord } from '../roads/roadRecord.js';
import { readCatalogFile } from './catalogFiles.js';
import { entrySchema } from './entrySchema.js';
import { orderParts } from './partOrder.js';

const SAME_AREA_MARGIN_M = 1000;
const MIN_REPORTED_SPUR_LENGTH_M = 1000;

function isInSameArea(road, otherRoad) {
  const containsCenter = (outer, inner) =>
    isPointInBounds(getBoundsCenter(inner.bounds), expandBounds(outer.bounds, SAME_AREA_MARGIN_M));
  return containsCenter(road, otherRoad) || containsCenter(otherRoad, road);
}

/** A catalog has no land cover, so its drives are ranked by weighted meters of curve alone. */
function getCurvatureScore(parts) {
  const weightedLengthsM = parts.flatMap((points) =>
    getSegmentRadiiM(points).map(
      (radiusM, index) => getCurveWeight(radiusM) * getDistanceM(points[index], points[index + 1]),
    ),
  );
  return Math.round(sumValues(weightedLengthsM));
}

function createDriveRecord({ name, description, sources, regions, lines }) {
  const parts = orderParts(lines);
  return createRoadRecord({
    name,
    description: description || null,
    source: sources.join(', ') || null,
    regions: listRegionNames(regions, parts[0][0]),
    parts,
    score: getCurvatureScore(parts),
  });
}

/** Yields `{ record, location }` for each valid drive in the file, and reports the others. */
async function* readDrives(filePath, report, printLine) {
  for (const [index, entry] of (await readCatalogFile(filePath)).entries()) {
    const location = `${basename(filePath)} drive ${index + 1}`;
    const { data, error } = entrySchema.safeParse(entry);
    if (error) {
      const [{ path, message }] = error.issues;
      report.skipRow(location, `${path[0]}: ${message}`, entry.name);
      continue;
    }
    const record = createDriveRecord(data);
    const givenLengthM = sumValues(data.lines, getPathLengthM);
    const spurLengthM = Math.round(givenLengthM - record.lengthM);
    if (spurLengthM >= MIN_REPORTED_SPUR_LENGTH_M) {
      printLine(`  ${record.name}: left out ${spurLengthM} m of spurs`);
    }
    yield { record, location };
  }
}

async function importFile(database, drives, report) {
  const storedRoads = await selectCuratedRoads(database);
  const storedRoadsByName = groupItems(storedRoads, (road) => getNameKey(road.name));
  const recordsByName = new Map();
  const usedIds = new Set();
  for await (const { record, location } of drives) {
    const nameKey = getNameKey(record.name);
    const isSameDrive = (road) => isInSameArea(road, record);
    const sameNameRecords = recordsByName.get(nameKey) ?? [];
    const id = storedRoadsByName.get(nameKey)?.find(isSameDrive)?.id ?? randomUUID();
    if (usedIds.has(id) || sameNameRecords.some(isSameDrive)) {
      report.skipRow(location, 'an earlier drive has the same name and area', record.name);
      continue;
    }
    usedIds.add(id);
    recordsByName.set(nameKey, [...sameNameRecords, { ...record, id }]);
    report.acceptRow();
  }
  await upsertRoads(database, [...recordsByName.values()].flat());
}

/**
 * Loads the curated drives in the GeoJSON or GPX files `filePaths`. A drive with the name and area
 * of a stored one replaces it and keeps its reviews.
 */
export async function importCatalog(context, { filePaths, printLine = () => {} }) {
  const summary = await runFileImport(context, { filePaths, printLine }, (filePath, report) =>
    importFile(context.database, readDrives(filePath, report, printLine), report),
  );
  await analyzeRoads(context.database);
  return summary;
}
