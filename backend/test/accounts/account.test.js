import { randomUUID } from 'node:crypto';
import { userSchema } from '@cavalcade/core/schemas/account';
import {
  assertAiPlanAvailable,
  consumeAiPlan,
  requireSubscriber,
} from '../../src/services/entitlements.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function updateUser(changes) {
  return (await user.client.patch('/me').send(changes).expect(200)).body;
}

/** Makes `requestCount` concurrent plans and returns how many were allowed. */
async function countAllowedPlans({ id }, requestCount) {
  const requests = Array.from({ length: requestCount }, () => consumeAiPlan(server.context, id));
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'fulfilled').length;
}

async function countAllowedPreviews({ client }, requestCount) {
  const requests = Array.from({ length: requestCount }, () => client.post('/previews'));
  const responses = await Promise.all(requests);
  return responses.filter(({ status }) => status === 200).length;
}

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const userBefore = await updateUser({ units: 'metric' });

    const userAfter = await updateUser({ displayName: '  Mara ', chimesOn: false });

    expect(userSchema.parse(userAfter)).toEqual({
      ...userBefore,
      displayName: 'Mara',
      chimesOn: false,
    });
  });

  test('cannot set the subscription or a quota', async () => {
    await countAllowedPlans(user, 2);
    await countAllowedPreviews(user, 1);
    const { body: userBefore } = await user.client.get('/me');

    const userAfter = await updateUser({
      isSubscriber: true,
      subscriptionExpiresAt: '2099-01-01T00:00:00Z',
      aiPlansToday: 0,
      aiPlansDate: '2020-01-01',
      previewsUsed: 0,
      id: randomUUID(),
    });

    expect(userAfter).toEqual(userBefore);
  });

  test.each([
    { displayName: ' ' },
    { displayName: 'M'.repeat(61) },
    { timeZone: 'Mars/Olympus' },
    { chimesOn: 'no' },
  ])('refuses %j', async (changes) => {
    const response = await user.client.patch('/me').send(changes);

    expect(response.status).toBe(400);
  });

  test.each([
    { hourCount: 23, expected: 'America/Denver' },
    { hourCount: 25, expected: 'Asia/Dubai' },
  ])(
    'a second zone change after $hourCount hours gives $expected',
    async ({ hourCount, expected }) => {
      await updateUser({ timeZone: 'America/Denver' });
      server.clock.advanceBy(hourCount * 3_600_000);

      const { timeZone } = await updateUser({ timeZone: 'Asia/Dubai' });

      expect(timeZone).toBe(expected);
    },
  );
});

describe('AI plan quota', () => {
  test('acceptance check 7: a third plan on one day needs a subscription', async () => {
    await countAllowedPlans(user, 2);

    const thirdPlan = assertAiPlanAvailable(server.context, user.id);

    await expect(thirdPlan).rejects.toMatchObject({ status: 402, code: 'aiPlanQuotaExceeded' });
  });

  test('allows two of 20 concurrent plans', async () => {
    expect(await countAllowedPlans(user, 20)).toBe(2);
  });

  test('does not limit a subscriber', async () => {
    const subscriber = await server.createUser({ isSubscriber: true });

    expect(await countAllowedPlans(subscriber, 5)).toBe(5);
  });

  test.each([
    { now: '2030-06-01T23:59:00-07:00', expectedCount: 2 },
    { now: '2030-06-02T00:00:00-07:00', expectedCount: 0 },
  ])('counts $expectedCount plans of June 1 at $now', async ({ now, expectedCount }) => {
    server.clock.setNow('2030-06-01T09:00:00-07:00');
    await updateUser({ timeZone: 'America/Los_Angeles' });
    await countAllowedPlans(user, 2);

    server.clock.setNow(now);

    expect((await user.client.get('/me')).body.aiPlansToday).toBe(expectedCount);
  });

  test('does not reset in a zone where the date is earlier', async () => {
    server.clock.setNow('2030-06-02T01:00:00Z');
    await countAllowedPlans(user, 2);

    await updateUser({ timeZone: 'Pacific/Honolulu' });

    expect(await countAllowedPlans(user, 1)).toBe(0);
  });
});

describe('3D preview quota', () => {
  test('allows one of 20 concurrent previews', async () => {
    expect(await countAllowedPreviews(user, 20)).toBe(1);
  });

  test('does not reset on a later day', async () => {
    await countAllowedPreviews(user, 1);
    server.clock.advanceBy(48 * 3_600_000);

    const response = await user.client.post('/previews');

    expect(response).toMatchObject({
      status: 402,
      body: { error: { code: 'previewQuotaExceeded' } },
    });
  });

  test('does not charge a repeated request twice', async () => {
    await user.client.post('/previews').set('Idempotency-Key', 'viewing-1').expect(200);

    const response = await user.client.post('/previews').set('Idempotency-Key', 'viewing-1');

    expect(response.body).toEqual({ previewsUsed: 1 });
  });

  test('does not limit a subscriber', async () => {
    const subscriber = await server.createUser({ isSubscriber: true });

    expect(await countAllowedPreviews(subscriber, 3)).toBe(3);
  });
});

test('a paid feature refuses a free account', async () => {
  await expect(requireSubscriber(server.context, user.id)).rejects.toMatchObject({ status: 402 });
});

test.each([
  [
    '/auth/platform',
    { provider: 'apple', identityToken: 'token', nonce: randomUUID() },
    'providerUnavailable',
  ],
  ['/billing/receipts', { store: 'google', receipt: 'token' }, 'storeUnavailable'],
])('POST %s says when its integration is not configured', async (path, input, code) => {
  server.context.logger.level = 'silent';

  const response = await user.client.post(path).send(input);

  expect(response).toMatchObject({ status: 503, body: { error: { code } } });
});

test.each(['/terms', '/privacy'])('%s names the contact address without sign-in', async (path) => {
  const response = await server.client.get(path);

  expect(response.text).toContain('Write to Cavalcade &lt;hello@cavalcade.test&gt;');
});
