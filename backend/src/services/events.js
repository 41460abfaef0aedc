import { getBoundsAround } from '@cavalcade/core/geometry/bounds';
import { dateTimeSchema, idSchema } from '@cavalcade/core/schemas/common';
import { addDays } from 'date-fns/addDays';
import { max as getLatestDate } from 'date-fns/max';
import { z } from 'zod';
import {
  selectEvent,
  selectEventsByChordLength,
  selectEventsByDate,
  selectEventsByDistance,
  selectLaterDates,
} from '../db/events.js';
import { createNotFoundError, HttpError } from '../errors.js';
import { buildSubjectQuery, createTokens } from '../places/terms.js';
import { splitWords } from '../places/words.js';
import { loadPage } from './pagination.js';

const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };
// A large circle is wider on its poleward side than `getBoundsAround` assumes.
const CIRCLE_BOUNDS_FACTOR = 1.1;
const SEARCH_STEPS_M = [50_000, 250_000];
const MAX_SEARCH_RADIUS_M = 1_000_000;
const SEARCH_WINDOW_DAYS = 14;
const LATER_DATE_COUNT = 4;

const sortKeySchema = z.object({
  startsAt: dateTimeSchema.transform((text) => new Date(text)),
  id: idSchema,
  distanceM: z.int32().nullable(),
});

function limitToRadius(filter, radiusM) {
  const { origin, bounds } = filter;
  const circleBounds = getBoundsAround(origin, radiusM * CIRCLE_BOUNDS_FACTOR);
  const sharedBounds = {
    south: Math.max(bounds.south, circleBounds.south),
    west: Math.max(bounds.west, circleBounds.west),
    north: Math.min(bounds.north, circleBounds.north),
    east: Math.min(bounds.east, circleBounds.east),
  };
  return { ...filter, radiusM, bounds: sharedBounds };
}

function buildFilter(context, actor, query) {
  const { lat, lon, sort, radiusM, bounds, kind, from, to, q, hasReminder } = query;
  if (hasReminder && !actor?.userId) {
    throw new HttpError(403, 'accountRequired', 'hasReminder requires the token of a user');
  }
  const filter = {
    origin: lat === undefined ? null : { lat, lon },
    bounds: bounds ?? WORLD_BOUNDS,
    from: getLatestDate([context.getNow(), from ?? 0]),
    to: to && new Date(to),
    kind,
    termQuery: buildSubjectQuery(createTokens(splitWords(q))) || null,
    reminderUserId: hasReminder ? actor.userId : null,
    // Otherwise one weekly meet would fill the nearest page or the map.
    isNextOfSeries: !hasReminder && (sort === 'distance' || Boolean(bounds)),
  };
  return radiusM ? limitToRadius(filter, radiusM) : filter;
}

/** Reads two pages from the index, which is exact unless a tie reaches the end of the second. */
async function findNearestEventsWorldwide(database, filter, page) {
  const limit = page.limit * 2;
  const events = await selectEventsByChordLength(database, filter, { ...page, limit });
  const isTieTruncated =
    events.length === limit && events.at(-1).distanceM === events[page.limit - 1].distanceM;
  if (isTieTruncated) return selectEventsByDistance(database, filter, page);
  return events.slice(0, page.limit);
}

/** Searches growing circles, so that a page rarely needs the distance of every event. */
async function findNearestEvents(database, filter, page) {
  const radiiM = SEARCH_STEPS_M.map((stepM) => (page.after?.distanceM ?? 0) + stepM);
  for (const radiusM of radiiM) {
    if (radiusM >= (filter.radiusM ?? MAX_SEARCH_RADIUS_M)) break;
    const events = await selectEventsByDistance(database, limitToRadius(filter, radiusM), page);
    if (events.length === page.limit) return events;
  }
  // A word or an area can match so few events that the whole distance index would be read.
  const isSelective = Boolean(filter.termQuery) || filter.bounds !== WORLD_BOUNDS;
  if (isSelective) return selectEventsByDistance(database, filter, page);
  return findNearestEventsWorldwide(database, filter, page);
}

/** Searches the next days first, so that a common word does not need all its matches sorted. */
async function findEarliestEvents(database, filter, page) {
  if (filter.termQuery && !filter.to) {
    const to = addDays(page.after?.startsAt ?? filter.from, SEARCH_WINDOW_DAYS);
    const events = await selectEventsByDate(database, { ...filter, to }, page);
    if (events.length === page.limit) return events;
  }
  return selectEventsByDate(database, filter, page);
}

/** A page of the events that have not ended. `actor` is null without a token. */
export async function listEvents(context, actor, query) {
  const filter = buildFilter(context, actor, query);
  const findEvents = query.sort === 'distance' ? findNearestEvents : findEarliestEvents;
  return loadPage(query, sortKeySchema, (page) => findEvents(context.database, filter, page));
}

export async function requireEvent(context, eventId) {
  const event = await selectEvent(context.database, eventId);
  if (!event) throw createNotFoundError('The event');
  return event;
}

export async function getEvent(context, eventId) {
  const event = await requireEvent(context, eventId);
  const range = { now: context.getNow(), limit: LATER_DATE_COUNT };
  return { ...event, laterDates: await selectLaterDates(context.database, eventId, range) };
}
