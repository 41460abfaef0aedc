// A term is a token, or several merged, with a `type` and `value` from the vocabulary.

// How many terms a rule reads on each side of its subject. It bounds the work for a long text.
const MAX_LOOKAROUND = 8;

export const SEPARATOR_TYPES = ['period', 'comma', 'dash'];
export const FILLER_TYPES = ['grammar', 'article', 'determiner', 'driving'];

/** Whether `term` exists and has one of `types`. */
export function hasType(term, ...types) {
  return types.includes(term?.type);
}

/** Whether `term` exists and is one of `words`. */
export function hasWord(term, ...words) {
  return words.includes(term?.word);
}

/** One term with `fields` that covers the consecutive terms or tokens `parts`. */
export function mergeTerms(parts, fields) {
  const { endOffset, isPossessive } = parts.at(-1);
  const word = parts.map((part) => part.word).join(' ');
  return { ...parts[0], word, endOffset, isPossessive, ...fields };
}

/** The terms shortly before `terms[index]`, nearest first. */
export function listTermsBefore(terms, index) {
  return terms.slice(Math.max(0, index - MAX_LOOKAROUND), index).reverse();
}

/** The terms shortly after `terms[index]`, nearest first. */
export function listTermsAfter(terms, index) {
  return terms.slice(index + 1, index + 1 + MAX_LOOKAROUND);
}

/** The first of `terms` that has none of `skippedTypes`. */
export function skipTypes(terms, skippedTypes) {
  return terms.find((term) => !skippedTypes.includes(term.type));
}

/** The leading entries of `terms`, up to the first that has one of `boundaryTypes`. */
export function takeUntilType(terms, boundaryTypes) {
  const index = terms.findIndex((term) => boundaryTypes.includes(term.type));
  return index < 0 ? terms : terms.slice(0, index);
}
