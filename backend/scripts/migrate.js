import { runCommand } from '../src/command.js';
import { loadStorageConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';

await runCommand(async () => {
  const database = await connectDatabase(loadStorageConfig(process.env).databaseUrl);
  const names = await migrateDatabase(database);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
  await database.close();
});
