import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startTestServer } from '@cavalcade/backend/test/support/testServer';
import express from 'express';
import { runExpo } from '../../dev/expo.js';
import { createFakeIntegrations } from '../../dev/integrations.js';
import { seedDatabase } from '../../dev/seed/seed.js';
import { launchBrowser } from '../support/browser.js';
import { captureScene } from './capture.js';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

const { values: options, positionals: groupNames } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    widths: { type: 'string', default: '320,430' },
    themes: { type: 'string', default: 'day,night' },
    scale: { type: 'string', default: '1' },
    jobs: { type: 'string', default: '3' },
    'app-url': { type: 'string' },
  },
});

async function loadScenes() {
  const fileNames =
    groupNames.length > 0
      ? groupNames.map((name) => `${name}.js`)
      : await readdir(join(import.meta.dirname, 'scenes'));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  return modules
    .flatMap((module) => module.default)
    .filter((scene) => scene.name.match(options.only));
}

/** Exports the development entry point for the web and serves it until the process ends. */
async function serveDevBuild() {
  const devDirectory = join(ROOT_DIRECTORY, 'dev');
  const buildDirectory = join(devDirectory, 'dist');
  await runExpo(['export', '--platform', 'web'], { cwd: devDirectory });
  const listener = express()
    .use(express.static(buildDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: buildDirectory }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(listener, 'listening');
  return `http://127.0.0.1:${listener.address().port}`;
}

/** Removes and captures scenes until `queue`, which several workers share, is empty. */
async function captureQueue(queue, run) {
  while (queue.length > 0) {
    const scene = queue.shift();
    const errors = await captureScene(scene, run);
    console.log(`${errors.length > 0 ? 'FAILED' : 'wrote'} ${scene.name}`, ...errors);
    if (errors.length > 0) process.exitCode = 1;
  }
}

const scenes = await loadScenes();
const appUrl = options['app-url'] ?? (await serveDevBuild());
const browser = await launchBrowser();
const server = await startTestServer({
  settings: { CORS_ORIGINS: appUrl },
  integrations: createFakeIntegrations(),
});
try {
  const run = {
    appUrl,
    browser,
    server,
    seed: await seedDatabase(server.context, process.env.OSM_FILE),
    viewportNames: options.widths.split(','),
    themes: options.themes.split(','),
    scale: Number(options.scale),
    outputDirectory: join(ROOT_DIRECTORY, 'screenshots'),
  };
  const parallelScenes = scenes.filter((scene) => !scene.isSerial);
  await Promise.all(
    Array.from({ length: Number(options.jobs) }, () => captureQueue(parallelScenes, run)),
  );
  // A serial scene changes the server that all scenes share.
  const serialScenes = scenes.filter((scene) => scene.isSerial);
  await captureQueue(serialScenes, run);
} finally {
  await browser.close();
  await server.close();
}
