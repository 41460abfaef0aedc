import { once } from 'node:events';
import { runCommand } from '@cavalcade/backend/command';
import { connectDatabase } from '@cavalcade/backend/db/database';
import { StartupError } from '@cavalcade/backend/errors';
import { createSession } from '@cavalcade/backend/services/sessions';
import { DATABASE_URL } from '@cavalcade/backend/test/support/testDatabase';
import { LOGINS } from '../seed/logins.js';
import { startConvoy } from './convoy.js';

const SERVER_URL = `http://127.0.0.1:${process.env.PORT || '3000'}`;

/** The active drive with the most seeded members, and those members from lead to sweep. */
function selectSeededDrive(database) {
  return database.queryRow(
    `SELECT drives.id, drives.title, drives.share_token,
       array_agg(users.id ORDER BY CASE role WHEN 'lead' THEN 0 WHEN 'sweep' THEN 2 ELSE 1 END)
         AS user_ids
     FROM drives JOIN attendances ON attendances.drive_id = drives.id
       JOIN users ON users.id = attendances.user_id
     WHERE drives.status IN ('planned', 'live') AND NOT attendances.is_removed
       AND users.email LIKE '%@cavalcade.test' AND users.email <> ALL ($1)
     GROUP BY drives.id ORDER BY drives.status = 'live' DESC, count(*) DESC, drives.starts_at DESC
     LIMIT 1`,
    [Object.values(LOGINS).map((login) => login.email)],
  );
}

async function signInMembers() {
  const database = await connectDatabase(DATABASE_URL);
  const drive = await selectSeededDrive(database);
  if (!drive) throw new StartupError('No planned or live drive has seeded members');
  const tokens = await Promise.all(
    drive.userIds.map((userId) => createSession({ database }, { userId })),
  );
  await database.close();
  return { drive, tokens };
}

await runCommand(async () => {
  await fetch(`${SERVER_URL}/health`).catch(() => {
    throw new StartupError(`No server answers at ${SERVER_URL}; start "npm run dev" first`);
  });
  const { drive, tokens } = await signInMembers();
  const { route } = await (await fetch(`${SERVER_URL}/share/${drive.shareToken}`)).json();
  const stopConvoy = await startConvoy({ url: SERVER_URL, driveId: drive.id, route, tokens });
  console.log(`${tokens.length} simulated drivers are on "${drive.title}". Ctrl+C stops them.`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  stopConvoy();
});
