import { createLocatedStop, parseLabelledStop, parseStopText } from './linkStops.js';

const GRAPHHOPPER_HOSTS = ['graphhopper.com', 'kurviger.de', 'kurviger.com'];
const LABELLED_POINT = /^([-\d.]+,[-\d.]+)_(.*)$/;

export function isOpenStreetMapLink(url) {
  return url.hostname === 'openstreetmap.org' || url.hostname === 'osm.org';
}

export function parseOpenStreetMapLink({ searchParams }) {
  if (searchParams.has('mlat')) {
    return { stops: [createLocatedStop(searchParams.get('mlat'), searchParams.get('mlon'))] };
  }
  const [origin, destination] = searchParams.get('route')?.split(';') ?? [];
  const texts = [searchParams.get('from') || origin, searchParams.get('to') || destination];
  return { stops: texts.map(parseStopText) };
}

/** Kurviger's links have the same form as GraphHopper's. */
export function isGraphHopperLink(url) {
  return GRAPHHOPPER_HOSTS.includes(url.hostname);
}

export function parseGraphHopperLink({ searchParams }) {
  const stops = searchParams.getAll('point').map((text) => {
    const [, position = text, label] = LABELLED_POINT.exec(text) ?? [];
    return parseLabelledStop(position, label);
  });
  return { stops };
}

export function isBrouterLink(url) {
  return url.hostname === 'brouter.de' || url.hostname === 'bikerouter.de';
}

export function parseBrouterLink({ hash }) {
  const pairs = new URLSearchParams(hash.slice(1)).get('lonlats')?.split(/[;|]/) ?? [];
  const stops = pairs.filter(Boolean).map((pair) => {
    const [lon, lat] = pair.split(',');
    return createLocatedStop(lat, lon);
  });
  return { stops };
}
