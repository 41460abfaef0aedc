import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = process.env.PATH.split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export function launchBrowser() {
  // The map needs WebGL, which a machine without a GPU renders in software. The rest of the
  // page is faster without that emulated GPU.
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      '--disable-gpu-rasterization',
      '--disable-quic',
    ],
  });
}

/** Makes `page` start signed in as `user`, unless it has already stored other credentials. */
export function storeCredentials(page, user) {
  const credentials = JSON.stringify({ token: user.token, userId: user.id, guestDrives: [] });
  return page.addInitScript((value) => {
    localStorage['cavalcade.credentials'] ??= value;
  }, credentials);
}
