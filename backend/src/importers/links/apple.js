import {
  parseAddressParameters,
  parseAvoidParameter,
  parseLabelledStop,
  parseStopText,
} from './linkStops.js';

export function isAppleMapsLink(url) {
  return url.hostname === 'maps.apple.com';
}

function parseStops(parameters) {
  if (parameters.has('destination')) {
    const waypoints = parameters.getAll('waypoint');
    const texts = [parameters.get('source'), ...waypoints, parameters.get('destination')];
    return texts.map(parseStopText);
  }
  if (parameters.has('daddr')) return parseAddressParameters(parameters);
  const label = parameters.get('name') || parameters.get('q');
  const position = parameters.get('coordinate') || parameters.get('ll');
  return [parseLabelledStop(position, label || parameters.get('address'))];
}

export function parseAppleMapsLink({ searchParams }) {
  return {
    stops: parseStops(searchParams),
    options: parseAvoidParameter(searchParams),
    viewport: searchParams.get('sll'),
  };
}
