import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const require = createRequire(import.meta.url);

const ASSET_DIRECTORY = fileURLToPath(new URL('../../templates/assets', import.meta.url));
const FONT_MODULES = [
  '@expo-google-fonts/cormorant-garamond/700Bold',
  '@expo-google-fonts/montserrat/500Medium',
  '@expo-google-fonts/montserrat/700Bold',
];

/** Style sheets and fonts of the server-rendered pages. */
export function createPageAssetsRouter() {
  const router = Router();
  for (const moduleName of FONT_MODULES) {
    const fontDirectory = dirname(require.resolve(moduleName));
    router.use('/assets/fonts', express.static(fontDirectory, { maxAge: '30d' }));
  }
  router.use('/assets', express.static(ASSET_DIRECTORY));
  return router;
}
