const MAX_PHRASE_WORD_COUNT = 6;

/** The phrases of the comma-separated `text`. */
export function splitPhrases(text) {
  return text.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '));
}

/** Maps each phrase of `entries` (`{ phrases, ...meaning }`) to its meaning. A later entry wins. */
export function createPhraseTable(entries) {
  return new Map(
    entries.flatMap(({ phrases, ...meaning }) =>
      splitPhrases(phrases).map((phrase) => [phrase, meaning]),
    ),
  );
}

/** The meaning and `endIndex` of the longest phrase of `table` at `tokens[index]`, or null. */
export function matchPhrase(table, tokens, index) {
  const words = tokens.slice(index, index + MAX_PHRASE_WORD_COUNT).map((token) => token.word);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const meaning = table.get(words.slice(0, wordCount).join(' '));
    if (meaning) return { ...meaning, endIndex: index + wordCount };
  }
  return null;
}
