import { Directory, File, Paths } from 'expo-file-system';

// A move that overwrites deletes its target first. The content therefore gets its STAGED name once
// it is whole, and a reader takes that file if the app was killed before the final move.
const PARTIAL_SUFFIX = '.partial';
const STAGED_SUFFIX = '.staged';

function getFile(path) {
  return new File(Paths.document, path);
}

function findFile(path) {
  return [getFile(path), getFile(path + STAGED_SUFFIX)].find((file) => file.exists);
}

export async function readText(path) {
  return findFile(path)?.text() ?? null;
}

export async function readBytes(path) {
  return findFile(path)?.bytes() ?? null;
}

/** Replaces the file with `content` (a string or a Uint8Array). A failure keeps the old content. */
export async function writeFile(path, content) {
  const partialFile = getFile(path + PARTIAL_SUFFIX);
  partialFile.create({ intermediates: true, overwrite: true });
  try {
    partialFile.write(content);
  } catch (error) {
    partialFile.delete();
    throw error;
  }
  partialFile.moveSync(getFile(path + STAGED_SUFFIX), { overwrite: true });
  getFile(path + STAGED_SUFFIX).moveSync(getFile(path), { overwrite: true });
}

export async function deleteFile(path) {
  for (const file of [getFile(path + STAGED_SUFFIX), getFile(path)]) {
    if (file.exists) file.delete();
  }
}

export async function deleteDirectory(path) {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) directory.delete();
}

export async function listFileNames(path) {
  const directory = new Directory(Paths.document, path);
  if (!directory.exists) return [];
  const names = directory
    .list()
    .filter((entry) => entry instanceof File && !entry.name.endsWith(PARTIAL_SUFFIX))
    .map((file) => file.name.replace(STAGED_SUFFIX, ''));
  return [...new Set(names)];
}
