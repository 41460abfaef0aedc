// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const APOSTROPHE = /['‘’ʼʻ`´]/g;
const STOP_WORDS = new Set(['and', 'at', 'in', 'near', 'of', 'on', 'the']);

const SYNONYM_GROUPS = [
  ['street', 'st'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['road', 'rd'],
  ['avenue', 'ave', 'av'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['boulevard', 'blvd'],
  ['court', 'ct'],
  ['circle', 'cir'],
  ['place', 'pl'],
  ['terrace', 'ter'],
  ['square', 'sq'],
  ['parkway', 'pkwy'],
  ['turnpike', 'tpke'],
  ['highway', 'hwy'],
  ['route', 'rte', 'rt'],
  ['mount', 'mt'],
  ['mountain', 'mtn', 'mt'],
  ['fort', 'ft'],
  ['point', 'pt'],
  ['junction', 'jct'],
  ['center', 'centre', 'ctr'],
  ['harbor', 'harbour'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
];
const WORDS_WITH_SYNONYMS = new Set(SYNONYM_GROUPS.flat());

/** The words of `text` in lower case, without accents, apostrophes, punctuation or stop words. */
export function splitWords(text) {
  const plainText = text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);
  const words = plainText.match(/\p{L}+|\d+/gu) ?? [];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Equal for names that differ only in case, accents, punctuation or stop words. */
export function getNameKey(name) {
  return splitWords(name).join(' ');
}

export function isNumeric(word) {
  return /^\d/.test(word);
}

/** `word` with its abbreviations and long forms. */
export function listSynonyms(word) {
  if (!WORDS_WITH_SYNONYMS.has(word)) return [word];
  return SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
}

/** Every word that should find `text`. "l'Aldosa" is found by both "laldosa" and "aldosa". */
export function listSearchWords(text) {
  const elidedWords = splitWords(text.replace(APOSTROPHE, ' ')).filter((word) => word.length > 1);
  return [...new Set([...splitWords(text), ...elidedWords])].flatMap(listSynonyms);
}
