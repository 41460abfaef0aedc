import { InputError } from '@cavalcade/core/errors';
import { MAX_PACK_COUNT } from '@cavalcade/core/schemas/pack';
import { loadPackList, savePackList } from '../../database/packFiles';
import {
  addPack,
  resetPacks,
  selectPack,
  selectPacks,
  selectSessionPackId,
  setIsOutsideCorridor,
  updatePack,
} from '../../store/packs';
import { watchStore } from '../../store/watchStore';
import { startDownloadQueue } from './downloadQueue';
import { createPackLibrary } from './packLibrary';
import { startRecordSync } from './recordSync';
import { watchRouteVersions } from './routeVersions';

const QUEUED_DOWNLOAD = { status: 'queued' };

/** A download that was running when the app was killed starts again. */
function requeueInterrupted(pack) {
  return pack.download?.status === 'downloading' ? { ...pack, download: QUEUED_DOWNLOAD } : pack;
}

/** Downloads and keeps the offline packs of the open account, and navigates with them. */
export function createPackService(services) {
  const { store } = services;
  let library, queue, recordSync;
  let stopFunctions = [];

  async function openAccount(accountId) {
    closeAccount();
    store.dispatch(resetPacks((await loadPackList(accountId)).map(requeueInterrupted)));
    library = createPackLibrary(services, accountId);
    await library.restoreRoutes();
    queue = startDownloadQueue(services, library);
    recordSync = startRecordSync(services);
    stopFunctions = [
      queue.stop,
      recordSync.stop,
      watchRouteVersions(services),
      // On a full disk the stored list falls behind, which at worst repeats a download.
      watchStore(store, selectPacks, (packs) => savePackList(accountId, packs).catch(() => {})),
      // Loading at Start keeps the delay away from a missed turn.
      watchStore(store, selectSessionPackId, library.loadContents),
    ];
  }

  function closeAccount() {
    for (const stopFunction of stopFunctions) stopFunction();
    stopFunctions = [];
  }

  /** Queues the first download, an update or a retry. Only `id` and `title` are required. */
  function queueDownload({ id: routeId, title, coverGeometry, distanceM }) {
    const pack = selectPack(store.getState(), routeId);
    const download = QUEUED_DOWNLOAD;
    if (pack?.download?.status === 'downloading') return;
    if (pack) {
      store.dispatch(updatePack({ routeId, download }));
    } else if (selectPacks(store.getState()).length < MAX_PACK_COUNT) {
      store.dispatch(addPack({ routeId, title, coverGeometry, distanceM, download }));
    } else {
      const message = `A device holds at most ${MAX_PACK_COUNT} packs`;
      throw new InputError('tooManyPacks', message, { limit: MAX_PACK_COUNT });
    }
  }

  function deletePack(routeId) {
    queue.abortDownload(routeId);
    return library.deletePack(routeId);
  }

  /** Ends a queued, running or failed download. An earlier version of the pack stays. */
  async function cancelDownload(routeId) {
    queue.abortDownload(routeId);
    const hasFile = Boolean(selectPack(store.getState(), routeId)?.file);
    if (hasFile) store.dispatch(updatePack({ routeId, download: null }));
    else await library.deletePack(routeId);
  }

  /** Resolves to a path back to any version of the route `routeId`, or to null. */
  async function findRejoinPath({ routeId }, request) {
    const contents = await library.loadContents(routeId);
    if (!contents) return null;
    const { path, isOutsideCorridor } = contents.planRejoin(request);
    store.dispatch(setIsOutsideCorridor(isOutsideCorridor));
    return path;
  }

  /** Resolves to the tile at `address` in the pack of the running session, or to null. */
  async function loadTile(address) {
    const contents = await library.loadContents(selectSessionPackId(store.getState()));
    return contents?.readTile(address) ?? null;
  }

  return {
    openAccount,
    closeAccount,
    queueDownload,
    cancelDownload,
    deletePack,
    findRejoinPath,
    loadTile,
    /** Checks the stored file, so that damage shows while there is still signal to repair it. */
    verifyPack: (routeId) => library.loadContents(routeId),
    checkForUpdates: () => recordSync.syncRecords(),
  };
}
