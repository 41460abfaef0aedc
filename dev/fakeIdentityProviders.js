import { computeSha256 } from '@cavalcade/backend/hashing';

const TOKEN_LIFETIME_S = 600;

async function verifyIdentity(identityToken, now) {
  const { email, nonce } = JSON.parse(identityToken);
  const claims = {
    sub: email,
    nonce: computeSha256(nonce).toString('hex'),
    exp: now.getTime() / 1000 + TOKEN_LIFETIME_S,
  };
  return { claims, verifiedEmail: email };
}

/** Providers that accept the unsigned tokens of the app's fake platform sign-in. */
export function createFakeIdentityProviders() {
  return { apple: { verifyIdentity }, google: { verifyIdentity } };
}
