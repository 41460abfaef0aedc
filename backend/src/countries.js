import { feature as findCountry, isIn, roadSpeedUnit } from '@rapideditor/country-coder';

/** `{ iso1A2, iso1A3, nameEn }` of the country at a point; an empty object outside every country. */
export function getCountry({ lat, lon }) {
  return findCountry([lon, lat])?.properties ?? {};
}

export function isInUnitedStates({ lat, lon }) {
  return isIn([lon, lat], 'US');
}

/** The units of the road signs at a point: 'imperial' or 'metric'. */
export function getLocalUnits({ lat, lon }) {
  return roadSpeedUnit([lon, lat]) === 'mph' ? 'imperial' : 'metric';
}
