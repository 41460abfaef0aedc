import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/services/sessions.js';

const SUBSCRIPTION_EXPIRY = '2099-01-01T00:00:00Z';

/** Creates a signed-in user without going through sign-in: `{ id, email, displayName, token }`. */
export async function insertTestUser(context, options = {}) {
  const { displayName = 'Alex', email = `${randomUUID()}@example.test`, isSubscriber } = options;
  const { id } = await context.database.queryRow(
    `INSERT INTO users (email, display_name, auth_provider, subscription_expires_at)
     VALUES ($1, $2, 'email', $3)
     ON CONFLICT (email) DO UPDATE SET display_name = $2 RETURNING id`,
    [email, displayName, isSubscriber ? SUBSCRIPTION_EXPIRY : null],
  );
  return { id, email, displayName, token: await createSession(context, { userId: id }) };
}
