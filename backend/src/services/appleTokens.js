import { selectAppleRefreshTokens } from '../db/identities.js';

// Apple requires that deleting an account revokes its tokens. An outage of Apple's token service
// must block neither sign-in nor deletion, so these failures are only logged.

/** The refresh token for `grant` (`{ authorizationCode, clientId }`), or null on a failure. */
export async function fetchAppleRefreshToken(context, grant) {
  try {
    return await context.integrations.identityProviders.apple.fetchRefreshToken(grant);
  } catch (error) {
    context.logger.warn({ error }, 'Exchanging the Apple authorization code failed');
    return null;
  }
}

export async function revokeAppleTokens(context, userId) {
  const { apple } = context.integrations.identityProviders;
  for (const token of await selectAppleRefreshTokens(context.database, userId)) {
    try {
      await apple?.revokeRefreshToken(token);
    } catch (error) {
      context.logger.warn({ error }, 'Revoking the Apple refresh token failed');
    }
  }
}
