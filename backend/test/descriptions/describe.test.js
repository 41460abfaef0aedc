import { importTestRegion, TEST_PLACES } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const VENUES = [
  ['20,500', { amenity: 'cafe', name: 'Early Bird' }],
  ['5800,4020', { amenity: 'cafe', name: 'Ridge Roasters' }],
  ['6020,-1800', { amenity: 'restaurant', name: 'Boathouse' }],
  ['11000,-2000', { place: 'village', name: 'Islesford' }],
];

const server = setUpTestServer();
let user;

beforeAll(() => importTestRegion(server.context, VENUES));

beforeEach(async () => {
  user = await server.createUser();
});

function postDescription(text, origin) {
  return user.client.post('/directions/describe').send({ text, origin });
}

function listStopNames({ stops }) {
  return stops.filter((stop) => !stop.isShapingPoint).map((stop) => stop.name);
}

async function getPlanCount() {
  return (await user.client.get('/me')).body.aiPlansToday;
}

describe('planning', () => {
  test.each([
    ['millbrook to lakeside via fairview', ['Millbrook', 'Fairview', 'Lakeside']],
    [
      'loop from Millbrook through Lakeside and Fairview',
      ['Millbrook', 'Lakeside', 'Fairview', 'Millbrook'],
    ],
    [
      'from millbrook through fairview lakeside',
      ['Millbrook', 'Fairview', 'Lakeside', 'Millbrook'],
    ],
    ['Millbrook to Fairview and back', ['Millbrook', 'Fairview', 'Millbrook']],
    ['one way 6 km north from Lakeside', ['Lakeside', 'Fairview']],
    ['25 km from Millbrook, coffee halfway', ['Millbrook', 'Ridge Roasters', 'Millbrook']],
    ['Millbrook to Fairview, coffee first', ['Millbrook', 'Early Bird', 'Fairview']],
    ['Millbrook to Fairview, lunch in Lakeside', ['Millbrook', 'Boathouse', 'Fairview']],
  ])('gives "%s" its stops', async (text, expected) => {
    const { body } = await postDescription(text);

    expect(listStopNames(body)).toEqual(expected);
  });

  test('starts at the origin when the text names no start', async () => {
    const { body } = await postDescription('to Fairview', TEST_PLACES.lakeside);

    expect(body.title).toBe('Lakeside to Fairview');
  });

  test('explains how it read the text', async () => {
    const { body } = await postDescription('millbrook to fairview, no tolls, with the Miata club');

    expect(body).toMatchObject({
      avoidTolls: true,
      understood: { start: 'Millbrook', destination: 'Fairview', avoid: ['tolls'] },
      ignored: ['with the Miata club'],
      notices: [],
    });
  });

  test('returns a draft that can be saved as it is', async () => {
    const { body: draft } = await postDescription('25 km from Millbrook, coffee halfway');

    const { body: route } = await user.client.post('/routes').send(draft);

    expect(route).toMatchObject({
      title: 'Millbrook loop',
      source: 'ai',
      geometry: draft.geometry,
    });
  });

  test.each([
    ['Millbrook to Fairview via Atlantis', { code: 'placeSkipped', name: 'Atlantis' }],
    ['Millbrook to Fairveiw', { code: 'placeGuessed', name: 'Fairveiw', placeName: 'Fairview' }],
    ['Millbrook to Fairview, need gas', { code: 'stopNotFound', kind: 'fuel' }],
    ['Millbrook to Lakeside, lunch in Fairview', { code: 'venueNotFound', placeName: 'Fairview' }],
    ['Millbrook to Fairview, 300 km', { code: 'distanceMissed', distanceM: 300_000 }],
    ['5 minute loop from Millbrook', { code: 'durationMissed', durationS: 300 }],
    ['south from Lakeside to Fairview', { code: 'directionMissed', direction: 'south' }],
    ['Fairview to Quarry Road, no gravel', { code: 'roadUnavoidable', kind: 'unpaved' }],
    ['a loop from Millbrook', { code: 'lengthAssumed', durationS: 5400 }],
  ])('reports where it departs from "%s"', async (text, expected) => {
    const { body } = await postDescription(text);

    expect(body.notices).toContainEqual(expect.objectContaining(expected));
  });

  test.each([
    ['what a day', undefined, { code: 'descriptionNotUnderstood' }],
    ['two hours of back roads', undefined, { code: 'startRequired' }],
    ['two hours of back roads', TEST_PLACES.outside, { code: 'originOutsideRoadData' }],
    ['Millbrook to Atlantis', undefined, { code: 'placeNotFound', details: { name: 'Atlantis' } }],
    [
      'Millbrook to Fairv',
      undefined,
      { code: 'placeNotFound', details: { suggestion: 'Fairview' } },
    ],
    [
      'Millbrook to Islesford',
      undefined,
      { code: 'placeUnreachable', details: { name: 'Islesford' } },
    ],
    ['to Millbrook', TEST_PLACES.millbrook, { code: 'driveNotFound' }],
  ])('names why "%s" cannot be planned', async (text, origin, error) => {
    const { status, body } = await postDescription(text, origin);

    expect({ status, ...body }).toMatchObject({ status: 422, error });
  });

  test.each([' ', 'x'.repeat(501), 7])('refuses invalid text %#', async (text) => {
    expect((await postDescription(text)).status).toBe(400);
  });

  test('requires an account', async () => {
    const response = await server.client
      .post('/directions/describe')
      .send({ text: 'Millbrook loop' });

    expect(response.status).toBe(401);
  });
});

describe('the daily quota', () => {
  const TEXT = 'Millbrook to Fairview';

  async function postConcurrently(requestCount) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () => postDescription(TEXT)),
    );
    return responses.map((response) => response.status).toSorted();
  }

  test('admits two of 20 concurrent requests', async () => {
    expect(await postConcurrently(20)).toEqual([200, 200, ...Array(18).fill(402)]);
  });

  test('does not limit a subscriber', async () => {
    user = await server.createUser({ isSubscriber: true });

    expect(await postConcurrently(3)).toEqual([200, 200, 200]);
  });

  test('does not count a failed plan', async () => {
    await postDescription('Millbrook to Atlantis');

    expect(await getPlanCount()).toBe(0);
  });

  test('counts a repeated request once', async () => {
    await postDescription(TEXT).set('Idempotency-Key', 'first');
    await postDescription(TEXT).set('Idempotency-Key', 'first');

    expect(await getPlanCount()).toBe(1);
  });

  test('answers a repeat of the last free plan with its draft', async () => {
    await postDescription(TEXT);
    const original = await postDescription(TEXT).set('Idempotency-Key', 'last');

    const repeat = await postDescription(TEXT).set('Idempotency-Key', 'last');

    expect(repeat.body).toEqual({ ...original.body, aiPlansToday: 2 });
  });
});
