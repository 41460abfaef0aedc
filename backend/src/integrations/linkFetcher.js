import { createLinkError } from '../importers/links/linkError.js';

const TIMEOUT_MS = 6000;
const MAX_BODY_BYTES = 10 * 1024 * 1024;
const RIDE_WITH_GPS_ORIGIN = 'https://ridewithgps.com';
const REASONS_BY_STATUS = { 401: 'private', 403: 'private', 404: 'notFound' };

async function readJsonBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`The body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}

function throwUnreachableError() {
  throw createLinkError('unreachable');
}

function createRideWithGpsRequest(config, { collection, id, privacyCode }) {
  const { rideWithGpsApiKey: apiKey, rideWithGpsAuthToken: authToken } = config;
  const query = privacyCode ? `?${new URLSearchParams({ privacy_code: privacyCode })}` : '';
  const path = `${collection}/${id}.json${query}`;
  if (!apiKey || !authToken) return { url: `${RIDE_WITH_GPS_ORIGIN}/${path}` };
  return {
    url: `${RIDE_WITH_GPS_ORIGIN}/api/v1/${path}`,
    headers: { 'x-rwgps-api-key': apiKey, 'x-rwgps-auth-token': authToken },
  };
}

/** Makes the outgoing requests of link import. It never follows a redirect by itself. */
export function createLinkFetcher(config, { fetchUrl = fetch, timeoutMs = TIMEOUT_MS } = {}) {
  function sendRequest({ url, headers }) {
    const options = { headers, redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) };
    return fetchUrl(url, options).catch(throwUnreachableError);
  }

  /** The `Location` that the short link `url` redirects to, or null. */
  async function fetchRedirectLocation(url) {
    // Apple's short links answer HEAD with 404, so this is a GET whose body is discarded.
    const response = await sendRequest({ url });
    await response.body?.cancel();
    if (response.status >= 500) throwUnreachableError();
    return response.headers.get('Location');
  }

  /** The JSON of `record`, `{ collection, id, privacyCode }`: from the API if credentials are set. */
  async function fetchRideWithGpsRecord(record) {
    const response = await sendRequest(createRideWithGpsRequest(config, record));
    if (response.ok) return readJsonBody(response).catch(throwUnreachableError);
    await response.body?.cancel();
    throw createLinkError(REASONS_BY_STATUS[response.status] ?? 'unreachable');
  }

  return { fetchRedirectLocation, fetchRideWithGpsRecord };
}
