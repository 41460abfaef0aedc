const ARROW = /[-–—=]{0,3}>{1,3}|[→⇒➔➜➡⟶»]/;
const NUMBER = /(?:1\/[24]|3\/4)(?!\d)|\d+(?:[.,:]\d+)?|\B\.\d+|[½¼¾]/;
const SHORTHAND = /w\/o\b|w\/|o['’]clock|[ap]\.m\b\.?/;
const LETTER = /[a-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff]/i;
const WORD = new RegExp(`${LETTER.source}+(?:['’‘]${LETTER.source}*)?`);
const PUNCTUATION = /[-–—,.;:!?()/&+@|•\n]/;
const TOKEN = new RegExp(
  [ARROW, NUMBER, SHORTHAND, WORD, PUNCTUATION].map((pattern) => pattern.source).join('|'),
  'gi',
);

const WORDS_BY_SYMBOL = new Map([
  ...['!', ';', '\n'].map((symbol) => [symbol, '.']),
  ...[')', '|', '•'].map((symbol) => [symbol, ',']),
  ...['–', '—', '/'].map((symbol) => [symbol, '-']),
  ...['&', '+'].map((symbol) => [symbol, 'and']),
  ['@', 'at'],
  ['w/', 'with'],
  ['w/o', 'without'],
]);
// A period after one of these belongs to a name and ends no sentence.
const NAME_ABBREVIATIONS = new Set([
  'st',
  'ste',
  'mt',
  'ft',
  'pt',
  'n',
  's',
  'e',
  'w',
  'rt',
  'rte',
]);

function normalizeWord(text) {
  if (ARROW.test(text)) return '>';
  const lowerCaseText = text.toLowerCase();
  if (WORDS_BY_SYMBOL.has(lowerCaseText)) return WORDS_BY_SYMBOL.get(lowerCaseText);
  return LETTER.test(text) ? lowerCaseText.replace(/['’‘.]/g, '') : text;
}

function hasInitialCapital(text) {
  return text[0] !== text[0].toLowerCase();
}

function hasInitialLowerCase(text) {
  return text[0] !== text[0].toUpperCase();
}

/**
 * Splits `text` into words, numbers and punctuation: `{ word, startOffset, endOffset, isAttached,
 * isCapitalized, isProperNoun }`. `isAttached` means that no space precedes the token.
 */
export function tokenizeText(text) {
  const matches = [...text.matchAll(TOKEN)];
  // Capitals mark no names in a text that is all upper case or title case.
  const isCaseMeaningful = matches.some(([tokenText]) => hasInitialLowerCase(tokenText));
  const tokens = [];
  for (const { 0: tokenText, index: startOffset } of matches) {
    const previous = tokens.at(-1);
    if (tokenText === '.' && NAME_ABBREVIATIONS.has(previous?.word)) continue;
    const isCapitalized = isCaseMeaningful && hasInitialCapital(tokenText);
    const isSentenceStart = !previous || previous.word === '.' || previous.word === '?';
    tokens.push({
      word: normalizeWord(tokenText),
      startOffset,
      endOffset: startOffset + tokenText.length,
      isAttached: previous?.endOffset === startOffset,
      isCapitalized,
      isProperNoun: isCapitalized && !isSentenceStart,
      isPossessive: /['’]s$/i.test(tokenText),
    });
  }
  return removeHyphens(tokens);
}

/** Replaces each hyphen or slash inside a compound ("two-hour") with `isHyphenated` on the next token. */
function removeHyphens(tokens) {
  const isHyphen = (index) =>
    tokens[index]?.word === '-' && tokens[index].isAttached && tokens[index + 1]?.isAttached;
  return tokens
    .map((token, index) => ({ ...token, isHyphenated: Boolean(isHyphen(index - 1)) }))
    .filter((_token, index) => !isHyphen(index));
}
