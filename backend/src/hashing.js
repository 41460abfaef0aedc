import { createHash } from 'node:crypto';

/** SHA-256 digest of `data` (a string or bytes), as a Buffer. */
export function computeSha256(data) {
  return createHash('sha256').update(data).digest();
}
