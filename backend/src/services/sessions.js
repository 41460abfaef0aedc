import { randomBytes } from 'node:crypto';
import {
  deleteSession,
  insertSession,
  selectRevokedTokenIndexes,
  selectSession,
} from '../db/sessions.js';
import { computeSha256 } from '../hashing.js';
import { publishEvent } from './domainEvents.js';

const TOKEN_BYTE_COUNT = 32;

/** Starts a session for `actor`, `{ userId }` or `{ guestId, driveId }`, and returns its token. */
export async function createSession(context, actor) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(context.database, computeSha256(token), actor);
  return token;
}

/** The `{ userId, guestId, driveId }` of `token`, with unused fields null; null if it is unknown. */
export function findActor(context, token) {
  return selectSession(context.database, computeSha256(token));
}

/** The user id or the guest id of `actor`. */
export function getActorId(actor) {
  return actor.userId ?? actor.guestId;
}

/** Ends the session of `token`. The user's sessions on other devices continue. */
export async function revokeSession(context, token) {
  const session = await deleteSession(context.database, computeSha256(token));
  if (session?.userId) publishEvent(context, 'sessionsRevoked', { userId: session.userId });
}

/** The set of the entries of `tokens` whose session has ended. */
export async function findRevokedTokens(context, tokens) {
  const tokenHashes = tokens.map((token) => computeSha256(token));
  const indexes = await selectRevokedTokenIndexes(context.database, tokenHashes);
  return new Set(indexes.map((index) => tokens[index]));
}
