import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountPath, readJson, writeJson } from './accountFiles';
import { deleteFile } from './fileSystem';

// The queue is one AsyncStorage entry for each account. Bodies are files, because a route or a
// recording can exceed Android's limit of about 2 MB for an entry.

function getQueueKey(accountId) {
  return `writeQueue/${accountId}`;
}

function getBodyPath(accountId, write) {
  return getAccountPath(accountId, `writes/${write.id}.json`);
}

export async function loadWrites(accountId) {
  const entries = JSON.parse(await AsyncStorage.getItem(getQueueKey(accountId))) ?? [];
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      body: await readJson(getBodyPath(accountId, entry)),
    })),
  );
}

export function saveWriteList(accountId, writes) {
  const entries = writes.map(({ body, ...entry }) => entry);
  return AsyncStorage.setItem(getQueueKey(accountId), JSON.stringify(entries));
}

export function deleteWriteList(accountId) {
  return AsyncStorage.removeItem(getQueueKey(accountId));
}

export function saveWriteBody(accountId, write) {
  return writeJson(getBodyPath(accountId, write), write.body ?? null);
}

export function deleteWriteBody(accountId, write) {
  return deleteFile(getBodyPath(accountId, write));
}
