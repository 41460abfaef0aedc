import { insertUsedNonce } from '../db/credentials.js';
import { selectIdentity, upsertIdentity } from '../db/identities.js';
import { upsertUser } from '../db/users.js';
import { HttpError } from '../errors.js';
import { computeSha256 } from '../hashing.js';
import { fetchAppleRefreshToken } from './appleTokens.js';
import { completeSignIn } from './signIn.js';

function verifyIdentity(context, { provider, identityToken }) {
  const identityProvider = context.integrations.identityProviders[provider];
  if (!identityProvider) {
    throw new HttpError(503, 'providerUnavailable', `Sign-in with ${provider} is not configured`);
  }
  return identityProvider.verifyIdentity(identityToken, context.getNow());
}

/** The token holds only the digest of `nonce`, so an intercepted token alone signs nobody in. */
async function consumeNonce(context, nonce, claims) {
  const nonceHash = computeSha256(nonce);
  if (claims.nonce !== nonceHash.toString('hex')) {
    throw new HttpError(401, 'invalidIdentityToken', 'nonce does not match identityToken');
  }
  const isUnused = await insertUsedNonce(context.database, nonceHash, new Date(claims.exp * 1000));
  if (!isUnused) throw new HttpError(401, 'invalidIdentityToken', 'nonce has already been used');
}

/** A known identity keeps its account. A new one joins the account of its verified email, if any. */
async function findOrCreateUser(database, identity, newUser) {
  const knownIdentity = await selectIdentity(database, identity);
  const userId = knownIdentity?.userId ?? (await upsertUser(database, newUser));
  const savedIdentity = await upsertIdentity(database, { ...identity, userId });
  return savedIdentity.userId;
}

export async function signInWithPlatform(context, input) {
  const { provider, authorizationCode } = input;
  const { claims, verifiedEmail } = await verifyIdentity(context, input);
  await consumeNonce(context, input.nonce, claims);

  const clientId = claims.aud;
  const hasAppleCode = provider === 'apple' && Boolean(authorizationCode);
  const refreshToken = hasAppleCode
    ? await fetchAppleRefreshToken(context, { authorizationCode, clientId })
    : null;
  const identity = { provider, subject: claims.sub, refreshToken, clientId };
  const newUser = {
    email: verifiedEmail?.toLowerCase(),
    authProvider: provider,
    displayName: input.displayName,
    timeZone: input.timeZone,
  };
  return context.database.runTransaction(async () => {
    const userId = await findOrCreateUser(context.database, identity, newUser);
    return completeSignIn(context, userId, input);
  });
}
