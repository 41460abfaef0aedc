import { InputError } from '@cavalcade/core/errors';
import { HttpError } from '../../errors.js';

export function createInvalidReceiptError(reason) {
  return new InputError('invalidReceipt', `The receipt is not valid for this app: ${reason}`);
}

export function createStoreUnavailableError(reason) {
  return new HttpError(503, 'storeUnavailable', `The store could not be queried: ${reason}`);
}
