/** A refused request. `code` selects the text that the app shows; `details` holds its values. */
export class HttpError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** A failure that the operator can correct. Commands print its message without a stack trace. */
export class StartupError extends Error {
  name = 'StartupError';
}

/** Also the reply for a record of another account, so that its existence is not disclosed. */
export function createNotFoundError(resourceName) {
  return new HttpError(404, 'notFound', `${resourceName} was not found`);
}
