import { guestRequestSchema, joinRequestSchema } from '@cavalcade/core/schemas/drive';
import { Router } from 'express';
import { joinDrive } from '../../services/attendance.js';
import { getSharedDrive } from '../../services/drives.js';
import { createGuestSession } from '../../services/guests.js';
import { requireSharedDrive } from '../../services/shareLinks.js';
import { createWriteHandler } from '../handlers.js';
import { requireActor } from '../middleware/authentication.js';
import { createSharedDriveLookup } from '../middleware/sharedDrive.js';

export function createShareRouter(context) {
  const router = Router();
  const lookUpSharedDrive = createSharedDriveLookup(context);

  router.get('/share/:shareToken', lookUpSharedDrive, async (request, response) => {
    response.json(await getSharedDrive(context, request.actor, request.drive));
  });

  router.post(
    '/share/:shareToken/join',
    requireActor,
    lookUpSharedDrive,
    createWriteHandler(context, (request) => {
      const input = joinRequestSchema.parse(request.body ?? {});
      return joinDrive(context, request.actor, request.drive.id, input);
    }),
  );

  router.post('/auth/guest', async (request, response) => {
    const { shareToken } = guestRequestSchema.parse(request.body);
    const drive = await requireSharedDrive(context, shareToken, request.ip);
    response.json(await createGuestSession(context, request.actor, drive));
  });

  return router;
}
