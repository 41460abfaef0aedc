import { parseCoordinates } from '@cavalcade/core/geometry/coordinates';
import { pointSchema } from '@cavalcade/core/schemas/common';
import { createLinkError } from './linkError.js';

const NUMBER_PAIR = /^'?([+-]?\d+(?:\.\d+)?) ?, ?([+-]?\d+(?:\.\d+)?)'?$/;
const TRAILING_LABEL = /^([^()]+?) ?\((.*)\)$/;
const CURRENT_LOCATION = /^(current|my|your) location$/i;

/** A stop at the numbers or numeric strings `lat` and `lon`. One invalid stop fails the link. */
export function createLocatedStop(lat, lon, name) {
  const { data: point } = pointSchema.safeParse({
    lat: Number.parseFloat(lat),
    lon: Number.parseFloat(lon),
  });
  if (!point) throw createLinkError('invalidStop');
  return name ? { name, ...point } : point;
}

/**
 * Reads `text` as `{ lat, lon }`, as `{ name }`, or as both if it is "lat,lon (label)".
 * Returns null if it is blank or stands for the sender's current location.
 */
export function parseStopText(text) {
  const trimmedText = text?.trim();
  if (!trimmedText || CURRENT_LOCATION.test(trimmedText)) return null;
  const [, position = trimmedText, label] = TRAILING_LABEL.exec(trimmedText) ?? [];
  const pair = NUMBER_PAIR.exec(position);
  if (pair) return createLocatedStop(pair[1], pair[2], label);
  return parseCoordinates(trimmedText) ?? { name: trimmedText };
}

/** The stop at `positionText` that is named by `labelText`. Either can be absent. */
export function parseLabelledStop(positionText, labelText) {
  const position = parseStopText(positionText);
  const label = parseStopText(labelText);
  return position ? { ...label, ...position } : label;
}

/** The stops of the `saddr` and `daddr` parameters, which Google and Apple share. */
export function parseAddressParameters(parameters) {
  const destinations = (parameters.get('daddr') ?? '').split(' to:');
  return [parameters.get('saddr'), ...destinations].map(parseStopText);
}

/** The routing options in the `avoid` parameter, which Google and Apple share. */
export function parseAvoidParameter(parameters) {
  const avoided = parameters.get('avoid') ?? '';
  return {
    avoidMotorways: avoided.includes('highways'),
    avoidTolls: avoided.includes('tolls'),
    avoidFerries: avoided.includes('ferries'),
  };
}
