import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));

// Only PostgreSQL's variables are inherited, so that no vendor key from .env reaches the server.
function spawnServer(config, stderr) {
  const inheritedEntries = Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name));
  return spawn(process.execPath, [ENTRY_PATH], {
    stdio: ['ignore', 'pipe', stderr],
    env: {
      ...Object.fromEntries(inheritedEntries),
      DATABASE_URL: config.databaseUrl,
      DATA_DIRECTORY: config.dataDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: config.publicUrl,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      WEATHER_URL: config.weatherUrl,
      LOG_LEVEL: 'info',
      WORKER_COUNT: '1',
    },
  });
}

/** Runs the production entry point as a second server on the database of `config`. */
export async function startProductionServer(config) {
  const child = spawnServer(config, 'inherit');
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const logLines = [];
  const log = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      exited.then((exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
      log.on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === message) resolve(entry);
      });
    });
  }

  /** Resolves to the exit code, by which time `logLines` is complete. */
  function killProcess(signal = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }

  const { port } = await waitForLogEntry('Listening');
  return { url: `http://127.0.0.1:${port}`, logLines, waitForLogEntry, kill: killProcess };
}

/** Runs the production entry point with a `config` that it must refuse: `{ exitCode, stderr }`. */
export async function runFailingServer(config) {
  const child = spawnServer(config, 'pipe');
  const [stderr, [exitCode]] = await Promise.all([readText(child.stderr), once(child, 'exit')]);
  return { exitCode, stderr };
}
