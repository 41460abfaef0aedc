import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { FRONTEND_DIRECTORY, runExpo } from '../../expo.js';

const PROJECT_ENTRIES = ['app.config.js', 'package.json', 'assets', 'plugins'];

/**
 * Generates both native projects from a copy of the app's configuration, with the environment
 * variables `env`, and returns their main files. It leaves frontend/ios and frontend/android alone.
 */
export async function runPrebuild(env) {
  // Inside frontend/, the copy resolves the same packages.
  await mkdir(join(FRONTEND_DIRECTORY, '.expo'), { recursive: true });
  const directory = await mkdtemp(join(FRONTEND_DIRECTORY, '.expo/prebuild-'));
  const readText = (path) => readFile(join(directory, path), 'utf8');
  const readPlist = async (path) => plist.default.parse(await readText(path));
  try {
    for (const entry of PROJECT_ENTRIES) {
      await cp(join(FRONTEND_DIRECTORY, entry), join(directory, entry), { recursive: true });
    }
    await runExpo(['prebuild', '--no-install'], { cwd: directory, env: { CI: '1', ...env } });
    const { manifest } = await configPlugins.XML.parseXMLAsync(
      await readText('android/app/src/main/AndroidManifest.xml'),
    );
    return {
      manifest,
      infoPlist: await readPlist('ios/Cavalcade/Info.plist'),
      entitlements: await readPlist('ios/Cavalcade/Cavalcade.entitlements'),
      appDelegate: await readText('ios/Cavalcade/AppDelegate.swift'),
      androidFontNames: await readdir(join(directory, 'android/app/src/main/res/font')),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}
