import express from 'express';
import { createLinkFetcher } from '../../src/integrations/linkFetcher.js';
import { setUpLoopbackServer } from '../support/loopbackServer.js';

function echoRequest(request, response) {
  response.json({ url: request.url, headers: request.headers });
}

const server = setUpLoopbackServer(
  express()
    .get('/short', (_request, response) => response.redirect('/target'))
    .get('/stalled', () => {})
    .get(['/routes/1.json', '/api/v1/routes/1.json'], echoRequest)
    .get('/routes/private.json', (_request, response) => response.sendStatus(403))
    .get('/routes/page.json', (_request, response) => response.send('<html></html>'))
    .get('/routes/large.json', (_request, response) => response.json('x'.repeat(11 * 1024 * 1024))),
);

/** A fetcher that sends every request to the loopback server instead of the host in its URL. */
function createLoopbackFetcher({ config = {}, timeoutMs } = {}) {
  function fetchUrl(url, options) {
    const { pathname, search } = new URL(url);
    return fetch(`${server.url}${pathname}${search}`, options);
  }
  return createLinkFetcher(config, { fetchUrl, timeoutMs });
}

test('returns the location of a redirect without following it', async () => {
  const location = await createLoopbackFetcher().fetchRedirectLocation('https://links.test/short');

  expect(location).toBe('/target');
});

test('returns null for a short link that does not redirect', async () => {
  expect(await createLoopbackFetcher().fetchRedirectLocation('https://links.test/gone')).toBeNull();
});

test('times out on a host that does not answer', async () => {
  const request = createLoopbackFetcher({ timeoutMs: 20 }).fetchRedirectLocation(
    'https://links.test/stalled',
  );

  await expect(request).rejects.toMatchObject({ details: { reason: 'unreachable' } });
});

test('uses the public export of Ride with GPS without credentials', async () => {
  const record = { collection: 'routes', id: '1', privacyCode: 'a&b' };

  const { url } = await createLoopbackFetcher().fetchRideWithGpsRecord(record);

  expect(url).toBe('/routes/1.json?privacy_code=a%26b');
});

test('uses the API of Ride with GPS with credentials', async () => {
  const fetcher = createLoopbackFetcher({
    config: { rideWithGpsApiKey: 'key', rideWithGpsAuthToken: 'token' },
  });

  const request = await fetcher.fetchRideWithGpsRecord({ collection: 'routes', id: '1' });

  expect(request).toMatchObject({
    url: '/api/v1/routes/1.json',
    headers: { 'x-rwgps-api-key': 'key', 'x-rwgps-auth-token': 'token' },
  });
});

test.each([
  ['private', 'private'],
  ['missing', 'notFound'],
  ['page', 'unreachable'],
  ['large', 'unreachable'],
])('reports the %s record as %s', async (id, reason) => {
  const request = createLoopbackFetcher().fetchRideWithGpsRecord({ collection: 'routes', id });

  await expect(request).rejects.toMatchObject({ code: 'linkUnreadable', details: { reason } });
});
