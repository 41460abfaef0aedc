import { z } from 'zod';
import { idSchema } from './common.js';
import { participantIdSchema } from './drive.js';

/** Names the subject by their id in the attendee list, or by their id on the live map. */
export const approvalRequestSchema = z
  .object({
    driveId: idSchema,
    attendeeId: idSchema.optional(),
    participantId: participantIdSchema.optional(),
  })
  .refine((request) => Boolean(request.attendeeId) !== Boolean(request.participantId), {
    error: 'must have exactly one of attendeeId and participantId',
  });
