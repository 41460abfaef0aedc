import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createApp } from '@cavalcade/backend/app';
import { loadServerConfig } from '@cavalcade/backend/config';
import { connectDatabase } from '@cavalcade/backend/db/database';
import { migrateDatabase } from '@cavalcade/backend/db/migrations';
import { createIntegrations } from '@cavalcade/backend/integrations/integrations';
import { startSmtpInbox } from '@cavalcade/backend/test/support/smtpInbox';
import {
  createDatabase,
  DATABASE_URL,
  runAdminStatement,
} from '@cavalcade/backend/test/support/testDatabase';
import { createFakeIntegrations } from './integrations.js';
import { getSeedRegionName, seedRegion } from './seed/region.js';
import { seedDatabase } from './seed/seed.js';

async function openDatabase() {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const rows = await runAdminStatement('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await createDatabase(name);
  const database = await connectDatabase(DATABASE_URL);
  await migrateDatabase(database);
  return database;
}

/** Seeds an empty database, and again for each extract that it does not hold yet. */
async function seedOnce(context, osmFile) {
  const regions = await context.roadData.listRegions();
  const regionName = getSeedRegionName(osmFile);
  const region = regions.find(({ name }) => !osmFile || name === regionName);
  if (!region) {
    console.log(`Importing ${regionName} and adding sample data...`);
    await context.database.runTransaction(() => seedDatabase(context, osmFile));
  } else if (!existsSync(region.directory)) {
    console.log(`Rebuilding the files of ${regionName}...`);
    await seedRegion(context, osmFile);
  }
}

/** Starts the real server with development stand-ins and an SMTP inbox that prints each mail. */
export async function startDevServer({ lanAddress, metroPort }) {
  const database = await openDatabase();
  const inbox = await startSmtpInbox({
    onMessage: ({ to, subject }) => console.log(`\nMail to ${to}: ${subject}\n`),
  });
  const port = process.env.PORT || '3000';
  const config = loadServerConfig({
    DATA_DIRECTORY: join(import.meta.dirname, '../.data'),
    ...process.env,
    DATABASE_URL,
    HOST: '0.0.0.0',
    PORT: port,
    PUBLIC_URL: `http://${lanAddress}:${port}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Cavalcade <hello@cavalcade.test>',
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: ['localhost', '127.0.0.1', lanAddress]
      .map((host) => `http://${host}:${metroPort}`)
      .join(),
  });
  const integrations = { ...createIntegrations(config), ...createFakeIntegrations() };
  const app = await createApp({ config, database, integrations });
  await seedOnce(app.context, process.env.OSM_FILE);
  await app.listen();

  async function closeServer() {
    await app.close();
    await inbox.close();
    await database.close();
  }

  return { context: app.context, close: closeServer };
}
