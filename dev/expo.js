import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const FRONTEND_DIRECTORY = fileURLToPath(new URL('../frontend', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo command line in `cwd`. It needs neither an Expo account nor a network. */
export function spawnExpo(args, { cwd, stdio, env }) {
  // Jest's variables would make Babel and Metro build for tests.
  const { NODE_ENV, JEST_WORKER_ID, ...environment } = process.env;
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    stdio,
    env: { ...environment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Runs an Expo command to its end, and throws with its output if it fails. */
export async function runExpo(args, options) {
  const child = spawnExpo(args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with ${exitCode}\n${output}${errorOutput}`);
  }
}
