import { personColors } from '../theme/tokens';
import { hashText } from './hashText';

/** The same color for the same `key` (a participant id or a name) on every device. */
export function getPersonColor(key) {
  return personColors[hashText(key) % personColors.length];
}
