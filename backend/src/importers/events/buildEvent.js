import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { createTextSchema } from '@cavalcade/core/schemas/common';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { z } from 'zod';
import { buildTerms } from '../../places/terms.js';
import { getNameKey } from '../../places/words.js';
import { STATE_NAMES_BY_COUNTRY } from '../places/stateNames.js';
import { classifyEvent } from './eventKind.js';
import { buildSchedule, toInstant } from './eventSchedule.js';

const MAX_TITLE_LENGTH = 200;
const MAX_LINE_LENGTH = 500;
const MAX_DESCRIPTION_LENGTH = 4000;
// About 1 km, so that two listings of one venue agree.
const VENUE_DECIMAL_COUNT = 2;
const CANCELLED_STATUS = /^(?:cancell?ed|postponed)/i;
const CANCELLED_TITLE_MARK = /^[\s*([]*cancell?ed\b[\s*)\]:!–—-]*|[\s*([:–—-]+cancell?ed[*)\]!]*$/i;
// Calendar apps store a formatted description as HTML.
const HTML_LINE_BREAK = /<br ?\/?>|<\/(?:p|div|li)>/gi;
const HTML_TAG = /<\/?(?:a|b|i|u|p|em|strong|span|div|ul|ol|li|html-blob)(?: [^<>]*)?>/gi;
const HTML_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

function toPlainText(text = '') {
  return text
    .replace(HTML_LINE_BREAK, '\n')
    .replace(HTML_TAG, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (_entity, name) => HTML_ENTITIES[name])
    .slice(0, MAX_DESCRIPTION_LENGTH);
}

function joinLines(text, separator) {
  const lines = text.split(/,?[\r\n]+/).map((line) => line.replace(/\s+/g, ' ').trim());
  return lines.filter(Boolean).join(separator);
}

const lineSchema = z.preprocess(
  (text = '') => joinLines(text, ', '),
  createTextSchema({ maxLength: MAX_LINE_LENGTH }),
);

const textsSchema = z.object({
  title: z.preprocess(
    (text) => joinLines(text, ' '),
    createTextSchema({ maxLength: MAX_TITLE_LENGTH }).min(1, 'is empty'),
  ),
  category: lineSchema,
  status: lineSchema,
  venue: lineSchema,
  address: lineSchema,
  city: lineSchema,
  state: lineSchema,
  description: z.preprocess(toPlainText, createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH })),
  url: z
    .preprocess(
      (text = '') => (text.includes(':') ? text : `https://${text}`),
      z.url({ protocol: /^https?$/, hostname: z.regexes.domain, normalize: true }),
    )
    .catch(null),
});

function parseTexts(listing) {
  const { data, error } = textsSchema.safeParse(listing);
  if (error) throw new RangeError(`${error.issues[0].path}: ${error.issues[0].message}`);
  return data;
}

/**
 * The event record of a reader's `listing`. For an unusable listing it throws a RangeError whose
 * message is the reason and whose `cause` is the value at fault.
 */
export async function buildEvent(listing, { source, locateVenue }) {
  const texts = parseTexts(listing);
  const title = texts.title.replace(CANCELLED_TITLE_MARK, '') || texts.title;
  const venue = await locateVenue({ ...texts, lat: listing.lat, lon: listing.lon });
  const timeZone = getTimeZone(venue);
  const { uid = null, originalStart } = listing;
  const venueKey = [venue.lat, venue.lon].map((degrees) => degrees.toFixed(VENUE_DECIMAL_COUNT));
  const names = [
    title,
    venue.address,
    venue.city,
    venue.state,
    STATE_NAMES_BY_COUNTRY.US[venue.state],
  ];
  return {
    ...venue,
    ...buildSchedule(listing, timeZone),
    source,
    uid,
    occurrenceDate: originalStart
      ? getLocalDate(toInstant(originalStart, timeZone), timeZone)
      : null,
    seriesKey: `${getNameKey(title)}@${venueKey}`,
    title,
    kind: classifyEvent(texts),
    description: texts.description,
    url: texts.url,
    isCancelled: CANCELLED_STATUS.test(texts.status) || title !== texts.title,
    terms: buildTerms({ names }),
  };
}
