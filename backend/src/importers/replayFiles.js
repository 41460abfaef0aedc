import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { InputError } from '@cavalcade/core/errors';
import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { createDraftFromLine } from '@cavalcade/core/route/lineDraft';
import { geometrySchema, pointSchema } from '@cavalcade/core/schemas/common';
import { routeInputSchema } from '@cavalcade/core/schemas/route';
import { StartupError } from '../errors.js';
import { parseGpx } from './gpx/parseGpx.js';

const routeFileSchema = routeInputSchema.omit({ id: true, title: true, source: true }).extend({
  geometry: geometrySchema,
  coverageGaps: z.array(z.object({ startM: z.number(), endM: z.number() })).nullish(),
});

const locationSchema = pointSchema.extend({
  timestampMs: z.number(),
  speedMps: z.number().nullish(),
  headingDeg: z.number().nullish(),
  accuracyM: z.number().nullish(),
});

function parseJson(bytes, schema) {
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const result = schema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new InputError('invalidRequest', `${path.join('.') || 'content'}: ${message}`);
}

function parseRoute(bytes) {
  const input = parseJson(bytes, routeFileSchema);
  const draft = input.legs ? assembleDraft(input) : createDraftFromLine(input);
  return { ...draft, coverageGaps: input.coverageGaps };
}

function parseLocations(bytes) {
  const isJson = /^\s*[[{]/.test(new TextDecoder().decode(bytes));
  if (isJson) return parseJson(bytes, z.array(locationSchema).min(1));
  const points = parseGpx(bytes).tracks.flatMap((track) => track.segments.flat());
  const locations = points.filter((point) => point.timestampMs !== undefined);
  if (locations.length === 0) throw new InputError('invalidRequest', 'no track point has a <time>');
  return locations;
}

async function parseFile(filePath, parseBytes) {
  const bytes = await readFile(filePath);
  try {
    return parseBytes(bytes);
  } catch (error) {
    if (!(error instanceof InputError || error instanceof SyntaxError)) throw error;
    throw new StartupError(`${filePath}: ${error.message.replace(/\s+/g, ' ')}`);
  }
}

/** Reads the route, draft or import reply at `filePath`. Stops and geometry are enough. */
export function readRouteFile(filePath) {
  return parseFile(filePath, parseRoute);
}

/** Reads the timed GPX track or the JSON array of locations at `filePath`, in timestamp order. */
export async function readLocationsFile(filePath) {
  const locations = await parseFile(filePath, parseLocations);
  return locations.toSorted((left, right) => left.timestampMs - right.timestampMs);
}
