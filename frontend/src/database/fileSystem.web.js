import { del, delMany, get, keys, set } from 'idb-keyval';

// In a browser each file is one IndexedDB record whose key is its path.

async function readRecord(path) {
  return (await get(path)) ?? null;
}

async function listPaths(directoryPath) {
  return (await keys()).filter((path) => path.startsWith(`${directoryPath}/`));
}

export { readRecord as readText, readRecord as readBytes };

export function writeFile(path, content) {
  return set(path, content);
}

export function deleteFile(path) {
  return del(path);
}

export async function deleteDirectory(path) {
  await delMany(await listPaths(path));
}

export async function listFileNames(path) {
  const relativePaths = (await listPaths(path)).map((filePath) => filePath.slice(path.length + 1));
  return relativePaths.filter((relativePath) => !relativePath.includes('/'));
}
