import { personColors } from '../theme/tokens';

/** The same color for the same `key` (a participant id or a name) on every device. */
export function getPersonColor(key) {
  let codeSum = 0;
  for (const character of key) codeSum += character.codePointAt(0);
  return personColors[codeSum % personColors.length];
}
