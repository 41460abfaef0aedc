import { isInUnitedStates } from '../../countries.js';
import { resolvePlace } from '../../services/places.js';
import { STATE_NAMES_BY_COUNTRY } from '../places/stateNames.js';

const STATE_CODES_BY_NAME = new Map(
  Object.entries(STATE_NAMES_BY_COUNTRY.US).flatMap(([code, name]) => [
    [code.toLowerCase(), code],
    [name.toLowerCase(), code],
  ]),
);
const COUNTRY_SUFFIX = /,? (?:usa?|united states(?: of america)?)$/i;
const ZIP_CODE_SUFFIX = /,? \d{5}(?:-\d{4})?$/;

function findStateCode(text = '') {
  return STATE_CODES_BY_NAME.get(text.toLowerCase());
}

/** The `{ city, state }` at the end of an address such as "1 Main St, Stowe, VT 05672", or null. */
function parseLocality(address) {
  const parts = address.replace(COUNTRY_SUFFIX, '').replace(ZIP_CODE_SUFFIX, '').split(/ ?, ?/);
  const state = findStateCode(parts.at(-1));
  const city = parts.at(-2) ?? '';
  return state ? { city: /^\d/.test(city) ? '' : city, state } : null;
}

function joinAddress({ venue, address, city, state }) {
  const streetAddress = [...new Set([venue, address])].filter(Boolean).join(', ');
  if (parseLocality(streetAddress)) return streetAddress;
  return [streetAddress, city, state].filter(Boolean).join(', ');
}

/**
 * Returns `locateVenue(listing)`, which resolves to `{ lat, lon, address, city, state }`. It throws a
 * RangeError if the venue is outside the US, or has neither coordinates nor one clear match.
 */
export function createVenueLocator(context) {
  const placesByAddress = new Map();

  async function geocodeAddress(address) {
    if (!placesByAddress.has(address)) {
      placesByAddress.set(address, await resolvePlace(context, { q: address }));
    }
    if (placesByAddress.get(address)) return placesByAddress.get(address);
    const reason = 'has no coordinates, and its address has no clear match in the imported regions';
    throw new RangeError(reason, { cause: address });
  }

  return async function locateVenue(listing) {
    const address = joinAddress(listing);
    const { lat, lon, name, detail } =
      listing.lat === null ? await geocodeAddress(address) : listing;
    if (!isInUnitedStates({ lat, lon })) {
      throw new RangeError('is outside the United States', { cause: `${lat}, ${lon}` });
    }
    const locality = parseLocality(address) ?? (detail && parseLocality(`${name}, ${detail}`));
    return {
      lat,
      lon,
      address,
      city: listing.city || (locality?.city ?? ''),
      state: findStateCode(listing.state) ?? locality?.state ?? '',
    };
  };
}
