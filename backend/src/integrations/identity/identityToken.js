import { createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose';
import { HttpError } from '../../errors.js';

// Every other failure of `jwtVerify` means that the provider's keys could not be fetched.
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** Returns a function that checks an OpenID Connect token at `now` and resolves to its claims. */
export function createTokenVerifier({ keysUrl, issuer, audience, fetchImplementation }) {
  const keySet = createRemoteJWKSet(new URL(keysUrl), { [customFetch]: fetchImplementation });

  return async function verifyToken(identityToken, now) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: now,
      });
      return payload;
    } catch (error) {
      if (TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
        throw new HttpError(401, 'invalidIdentityToken', `identityToken: ${error.message}`);
      }
      throw new HttpError(503, 'providerUnavailable', `Fetching ${keysUrl} failed`);
    }
  };
}
