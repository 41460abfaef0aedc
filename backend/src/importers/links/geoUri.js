import { createLocatedStop, parseStopText } from './linkStops.js';

export function isGeoUri(url) {
  return url.protocol === 'geo:';
}

export function parseGeoUri({ pathname, searchParams }) {
  const [lat, lon] = pathname.split(/[,;]/);
  const position = createLocatedStop(lat, lon);
  const queryStop = parseStopText(searchParams.get('q'));
  // Android writes 0,0 when the place is in the query.
  const isPlaceholder = position.lat === 0 && position.lon === 0;
  return { stops: [isPlaceholder ? queryStop : { ...position, ...queryStop }] };
}
