import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import { getAccountPath } from './accountFiles';
import { deleteFile, listFileNames, readText, writeFile } from './fileSystem';

/** A query whose key starts with this is kept on the device and readable without signal. */
export const PERSISTED = 'persisted';

const MAX_AGE_MS = 180 * millisecondsInDay;

function createQueryStorage(accountId) {
  const directoryPath = getAccountPath(accountId, 'queries');
  const getPath = (key) => `${directoryPath}/${key.replace(/[^\w-]+/g, '_')}`;
  return {
    getItem: (key) => readText(getPath(key)),
    // On a full disk the older copy stays, and the data in memory is unaffected.
    setItem: (key, value) => writeFile(getPath(key), value).catch(() => {}),
    removeItem: (key) => deleteFile(getPath(key)),
    async entries() {
      const keys = await listFileNames(directoryPath);
      return Promise.all(keys.map(async (key) => [key, await readText(getPath(key))]));
    },
  };
}

/**
 * Loads the persisted queries of `accountId` into `queryClient` and saves each later change, one
 * file for each query, until the returned function is called.
 */
export async function startQueryPersistence(queryClient, accountId) {
  const persister = experimental_createQueryPersister({
    storage: createQueryStorage(accountId),
    maxAge: MAX_AGE_MS,
    prefix: 'query',
  });
  await persister.restoreQueries(queryClient);
  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (query.queryKey[0] !== PERSISTED) return;
    if (action?.type === 'success') persister.persistQuery(query);
    if (type === 'removed') persister.removeQueries({ queryKey: query.queryKey, exact: true });
  });
}
