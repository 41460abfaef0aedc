import { setTimeout as sleep } from 'node:timers/promises';
import { storeCredentials } from '../support/browser.js';

const IDLE_DURATION_MS = 800;
const IDLE_TIMEOUT_MS = 15_000;
const RENDER_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 100;

/** The actions with which a scene drives the development web build in `page`. */
export function createSceneApp(page, { appUrl, apiUrl }) {
  const pendingRequests = new Set();
  let lastActivityMs = Date.now();

  function finishRequest(request) {
    if (pendingRequests.delete(request)) lastActivityMs = Date.now();
  }

  page.on('request', (request) => request.url().startsWith('http') && pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  function interceptRequests(pathPrefix, handleRoute) {
    return page.route((url) => url.href.startsWith(apiUrl + pathPrefix), handleRoute);
  }

  return {
    /** Opens the app, signed in as `user` if given. */
    async launch(user, path = '/') {
      await page.addInitScript((url) => localStorage.setItem('cavalcade.apiUrl', url), apiUrl);
      if (user) await storeCredentials(page, user);
      // Metro's sockets would reload the page when a file changes.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await page.goto(appUrl + path, { timeout: 300_000 });
      // Without a filter, Chromium's software compositor leaves a strip of a WebGL canvas blank.
      await page.addStyleTag({ content: '.maplibregl-canvas { filter: blur(0.01px) }' });
      await page.waitForFunction(() => globalThis.cavalcade.navigationRef.isReady());
    },

    openScreen(name, params) {
      return page.evaluate(
        (target) => globalThis.cavalcade.navigationRef.navigate(...target),
        [name, params],
      );
    },

    pressControl(name, role = 'button') {
      return page.getByRole(role, { name, exact: true }).last().click();
    },

    /**
     * Cuts the signal at the first API request whose path starts with `pathPrefix`. Any later
     * success would make the app reload what failed. With a prefix, map tiles still load.
     */
    failRequests(pathPrefix = '') {
      let hasSignal = true;
      return interceptRequests('', (route) => {
        const { pathname } = new URL(route.request().url());
        const isMatch = pathname.startsWith(pathPrefix);
        if (isMatch) hasSignal = false;
        const isSparedTile = !isMatch && pathname.startsWith('/tiles');
        return hasSignal || isSparedTile ? route.fallback() : route.abort();
      });
    },

    /** Leaves requests under `pathPrefix` unanswered, to show a loading state. */
    stallRequests(pathPrefix) {
      return interceptRequests(pathPrefix, (route) => finishRequest(route.request()));
    },

    /** Waits until no request has been in progress for a moment, so tiles and animations are done. */
    async waitUntilIdle() {
      const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
      // On a busy machine, rendering can take longer than the idle duration.
      await page.evaluate(
        (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
        RENDER_TIMEOUT_MS,
      );
      lastActivityMs = Date.now();
      const drawingMaps = page.locator('.maplibregl-map[aria-busy=true]:visible');
      const isIdle = async () =>
        pendingRequests.size === 0 &&
        Date.now() - lastActivityMs > IDLE_DURATION_MS &&
        (await drawingMaps.count()) === 0;
      while (!(await isIdle()) && Date.now() < deadlineMs) await sleep(POLL_INTERVAL_MS);
    },
  };
}
