import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openGraph } from '@cavalcade/core/graph/graph';
import { selectRegions } from '../db/regions.js';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

function getGraphPath(region) {
  return join(region.directory, 'graph.bin');
}

/** The region record for a `regions` row. `directory` holds its files and is new for each import. */
export function toRegion(config, { importId, ...row }) {
  return { ...row, directory: join(config.dataDirectory, 'regions', importId) };
}

export async function listRegions({ config, database }) {
  return (await selectRegions(database)).map((row) => toRegion(config, row));
}

export function writeRegionGraph(region, graph) {
  return writeFile(getGraphPath(region), new Uint8Array(graph.buffer));
}

/** Opens the graph of `region` in shared memory, so that worker threads need no copy. */
export async function readRegionGraph(region) {
  const path = getGraphPath(region);
  const bytes = new Uint8Array(new SharedArrayBuffer((await stat(path)).size));
  let offset = 0;
  for await (const chunk of createReadStream(path, { highWaterMark: READ_CHUNK_BYTES })) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return openGraph(bytes.buffer);
}
