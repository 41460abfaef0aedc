import { roadSpeedUnit } from '@rapideditor/country-coder';

/** The units of the road signs at a point: 'imperial' or 'metric'. */
export function getLocalUnits({ lat, lon }) {
  return roadSpeedUnit([lon, lat]) === 'mph' ? 'imperial' : 'metric';
}
