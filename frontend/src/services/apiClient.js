export const SLOW_CALL_MS = 10_000;
const DEFAULT_TIMEOUT_MS = 45_000;

/** A refused request. `status` is 0 and `code` is 'network' when no reply arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, details = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Whether the same request can succeed later without any change. */
export function isTransientError(error) {
  return [0, 429, 502, 503, 504].includes(error.status);
}

/** Whether the optional `error` is a refusal that a subscription would lift. */
export function isPaywallError(error) {
  return error?.status === 402;
}

function formatQuery(query = {}) {
  const entries = Object.entries(query).filter(([, value]) => value != null);
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

function buildRequest(method, { body, headers }, token) {
  const isJson = body != null && !ArrayBuffer.isView(body);
  return {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  };
}

function readJsonReply(response) {
  return response.status === 204 ? null : response.json();
}

async function readError(response) {
  // A proxy in front of the server answers with its own page instead of JSON.
  const reply = await response.json().catch(() => null);
  const { status } = response;
  return new ApiError({ status, code: 'unavailable', message: `HTTP ${status}`, ...reply?.error });
}

/**
 * The one way to the server. `getToken(driveId)` supplies the bearer token, `onUnauthorized(token)`
 * learns of a refused one, and `onReachability(isReachable)` learns the outcome of every request.
 */
export function createApiClient({ apiUrl, fetch, getToken, onUnauthorized, onReachability }) {
  function getUrl(path, query) {
    return `${apiUrl}${path}${formatQuery(query)}`;
  }

  async function fetchReply(
    url,
    request,
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS, readReply = readJsonReply },
  ) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(url, { ...request, signal: controller.signal });
      const result = response.ok
        ? { reply: await readReply(response) }
        : { error: await readError(response) };
      // On Android, Expo's fetch resolves an aborted body with the part that had arrived.
      if (controller.signal.aborted) throw new Error(`The reply from ${url} is incomplete`);
      onReachability(true);
      return result;
    } catch (error) {
      if (signal?.aborted) throw error;
      onReachability(false);
      return { error: new ApiError({ status: 0, code: 'network', message: error.message }) };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  /** Options: `query`, `body` (JSON or bytes), `headers`, `signal`, `driveId`, `timeoutMs`, `readReply`. */
  async function sendRequest(method, path, options = {}) {
    const token = getToken(options.driveId);
    const request = buildRequest(method, options, token);
    const { reply, error } = await fetchReply(getUrl(path, options.query), request, options);
    // A wrong sign-in code is also a 401, and says nothing about the token that came with it.
    if (token && error?.status === 401 && !path.startsWith('/auth/')) onUnauthorized(token);
    if (error) throw error;
    return reply;
  }

  return {
    getUrl,
    sendRequest,
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, body, options) => sendRequest('POST', path, { ...options, body }),
  };
}
