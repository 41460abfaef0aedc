import { randomUUID } from 'node:crypto';
import { encodePositionRow } from '@cavalcade/core/group/positionRows';
import { REPORT_LIFETIME_MS, reportSchema } from '@cavalcade/core/schemas/live';
import { createPoint } from '@cavalcade/core/test/support/drafts';

// Each builder returns `[eventName, payload]` for the script of the fake socket server.

export function createParticipant(participantId, fields) {
  const defaults = {
    label: 'Driver',
    vehicle: null,
    role: null,
    isOrganizer: false,
    hasLeft: false,
  };
  return { participantId, ...defaults, anonymous: !fields?.label, ...fields };
}

export function createPresenceEvent(participants) {
  return ['presence', { selfId: 'self', participants, removedIds: [] }];
}

export function createPositionEvent(
  participantId,
  progressM,
  { ts = Date.now(), ageS = 0, ...flags } = {},
) {
  const position = { ...createPoint(0, progressM), progressM, routeVersion: 1, ...flags };
  const row = encodePositionRow({ participantId, position, updatedAtMs: ts - ageS * 1000 }, ts);
  return ['position', { ts, rows: [row] }];
}

export function createReportEvent(kind, progressM) {
  const report = reportSchema.parse({
    id: randomUUID(),
    driveId: randomUUID(),
    routeId: randomUUID(),
    kind,
    ...createPoint(0, progressM),
    progressM,
    routeVersion: 1,
    createdAt: new Date(Date.now()).toISOString(),
    expiresAt: new Date(Date.now() + REPORT_LIFETIME_MS).toISOString(),
  });
  return ['report', report];
}

/** The events that greet a client: a live drive with the viewer, Jo and an anonymous driver. */
export function createSnapshotScript({ self, events = [], ...drive } = {}) {
  const participants = [
    createParticipant('self', { label: 'Alex', ...self }),
    createParticipant('jo', { label: 'Jo' }),
    createParticipant('unknown'),
  ];
  return [
    [
      'snapshot',
      { ts: Date.now(), status: 'live', regroupStopId: null, routeVersion: 1, ...drive },
    ],
    ...events,
    createPresenceEvent(participants),
  ];
}
