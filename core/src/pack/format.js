import { deflateSync, strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { InputError } from '../errors.js';
import { openGraph } from '../graph/graph.js';
import { getTileKey } from '../map/tileGrid.js';
import { computeChecksum } from './checksum.js';
import { joinBytes } from './joinBytes.js';

export const PACK_MEDIA_TYPE = 'application/vnd.cavalcade.pack';

// A pack is a header of three little-endian 32-bit integers followed by a ZIP archive. The header
// holds the magic number ("CAVP"), the format version and the checksum of the archive.
const MAGIC_NUMBER = 0x50564143;
const FORMAT_VERSION = 1;
const HEADER_BYTES = 3 * Uint32Array.BYTES_PER_ELEMENT;
const ROUTE_ENTRY = 'route.json';
const GRAPH_DIRECTORY = 'graph/';
const GRAPH_BLOCK_BYTES = 32_768;
const UNCOMPRESSED = { level: 0 };

function getTileEntryName(address) {
  return `tiles/${getTileKey(address)}.pbf.gz`;
}

function createFormatError(reason) {
  return new InputError('invalidPack', `The offline pack ${reason}`);
}

/** Inflating is slow on a phone, so a block is deflated only if that halves it. */
function createGraphEntries(graph) {
  const bytes = new Uint8Array(graph.buffer);
  const entries = {};
  for (let offset = 0; offset < bytes.length; offset += GRAPH_BLOCK_BYTES) {
    const block = bytes.subarray(offset, offset + GRAPH_BLOCK_BYTES);
    const isCompressible = deflateSync(block).length < block.length / 2;
    entries[GRAPH_DIRECTORY + offset] = isCompressible ? block : [block, UNCOMPRESSED];
  }
  return entries;
}

/** The bytes of the pack of `route`, its road `graph` and gzipped `tiles` (`{ address, bytes }`). */
export function writePack({ route, graph, tiles }) {
  const entries = { [ROUTE_ENTRY]: strToU8(JSON.stringify(route)), ...createGraphEntries(graph) };
  for (const tile of tiles) entries[getTileEntryName(tile.address)] = [tile.bytes, UNCOMPRESSED];
  const archive = zipSync(entries);
  const header = Uint32Array.of(MAGIC_NUMBER, FORMAT_VERSION, computeChecksum(archive));
  return joinBytes([new Uint8Array(header.buffer), archive]);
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
  if (computeChecksum(archive) !== checksum) throw createFormatError('does not match its checksum');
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

  function readGraph() {
    const blocks = unzipSync(archive, { filter: ({ name }) => name.startsWith(GRAPH_DIRECTORY) });
    return openGraph(joinBytes(Object.values(blocks)).buffer);
  }

  return {
    readRoute: () => JSON.parse(strFromU8(readEntry(ROUTE_ENTRY))),
    readGraph,
    readTile: (address) => readEntry(getTileEntryName(address)),
  };
}
