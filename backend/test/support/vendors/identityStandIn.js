import express, { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { generateRsaKeys } from './keys.js';

const KEY_ID = 'identity-key';
const APPLE_ISSUER = 'https://appleid.apple.com';

/** The key sets of Apple and Google, and Apple's token and revocation endpoints. */
export function createIdentityStandIn({ appId, teamId, googleClientId, developerKeys }) {
  const providerKeys = generateRsaKeys();
  const revokedTokens = [];
  const defaultClaims = {
    apple: { iss: APPLE_ISSUER, aud: appId },
    google: { iss: 'https://accounts.google.com', aud: googleClientId },
  };

  async function verifyClientSecret(request, _response, next) {
    const expectedClaims = {
      issuer: teamId,
      subject: request.body.client_id,
      audience: APPLE_ISSUER,
    };
    await jwtVerify(request.body.client_secret, developerKeys.publicKey, expectedClaims);
    next();
  }

  const router = Router().use(express.urlencoded());
  router.get(
    ['/appleid.apple.com/auth/keys', '/www.googleapis.com/oauth2/v3/certs'],
    (_request, response) => {
      response.json({
        keys: [{ ...providerKeys.publicKey.export({ format: 'jwk' }), kid: KEY_ID }],
      });
    },
  );
  router.post('/appleid.apple.com/auth/token', verifyClientSecret, (request, response) => {
    response.json({ refresh_token: `refresh-for-${request.body.code}` });
  });
  router.post('/appleid.apple.com/auth/revoke', verifyClientSecret, (request, response) => {
    revokedTokens.push({ token: request.body.token, clientId: request.body.client_id });
    response.end();
  });

  function signToken(provider, claims, { privateKey } = providerKeys) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ ...defaultClaims[provider], exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(privateKey);
  }

  return { router, signToken, revokedTokens };
}
