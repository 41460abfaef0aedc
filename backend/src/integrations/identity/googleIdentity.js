import { createTokenVerifier } from './identityToken.js';

/** Google is authoritative only for Gmail and Workspace addresses; others may have changed owner. */
function isEmailHostedByGoogle(claims) {
  return claims.email?.endsWith('@gmail.com') || Boolean(claims.hd);
}

export function createGoogleIdentity(config, fetchImplementation) {
  const verifyToken = createTokenVerifier({
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: [config.googleWebClientId, config.googleIosClientId].filter(Boolean),
    fetchImplementation,
  });

  async function verifyIdentity(identityToken, now) {
    const claims = await verifyToken(identityToken, now);
    const isEmailVerified = claims.email_verified === true && isEmailHostedByGoogle(claims);
    return { claims, verifiedEmail: isEmailVerified ? claims.email : null };
  }

  return { verifyIdentity };
}
