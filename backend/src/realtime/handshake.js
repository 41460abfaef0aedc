import { handshakeSchema } from '@cavalcade/core/schemas/live';
import { HttpError } from '../errors.js';
import { assertDriveActive, requireAttendee } from '../services/driveAccess.js';
import { findActor } from '../services/sessions.js';
import { describeSocketError } from './socketErrors.js';

async function authorizeHandshake(context, auth) {
  const { token, driveId } = handshakeSchema.parse(auth);
  const actor = await findActor(context, token);
  if (!actor) throw new HttpError(401, 'unauthorized', 'auth.token must be a valid session token');
  const { drive, attendee } = await requireAttendee(context, actor, driveId);
  assertDriveActive(drive);
  return { actor, driveId, participantId: attendee.participantId, deliveredReportIds: new Set() };
}

/** Socket.IO middleware that admits the attendees of a planned or live drive. */
export function createHandshakeMiddleware(context) {
  return async function authorizeSocket(socket, next) {
    try {
      socket.data = await authorizeHandshake(context, socket.handshake.auth);
      next();
    } catch (error) {
      const data = describeSocketError(context, error);
      // Socket.IO clients retry a closed transport, but never a refusal.
      if (data.status >= 500) socket.conn.close();
      else next(Object.assign(new Error(data.message), { data }));
    }
  };
}
