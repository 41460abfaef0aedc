import { selectAppleRefreshTokens } from '../db/identities.js';

// Apple requires that deleting an account revokes its tokens. An outage of Apple's token service
// must block neither sign-in nor deletion, so these failures are only logged.

/** The refresh token for `authorizationCode`, or null if Apple did not issue one. */
export async function fetchAppleRefreshToken(context, authorizationCode) {
  try {
    return await context.integrations.identityProviders.apple.fetchRefreshToken(authorizationCode);
  } catch (error) {
    context.logger.warn({ error }, 'Exchanging the Apple authorization code failed');
    return null;
  }
}

export async function revokeAppleTokens(context, userId) {
  const { apple } = context.integrations.identityProviders;
  for (const { refreshToken } of await selectAppleRefreshTokens(context.database, userId)) {
    try {
      await apple?.revokeRefreshToken(refreshToken);
    } catch (error) {
      context.logger.warn({ error }, 'Revoking the Apple refresh token failed');
    }
  }
}
