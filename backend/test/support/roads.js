import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { upsertRoads } from '../../src/db/roadImports.js';
import { importCatalog } from '../../src/importers/catalog/importCatalog.js';
import { createRoadRecord } from '../../src/importers/roads/roadRecord.js';
import { parseLine } from './mapExtract.js';

/** A GeoJSON feature along `lines`, each in the form that `parseLine` reads. */
export function createFeature(properties, lines = ['0,0 0,4000']) {
  const coordinates = lines.map((line) => parseLine(line).map(({ lat, lon }) => [lon, lat]));
  return { type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } };
}

export function formatFeatures(features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** Runs the catalog importer on files with `contentsByFileName`. */
export async function importCatalogFiles(context, contentsByFileName) {
  const filePaths = [];
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    filePaths.push(join(context.config.dataDirectory, fileName));
    await writeFile(filePaths.at(-1), contents);
  }
  return importCatalog(context, { filePaths });
}

export function importFeatures(context, features) {
  return importCatalogFiles(context, { 'drives.geojson': formatFeatures(features) });
}

/** Stores a curated drive along `lines` and returns its id. */
export async function insertCuratedRoad({ database }, { lines = ['0,0 0,4000'], ...fields } = {}) {
  const record = createRoadRecord({
    id: randomUUID(),
    name: 'Valley Byway',
    regions: ['Vermont'],
    score: 0,
    parts: lines.map(parseLine),
    ...fields,
  });
  await upsertRoads(database, [record]);
  return record.id;
}
