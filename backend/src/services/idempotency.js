import { subDays } from 'date-fns/subDays';
import {
  deleteIdempotencyKeysBefore,
  insertIdempotencyKey,
  selectIdempotencyKey,
  updateIdempotentReply,
} from '../db/idempotencyKeys.js';
import { HttpError } from '../errors.js';
import { getActorId } from './sessions.js';

const KEY_RETENTION_DAYS = 30;

/**
 * Runs `write` at most once for `key` and returns its reply on every call. The key commits in the
 * same transaction as the write, so a crash leaves either both or neither.
 */
export function runIdempotentWrite({ database }, { actor, key, requestHash }, write) {
  const record = { actorId: getActorId(actor), userId: actor.userId, key, requestHash };
  return database.runTransaction(async () => {
    if (await insertIdempotencyKey(database, record)) {
      const reply = await write();
      await updateIdempotentReply(database, record, reply);
      return reply;
    }
    const stored = await selectIdempotencyKey(database, record);
    if (!stored.requestHash.equals(requestHash)) {
      const message = 'Idempotency-Key was already used for a different request';
      throw new HttpError(422, 'idempotencyKeyReused', message);
    }
    return stored.reply;
  });
}

export function deleteExpiredIdempotencyKeys(context) {
  return deleteIdempotencyKeysBefore(
    context.database,
    subDays(context.getNow(), KEY_RETENTION_DAYS),
  );
}
