// The first match decides, so "Cars and Coffee Autocross" is an autocross.
const KIND_PATTERNS = [
  ['other', /^other$/i],
  ['autocross', /\b(?:auto[ -]?(?:cross|x)|rally[ -]?cross|gymkhana|slalom|scca solo)\b/i],
  ['show', /\b(?:shows?|showcase|concours|expo|autorama|motorama|world of wheels)\b/i],
  ['other', /\bswap[ -]?meets?\b/i],
  [
    'meet',
    /\b(?:meets?|meet[ -]?ups?|cars at|coffee|caffeine|breakfast|cruise[ -]?(?:ins?|nights?))\b/i,
  ],
];

function matchKind(text) {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** The kind that an event's `category` names or, failing that, its `title`. */
export function classifyEvent({ category, title }) {
  return matchKind(category) ?? matchKind(title) ?? 'other';
}
