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
    themes: options.themes.split(','),
    scale: Number(options.scale),
    outputDirectory: join(ROOT_DIRECTORY, 'screenshots'),
  };
  for (const scene of scenes) {
    for (const viewportName of scene.viewports ?? options.widths.split(',')) {
      const errors = await captureScene(scene, viewportName, run);
      console.log(
        `${errors.length > 0 ? 'FAILED' : 'wrote'} ${scene.name}.${viewportName}`,
        ...errors,
      );
      if (errors.length > 0) process.exitCode = 1;
    }
  }
} finally {
  await browser.close();
  await server.close();
}
