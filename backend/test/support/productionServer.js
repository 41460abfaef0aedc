import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));

function waitForPort(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const { msg, port } = JSON.parse(line);
      if (msg === 'Listening') resolve(port);
    });
  });
}

/** Runs the production entry point as a second server on the database of `config`. */
export async function startProductionServer(config) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      DATA_DIRECTORY: config.dataDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: config.publicUrl,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      LOG_LEVEL: 'info',
      WORKER_COUNT: '1',
    },
  });
  const exited = once(child, 'exit');
  const port = await waitForPort(child);

  async function killProcess() {
    child.kill('SIGKILL');
    await exited;
  }

  return { url: `http://127.0.0.1:${port}`, kill: killProcess };
}
