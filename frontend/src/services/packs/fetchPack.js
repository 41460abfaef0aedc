import { joinBytes } from '@cavalcade/core/pack/joinBytes';

// The timeout covers the whole body, which can take minutes on a weak signal.
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

async function readBody(response, onProgress) {
  const byteCount = Number(response.headers.get('Content-Length'));
  const reader = response.body.getReader();
  const chunks = [];
  let receivedByteCount = 0;
  for (;;) {
    const { done: isDone, value: chunk } = await reader.read();
    if (isDone) return joinBytes(chunks);
    chunks.push(chunk);
    receivedByteCount += chunk.length;
    // A proxy that encodes the reply drops or changes its length.
    if (receivedByteCount <= byteCount) onProgress({ receivedByteCount, byteCount });
  }
}

/** Resolves to the unverified bytes of the pack of the latest version of `routeId`. */
export function fetchPack(api, routeId, { signal, onProgress }) {
  return api.get(`/routes/${routeId}/offline-pack`, {
    signal,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    readReply: (response) => readBody(response, onProgress),
  });
}
