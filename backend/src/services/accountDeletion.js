import { deleteEmailCode } from '../db/credentials.js';
import { clearStoredDriveReplies, clearStoredGoingNames } from '../db/idempotencyKeys.js';
import { deleteUserRow } from '../db/users.js';
import { computeSha256 } from '../hashing.js';
import { revokeAppleTokens } from './appleTokens.js';
import { publishEvent } from './domainEvents.js';
import { cancelOrganizerDrives } from './driveLifecycle.js';

/** Every table with personal data references `users` with ON DELETE CASCADE. */
export async function deleteAccount(context, { userId }) {
  await revokeAppleTokens(context, userId);
  await context.database.runTransaction(async () => {
    await clearStoredDriveReplies(context.database, userId);
    await clearStoredGoingNames(context.database, userId);
    await cancelOrganizerDrives(context, userId);
    const user = await deleteUserRow(context.database, userId);
    if (user?.email) await deleteEmailCode(context.database, computeSha256(user.email));
    publishEvent(context, 'sessionsRevoked', { userId });
  });
}
