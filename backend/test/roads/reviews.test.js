import { randomUUID } from 'node:crypto';
import { createDrive, joinAsGuest } from '../support/drives.js';
import { insertCuratedRoad } from '../support/roads.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let roadPath;

beforeEach(async () => {
  roadPath = `/roads/${await insertCuratedRoad(server.context)}`;
});

function putReview(user, review) {
  return user.client.put(`${roadPath}/review`).send(review);
}

async function createReviewer(review) {
  const user = await server.createUser();
  await putReview(user, review).expect(200);
  return user;
}

async function fetchRoad(viewer = server) {
  return (await viewer.client.get(roadPath).expect(200)).body;
}

test('averages reviews that arrive at the same time', async () => {
  await Promise.all([5, 5, 4, 2].map((stars) => createReviewer({ stars })));

  expect(await fetchRoad()).toMatchObject({
    ratingAvg: 4,
    ratingCount: 4,
    starCounts: [0, 1, 0, 1, 2],
  });
});

test('replaces the earlier review of the same user', async () => {
  const user = await createReviewer({ stars: 2, text: 'Potholes' });

  await putReview(user, { stars: 5, text: 'Repaved' }).expect(200);

  expect(await fetchRoad(user)).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
    myReview: { text: 'Repaved' },
  });
});

test('has no rating after its only review is deleted', async () => {
  const user = await createReviewer({ stars: 2 });

  await user.client.delete(`${roadPath}/review`).expect(204);

  expect(await fetchRoad(user)).toMatchObject({ ratingAvg: null, ratingCount: 0, myReview: null });
});

test('does not delete the review of another user', async () => {
  await createReviewer({ stars: 2 });
  const otherUser = await server.createUser();

  await otherUser.client.delete(`${roadPath}/review`).expect(204);

  expect((await fetchRoad()).ratingCount).toBe(1);
});

test('recomputes the rating when an account is deleted', async () => {
  await createReviewer({ stars: 5 });
  const user = await createReviewer({ stars: 1 });

  await user.client.delete('/me').expect(204);

  expect(await fetchRoad()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('publishes nothing about the author of a review', async () => {
  await createReviewer({ stars: 4, text: "<b>It's</b> great" });

  const { body } = await server.client.get(`${roadPath}/reviews`).expect(200);

  expect(body.items).toEqual([
    {
      id: expect.any(String),
      roadId: expect.any(String),
      stars: 4,
      text: "<b>It's</b> great",
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      isMine: false,
    },
  ]);
});

test('pages through the reviews of a road', async () => {
  await Promise.all([1, 2, 3].map((stars) => createReviewer({ stars })));
  const path = `${roadPath}/reviews?limit=2`;

  const { body: firstPage } = await server.client.get(path);
  const { body: lastPage } = await server.client.get(`${path}&cursor=${firstPage.nextCursor}`);

  const stars = [...firstPage.items, ...lastPage.items].map((review) => review.stars);
  expect(stars.sort()).toEqual([1, 2, 3]);
});

test('lists only the reviews of the signed-in user under /me', async () => {
  await createReviewer({ stars: 1 });
  const user = await createReviewer({ stars: 4 });

  const { body } = await user.client.get('/me/reviews').expect(200);

  expect(body.items).toMatchObject([{ stars: 4, roadName: 'Valley Byway' }]);
});

test.each([
  ['no stars', { text: 'Nice' }],
  ['0 stars', { stars: 0 }],
  ['6 stars', { stars: 6 }],
  ['half a star', { stars: 4.5 }],
  ['1,001 characters', { stars: 4, text: 'x'.repeat(1001) }],
])('refuses a review with %s', async (_fault, review) => {
  const response = await putReview(await server.createUser(), review);

  expect(response.status).toBe(400);
});

test('refuses a review from a guest', async () => {
  const guest = await joinAsGuest(server, await createDrive(await server.createUser()));

  expect((await putReview(guest, { stars: 5 })).status).toBe(403);
});

test('refuses a review of an unknown road', async () => {
  const user = await server.createUser();

  const response = await user.client.put(`/roads/${randomUUID()}/review`).send({ stars: 5 });

  expect(response.status).toBe(404);
});

test('refuses a report from the author of the review', async () => {
  const author = await createReviewer({ stars: 4 });
  const { myReview } = await fetchRoad(author);

  const response = await author.client.post(`/reviews/${myReview.id}/report`);

  expect(response.status).toBe(404);
});

describe('a reported review', () => {
  let author;
  let reportPath;

  beforeEach(async () => {
    author = await createReviewer({ stars: 1, text: 'Buy cheap tires' });
    reportPath = `/reviews/${(await fetchRoad(author)).myReview.id}/report`;
  });

  async function createReporter() {
    const user = await server.createUser();
    await user.client.post(reportPath).expect(204);
    return user;
  }

  function createReporters(count) {
    return Promise.all(Array.from({ length: count }, createReporter));
  }

  async function fetchReviews(viewer = server) {
    return (await viewer.client.get(`${roadPath}/reviews`).expect(200)).body.items;
  }

  test('is hidden from its reporter at once', async () => {
    const reporter = await createReporter();

    expect(await fetchReviews(reporter)).toEqual([]);
  });

  test('is hidden from everyone after three reports', async () => {
    await createReporters(3);

    expect(await fetchReviews()).toEqual([]);
  });

  test('stays public when the third report is a repeat', async () => {
    const [reporter] = await createReporters(2);

    await reporter.client.post(reportPath).expect(204);

    expect(await fetchReviews()).toHaveLength(1);
  });

  test('stays hidden after an edit', async () => {
    await createReporters(3);

    await putReview(author, { stars: 1, text: 'Buy cheaper tires' }).expect(200);

    expect(await fetchReviews()).toEqual([]);
  });

  test('loses the report of a deleted account', async () => {
    const [reporter] = await createReporters(3);

    await reporter.client.delete('/me').expect(204);

    expect(await fetchReviews()).toHaveLength(1);
  });
});
