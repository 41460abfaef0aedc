import { randomUUID } from 'expo-crypto';

/** Answers for `email` with a token that only dev/fakeIdentityProviders.js accepts; without one, cancels. */
export function createFakePlatformSignIn({ email, displayName } = {}) {
  async function requestCredential(provider) {
    if (!email) return null;
    const nonce = randomUUID();
    return { provider, nonce, displayName, identityToken: JSON.stringify({ email, nonce }) };
  }

  return { providers: ['apple', 'google'], requestCredential, takeRedirectCredential: () => null };
}
