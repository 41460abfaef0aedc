import { sumValues } from '@cavalcade/core/sums';

/** A non-negative integer that is the same for the same `text` on every device. */
export function hashText(text) {
  return sumValues([...text], (character) => character.codePointAt(0));
}
