import { readFile } from 'node:fs/promises';
import { basename, parse as parsePath } from 'node:path';
import { InputError } from '@cavalcade/core/errors';
import { groupItems } from '@cavalcade/core/groupItems';
import { decodeBuffer } from 'encoding-sniffer';
import { listGpxParts } from '../gpx/gpxParts.js';
import { parseGpx } from '../gpx/parseGpx.js';

function createFileError(filePath, reason) {
  return new InputError('invalidCatalog', `Cannot read ${basename(filePath)}: ${reason}`);
}

function listGeometryLines(geometry) {
  if (geometry?.type === 'LineString') return [geometry.coordinates];
  if (geometry?.type === 'MultiLineString') return geometry.coordinates;
  return Array.isArray(geometry?.geometries) ? geometry.geometries.flatMap(listGeometryLines) : [];
}

function readFeature(feature) {
  // Files converted from shapefiles have upper-case property names.
  const properties = Object.fromEntries(
    Object.entries(feature?.properties ?? {}).map(([key, value]) => [key.toLowerCase(), value]),
  );
  return {
    name: properties.name ?? properties.title,
    description: properties.description,
    sources: properties.source ?? properties.designations,
    regions: properties.regions ?? properties.region ?? properties.state,
    lines: listGeometryLines(feature?.geometry),
  };
}

function readGeoJsonEntries(text) {
  const document = JSON.parse(text);
  const features = document?.type === 'Feature' ? [document] : document?.features;
  if (!Array.isArray(features)) {
    throw new InputError('invalidCatalog', 'expected a GeoJSON Feature or FeatureCollection');
  }
  return features.map(readFeature);
}

/** Each track or route is a drive. The segments of a track share its name, so they stay together. */
function readGpxEntries(bytes, fileName) {
  const gpx = parseGpx(bytes);
  const parts = listGpxParts(gpx).filter((part) => !part.isWholeTrip);
  const partsByName = groupItems(parts, (part) => part.name || gpx.name || fileName);
  return [...partsByName].map(([name, namedParts]) => ({
    name,
    lines: namedParts.map(({ points }) => points.map(({ lat, lon }) => [lon, lat])),
  }));
}

/**
 * The unvalidated drives in the GeoJSON or GPX file at `filePath`, each
 * `{ name, description, sources, regions, lines }` with GeoJSON positions in `lines`.
 */
export async function readCatalogFile(filePath) {
  const bytes = await readFile(filePath);
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim();
  try {
    if (text.startsWith('<')) return readGpxEntries(bytes, parsePath(filePath).name);
    return readGeoJsonEntries(text);
  } catch (error) {
    const isUnreadable = error instanceof InputError || error.name === 'SyntaxError';
    throw isUnreadable ? createFileError(filePath, error.message) : error;
  }
}
