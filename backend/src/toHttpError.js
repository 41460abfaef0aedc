import { InputError } from '@cavalcade/core/errors';
import { ZodError } from 'zod';
import { isConcurrencyError, isConnectionError } from './db/database.js';
import { HttpError } from './errors.js';

function convertValidationError(error) {
  const [issue] = error.issues;
  const field = issue.path.join('.') || 'request';
  return new HttpError(400, 'invalidRequest', `${field}: ${issue.message}`, { field });
}

/** The `HttpError` that describes `error` to a client. Unexpected errors disclose nothing. */
export function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return convertValidationError(error);
  if (error instanceof InputError) {
    return new HttpError(422, error.code, error.message, error.details);
  }
  if (error.type === 'entity.too.large') {
    const message = `The request body is larger than the limit of ${error.limit} bytes`;
    return new HttpError(413, 'tooLarge', message, { limitBytes: error.limit });
  }
  // Express and its body parsers mark malformed requests with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(400, 'invalidRequest', `The request is malformed: ${error.message}`);
  }
  if (isConnectionError(error)) {
    return new HttpError(503, 'unavailable', 'The database is unreachable; retry the request');
  }
  if (isConcurrencyError(error)) {
    return new HttpError(503, 'unavailable', 'A concurrent write conflicted; retry the request');
  }
  return new HttpError(500, 'internal', 'The server failed to handle the request');
}
