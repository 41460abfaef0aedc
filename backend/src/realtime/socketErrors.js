import { toHttpError } from '../toHttpError.js';

/** The `{ status, code, message, details }` that describes `error` to a socket client. */
export function describeSocketError(context, error) {
  const { status, code, message, details } = toHttpError(error);
  if (status === 500) context.logger.error({ error }, 'Socket event failed');
  return { status, code, message, details };
}
