import { InputError } from '@cavalcade/core/errors';
import { openPack } from '@cavalcade/core/pack/format';
import { createPackRouter } from '@cavalcade/core/pack/packRouter';
import { deletePackFile, readPackFile, writePackFile } from '../../database/packFiles';
import { removePack, selectPack, selectPacks, updatePack } from '../../store/packs';
import { cacheRoute, isRouteCached } from './routeVersions';

const DAMAGED_DOWNLOAD = { status: 'failed', error: { code: 'invalidPack' } };

/** Throws unless this version of the app can navigate with the pack in `bytes`. */
function decodeContents(bytes) {
  const pack = openPack(bytes);
  return { ...pack, planRejoin: createPackRouter(pack) };
}

/** The pack files of `accountId`. The pack that was used last stays in memory. */
export function createPackLibrary({ store, queryClient }, accountId) {
  /** `{ file, contentsPromise }` */
  let loaded = null;

  const getPack = (routeId) => selectPack(store.getState(), routeId);

  function markDamaged({ routeId, download }) {
    store.dispatch(updatePack({ routeId, file: null, download: download ?? DAMAGED_DOWNLOAD }));
  }

  async function readContents(routeId, file) {
    try {
      return decodeContents(await readPackFile(accountId, routeId));
    } catch {
      // A missing, unreadable or corrupt file has one remedy: downloading it again.
      if (getPack(routeId)?.file === file) markDamaged(getPack(routeId));
      return null;
    }
  }

  /** Resolves to `{ readRoute, readTile, planRejoin }`, or to null. A damaged pack becomes failed. */
  async function loadContents(routeId) {
    const file = getPack(routeId)?.file;
    if (!file) return null;
    if (loaded?.file !== file) loaded = { file, contentsPromise: readContents(routeId, file) };
    return loaded.contentsPromise;
  }

  /** Verifies `bytes`, and only then replaces the stored pack of `routeId` with them. */
  async function storePack(routeId, bytes) {
    const route = decodeContents(bytes).readRoute();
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

  return { loadContents, storePack, deletePack, restoreRoutes };
}
