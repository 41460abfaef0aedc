import { getBearingDeltaDeg } from '../geometry/bearing.js';
import { RADIANS_PER_DEGREE } from '../geometry/distance.js';

const MIN_RAIN_MM = 0.2;
const MAX_ICE_TEMPERATURE_C = 1;
const MIN_WET_ROAD_MM = 0.1;
const FOG_VISIBILITY_M = 1000;
const MIN_CROSSWIND_MPS = 11;
const MAX_LOW_SUN_ALTITUDE_DEG = 15;
const MAX_LOW_SUN_OFFSET_DEG = 25;

function hasRain({ precipitationSky, precipitationMm }) {
  if (precipitationMm === null) return null;
  return precipitationMm >= MIN_RAIN_MM && precipitationSky !== 'snow';
}

function hasIce(weather) {
  const { precipitationSky, dewPointC, recentPrecipitationMm } = weather;
  if (precipitationSky === 'snow' || precipitationSky === 'freezingRain') return true;
  const roadTemperatureC = weather.surfaceTemperatureC ?? weather.temperatureC;
  if (roadTemperatureC === null) return null;
  if (roadTemperatureC > MAX_ICE_TEMPERATURE_C) return false;
  const isWet = recentPrecipitationMm !== null && recentPrecipitationMm >= MIN_WET_ROAD_MM;
  const hasFrost = dewPointC !== null && roadTemperatureC <= dewPointC;
  if (isWet || hasFrost) return true;
  return recentPrecipitationMm === null || dewPointC === null ? null : false;
}

function hasFog({ sky, visibilityM }) {
  if (sky === 'fog') return true;
  return visibilityM === null ? null : visibilityM < FOG_VISIBILITY_M;
}

function hasCrosswind({ gustMps, windFromDeg, bearingDeg }) {
  if (gustMps === null || windFromDeg === null) return null;
  const crosswindMps = gustMps * Math.sin((windFromDeg - bearingDeg) * RADIANS_PER_DEGREE);
  return Math.abs(crosswindMps) >= MIN_CROSSWIND_MPS;
}

function hasLowSun({ sunAltitudeDeg, sunAzimuthDeg, bearingDeg }) {
  const isLow = sunAltitudeDeg >= 0 && sunAltitudeDeg <= MAX_LOW_SUN_ALTITUDE_DEG;
  return isLow && Math.abs(getBearingDeltaDeg(bearingDeg, sunAzimuthDeg)) <= MAX_LOW_SUN_OFFSET_DEG;
}

/** For each kind of flag, whether it applies to a segment's conditions. Null means unknown. */
export const FLAG_RULES = {
  rain: hasRain,
  ice: hasIce,
  fog: hasFog,
  crosswind: hasCrosswind,
  lowSun: hasLowSun,
};
