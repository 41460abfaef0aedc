const ODD_MULTIPLIER = 0x5bd1e995;

/**
 * A 32-bit checksum of `bytes`. It takes four bytes a step, because a CRC's step for each byte is
 * slow in a phone's interpreter. Each step is invertible, so a change within one word always shows.
 */
export function computeChecksum(bytes) {
  const wordCount = Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT);
  const words = new Int32Array(wordCount);
  new Uint8Array(words.buffer).set(bytes);
  let hash = bytes.length;
  for (let index = 0; index < wordCount; index++) {
    hash = Math.imul(hash ^ words[index], ODD_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}
