/**
 * A failure that the input causes and its author can correct. `code` selects the text that the app
 * shows and `details` holds the values for that text. The API answers it with status 422.
 */
export class InputError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'InputError';
    this.code = code;
    this.details = details;
  }
}
