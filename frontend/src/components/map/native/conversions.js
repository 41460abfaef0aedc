import { RADIANS_PER_DEGREE } from '@cavalcade/core/geometry/distance';
import { getMetersPerPixel, TILE_SIZE_PX } from '@cavalcade/core/map/mercator';

const APPLE_FIELD_OF_VIEW_DEG = 30;
// Google's world is 256 points wide at zoom 0, half of ours.
const GOOGLE_ZOOM_OFFSET = 1;

export function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function toPoint({ latitude, longitude }) {
  return { lat: latitude, lon: longitude };
}

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function toNativeCamera({ center, zoom, headingDeg, pitchDeg, height }) {
  const halfHeightM = (height / 2) * getMetersPerPixel(center.lat, zoom);
  const distanceM = halfHeightM / Math.tan((APPLE_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
  return {
    center: toCoordinate(center),
    heading: headingDeg,
    pitch: pitchDeg,
    zoom: zoom + GOOGLE_ZOOM_OFFSET,
    altitude: distanceM * Math.cos(pitchDeg * RADIANS_PER_DEGREE),
  };
}

/** `{ center, zoom, bounds }` of a native `region`, which spans the unpadded part of `layout`. */
export function describeRegion(region, { width, padding }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const worldSizePx = ((width - padding.left - padding.right) * 360) / Math.abs(longitudeDelta);
  return {
    center: toPoint(region),
    zoom: Math.log2(worldSizePx / TILE_SIZE_PX),
    bounds: {
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    },
  };
}
