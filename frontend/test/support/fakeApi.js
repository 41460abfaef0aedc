import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { userSchema } from '@cavalcade/core/schemas/account';
import { createPageSchema, errorReplySchema } from '@cavalcade/core/schemas/common';
import { routeSummarySchema } from '@cavalcade/core/schemas/route';
import express from 'express';

const USER = userSchema.parse({
  id: randomUUID(),
  email: 'alex@example.test',
  displayName: 'Alex',
  authProvider: 'email',
  createdAt: '2027-01-01T00:00:00Z',
  timeZone: 'America/New_York',
  isSubscriber: false,
  subscriptionExpiresAt: null,
  aiPlansToday: 0,
  aiPlansDate: '2027-01-01',
  previewsUsed: 0,
  streakDays: 0,
  lastDriveDate: null,
  totalDistanceM: 0,
  recordingCount: 0,
  units: 'metric',
  chimesOn: true,
  voiceOn: true,
  isHeadsetMode: false,
  isSharingByDefault: false,
  isNameVisibleByDefault: false,
});

function createFakeApp(fake) {
  const app = express();
  app.use((request, response, next) => {
    if (fake.behavior === 'unreachable') request.socket.destroy();
    if (fake.behavior === 'proxyError') response.status(502).send('<h1>Bad Gateway</h1>');
    if (fake.behavior === 'unauthorized') {
      response
        .status(401)
        .json(errorReplySchema.parse({ error: { code: 'unauthorized', message: 'Refused' } }));
    }
    if (fake.behavior === 'normal') next();
  });
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.get('/me', (_request, response) => response.json(USER));
  app.get('/routes', (_request, response) => {
    response.json(
      createPageSchema(routeSummarySchema).parse({ items: fake.routes, nextCursor: null }),
    );
  });
  app.get(['/drives', '/recordings', '/reminders'], (_request, response) =>
    response.json({ items: [], nextCursor: null }),
  );
  return app;
}

/**
 * An in-memory stand-in for the API, for the enclosing test file. It stores records and has no rules.
 * `behavior` is 'normal', 'slow' (no reply), 'unreachable', 'proxyError' or 'unauthorized'.
 */
export function setUpFakeApi() {
  const fake = { user: { id: USER.id, token: 'token' } };
  let listener;

  fake.storeRoute = (plan) => {
    const draft = assembleDraft(plan);
    fake.routes.push({
      ...draft,
      id: randomUUID(),
      title: plan.title,
      version: 1,
      source: 'manual',
      stopCount: draft.stops.length,
      coverGeometry: draft.geometry,
      updatedAt: USER.createdAt,
    });
  };

  beforeAll(async () => {
    listener = createFakeApp(fake).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    fake.url = `http://127.0.0.1:${listener.address().port}`;
  });
  beforeEach(() => {
    Object.assign(fake, { behavior: 'normal', routes: [] });
  });
  afterAll(() => {
    listener.close();
    listener.closeAllConnections();
  });
  return fake;
}
