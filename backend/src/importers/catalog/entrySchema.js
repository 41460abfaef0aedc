import { isValidPoint } from '@cavalcade/core/geometry/coordinates';
import { getPathLengthM } from '@cavalcade/core/geometry/distance';
import { createTextSchema } from '@cavalcade/core/schemas/common';
import { MAX_REGION_NAME_LENGTH } from '@cavalcade/core/schemas/road';
import { titleSchema } from '@cavalcade/core/schemas/route';
import { z } from 'zod';

const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_SOURCE_LENGTH = 300;
const MAX_PART_COUNT = 2000;
const MIN_PART_LENGTH_M = 5;

function isPosition(position) {
  const [lon, lat] = Array.isArray(position) ? position : [];
  return isValidPoint({ lat, lon });
}

function isLine(line) {
  return Array.isArray(line) && line.every(isPosition);
}

function toParts(lines) {
  return lines
    .map((line) => line.map(([lon, lat]) => ({ lat, lon })))
    .filter((points) => getPathLengthM(points) >= MIN_PART_LENGTH_M);
}

/** Schema of a list that is absent, an array, or one text with `separator` between its items. */
function createListSchema(separator, maxLength) {
  return z.preprocess(
    (value) => (typeof value === 'string' ? value.split(separator) : (value ?? [])),
    z.array(createTextSchema({ maxLength })),
  );
}

const linesSchema = z
  .array(z.custom(isLine, 'coordinates must be WGS 84 longitude and latitude, in that order'))
  .max(MAX_PART_COUNT)
  .transform(toParts)
  .refine((parts) => parts.length > 0, 'the drive has no LineString, MultiLineString or track');

/** An entry of `readCatalogFile`. In the output, `lines` are arrays of `{ lat, lon }`. */
export const entrySchema = z.object({
  name: titleSchema,
  description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }).nullish(),
  sources: createListSchema(';', MAX_SOURCE_LENGTH),
  regions: createListSchema(/[,;]/, MAX_REGION_NAME_LENGTH),
  lines: linesSchema,
});
