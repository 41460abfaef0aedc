import { randomUUID } from 'node:crypto';
import { createPageSchema, idSchema } from '@cavalcade/core/schemas/common';
import { routeSummarySchema } from '@cavalcade/core/schemas/route';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { saveRoute } from '../support/routes.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const body = { title: 'Lake run', ...createDraft() };
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

async function listTitles(query) {
  const response = await owner.client.get('/routes').query(query).expect(200);
  return response.body.items.map((route) => route.title);
}

describe('saving', () => {
  test('derives the distance from the legs', async () => {
    const route = await saveRoute(owner, { distanceM: 1 });

    expect(route.distanceM).toBe(body.distanceM);
  });

  test('accepts a line without legs', async () => {
    const route = await saveRoute(owner, { legs: undefined });

    expect(route.geometry).toBe(body.geometry);
  });

  test('keeps the maneuvers of a line without legs', async () => {
    const route = await saveRoute(owner, { legs: undefined });

    expect(route.maneuvers[1]).toMatchObject({
      roadName: 'Lake Road',
      progressM: body.maneuvers[1].progressM,
    });
  });

  test('identifies each stop by a UUID', async () => {
    const route = await saveRoute(owner);

    expect(route.stops.filter((stop) => !idSchema.safeParse(stop.id).success)).toEqual([]);
  });

  test('gives the copy of a saved route its own id', async () => {
    const original = await saveRoute(owner);

    const copy = await saveRoute(owner, original);

    expect(copy.id).not.toBe(original.id);
  });

  test('removes control characters from the title', async () => {
    const route = await saveRoute(owner, { title: ' Lake\u0000 run \ud800' });

    expect(route.title).toBe('Lake run');
  });

  test('names the invalid field', async () => {
    const response = await owner.client
      .post('/routes')
      .send({ ...body, title: ' ' })
      .expect(400);

    expect(response.body.error.details.field).toBe('title');
  });
});

describe('editing', () => {
  test('increments the version', async () => {
    const route = await saveRoute(owner);

    const response = await owner.client.put(`/routes/${route.id}`).send({ ...route, title: 'New' });

    expect(response.body).toMatchObject({ title: 'New', version: 2 });
  });

  test('leaves the earlier version unchanged', async () => {
    const route = await saveRoute(owner);
    await owner.client.put(`/routes/${route.id}`).send({ ...route, title: 'New' });

    const response = await owner.client.get(`/routes/${route.id}?version=1`);

    expect(response.body).toEqual(route);
  });

  test('accepts only one of two concurrent edits of a version', async () => {
    const route = await saveRoute(owner);

    const responses = await Promise.all(
      ['A', 'B'].map((title) => owner.client.put(`/routes/${route.id}`).send({ ...route, title })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('listing', () => {
  test('returns summaries', async () => {
    await saveRoute(owner);

    const response = await owner.client.get('/routes');

    expect(createPageSchema(routeSummarySchema).parse(response.body)).toEqual(response.body);
  });

  test('continues after the cursor', async () => {
    for (const title of ['First', 'Second', 'Third']) await saveRoute(owner, { title });
    const firstPage = await owner.client.get('/routes?limit=2');

    expect(await listTitles({ cursor: firstPage.body.nextCursor })).toEqual(['First']);
  });

  test('searches titles without regard to accents', async () => {
    for (const title of ['Côte Nord', 'Lake run']) await saveRoute(owner, { title });

    expect(await listTitles({ q: 'cote' })).toEqual(['Côte Nord']);
  });

  test('omits a deleted route', async () => {
    const route = await saveRoute(owner);

    await owner.client.delete(`/routes/${route.id}`).expect(204);

    expect(await listTitles()).toEqual([]);
  });
});

describe('idempotency keys', () => {
  function postRoute(key, overrides) {
    return owner.client
      .post('/routes')
      .set('Idempotency-Key', key)
      .send({ ...body, ...overrides });
  }

  test('create one record for concurrent repeats', async () => {
    const key = randomUUID();

    await Promise.all(Array.from({ length: 20 }, () => postRoute(key).expect(201)));

    expect(await listTitles()).toEqual(['Lake run']);
  });

  test('return the first reply for a repeat', async () => {
    const key = randomUUID();
    const first = await postRoute(key);

    const repeat = await postRoute(key);

    expect(repeat.body).toEqual(first.body);
  });

  test('are refused for a different request', async () => {
    const key = randomUUID();
    await postRoute(key);

    const response = await postRoute(key, { title: 'Other' });

    expect(response.body.error.code).toBe('idempotencyKeyReused');
  });
});

describe('malformed requests', () => {
  test('answers broken JSON with 400', async () => {
    const response = await owner.client.post('/routes').type('json').send('{"title":');

    expect(response.status).toBe(400);
  });

  test('answers a malformed id with 404', async () => {
    const response = await owner.client.get('/routes/not-an-id');

    expect(response.status).toBe(404);
  });

  test('answers a large body without a session with 401', async () => {
    const response = await server.client.post('/routes').send({ title: 'x'.repeat(300_000) });

    expect(response.status).toBe(401);
  });
});
