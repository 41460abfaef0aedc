import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FRONTEND_DIRECTORY, runExpo } from '../../dev/expo.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'cavalcade-export-'));
  await runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory], {
    cwd: FRONTEND_DIRECTORY,
  });
});

afterAll(() => rm(outputDirectory, { recursive: true }));

async function readBundleFiles(platform, extension) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(extension));
  return Promise.all(fileNames.map((fileName) => readFile(join(directory, fileName))));
}

async function listSources(platform) {
  const sourceMaps = await readBundleFiles(platform, '.map');
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

/** Paths of the modules in the bundle for `platform`, without those of libraries. */
async function listOwnSources(platform) {
  return (await listSources(platform)).filter((source) => !source.includes('node_modules'));
}

test.each(['ios', 'android'])('compiles the %s bundle to Hermes bytecode', async (platform) => {
  const [bytecode] = await readBundleFiles(platform, '.hbc');

  expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
});

describe.each(['ios', 'android', 'web'])('the %s bundle', (platform) => {
  test('starts from the production entry point', async () => {
    expect(await listOwnSources(platform)).toContain('/frontend/index.js');
  });

  test('contains nothing from dev/ or test/', async () => {
    const sources = await listOwnSources(platform);

    expect(sources.filter((source) => /\/(dev|test|e2e)\//.test(source))).toEqual([]);
  });
});

test.each([
  ['ios', true],
  ['android', true],
  ['web', false],
])('the %s bundle contains the car library: %s', async (platform, expected) => {
  const sources = await listSources(platform);

  expect(sources.some((source) => source.includes('react-native-auto-play'))).toBe(expected);
});
