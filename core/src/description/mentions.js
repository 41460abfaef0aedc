// A mention is `{ term, role }`: a name that is used as a place.
import { isDirectlyNegated } from './negation.js';
import { getRole } from './roles.js';
import { hasType, hasWord } from './terms.js';

/** Whether `name` is the town of the business before it: "at Parker Pie in West Glover". */
function isLocality(terms, name, previous) {
  return (
    previous?.term.index === name.index - 2 &&
    hasWord(terms[name.index - 1], 'in') &&
    previous.role !== 'bare'
  );
}

/** Whether `name` reads as "through the vineyards" from a writer who uses capitals. */
function isCommonNoun(terms, name) {
  const isAfterWeakCue = hasWord(terms[name.index - 1], 'the', 'by', 'past', 'see', 'for');
  return (
    !name.isCapitalized &&
    !name.isRoad &&
    isAfterWeakCue &&
    !hasType(terms[name.index - 2], 'to', 'from')
  );
}

/** In "the show is in Williston, get me there", "there" makes Williston the destination. */
function resolveThere(terms, mentions) {
  const there = terms.find((term) => hasType(term, 'goThere'));
  if (!there || mentions.some(({ role }) => role === 'to' || role === 'end')) return mentions;
  const destination = mentions.findLast(
    ({ term, role }) => term.index < there.index && ['area', 'bare', 'stop'].includes(role),
  );
  return mentions.map((mention) =>
    mention === destination ? { ...mention, role: 'to' } : mention,
  );
}

/** The mentions of places in `terms`, in the order of the text. One may have a `locality` term. */
export function listMentions(terms) {
  const hasCapitalizedNames = terms.some((term) => hasType(term, 'name') && term.isProperNoun);
  const mentions = [];
  for (const term of terms) {
    if (!hasType(term, 'name') || isDirectlyNegated(terms, term)) continue;
    if (hasCapitalizedNames && isCommonNoun(terms, term)) continue;
    const previous = mentions.at(-1);
    if (isLocality(terms, term, previous)) {
      previous.locality = term;
      continue;
    }
    const role = getRole(terms, term, previous);
    if (role) mentions.push({ term, role });
  }
  return resolveThere(terms, mentions);
}

/** The name of `mention` as it was typed. */
export function getMentionName({ term, locality }) {
  return locality ? `${term.value} in ${locality.value}` : term.value;
}
