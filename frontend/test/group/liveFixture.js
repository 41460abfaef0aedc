import { randomUUID } from 'node:crypto';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { waitForConnectionStatus } from '../support/groupDriving';

export const user = { id: randomUUID(), token: 'session-token' };
export const drive = { id: randomUUID(), title: 'Lake Run', status: 'live', isOrganizer: false };
export const route = { ...createDraft(), id: randomUUID(), title: 'Lake Road', version: 1 };

/** Resolves after a round trip, by which time every earlier event has arrived on both sides. */
export function flushEvents(services) {
  return services.live.endRegroup();
}

export async function loseSignal(server, services) {
  server.isReachable = false;
  server.dropConnections();
  await waitForConnectionStatus(services, 'reconnecting');
}
