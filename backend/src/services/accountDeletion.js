import { clearStoredDriveReplies, deleteUserRow } from '../db/users.js';
import { revokeAppleTokens } from './appleTokens.js';
import { publishEvent } from './domainEvents.js';
import { cancelOrganizerDrives } from './driveLifecycle.js';

/** Every table with personal data references `users` with ON DELETE CASCADE. */
export async function deleteAccount(context, { userId }) {
  await revokeAppleTokens(context, userId);
  await context.database.runTransaction(async () => {
    await clearStoredDriveReplies(context.database, userId);
    await cancelOrganizerDrives(context, userId);
    await deleteUserRow(context.database, userId);
    publishEvent(context, 'sessionsRevoked', { userId });
  });
}
