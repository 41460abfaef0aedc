import { basename } from 'node:path';
import { runFileImport } from '../fileImport.js';
import { buildEvent } from './buildEvent.js';
import { readCalendarListings } from './calendarListings.js';
import { readCsvListings } from './csvListings.js';
import { createVenueLocator } from './eventVenue.js';
import { getDuplicateKey } from './matchEvents.js';
import { saveEvents } from './saveEvents.js';

const PROGRESS_INTERVAL = 5000;
const CALENDAR_EXTENSION = /\.(?:ics|ical|icalendar)$/i;

/** "ohio-car-events (2).csv" is the source "Ohio Car Events". */
function getSourceName(filePath) {
  return basename(filePath)
    .replace(/(?: ?\(\d+\))?\.\w+(?:\.gz)?$/, '')
    .replace(/[-_]+/g, ' ')
    .replace(/(?<=^| )\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** The files' distinct `events`, the `skippedTitles` of unusable rows and the report's `summary`. */
async function readEventFiles(context, options) {
  const locateVenue = createVenueLocator(context);
  const eventsByKey = new Map();
  const skippedTitleLists = [];

  async function addListing(listing, source, report) {
    try {
      const event = await buildEvent(listing, { source, locateVenue });
      if (eventsByKey.has(getDuplicateKey(event))) {
        report.skipRow(listing.location, 'is a duplicate of an earlier row', event.title);
        return;
      }
      eventsByKey.set(getDuplicateKey(event), event);
      report.acceptRow();
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      report.skipRow(listing.location, error.message, error.cause);
      skippedTitleLists.push([listing.title]);
    }
  }

  const summary = await runFileImport(context, options, async (filePath, report) => {
    const readListings = CALENDAR_EXTENSION.test(filePath) ? readCalendarListings : readCsvListings;
    const { name, listings, skippedTitles } = await readListings(filePath, options, report);
    const source = options.source || name || getSourceName(filePath);
    skippedTitleLists.push(skippedTitles);
    for (const [index, listing] of listings.entries()) {
      if (index > 0 && index % PROGRESS_INTERVAL === 0) {
        options.printLine?.(`  ${index} of ${listings.length} events checked`);
      }
      await addListing(listing, source, report);
    }
  });
  return { summary, events: [...eventsByKey.values()], skippedTitles: skippedTitleLists.flat() };
}

/**
 * Imports the iCalendar and CSV files `filePaths` in one transaction. The other options are
 * `source`, `dateOrder`, `shouldCancelMissing`, `printLine` and `now`.
 */
export async function importEvents(context, { now = new Date(), shouldCancelMissing, ...options }) {
  const { summary, events, skippedTitles } = await readEventFiles(context, { ...options, now });
  const counts = await context.database.runTransaction(() =>
    saveEvents(context, events, { now, skippedTitles, shouldCancelMissing }),
  );
  return { ...summary, ...counts };
}
