import { toHttpError } from '../../toHttpError.js';

export function createErrorHandler(logger) {
  return function handleError(error, _request, response, next) {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = toHttpError(error);
    const isCancelledByClient = error.name === 'AbortError';
    if (status >= 500 && !isCancelledByClient) logger.error({ error }, 'Request failed');
    if (details?.retryAfterS) response.set('Retry-After', String(details.retryAfterS));
    return response.status(status).json({ error: { code, message, details } });
  };
}
