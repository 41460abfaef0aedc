import { isDeepStrictEqual } from 'node:util';
import { resolveLabel } from '../services/labels.js';

function describeParticipant(room, viewer, subject) {
  const { label, anonymous, vehicle } = resolveLabel(viewer, subject);
  const { participantId, role, isOrganizer } = subject;
  const { hasLeft } = room.states.get(participantId);
  return { participantId, label, anonymous, vehicle, role, isOrganizer, hasLeft };
}

/** Sends `socket` the labels that its viewer may see for `participantIds`. */
export function emitPresence(room, socket, participantIds, removedIds = []) {
  const selfId = socket.data.participantId;
  const viewer = room.attendees.get(selfId);
  const participants = participantIds.map((participantId) =>
    describeParticipant(room, viewer, room.attendees.get(participantId)),
  );
  socket.emit('presence', { selfId, participants, removedIds });
}

/** Sends every viewer only the entries that changed, so that one change costs linear work. */
export function broadcastPresence(room, changedIds, removedIds = []) {
  if (changedIds.length === 0 && removedIds.length === 0) return;
  for (const socket of room.sockets) emitPresence(room, socket, changedIds, removedIds);
}

// An event in response to an RSVP or to the offer of a role would identify an anonymous marker.
function hasPresenceChanged(previous, attendee) {
  return !isDeepStrictEqual(
    { ...previous, rsvp: null, offeredRole: null },
    { ...attendee, rsvp: null, offeredRole: null },
  );
}

/**
 * Replaces the attendees of `room` with the map `attendees`. Only participants who have connected
 * are announced: announcing an RSVP would let the organizer match a marker to the new name.
 */
export function applyAttendees(room, attendees) {
  const changedIds = [];
  const removedIds = [];
  for (const participantId of room.states.keys()) {
    const attendee = attendees.get(participantId);
    if (!attendee) removedIds.push(participantId);
    else if (hasPresenceChanged(room.attendees.get(participantId), attendee)) {
      changedIds.push(participantId);
    }
  }
  for (const participantId of removedIds) room.states.delete(participantId);
  room.attendees = attendees;
  broadcastPresence(room, changedIds, removedIds);
}
