import { randomUUID } from 'node:crypto';
import {
  analyzeEvents,
  cancelEvents,
  linkSeries,
  lockEventImports,
  selectRelatedEvents,
  upsertEvents,
} from '../../db/eventImports.js';
import { getNameKey } from '../../places/words.js';
import { getUidKey, matchEvents } from './matchEvents.js';

function listDistinct(events, field) {
  return [...new Set(events.map((event) => event[field]))];
}

/**
 * Inserts `events`, or updates the stored ones that they match so that reminders stay attached.
 * An occurrence that its recurrence rule no longer gives is cancelled. Other upcoming events that
 * their source no longer lists are cancelled only with `shouldCancelMissing`, and never if their
 * title is among `skippedTitles`.
 */
export async function saveEvents(
  { database },
  events,
  { now, skippedTitles, shouldCancelMissing },
) {
  await lockEventImports(database);
  const sources = listDistinct(events, 'source');
  const storedEvents = await selectRelatedEvents(
    database,
    sources,
    listDistinct(events, 'seriesKey'),
  );
  const { idsByEvent, unmatchedEvents } = matchEvents(events, storedEvents, now);

  const skippedTitleKeys = new Set(skippedTitles.map(getNameKey));
  const listedUidKeys = new Set(events.map(getUidKey).filter(Boolean));
  const missingEvents = unmatchedEvents
    .filter((event) => sources.includes(event.source) && event.startsAt > now && !event.isCancelled)
    .filter((event) => !skippedTitleKeys.has(getNameKey(event.title)));
  const cancelledEvents = missingEvents.filter(
    (event) => shouldCancelMissing || listedUidKeys.has(getUidKey(event)),
  );

  const records = events.map((event) => ({ ...event, id: idsByEvent.get(event) ?? randomUUID() }));
  await upsertEvents(database, records);
  await cancelEvents(database, listDistinct(cancelledEvents, 'id'));
  await analyzeEvents(database);
  await linkSeries(database, listDistinct([...events, ...storedEvents], 'seriesKey'));
  return {
    createdCount: events.length - idsByEvent.size,
    updatedCount: idsByEvent.size,
    cancelledCount: cancelledEvents.length,
    missingCount: missingEvents.length - cancelledEvents.length,
  };
}
