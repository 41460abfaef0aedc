import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';

// Layout, in little-endian 32-bit integers: the tile count; an id and a byte count for each tile;
// then the tiles in the same order.
const ARCHIVE_FILE_NAME = 'tiles.bin';
const INTEGER_BYTES = 4;
const ENTRY_BYTES = 2 * INTEGER_BYTES;

/** Numbers the tiles row by row, after those of all lower zooms. */
function getTileId({ z, x, y }) {
  return (4 ** z - 1) / 3 + y * 2 ** z + x;
}

function readRange(filePath, start, byteCount) {
  return readStream(createReadStream(filePath, { start, end: start + byteCount - 1 }));
}

/** Writes `tiles` (`{ address, bytes }`) as the archive of the region in `directory`. */
export function writeTileArchive(directory, tiles) {
  const header = Buffer.alloc(INTEGER_BYTES + tiles.length * ENTRY_BYTES);
  let offset = header.writeUInt32LE(tiles.length);
  for (const { address, bytes } of tiles) {
    offset = header.writeUInt32LE(getTileId(address), offset);
    offset = header.writeUInt32LE(bytes.length, offset);
  }
  const content = Buffer.concat([header, ...tiles.map((tile) => tile.bytes)]);
  return writeFile(join(directory, ARCHIVE_FILE_NAME), content);
}

/** Reads the index of the archive in `directory`. `readTile(address)` resolves to bytes or null. */
export async function openTileArchive(directory) {
  const filePath = join(directory, ARCHIVE_FILE_NAME);
  const tileCount = (await readRange(filePath, 0, INTEGER_BYTES)).readUInt32LE();
  const header = await readRange(filePath, 0, INTEGER_BYTES + tileCount * ENTRY_BYTES);
  const rangesById = new Map();
  let start = header.length;
  for (let offset = INTEGER_BYTES; offset < header.length; offset += ENTRY_BYTES) {
    const byteCount = header.readUInt32LE(offset + INTEGER_BYTES);
    rangesById.set(header.readUInt32LE(offset), { start, byteCount });
    start += byteCount;
  }

  async function readTile(address) {
    const range = rangesById.get(getTileId(address));
    return range ? readRange(filePath, range.start, range.byteCount) : null;
  }

  return { readTile };
}
