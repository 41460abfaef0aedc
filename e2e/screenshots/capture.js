import { join } from 'node:path';
import { createSceneApp } from './sceneApp.js';

const ACTION_TIMEOUT_MS = 20_000;
const COLOR_SCHEMES = { day: 'light', night: 'dark' };
const VIEWPORTS = {
  320: { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
  390: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  430: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  1440: { width: 1440, height: 900, insets: {} },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  car: { width: 800, height: 480, insets: {} },
};

/** Shows `scene` in one viewport and writes a picture for each of `run.themes`. */
export async function captureScene(scene, viewportName, run) {
  const { insets, ...viewport } = VIEWPORTS[viewportName];
  const browserContext = await run.browser.newContext({
    viewport,
    deviceScaleFactor: run.scale,
    colorScheme: COLOR_SCHEMES[run.themes[0]],
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  page.on('console', (message) => {
    const isNetworkFailure = /Failed to load resource|Failed to fetch|WebSocket/.test(
      message.text(),
    );
    if (message.type() === 'error' && !isNetworkFailure)
      console.warn(`${scene.name}: ${message.text().slice(0, 500)}`);
  });
  const app = createSceneApp(page, { appUrl: run.appUrl, apiUrl: run.server.url });
  const getPath = (suffix) =>
    join(run.outputDirectory, `${scene.name}.${viewportName}.${suffix}.png`);
  try {
    const devTools = await browserContext.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const cleanUp = await scene.show({ app, page, seed: run.seed, server: run.server });
    for (const theme of run.themes) {
      await page.emulateMedia({ colorScheme: COLOR_SCHEMES[theme] });
      await app.waitUntilIdle();
      await page.screenshot({ path: getPath(theme) });
    }
    if (typeof cleanUp === 'function') await cleanUp();
  } catch (error) {
    pageErrors.push(error.message);
    await page.screenshot({ path: getPath('failed') });
  } finally {
    await browserContext.close();
  }
  return pageErrors;
}
