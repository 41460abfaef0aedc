// Each reader returns `{ value, endIndex }` for the tokens from `index`, or null.
import { createPhraseTable, matchPhrase, splitPhrases } from './phraseTable.js';

const SMALL_NUMBERS = splitPhrases(`one, two, three, four, five, six, seven, eight, nine, ten,
  eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`);
const TENS = splitPhrases('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety');

const NUMBER_WORDS = createPhraseTable([
  ...SMALL_NUMBERS.map((phrases, index) => ({ phrases, value: index + 1 })),
  ...TENS.map((phrases, index) => ({ phrases, value: (index + 2) * 10 })),
]);
const VAGUE_COUNTS = createPhraseTable([
  { value: 2, phrases: 'couple, couple of, a couple, a couple of, coupla, a coupla' },
  { value: 3, phrases: 'few, a few, several' },
]);
const FRACTIONS = createPhraseTable([
  { value: 0.25, phrases: '¼, 1/4, quarter, a quarter' },
  { value: 0.5, phrases: '½, 1/2, half, a half, one half' },
  { value: 0.75, phrases: '¾, 3/4, three quarters, three quarter' },
]);

function readDigits(tokens, index) {
  const word = tokens[index]?.word ?? '';
  if (!/^[\d.,]*\d$/.test(word)) return null;
  const hasThousandsSeparator = /,\d{3}$/.test(word);
  return {
    value: Number(word.replace(',', hasThousandsSeparator ? '' : '.')),
    endIndex: index + 1,
  };
}

function readBelowHundred(tokens, index) {
  const number = matchPhrase(NUMBER_WORDS, tokens, index);
  const ones = number?.value >= 20 && matchPhrase(NUMBER_WORDS, tokens, number.endIndex);
  return ones && ones.value < 10 ? { ...ones, value: number.value + ones.value } : number;
}

function readNumberWords(tokens, index) {
  const count = readBelowHundred(tokens, index) ?? matchPhrase(VAGUE_COUNTS, tokens, index);
  const nextIndex = count?.endIndex ?? index;
  if (tokens[nextIndex]?.word !== 'hundred') {
    // "One fifty" is 150.
    const tens = count?.value === 1 && readBelowHundred(tokens, nextIndex);
    return tens && tens.value >= 10 ? { ...tens, value: 100 + tens.value } : count;
  }
  const rest = readBelowHundred(
    tokens,
    nextIndex + (tokens[nextIndex + 1]?.word === 'and' ? 2 : 1),
  );
  return {
    value: (count?.value ?? 1) * 100 + (rest?.value ?? 0),
    endIndex: rest?.endIndex ?? nextIndex + 1,
  };
}

/** Reads the "and a half" of "two and a half" or "an hour and a half". */
export function readAddedFraction(tokens, index) {
  return matchPhrase(FRACTIONS, tokens, tokens[index]?.word === 'and' ? index + 1 : index);
}

/** Reads "90", "1.5", "ninety", "a hundred and fifty", "two and a half" or "a couple of". */
export function readNumber(tokens, index) {
  const fraction = matchPhrase(FRACTIONS, tokens, index);
  if (fraction) return fraction;
  const number = readDigits(tokens, index) ?? readNumberWords(tokens, index);
  const addedFraction = number && readAddedFraction(tokens, number.endIndex);
  return addedFraction ? { ...addedFraction, value: number.value + addedFraction.value } : number;
}
