import { InputError } from '@cavalcade/core/errors';
import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';

const MAX_DEPTH = 100;
const CDATA_OR_BARE_AMPERSAND = /<!\[CDATA\[.*?(?:\]\]>|$)|&(?!#?\w+;)/gs;
const CDATA_OR_MEASUREMENT =
  /(<!\[CDATA\[.*?(?:\]\]>|$))|<(ele|time|speed|course|hdop|sat|gpxtpx:\w+)>[\w.:+-]*<\/\2>/gs;

function createNotGpxError() {
  return new InputError('gpxNotGpx', 'The file is not GPX: its root element must be <gpx>');
}

function createTruncatedError() {
  return new InputError('gpxTruncated', 'The GPX file is truncated: it ends before </gpx>');
}

function createMalformedError(cause, line) {
  const message = `The GPX file is not well-formed XML at ${cause.message}`;
  return new InputError('gpxMalformed', message, { line });
}

// A name such as "Bed & Breakfast", typed into the file by hand, has only one meaning.
function escapeBareAmpersands(xml) {
  if (!xml.includes('&')) return xml;
  return xml.replace(CDATA_OR_BARE_AMPERSAND, (match) => (match === '&' ? '&amp;' : match));
}

// Measurements are most of a recorded track's elements, and removing one is cheaper than parsing it.
function removeMeasurements(xml) {
  return xml.replace(CDATA_OR_MEASUREMENT, '$1');
}

// Exporters choose their own prefixes, and some never declare them.
function getLocalName(tag) {
  return tag.name.slice(tag.name.indexOf(':') + 1);
}

/**
 * Streams the elements below the `<gpx>` root of `bytes` to `onOpen(name, attributes, line)` and
 * `onClose(text)`. Names have no namespace prefix. Throws an `InputError` that names the
 * cause if `bytes` is not a complete GPX document. With `skipsMeasurements`, elements such as
 * `<ele>` and `<time>` may be left out.
 */
export function readGpxElements(bytes, { onOpen, onClose, skipsMeasurements }) {
  const xml = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim();
  if (!xml) throw new InputError('gpxEmpty', 'The GPX file is empty');
  if (!xml.startsWith('<')) throw createNotGpxError();

  const parser = new SaxesParser();
  let depth = 0;
  let hasRoot = false;
  let isAtEnd = false;
  let text = '';

  function appendText(chunk) {
    text += chunk;
  }

  parser.on('doctype', (doctype) => {
    if (/^\s*html/i.test(doctype)) throw createNotGpxError();
    throw new InputError('gpxDoctype', 'A GPX file must not declare a DOCTYPE or entities');
  });
  parser.on('error', (cause) => {
    if (isAtEnd) throw createTruncatedError();
    throw hasRoot ? createMalformedError(cause, parser.line) : createNotGpxError();
  });
  parser.on('opentag', (tag) => {
    const name = getLocalName(tag);
    if (depth > 0) onOpen(name, tag.attributes, parser.line);
    else if (name !== 'gpx') throw createNotGpxError();
    hasRoot = true;
    depth++;
    if (depth > MAX_DEPTH) parser.fail(`elements are nested more than ${MAX_DEPTH} deep.`);
    text = '';
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    depth--;
    if (depth > 0) onClose(text);
  });

  parser.write(escapeBareAmpersands(skipsMeasurements ? removeMeasurements(xml) : xml));
  isAtEnd = true;
  parser.close();
}
