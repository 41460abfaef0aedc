import { isNumeric } from './words.js';

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 30;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_CORRECTABLE_PREFIX_LENGTH = 6;

export function isCorrectable(word) {
  const { length } = word;
  return length >= MIN_CORRECTABLE_LENGTH && length <= MAX_CORRECTABLE_LENGTH && !isNumeric(word);
}

/** `word` and each form with one letter removed. Two words one edit apart share such a form. */
export function listDeletions(word) {
  const letters = [...word];
  return [word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))];
}

/** Edit distances, counting a transposition as one edit, from `source` to each prefix of `target`. */
function computePrefixDistances(source, target) {
  const rows = [Array.from({ length: target.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= source.length; row++) {
    rows.push([row]);
    for (let column = 1; column <= target.length; column++) {
      const isTransposed =
        row > 1 && source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + (source[row - 1] === target[column - 1] ? 0 : 1),
        isTransposed ? rows[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return rows[source.length];
}

/** Whether `typedWord` is a likely misspelling of `word`, or of its beginning. */
export function isMisspelling(typedWord, word) {
  if (!isCorrectable(typedWord)) return false;
  const distances = computePrefixDistances(typedWord, word);
  const maxEditCount = typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  if (distances[word.length] <= maxEditCount) return true;
  return typedWord.length >= MIN_CORRECTABLE_PREFIX_LENGTH && Math.min(...distances) <= 1;
}
