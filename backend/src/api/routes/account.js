import { userUpdateSchema } from '@cavalcade/core/schemas/account';
import { Router } from 'express';
import { deleteAccount } from '../../services/accountDeletion.js';
import { getUser, updateUser } from '../../services/users.js';
import { createWriteHandler } from '../handlers.js';
import { requireUser } from '../middleware/authentication.js';

export function createAccountRouter(context) {
  const router = Router();

  router.get('/me', requireUser, async (request, response) => {
    response.json(await getUser(context, request.actor.userId));
  });

  router.patch(
    '/me',
    requireUser,
    createWriteHandler(context, (request) =>
      updateUser(context, request.actor, userUpdateSchema.parse(request.body)),
    ),
  );

  // An idempotency key would be deleted with the account, so a repeated request gets a 401.
  router.delete('/me', requireUser, async (request, response) => {
    await deleteAccount(context, request.actor);
    response.status(204).end();
  });

  return router;
}
