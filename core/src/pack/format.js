import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { InputError } from '../errors.js';
import { openGraph } from '../graph/graph.js';
import { getTileKey } from '../map/tileGrid.js';
import { computeCrc32 } from './checksum.js';

export const PACK_MEDIA_TYPE = 'application/vnd.cavalcade.pack';

// A pack is a header of three little-endian 32-bit integers followed by a ZIP archive. The header
// holds the magic number, the format version and the CRC-32 of the archive.
const MAGIC_NUMBER = 0x50564143;
const FORMAT_VERSION = 1;
const HEADER_BYTES = 3 * Uint32Array.BYTES_PER_ELEMENT;
const ROUTE_ENTRY = 'route.json';
const GRAPH_ENTRY = 'graph.bin';

function getTileEntryName(address) {
  return `tiles/${getTileKey(address)}.pbf.gz`;
}

function createFormatError(reason) {
  return new InputError('invalidPack', `The offline pack ${reason}`);
}

/** The bytes of the pack of `route`, its road `graph` and gzipped `tiles` (`{ address, bytes }`). */
export function writePack({ route, graph, tiles }) {
  const entries = {
    [ROUTE_ENTRY]: strToU8(JSON.stringify(route)),
    [GRAPH_ENTRY]: new Uint8Array(graph.buffer),
  };
  for (const tile of tiles) entries[getTileEntryName(tile.address)] = [tile.bytes, { level: 0 }];
  const archive = zipSync(entries);
  const bytes = new Uint8Array(HEADER_BYTES + archive.length);
  const header = Uint32Array.of(MAGIC_NUMBER, FORMAT_VERSION, computeCrc32(archive));
  bytes.set(new Uint8Array(header.buffer));
  bytes.set(archive, HEADER_BYTES);
  return bytes;
}

function readVerifiedArchive(bytes) {
  if (bytes.length <= HEADER_BYTES) throw createFormatError(`has only ${bytes.length} bytes`);
  const header = Uint8Array.from(bytes.subarray(0, HEADER_BYTES));
  const [magicNumber, version, checksum] = new Uint32Array(header.buffer);
  if (magicNumber !== MAGIC_NUMBER) throw createFormatError('has no header');
  if (version !== FORMAT_VERSION) {
    throw createFormatError(`has format version ${version}, expected ${FORMAT_VERSION}`);
  }
  const archive = bytes.subarray(HEADER_BYTES);
  if (computeCrc32(archive) !== checksum) throw createFormatError('does not match its checksum');
  return archive;
}

/**
 * Verifies the pack in `bytes`, or throws the InputError `invalidPack`. Returns `readRoute()`,
 * `readGraph()` and `readTile(address)`, each of which decodes only its own entry.
 */
export function openPack(bytes) {
  const archive = readVerifiedArchive(bytes);

  function readEntry(name) {
    return unzipSync(archive, { filter: (entry) => entry.name === name })[name] ?? null;
  }

  return {
    readRoute: () => JSON.parse(strFromU8(readEntry(ROUTE_ENTRY))),
    readGraph: () => openGraph(readEntry(GRAPH_ENTRY).buffer),
    readTile: (address) => readEntry(getTileEntryName(address)),
  };
}
