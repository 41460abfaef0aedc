import { z } from 'zod';
import { createTextSchema, pointSchema } from './common.js';

export const MAX_DESCRIPTION_LENGTH = 500;

/** Body of `POST /directions/describe`. `origin` is the start unless `text` names one. */
export const descriptionRequestSchema = z.object({
  text: createTextSchema({ minLength: 1, maxLength: MAX_DESCRIPTION_LENGTH }),
  origin: pointSchema.nullish(),
});
