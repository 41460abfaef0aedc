import { createAppleIdentity } from './identity/appleIdentity.js';
import { createGoogleIdentity } from './identity/googleIdentity.js';

/**
 * The platform accounts by provider name; null where one is not configured. Each has
 * `verifyIdentity(identityToken, now)`, which resolves to `{ claims, verifiedEmail }`.
 */
export function createIdentityProviders(config, fetchImplementation = fetch) {
  return {
    apple: config.appleSignInKeyFile ? createAppleIdentity(config, fetchImplementation) : null,
    google: config.googleWebClientId ? createGoogleIdentity(config, fetchImplementation) : null,
  };
}
