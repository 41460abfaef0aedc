// At four bytes a character this stays under the 255 bytes that file systems allow.
const MAX_CHARACTER_COUNT = 60;
const RESERVED_CHARACTERS = /[\s\\/:*?"<>|%#.]+/g;

/** A file name from the user's `title` and `extension` that every platform accepts. */
export function createFileName(title, extension) {
  const characters = [...title.replace(RESERVED_CHARACTERS, ' ').trim()];
  const baseName = characters.slice(0, MAX_CHARACTER_COUNT).join('').trim();
  return `${baseName || 'Route'}.${extension}`;
}
