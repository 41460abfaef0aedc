import { HttpError } from '../../errors.js';
import { findActor } from '../../services/sessions.js';

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? null;
}

/** Sets `request.actor` to `{ userId, guestId, driveId }`, or to null without a valid session. */
export function createAuthentication(context) {
  return async function authenticateRequest(request, _response, next) {
    const token = getBearerToken(request);
    request.actor = token ? await findActor(context, token) : null;
    next();
  };
}

/** Admits users and guests. */
export function requireActor(request, _response, next) {
  if (!request.actor) {
    throw new HttpError(401, 'unauthorized', 'Authorization must hold a valid bearer token');
  }
  next();
}

/** Admits users only. */
export function requireUser(request, response, next) {
  if (request.actor?.guestId) {
    throw new HttpError(403, 'accountRequired', 'A guest token cannot be used for this request');
  }
  requireActor(request, response, next);
}
