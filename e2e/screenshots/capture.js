import { join } from 'node:path';
import { createSceneApp } from './sceneApp.js';

const ACTION_TIMEOUT_MS = 60_000;
const NETWORK_FAILURE_PATTERN = /Failed to load resource|Failed to fetch|WebSocket/;
const COLOR_SCHEMES = { day: 'light', night: 'dark' };
const VIEWPORTS = {
  320: { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
  390: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  430: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  1440: { width: 1440, height: 900, insets: {} },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  car: { width: 800, height: 480, insets: {} },
};

async function setViewport({ page, devTools }, viewportName) {
  const { insets, ...size } = VIEWPORTS[viewportName];
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

/** Playwright scrolls to a control even through views that a user cannot scroll. */
function resetClippedViews() {
  for (const view of document.querySelectorAll('div')) {
    if (view.scrollTop > 0 && getComputedStyle(view).overflowY === 'hidden') view.scrollTop = 0;
  }
}

function logConsoleError(sceneName, message) {
  if (message.type() !== 'error' || NETWORK_FAILURE_PATTERN.test(message.text())) return;
  console.warn(`${sceneName}: ${message.text().slice(0, 500)}`);
}

/**
 * Shows `scene` once, then resizes the page to write a picture for each viewport and theme.
 * Returns the errors that occurred.
 */
export async function captureScene(scene, run) {
  const viewportNames = scene.viewports ?? run.viewportNames;
  const page = await run.browser.newPage({
    deviceScaleFactor: run.scale,
    colorScheme: COLOR_SCHEMES[run.themes[0]],
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => logConsoleError(scene.name, message));
  const app = createSceneApp(page, { appUrl: run.appUrl, apiUrl: run.server.url });
  const getPath = (suffix) => join(run.outputDirectory, `${scene.name}.${suffix}.png`);
  try {
    const devTools = await page.context().newCDPSession(page);
    await setViewport({ page, devTools }, viewportNames[0]);
    const cleanUp = await scene.show({ app, page, seed: run.seed, server: run.server });
    for (const theme of run.themes) {
      await page.emulateMedia({ colorScheme: COLOR_SCHEMES[theme] });
      for (const viewportName of viewportNames) {
        await setViewport({ page, devTools }, viewportName);
        await app.waitUntilIdle();
        await page.evaluate(resetClippedViews);
        await page.screenshot({ path: getPath(`${viewportName}.${theme}`) });
      }
    }
    if (typeof cleanUp === 'function') await cleanUp();
  } catch (error) {
    errors.push(error.message);
    await page.screenshot({ path: getPath('failed') });
  } finally {
    await page.close();
  }
  return errors;
}
