import { InputError } from '@cavalcade/core/errors';

/**
 * The one error of link import. `reason` selects the advice that the app shows: `unsupported`,
 * `noStops`, `invalidStop`, `unknownPlace`, `notFound`, `private` or `unreachable`.
 */
export function createLinkError(reason, details = {}) {
  return new InputError('linkUnreadable', "This link couldn't be read", { reason, ...details });
}
