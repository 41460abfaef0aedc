import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import { createTokenVerifier } from './identityToken.js';

const APPLE_ID_URL = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

export function createAppleIdentity(config, fetchImplementation) {
  const privateKey = createPrivateKey(readFileSync(config.appleSignInKeyFile));
  const verifyToken = createTokenVerifier({
    keysUrl: `${APPLE_ID_URL}/auth/keys`,
    issuer: APPLE_ID_URL,
    audience: [config.iosBundleId, config.appleServicesId].filter(Boolean),
    fetchImplementation,
  });

  function createClientSecret(clientId) {
    return new SignJWT({ iss: config.appleTeamId, sub: clientId, aud: APPLE_ID_URL })
      .setProtectedHeader({ alg: 'ES256', kid: config.appleSignInKeyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  async function postForm(path, clientId, fields) {
    const client = { client_id: clientId, client_secret: await createClientSecret(clientId) };
    const response = await fetchImplementation(`${APPLE_ID_URL}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}`);
    return response;
  }

  async function verifyIdentity(identityToken, now) {
    const claims = await verifyToken(identityToken, now);
    // Apple sends this claim as a boolean or as a string, including "false".
    const isEmailVerified = String(claims.email_verified) === 'true';
    return { claims, verifiedEmail: isEmailVerified ? claims.email : null };
  }

  async function fetchRefreshToken({ authorizationCode, clientId }) {
    const fields = { grant_type: 'authorization_code', code: authorizationCode };
    if (clientId === config.appleServicesId) fields.redirect_uri = `${config.publicUrl}/app/`;
    const response = await postForm('/auth/token', clientId, fields);
    return (await response.json()).refresh_token;
  }

  async function revokeRefreshToken({ refreshToken, clientId }) {
    await postForm('/auth/revoke', clientId, {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  return { verifyIdentity, fetchRefreshToken, revokeRefreshToken };
}
