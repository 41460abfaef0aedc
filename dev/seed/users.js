import { insertTestUser } from '@cavalcade/backend/test/support/testUsers';
import { LOGINS } from './logins.js';

const MEMBER_NAMES = [
  'Ari',
  'Noor',
  'Theo',
  'Lena',
  'Kai',
  'Rosa',
  'Owen',
  'Ines',
  'Hugo',
  'Priya',
  'Wes',
  'Cleo',
];

/** Creates the test logins and the other club members. Each is `{ id, email, displayName, token }`. */
export async function seedUsers(context) {
  const users = {};
  for (const [role, login] of Object.entries(LOGINS)) {
    users[role] = await insertTestUser(context, login);
  }
  const members = [];
  for (const displayName of MEMBER_NAMES) {
    const email = `${displayName.toLowerCase()}@cavalcade.test`;
    members.push(await insertTestUser(context, { displayName, email }));
  }
  return { users, members };
}
