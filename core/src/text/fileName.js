// At four bytes a character this stays under the 255 bytes that file systems allow.
const MAX_CHARACTER_COUNT = 60;
// The ranges are control characters and the direction marks that would reverse the extension.
const RESERVED_CHARACTERS = /[\s\\/:*?"<>|%#.\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g;

/** A file name from the user's `title` and `extension` that every platform accepts. */
export function createFileName(title, extension) {
  const characters = [...title.replace(RESERVED_CHARACTERS, ' ').trim()];
  const baseName = characters.slice(0, MAX_CHARACTER_COUNT).join('').trim();
  return `${baseName || 'Route'}.${extension}`;
}
