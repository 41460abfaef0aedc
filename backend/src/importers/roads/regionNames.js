import { feature as findCountry } from '@rapideditor/country-coder';
import { getCountry } from '../../countries.js';
import { STATE_NAMES_BY_COUNTRY } from '../places/stateNames.js';

const SUBDIVISION_CODE = /^([A-Z]{2})-([A-Z0-9]{1,3})$/;

function findStateName(countryCode, text) {
  const states = Object.entries(STATE_NAMES_BY_COUNTRY[countryCode] ?? {});
  return states.find(([code, name]) => [code, name.toUpperCase()].includes(text))?.[1];
}

function readRegionName(text, point) {
  const upperText = text.toUpperCase();
  const [, countryCode, stateCode] = SUBDIVISION_CODE.exec(upperText) ?? [];
  return (
    findStateName(countryCode ?? getCountry(point).iso1A2, stateCode ?? upperText) ??
    findCountry(countryCode ?? text)?.properties.nameEn ??
    text
  );
}

/**
 * The display names of `regions` for a road at `point`: "US-VT", "VT" and "vermont" all give
 * "Vermont". Without any, the road's region is its country.
 */
export function listRegionNames(regions, point) {
  const names = regions.filter(Boolean).map((text) => readRegionName(text, point));
  return names.length > 0 ? [...new Set(names)] : [getCountry(point).nameEn].filter(Boolean);
}
