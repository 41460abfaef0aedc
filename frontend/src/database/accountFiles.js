import { deleteDirectory, readText, writeFile } from './fileSystem';

/** Path of `name` inside the directory that holds everything of one account on this device. */
export function getAccountPath(accountId, name) {
  return `accounts/${accountId}/${name}`;
}

export function deleteAccountFiles(accountId) {
  return deleteDirectory(`accounts/${accountId}`);
}

/** Null if the file is missing or damaged, as one that was written just before a power loss can be. */
export async function readJson(path) {
  const text = await readText(path);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function writeJson(path, value) {
  return writeFile(path, JSON.stringify(value));
}
