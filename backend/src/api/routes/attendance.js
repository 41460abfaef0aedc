import { attendanceUpdateSchema, attendeeUpdateSchema } from '@cavalcade/core/schemas/drive';
import { Router } from 'express';
import { leaveDrive, updateAttendance } from '../../services/attendance.js';
import { getAttendeeList, updateAttendee } from '../../services/attendees.js';
import { createWriteHandler, getIdParameter } from '../handlers.js';
import { requireActor, requireUser } from '../middleware/authentication.js';

export function createAttendanceRouter(context) {
  const router = Router();

  router.patch(
    '/drives/:id/attendance',
    requireActor,
    createWriteHandler(context, (request) => {
      const changes = attendanceUpdateSchema.parse(request.body);
      return updateAttendance(context, request.actor, getIdParameter(request), changes);
    }),
  );

  router.delete(
    '/drives/:id/attendance',
    requireActor,
    createWriteHandler(context, (request) =>
      leaveDrive(context, request.actor, getIdParameter(request)),
    ),
  );

  router.get('/drives/:id/attendees', requireActor, async (request, response) => {
    response.json(await getAttendeeList(context, request.actor, getIdParameter(request)));
  });

  router.patch(
    '/drives/:id/attendees/:attendeeId',
    requireUser,
    createWriteHandler(context, (request) => {
      const driveId = getIdParameter(request);
      const attendeeId = getIdParameter(request, 'attendeeId');
      const change = attendeeUpdateSchema.parse(request.body);
      return updateAttendee(context, request.actor, { driveId, attendeeId }, change);
    }),
  );

  return router;
}
