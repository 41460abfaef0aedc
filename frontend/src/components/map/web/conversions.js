export function toLngLat({ lat, lon }) {
  return [lon, lat];
}

export function toPoint(lngLat) {
  const { lat, lng } = lngLat.wrap();
  return { lat, lon: lng };
}
