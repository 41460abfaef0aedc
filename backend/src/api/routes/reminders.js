import { reminderInputSchema } from '@cavalcade/core/schemas/reminder';
import { Router } from 'express';
import {
  listReminders,
  removeDriveReminder,
  removeEventReminder,
  setDriveReminder,
  setEventReminder,
} from '../../services/reminders.js';
import { createWriteHandler, getIdParameter } from '../handlers.js';
import { requireActor, requireUser } from '../middleware/authentication.js';

export function createRemindersRouter(context) {
  const router = Router();

  function createSetHandler(setReminder) {
    return createWriteHandler(context, (request) => {
      const input = reminderInputSchema.parse(request.body);
      return setReminder(context, request.actor, getIdParameter(request), input);
    });
  }

  function createRemoveHandler(removeReminder) {
    return createWriteHandler(context, (request) =>
      removeReminder(context, request.actor, getIdParameter(request)),
    );
  }

  router.get('/reminders', requireActor, async (request, response) => {
    response.json(await listReminders(context, request.actor));
  });
  router.put('/events/:id/reminder', requireUser, createSetHandler(setEventReminder));
  router.delete('/events/:id/reminder', requireUser, createRemoveHandler(removeEventReminder));
  router.put('/drives/:id/reminder', requireActor, createSetHandler(setDriveReminder));
  router.delete('/drives/:id/reminder', requireActor, createRemoveHandler(removeDriveReminder));

  return router;
}
