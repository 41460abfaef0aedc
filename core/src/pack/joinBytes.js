import { sumValues } from '../sums.js';

/** One new Uint8Array that holds the bytes of all `parts`, in order. */
export function joinBytes(parts) {
  const bytes = new Uint8Array(sumValues(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
