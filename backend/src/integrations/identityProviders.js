import { createAppleIdentity } from './identity/appleIdentity.js';
import { createGoogleIdentity } from './identity/googleIdentity.js';

/**
 * The platform accounts by provider name; null where one is not configured. Each has
 * `verifyIdentity(identityToken, now)`, which resolves to `{ claims, verifiedEmail }`.
 */
export function createIdentityProviders(config, fetchImplementation = fetch) {
  const hasGoogle = config.googleClientIds.length > 0;
  return {
    apple: config.appleSignInKeyFile ? createAppleIdentity(config, fetchImplementation) : null,
    google: hasGoogle ? createGoogleIdentity(config, fetchImplementation) : null,
  };
}
