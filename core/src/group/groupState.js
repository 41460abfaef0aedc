import { matchCarPosition } from './carPositions.js';
import { decodePositionRow } from './positionRows.js';
import { matchReport } from './reports.js';

/** What one viewer knows of a group, expressed on the viewer's `route` (`{ version, line, stops }`). */
export function createGroupState(route) {
  return {
    route,
    selfId: null,
    participants: new Map(),
    positions: new Map(),
    reports: new Map(),
    regroupStopId: null,
  };
}

/** Empties the cars of `state` for the events of a new snapshot. Reports stay until they expire. */
export function clearParticipants(state) {
  return { ...state, selfId: null, participants: new Map(), positions: new Map() };
}

/** Applies a `presence` event, which lists new or changed `participants`, to `state`. */
export function applyPresence(state, { selfId, participants, removedIds }) {
  const participantsById = new Map(state.participants);
  const positions = new Map(state.positions);
  for (const participant of participants) {
    participantsById.set(participant.participantId, participant);
  }
  for (const participantId of removedIds) {
    participantsById.delete(participantId);
    positions.delete(participantId);
  }
  return { ...state, selfId, participants: participantsById, positions };
}

/** Applies a `position` event, whose `rows` were encoded at the server time `ts`, to `state`. */
export function applyPositionRows(state, { ts, rows }) {
  const positions = new Map(state.positions);
  for (const row of rows) {
    const { participantId, position } = decodePositionRow(row, ts);
    const previous = positions.get(participantId);
    if (position) positions.set(participantId, matchCarPosition(position, state.route, previous));
    else positions.delete(participantId);
  }
  return { ...state, positions };
}

/** Adds `reports` to `state`. A report that is already known is replaced. */
export function applyReports(state, reports) {
  const reportsById = new Map(state.reports);
  for (const report of reports) reportsById.set(report.id, matchReport(report, state.route));
  return { ...state, reports: reportsById };
}

/** Expresses the cars and reports of `state` on `route`, another version of its route. */
export function applyRoute(state, route) {
  const positions = new Map();
  for (const [participantId, position] of state.positions) {
    positions.set(participantId, matchCarPosition(position, route));
  }
  return applyReports({ ...state, route, positions }, [...state.reports.values()]);
}
