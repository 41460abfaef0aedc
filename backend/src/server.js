import { once } from 'node:events';
import { createApp } from './app.js';
import { runCommand } from './command.js';
import { loadServerConfig } from './config.js';
import { connectDatabase } from './db/database.js';
import { assertMigrated } from './db/migrations.js';
import { createIntegrations } from './integrations/integrations.js';

// After a failover, the connections to the old host stay open but never answer.
const QUERY_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = loadServerConfig(process.env);
  const database = await connectDatabase(config.databaseUrl, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  await assertMigrated(database);
  const app = await createApp({ config, database, integrations: createIntegrations(config) });
  const port = await app.listen();
  app.context.logger.info({ host: config.host, port }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  app.context.logger.info('Shutting down');
  await app.close();
  await database.close();
});
