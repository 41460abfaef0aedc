import { idSchema } from '@cavalcade/core/schemas/common';
import { createNotFoundError, HttpError } from '../errors.js';
import { computeSha256 } from '../hashing.js';
import { runIdempotentWrite } from '../services/idempotency.js';
import { consumeRateLimit } from '../services/rateLimits.js';
import { getActorId } from '../services/sessions.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

// Serializing the parsed body instead would overflow the stack on deeply nested JSON.
function hashRequest({ method, originalUrl, jsonBytes, body }) {
  const bodyBytes = jsonBytes ?? body ?? Buffer.alloc(0);
  return computeSha256(Buffer.concat([Buffer.from(`${method} ${originalUrl}\n`), bodyBytes]));
}

function runWrite(context, request, write) {
  const key = request.get('Idempotency-Key');
  if (!key) return context.database.runTransaction(write);
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    const message = `Idempotency-Key must have at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`;
    throw new HttpError(400, 'invalidRequest', message);
  }
  const requestHash = hashRequest(request);
  return runIdempotentWrite(context, { actor: request.actor, key, requestHash }, write);
}

/**
 * Handler of an authenticated write. It runs `write(request)` in one transaction, honors an
 * `Idempotency-Key` header, and replies with the result, or with 204 if there is none.
 */
export function createWriteHandler(context, write, { status = 200 } = {}) {
  return async function handleWrite(request, response) {
    const reply = await runWrite(context, request, () => write(request));
    if (reply == null) response.status(204).end();
    else response.status(status).json(reply);
  };
}

/** Middleware that applies `limit` to each user or guest, or to each address when signed out. */
export function createRateLimit(context, limit) {
  return async function limitRate(request, _response, next) {
    const subject = request.actor ? getActorId(request.actor) : request.ip;
    await consumeRateLimit(context, limit, subject);
    next();
  };
}

/** The UUID in the path parameter `name`. A malformed id names no record, so it is a 404. */
export function getIdParameter(request, name = 'id') {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success) throw createNotFoundError(`The record with this ${name}`);
  return result.data.toLowerCase();
}

/** A signal that aborts when the client disconnects before `response` is complete. */
export function createDisconnectSignal(response) {
  const controller = new AbortController();
  response.on('close', () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}
