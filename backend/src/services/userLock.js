import { selectUserForUpdate } from '../db/users.js';
import { createNotFoundError } from '../errors.js';

/**
 * Runs `action(user)` in a transaction, one call per user at a time across all servers. A limit
 * that `action` checks and then counts against cannot be exceeded by concurrent requests.
 */
export function runWithUserLock(context, userId, action) {
  return context.database.runTransaction(async () => {
    const user = await selectUserForUpdate(context.database, userId);
    if (!user) throw createNotFoundError('The account');
    return action(user);
  });
}
