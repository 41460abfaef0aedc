import { z } from 'zod';
import { createQueryNumberSchema, createTextSchema, idSchema } from './common.js';

export const GPX_MEDIA_TYPE = 'application/gpx+xml';
export const MAX_GPX_BYTES = 10 * 1024 * 1024;
export const MAX_LINK_TEXT_LENGTH = 20_000;
const MAX_FILE_NAME_LENGTH = 500;

/** Query of `POST /import/gpx`. `part` is an index into the `parts` of an earlier reply. */
export const gpxImportQuerySchema = z.object({
  part: createQueryNumberSchema(z.int().min(0)).optional(),
  fileName: createTextSchema({ maxLength: MAX_FILE_NAME_LENGTH }).default(''),
});

/** Body of `POST /import/link`. `url` is the pasted text, which can surround the link. */
export const linkImportSchema = z.object({
  url: createTextSchema({ maxLength: MAX_LINK_TEXT_LENGTH }),
});

export const recordingImportSchema = z.object({ recordingId: idSchema });
