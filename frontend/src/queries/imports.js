import { InputError } from '@cavalcade/core/errors';
import { GPX_MEDIA_TYPE, MAX_GPX_BYTES } from '@cavalcade/core/schemas/import';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

// A 10 MB file needs this long on a slow mobile uplink.
const UPLOAD_TIMEOUT_MS = 180_000;

async function importFile(api, { file, partIndex }, signal) {
  if (file.size > MAX_GPX_BYTES) {
    throw new InputError('gpxTooLarge', `file.size must be at most ${MAX_GPX_BYTES} bytes`);
  }
  return api.post('/import/gpx', await file.readBytes(), {
    query: { part: partIndex, fileName: file.name },
    headers: { 'Content-Type': GPX_MEDIA_TYPE },
    timeoutMs: UPLOAD_TIMEOUT_MS,
    signal,
  });
}

function importSource(api, source, signal) {
  const { file, url, recordingId } = source;
  if (file) return importFile(api, source, signal);
  if (recordingId) return api.post('/import/recording', { recordingId }, { signal });
  return api.post('/import/link', { url }, { signal });
}

/**
 * The draft that the server reads from `source`, or an idle query while it is null. A source has a
 * unique `id` and `{ file, partIndex }`, `{ url }` or `{ recordingId }`. Changing it cancels the request.
 */
export function useImport(source) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['imports', source?.id],
    queryFn: source ? ({ signal }) => importSource(api, source, signal) : skipToken,
    retry: false,
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}
