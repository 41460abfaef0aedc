import { importTestRegion } from '@cavalcade/backend/test/support/testRegion';
import { setUpTestServer } from '@cavalcade/backend/test/support/testServer';
import { launchBrowser, storeCredentials } from './browser.js';

/** Runs the real server with the production web build, and Chromium, for the enclosing test file. */
export function setUpWebPlanner() {
  const server = setUpTestServer();
  let browser;

  beforeAll(async () => {
    await importTestRegion(server.context);
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  /** Opens `path` in a new desktop window, signed in as `user` if given. */
  async function openPage({ user, path = '/app/' } = {}) {
    const context = await browser.newContext({
      viewport: { width: 1280, height: 800 },
      locale: 'en-US',
    });
    const page = await context.newPage();
    if (user) await storeCredentials(page, user);
    await page.goto(server.url + path);
    return page;
  }

  return { server, openPage };
}
