import { groupItems } from '@cavalcade/core/groupItems';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { getNameKey } from '../../places/words.js';

/** Equal for two listings of the same event, in any source. */
export function getDuplicateKey({ seriesKey, startsAt }) {
  return `${seriesKey}|${startsAt.getTime()}`;
}

/** Equal for all occurrences of one iCalendar event, and null for a spreadsheet row. */
export function getUidKey({ source, uid }) {
  return uid && `${source}|${uid}`;
}

function getOccurrenceKey(event) {
  return event.uid && `${getUidKey(event)}|${event.occurrenceDate}`;
}

function getKeyWithoutTime({ seriesKey, startsAt, timeZone }) {
  return `${seriesKey}|${getLocalDate(startsAt, timeZone)}`;
}

function getKeyWithoutTitle({ source, startsAt, lat, lon }) {
  return [source, startsAt.getTime(), lat, lon].join('|');
}

function getKeyWithoutVenue({ source, title, startsAt, city, state }) {
  return city && [source, getNameKey(title), startsAt.getTime(), city, state].join('|');
}

/** An event whose key is falsy matches nothing, so it is in no group. */
function groupByKey(events, getKey) {
  return groupItems([...events].filter(getKey), getKey);
}

/** A new date is a postponement only if the series has one upcoming event, before and after. */
function createPostponementKeyGetter(eventLists, now) {
  const getKey = (event) => event.expiresAt > now && `${event.source}|${event.seriesKey}`;
  const groupings = eventLists.map((events) => groupByKey(events, getKey));
  return function getKeyWithoutDate(event) {
    const key = getKey(event);
    return groupings.every((groups) => groups.get(key)?.length === 1) && key;
  };
}

/**
 * Finds the entry of `storedEvents` that each of `events` updates, trying the most specific key
 * first. Returns `idsByEvent`, and the `unmatchedEvents` that remain of `storedEvents`.
 */
export function matchEvents(events, storedEvents, now) {
  const keyGetters = [
    getOccurrenceKey,
    getDuplicateKey,
    getKeyWithoutTime,
    getKeyWithoutTitle,
    getKeyWithoutVenue,
    createPostponementKeyGetter([events, storedEvents], now),
  ];
  const idsByEvent = new Map();
  const unmatchedEvents = new Set(storedEvents);
  for (const getKey of keyGetters) {
    const candidatesByKey = groupByKey(unmatchedEvents, getKey);
    for (const event of events) {
      const storedEvent = !idsByEvent.has(event) && candidatesByKey.get(getKey(event))?.shift();
      if (!storedEvent) continue;
      idsByEvent.set(event, storedEvent.id);
      unmatchedEvents.delete(storedEvent);
    }
  }
  return { idsByEvent, unmatchedEvents: [...unmatchedEvents] };
}
