export const SHARE_TOKEN_LENGTH = 16;

// No punctuation, because chat apps cut it from the end of a link or read it as formatting.
export const SHARE_TOKEN_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const TOKEN_SOURCE = `[a-z0-9]{${SHARE_TOKEN_LENGTH}}`;
const BARE_TOKEN_PATTERN = new RegExp(`^${TOKEN_SOURCE}$`, 'i');
// Redirectors of mail and social apps percent-encode the slashes of the link that they wrap.
const LINK_PATTERN = new RegExp(`(?:/|%2F)d(?:/|%2F)(${TOKEN_SOURCE})(?![a-z0-9])`, 'i');

/** Whether `text` has the form of a share token. */
export function isShareToken(text) {
  return BARE_TOKEN_PATTERN.test(text);
}

/** The token in pasted `text` (a link, a message with a link, or a bare token), or null. */
export function findShareToken(text) {
  const trimmedText = text.trim();
  if (isShareToken(trimmedText)) return trimmedText;
  return LINK_PATTERN.exec(trimmedText)?.[1] ?? null;
}
