import { deleteDirectory, readText, writeFile } from './fileSystem';

/** Path of `name` inside the directory that holds everything of one account on this device. */
export function getAccountPath(accountId, name) {
  return `accounts/${accountId}/${name}`;
}

export function deleteAccountFiles(accountId) {
  return deleteDirectory(`accounts/${accountId}`);
}

export async function readJson(path) {
  return JSON.parse(await readText(path));
}

export function writeJson(path, value) {
  return writeFile(path, JSON.stringify(value));
}
