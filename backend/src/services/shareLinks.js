import { randomInt } from 'node:crypto';
import {
  isShareToken,
  SHARE_TOKEN_ALPHABET,
  SHARE_TOKEN_LENGTH,
} from '@cavalcade/core/drive/shareToken';
import { selectTombstone } from '../db/driveLifecycle.js';
import { selectSharedDrive } from '../db/drives.js';
import { HttpError } from '../errors.js';
import { createCancelledError } from './driveAccess.js';
import { consumeRateLimit } from './rateLimits.js';

// Several hundred cars join from one Wi-Fi address, and each makes about six look-ups.
const LOOKUP_LIMIT = { name: 'shareLookup', maxCount: 5000, windowS: 600 };
const FAILED_LOOKUP_LIMIT = { name: 'failedShareLookup', maxCount: 20, windowS: 600 };

export function createShareToken() {
  const pickCharacter = () => SHARE_TOKEN_ALPHABET[randomInt(SHARE_TOKEN_ALPHABET.length)];
  return Array.from({ length: SHARE_TOKEN_LENGTH }, pickCharacter).join('');
}

export function getShareUrl(config, shareToken) {
  return `${config.publicUrl}/d/${shareToken}`;
}

async function findSharedDrive({ database }, shareToken) {
  if (!isShareToken(shareToken)) return null;
  const drive = await selectSharedDrive(database, shareToken);
  if (drive?.status === 'cancelled') throw createCancelledError();
  if (!drive && (await selectTombstone(database, { shareToken }))) throw createCancelledError();
  return drive;
}

/** The planned, live or ended drive of `shareToken`. Rate-limited by `ipAddress`. */
export async function requireSharedDrive(context, shareToken, ipAddress) {
  await consumeRateLimit(context, LOOKUP_LIMIT, ipAddress);
  const drive = await findSharedDrive(context, shareToken);
  if (drive) return drive;
  await consumeRateLimit(context, FAILED_LOOKUP_LIMIT, ipAddress);
  throw new HttpError(404, 'invalidLink', 'shareToken does not belong to a drive');
}
