import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { InputError } from '@cavalcade/core/errors';
import { OSMTransform } from 'osm-pbf-parser-node';

// The parser throws on malformed data instead of reporting it to the stream.
class PbfParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

/** Calls `addElement` with each element of the OSM PBF file at `filePath`. */
export async function readPbfFile(filePath, addElement) {
  try {
    await pipeline(createReadStream(filePath), new PbfParser(), async (blocks) => {
      for await (const elements of blocks) elements.forEach(addElement);
    });
  } catch (error) {
    if (error.syscall) throw error;
    const message = `${filePath} is truncated or is not an OSM PBF file (${error.message})`;
    throw new InputError('invalidExtract', message);
  }
}
