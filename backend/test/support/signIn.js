import { randomUUID } from 'node:crypto';
import { createClient } from './testServer.js';

export function createEmailAddress(domain = 'example.test') {
  return `${randomUUID()}@${domain}`;
}

/** Requests a code for `email` and returns it as read from the SMTP inbox. */
export async function requestEmailCode(server, email) {
  await server.client.post('/auth/email/request').send({ email }).expect(200);
  return server.inbox.findLatestCode(email);
}

/** Signs in as a new device would, and returns `{ token, user, client }`. */
export async function signInByEmail(server, email, fields = {}) {
  const code = await requestEmailCode(server, email);
  const input = { email, code, ...fields };
  const { body } = await server.client.post('/auth/email/verify').send(input).expect(200);
  return { ...body, client: createClient(server.url, body.token) };
}
