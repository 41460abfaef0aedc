import { createSlice } from '@reduxjs/toolkit';
import { selectIsOnline } from './connection';
import { selectGuidanceSession } from './guidance';

// A pack is `{ routeId, title, coverGeometry, distanceM, latestVersion, file, download }`.
// `file` is `{ routeVersion, byteCount }` while a verified pack is on the device.
// `download` is `{ status, error }` from the request for a pack until it is stored.
const initialState = { items: [], progress: null, isOutsideCorridor: false };

const slice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    resetPacks: (_state, { payload: items }) => ({ ...initialState, items }),
    addPack(state, { payload: fields }) {
      state.items.unshift({ latestVersion: 0, file: null, download: null, ...fields });
    },
    updatePack(state, { payload: fields }) {
      const pack = state.items.find(({ routeId }) => routeId === fields.routeId);
      if (pack) Object.assign(pack, fields);
    },
    removePack(state, { payload: routeId }) {
      state.items = state.items.filter((pack) => pack.routeId !== routeId);
    },
    setDownloadProgress(state, { payload }) {
      state.progress = payload;
    },
    setIsOutsideCorridor(state, { payload }) {
      state.isOutsideCorridor = payload;
    },
  },
});

export const {
  resetPacks,
  addPack,
  updatePack,
  removePack,
  setDownloadProgress,
  setIsOutsideCorridor,
} = slice.actions;
export default slice.reducer;

/** 'queued', 'downloading', 'ready', 'stale' or 'failed'. With a `file`, a pack is usable in each. */
export function getPackStatus({ download, file, latestVersion }) {
  if (download) return download.status;
  return file.routeVersion < latestVersion ? 'stale' : 'ready';
}

/** Newest first. */
export const selectPacks = (state) => state.packs.items;
export const selectPack = (state, routeId) =>
  selectPacks(state).find((pack) => pack.routeId === routeId);
/** `{ receivedByteCount, byteCount }` of the running download; null until its size is known. */
export const selectDownloadProgress = (state) => state.packs.progress;
/** Whether the latest offline rejoin failed because the pack has no roads there. */
export const selectIsOutsideCorridor = (state) => state.packs.isOutsideCorridor;

/** The route id of the running session if that session may use a stored pack, and otherwise null. */
export function selectSessionPackId(state) {
  const session = selectGuidanceSession(state);
  return session?.isSubscriber && selectPack(state, session.routeId)?.file ? session.routeId : null;
}

export const selectIsOfflineMapInUse = (state) =>
  !selectIsOnline(state) && selectSessionPackId(state) !== null;
