import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns `createFile(fileName, content)`, which resolves to a path that lasts for the test file. */
export function setUpTemporaryFiles() {
  let directory;
  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'cavalcade-files-'));
  });
  afterAll(() => rm(directory, { recursive: true }));

  return async function createFile(fileName, content) {
    const filePath = join(directory, fileName);
    await writeFile(filePath, content);
    return filePath;
  };
}
