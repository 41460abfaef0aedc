import { Router } from 'express';
import { buildDriveCalendar } from '../../services/driveCalendar.js';
import { renderInvitationPage, renderInvitationPicture } from '../../services/invitation.js';
import { renderTemplate } from '../../templates/renderTemplate.js';
import { toHttpError } from '../../toHttpError.js';
import { createSharedDriveLookup } from '../middleware/sharedDrive.js';

const PICTURE_HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  // Web chat clients embed the picture from their own origin.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export function createInvitationRouter(context) {
  const router = Router();
  const lookUpSharedDrive = createSharedDriveLookup(context);

  router.get('/d/:shareToken', lookUpSharedDrive, async (request, response) => {
    response
      .set('Cache-Control', 'no-cache')
      .send(await renderInvitationPage(context, request.drive));
  });

  router.use('/d', (error, _request, response, _next) => {
    const { status, code } = toHttpError(error);
    if (status >= 500) context.logger.error({ error }, 'Invitation page failed');
    response.status(status).send(renderTemplate('invitationError.njk', { code }));
  });

  // The invitation's files are under /share, because a phone opens every /d path in the app.
  router.get('/share/:shareToken/cover.png', lookUpSharedDrive, async (request, response) => {
    const picture = await renderInvitationPicture(context, request.drive);
    response.set(PICTURE_HEADERS).type('png').send(picture);
  });

  router.get('/share/:shareToken/calendar', lookUpSharedDrive, async (request, response) => {
    const calendar = await buildDriveCalendar(context, request.drive);
    response.attachment('drive.ics').send(calendar);
  });

  return router;
}
