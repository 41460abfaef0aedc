import { deleteCredentialsBefore } from '../db/credentials.js';

/** Deletes the sign-in codes and identity-token nonces that can no longer be presented. */
export function deleteExpiredCredentials(context) {
  return deleteCredentialsBefore(context.database, context.getNow());
}
