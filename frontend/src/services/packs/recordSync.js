import { createSelector } from '@reduxjs/toolkit';
import { focusManager } from '@tanstack/react-query';
import { selectIsOnline } from '../../store/connection';
import { getPackStatus, selectPacks } from '../../store/packs';
import { watchStore } from '../../store/watchStore';
import { createSerialQueue } from '../serialQueue';
import { recordRouteVersion } from './routeVersions';

const PATH = '/offline-packs';

const selectRecords = createSelector(selectPacks, (packs) =>
  packs.map((pack) => ({
    routeId: pack.routeId,
    routeVersion: pack.file?.routeVersion ?? null,
    bytes: pack.file?.byteCount ?? 0,
    status: getPackStatus(pack),
  })),
);

/**
 * Keeps the server's records of this device's packs current, and learns the latest version of each
 * route from them: at launch, on each change, and when signal or the foreground returns.
 */
export function startRecordSync({ store, api, writeQueue }) {
  const runInOrder = createSerialQueue();
  let sentRecords = null;
  let isStopped = false;

  async function exchangeRecords() {
    const records = selectRecords(store.getState());
    const isUnused = records.length === 0 && sentRecords === null;
    if (isStopped || isUnused || !selectIsOnline(store.getState())) return;
    if (records !== sentRecords) {
      const body = { items: records };
      await writeQueue.sendWrite({ method: 'PUT', path: PATH, body, isQueueable: false });
      sentRecords = records;
    }
    const { items } = await api.get(PATH);
    for (const item of items) recordRouteVersion(store, item.routeId, item.latestVersion);
  }

  function syncRecords() {
    // Each exchange sends the whole list, so the next one makes up for a failure.
    return runInOrder(exchangeRecords).catch(() => {});
  }

  const unsubscribers = [
    watchStore(store, selectRecords, syncRecords),
    watchStore(store, selectIsOnline, syncRecords),
    focusManager.subscribe((isFocused) => isFocused && syncRecords()),
  ];

  function stopSync() {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
  }

  syncRecords();
  return { syncRecords, stop: stopSync };
}
