import { InputError } from '@cavalcade/core/errors';
import { openPack } from '@cavalcade/core/pack/format';
import { createPackRouter } from '@cavalcade/core/pack/packRouter';
import { deletePackFile, readPackFile, writePackFile } from '../../database/packFiles';
import { removePack, selectPack, selectPacks, updatePack } from '../../store/packs';
import { cacheRoute, isRouteCached } from './routeVersions';

const DAMAGED_DOWNLOAD = { status: 'failed', error: { code: 'invalidPack' } };

/** The pack files of `accountId`. The pack that was used last stays in memory. */
export function createPackLibrary({ store, queryClient }, accountId) {
  /** `{ file, contents, router }`; the last two are promises. */
  let loaded = null;

  const getPack = (routeId) => selectPack(store.getState(), routeId);

  async function readContents({ routeId, file }) {
    try {
      return openPack(await readPackFile(accountId, routeId));
    } catch {
      // A missing, unreadable or corrupt file has one remedy: downloading it again.
      const pack = getPack(routeId);
      if (pack?.file !== file) return null;
      const download = pack.download ?? DAMAGED_DOWNLOAD;
      store.dispatch(updatePack({ routeId, file: null, download }));
      return null;
    }
  }

  function loadEntry(routeId) {
    const pack = getPack(routeId);
    if (!pack?.file) return null;
    if (loaded?.file !== pack.file) loaded = { file: pack.file, contents: readContents(pack) };
    return loaded;
  }

  /** Resolves to the result of `openPack`, or to null. A damaged pack becomes failed. */
  async function loadContents(routeId) {
    return loadEntry(routeId)?.contents ?? null;
  }

  /** Resolves to the result of `createPackRouter`, or to null. */
  async function loadRouter(routeId) {
    const entry = loadEntry(routeId);
    if (!entry) return null;
    entry.router ??= entry.contents.then((contents) => contents && createPackRouter(contents));
    return entry.router;
  }

  /** Verifies `bytes`, and only then replaces the stored pack of `routeId` with them. */
  async function storePack(routeId, bytes) {
    const route = openPack(bytes).readRoute();
    await writePackFile(accountId, routeId, bytes).catch((error) => {
      throw new InputError('packStorage', `Cannot write ${bytes.length} bytes: ${error.message}`);
    });
    const { title, coverGeometry, distanceM } = route;
    const file = { routeVersion: route.version, byteCount: bytes.length };
    store.dispatch(updatePack({ routeId, title, coverGeometry, distanceM, file, download: null }));
    cacheRoute(queryClient, route);
  }

  async function deletePack(routeId) {
    store.dispatch(removePack(routeId));
    await deletePackFile(accountId, routeId);
  }

  /** Caches the route of each pack again if the query cache has lost it, as by age or a full disk. */
  async function restoreRoutes() {
    for (const { routeId, file } of selectPacks(store.getState())) {
      if (!file || isRouteCached(queryClient, routeId, file.routeVersion)) continue;
      const contents = await loadContents(routeId);
      if (contents) cacheRoute(queryClient, contents.readRoute());
    }
  }

  return { loadContents, loadRouter, storePack, deletePack, restoreRoutes };
}
