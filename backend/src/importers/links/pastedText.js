const WORD_SEPARATOR = /[\s<>"“”[\]]+/;
const LINK_WITH_SCHEME = /\b(https?:\/\/|geo:).+/i;
const LINK_WITHOUT_SCHEME = /^\W*([a-z][a-z\d.-]*[/?].*)/i;
const TRAILING_PUNCTUATION = ".,;:!?'’*";
// Chat and mail apps insert these invisible characters into long links.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

function trimSentencePunctuation(link) {
  let unbalancedCount = link.split(')').length - link.split('(').length;
  let endIndex = link.length;
  for (; endIndex > 0; endIndex--) {
    const character = link[endIndex - 1];
    if (character === ')' && unbalancedCount > 0) unbalancedCount--;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
  }
  return link.slice(0, endIndex);
}

/** `text` as a `URL` whose host has no "www." prefix, or null if it is not a URL. */
export function parseUrl(text, baseUrl) {
  const url = URL.parse(text, baseUrl);
  if (url) url.hostname = url.hostname.replace(/^www\./, '');
  return url;
}

function parseWord(word) {
  const link = LINK_WITH_SCHEME.exec(word)?.[0];
  if (link) return parseUrl(trimSentencePunctuation(link));
  const address = LINK_WITHOUT_SCHEME.exec(word)?.[1];
  return address ? parseUrl(`https://${trimSentencePunctuation(address)}`) : null;
}

/** Every link in the pasted `text`, in order. */
export function extractUrls(text) {
  const words = text.replace(FORMAT_CHARACTERS, '').replaceAll('&amp;', '&').split(WORD_SEPARATOR);
  return words.map(parseWord).filter(Boolean);
}
