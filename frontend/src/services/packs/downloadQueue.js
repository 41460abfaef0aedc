import { selectIsOnline } from '../../store/connection';
import { selectPacks, setDownloadProgress, updatePack } from '../../store/packs';
import { selectWrites } from '../../store/writes';
import { fetchPack } from './fetchPack';

// A lost connection queues the download again, but not forever: each attempt costs mobile data.
const MAX_ATTEMPT_COUNT = 3;

function isSavePending(state, routeId) {
  return selectWrites(state).some(
    ({ path, body, failure }) => !failure && path.startsWith('/routes') && body?.id === routeId,
  );
}

function selectNextPack(state) {
  if (!selectIsOnline(state)) return undefined;
  return selectPacks(state).findLast(
    ({ routeId, download }) => download?.status === 'queued' && !isSavePending(state, routeId),
  );
}

function describeFailure({ code, details }, attemptCount) {
  if (code === 'network' && attemptCount < MAX_ATTEMPT_COUNT) {
    return { status: 'queued', attemptCount };
  }
  return { status: 'failed', error: { code, details } };
}

/** Downloads the queued packs into `library`, one at a time, each once its route is on the server. */
export function startDownloadQueue({ store, api }, library) {
  /** `{ routeId, controller }` of the running download. */
  let running = null;
  let isStopped = false;

  async function downloadPack({ routeId, download }, signal) {
    const onProgress = (progress) => store.dispatch(setDownloadProgress(progress));
    store.dispatch(updatePack({ routeId, download: { status: 'downloading' } }));
    try {
      const bytes = await fetchPack(api, routeId, { signal, onProgress });
      if (!signal.aborted) await library.storePack(routeId, bytes);
    } catch (error) {
      if (signal.aborted) return;
      const attemptCount = (download.attemptCount ?? 0) + 1;
      store.dispatch(updatePack({ routeId, download: describeFailure(error, attemptCount) }));
    }
  }

  async function downloadNextPack() {
    const pack = !running && !isStopped && selectNextPack(store.getState());
    if (!pack) return;
    running = { routeId: pack.routeId, controller: new AbortController() };
    await downloadPack(pack, running.controller.signal);
    store.dispatch(setDownloadProgress(null));
    running = null;
    downloadNextPack();
  }

  /** Stops the request for `routeId`, if it is running, and leaves its status to the caller. */
  function abortDownload(routeId) {
    if (running?.routeId === routeId) running.controller.abort();
  }

  const unsubscribe = store.subscribe(downloadNextPack);

  function stopQueue() {
    isStopped = true;
    unsubscribe();
    running?.controller.abort();
  }

  downloadNextPack();
  return { abortDownload, stop: stopQueue };
}
