import { hasType, hasWord, listTermsAfter, SEPARATOR_TYPES, takeUntilType } from './terms.js';

// The types that mean something by themselves. The rest only connect them.
const CONTENT_TYPES = [
  'name',
  'unknown',
  'commonWord',
  'nonPlace',
  'feature',
  'region',
  'number',
  'distance',
  'duration',
  'direction',
  'mode',
  'road',
  'stop',
  'position',
];

function isContent(term) {
  return hasType(term, ...CONTENT_TYPES) && !hasWord(term, 'road', 'one', 'point', 'free');
}

/** Whether `term` is "a stop" or "a break" with neither a purpose nor a place. */
function isUnspecifiedStop(terms, term) {
  const clause = takeUntilType(listTermsAfter(terms, term.index), SEPARATOR_TYPES);
  const isSpecified = clause.some((other) => hasType(other, 'stop', 'name'));
  return (
    hasType(term, 'genericStop') && hasType(terms[term.index - 1], 'determiner') && !isSpecified
  );
}

function splitUnusedRuns(terms, usedTerms) {
  const runs = [[]];
  for (const term of terms) {
    if (usedTerms.has(term) || hasType(term, ...SEPARATOR_TYPES) || hasWord(term, '?', '(', ':')) {
      runs.push([]);
    } else runs.at(-1).push(isUnspecifiedStop(terms, term) ? { ...term, type: 'stop' } : term);
  }
  return runs;
}

/** The text of `run` without the words at its edges that belong to its neighbors. */
function formatRun(run, text) {
  const first = run.find(
    (term) =>
      !hasType(term, 'and', 'but', 'then', 'driving', 'evaluation') &&
      !hasWord(term, 'of', 'please', 'is'),
  );
  const lastIndex = run.findLastIndex(isContent);
  const last = hasType(run[lastIndex + 1], 'driving', 'genericStop')
    ? run[lastIndex + 1]
    : run[lastIndex];
  return text.slice(first.startOffset, last.endOffset);
}

/** The phrases of `text` that mean something and whose `terms` are not in the set `usedTerms`. */
export function listIgnoredPhrases(terms, usedTerms, text) {
  const phrases = splitUnusedRuns(terms, usedTerms)
    .filter((run) => run.some(isContent))
    .map((run) => formatRun(run, text));
  return [...new Set(phrases)];
}
