import { resolve } from 'node:path';

/** Absolute path of `relativePath` inside DATASET_DIRECTORY. */
export function getDatasetPath(relativePath) {
  if (!process.env.DATASET_DIRECTORY) {
    throw new Error(`DATASET_DIRECTORY must be set to read ${relativePath}`);
  }
  return resolve(process.env.DATASET_DIRECTORY, relativePath);
}
