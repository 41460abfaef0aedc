import { getMentionName, listMentions } from './mentions.js';
import { isDirectlyNegated } from './negation.js';
import { hasType, hasWord, listTermsAfter, listTermsBefore, takeUntilType } from './terms.js';

const START_ROLES = ['start', 'from', 'head', 'base', 'area', 'bare'];

/** Whether two mentions name one place. "Stowe" repeats "Stowe, VT", but not "Stowe Hollow". */
function isSamePlace(first, second) {
  if (!first || !second) return false;
  const listKeys = ({ term, locality }) => [term, locality].filter(Boolean).map((name) => name.key);
  return listKeys(first).includes(second.term.key) || listKeys(second).includes(first.term.key);
}

function findStart(mentions) {
  const role = START_ROLES.find((startRole) => mentions.some((other) => other.role === startRole));
  return mentions.find((mention) => mention.role === role);
}

function isLegEnd({ role }) {
  return role === 'to' || role === 'end';
}

function isOnWayBack(terms, { term }) {
  return [listTermsBefore(terms, term.index), listTermsAfter(terms, term.index)]
    .flatMap((nearbyTerms) => takeUntilType(nearbyTerms, ['name', 'comma', 'period', 'and']))
    .some((other) => hasWord(other, 'on the way back', 'on the way home'));
}

/** Whether `mention` comes after `legEnd` on the road, as in "to Hardwick, then through Cabot". */
function isAfterLegEnd(terms, mention, legEnd, { continuesAfterLegEnd }) {
  if (!continuesAfterLegEnd || legEnd.role === 'end') return false;
  if (isOnWayBack(terms, mention)) return true;
  const gapTerms = takeUntilType(listTermsBefore(terms, mention.term.index), ['name']);
  const isTurn = (term) => hasType(term, 'return') || (hasType(term, 'loop') && !term.value);
  return gapTerms.some((term) => hasType(term, 'then') || (mention.role === 'via' && isTurn(term)));
}

/** `mentions` in driving order: "to Hardwick via Elmore" reaches Elmore first. */
function orderMentions(terms, mentions, isLoop) {
  const lastLegEnd = mentions.findLast(isLegEnd);
  const orderedMentions = [];
  let legEnd = null;
  for (const mention of mentions) {
    const continuesAfterLegEnd = isLoop || legEnd !== lastLegEnd;
    if (
      legEnd &&
      (isLegEnd(mention) || isAfterLegEnd(terms, mention, legEnd, { continuesAfterLegEnd }))
    ) {
      orderedMentions.push(legEnd);
      legEnd = null;
    }
    if (isLegEnd(mention)) legEnd = mention;
    else orderedMentions.push(mention);
  }
  return legEnd ? [...orderedMentions, legEnd] : orderedMentions;
}

function listViaMentions(terms, mentions, { start, finish, isLoop }) {
  const isPassed = (mention) => isLegEnd(mention) || ['via', 'area', 'head'].includes(mention.role);
  const routeKeys = new Set([start, ...mentions.filter(isPassed)].map((other) => other?.term.key));
  // "Lunch in Hardwick" adds no place to a drive that goes there anyway.
  const isNewStop = (mention) => mention.role === 'stop' && !routeKeys.has(mention.term.key);
  const routeMentions = mentions.filter(
    (mention) => mention !== start && (isPassed(mention) || isNewStop(mention)),
  );
  return orderMentions(terms, routeMentions, isLoop)
    .filter((mention) => !isSamePlace(mention, finish))
    .filter((mention, index, all) => !isSamePlace(mention, all[index - 1] ?? start));
}

function readShape(terms, lastLegEnd) {
  const shapeTerms = terms.filter(
    (term) =>
      hasType(term, 'loop', 'return', 'oneWay') ||
      (hasType(term, 'start') && term.value === 'loop'),
  );
  const isOneWayTerm = (term) => hasType(term, 'oneWay') !== isDirectlyNegated(terms, term);
  const loopTerms = shapeTerms.filter((term) => !hasType(term, 'return') && !isOneWayTerm(term));
  // In "back to Burlington" the drive ends at Burlington, wherever it began.
  const isReturnTerm = (term) =>
    hasType(term, 'return') && term.index > (lastLegEnd?.term.index ?? -1);
  const isOneWay = loopTerms.length === 0 && shapeTerms.some(isOneWayTerm);
  return {
    shapeTerms,
    isOneWay,
    isLoopSaid: !isOneWay && (loopTerms.length > 0 || shapeTerms.some(isReturnTerm)),
    isCircuit: loopTerms.some((term) => term.value !== 'outAndBack'),
  };
}

/** `{ start, finish, isLoop }`, where the finish of a loop is its start. Either can be undefined. */
function findEnds(mentions, lastLegEnd, { isOneWay, isLoopSaid }) {
  const start = findStart(mentions);
  if (isOneWay) {
    const finish = lastLegEnd ?? mentions.findLast(({ role }) => role === 'via');
    return { start, finish, isLoop: false };
  }
  if (!lastLegEnd || isSamePlace(start, lastLegEnd)) return { start, finish: start, isLoop: true };
  if (isLoopSaid && lastLegEnd.role === 'to') return { start, finish: start, isLoop: true };
  if (isLoopSaid && !start) return { start: lastLegEnd, finish: lastLegEnd, isLoop: true };
  return { start, finish: lastLegEnd, isLoop: false };
}

/** The places of `terms` in driving order, and whether the drive returns to its start. */
export function readItinerary(terms) {
  const mentions = listMentions(terms);
  const legEnds = mentions.filter(isLegEnd);
  const lastLegEnd = legEnds.findLast(({ role }) => role === 'end') ?? legEnds.at(-1);
  const shape = readShape(terms, lastLegEnd);
  const ends = findEnds(mentions, lastLegEnd, shape);
  const { start, finish, isLoop } = ends;
  const via = listViaMentions(terms, mentions, ends);
  const usedKeys = new Set([start, ...via, finish].map((mention) => mention?.term.key));
  const usedMentions = mentions.filter(
    (mention) => usedKeys.has(mention.term.key) || isSamePlace(mention, start),
  );
  return {
    start: start ? getMentionName(start) : null,
    isStartGuessed: start?.role === 'bare',
    destination: finish && !isLoop ? getMentionName(finish) : null,
    via: via.map(getMentionName),
    isLoop,
    isLoopSaid: isLoop && shape.isLoopSaid,
    isOutAndBack: isLoop && shape.isLoopSaid && !shape.isCircuit && legEnds.length > 0,
    mentions: usedMentions,
    usedTerms: [
      ...shape.shapeTerms,
      ...usedMentions.flatMap(({ term, locality }) => [term, locality]),
    ],
  };
}
