import { createLine, getPointAt } from '@cavalcade/core/geometry/line';

/** `pointCount` evenly spaced points along the path through `corners`. */
export function spreadPoints(corners, pointCount) {
  const line = createLine(corners);
  return Array.from({ length: pointCount }, (_, index) =>
    getPointAt(line, (line.lengthM * index) / (pointCount - 1)),
  );
}

function formatName(name) {
  return name ? `<name>${name}</name>` : '';
}

/** The element `tagName` for `point`, whose `name` and `content` are inserted as raw XML. */
export function formatPoint(tagName, { lat, lon, name, content = '' }) {
  return `<${tagName} lat="${lat}" lon="${lon}">${formatName(name)}${content}</${tagName}>\n`;
}

function formatPoints(tagName, points) {
  return points.map((point) => formatPoint(tagName, point)).join('');
}

export function formatWaypoints(points) {
  return formatPoints('wpt', points);
}

export function formatRoute(points, name) {
  return `<rte>${formatName(name)}${formatPoints('rtept', points)}</rte>`;
}

export function formatTrack(segments, name) {
  const segmentElements = segments.map(
    (points) => `<trkseg>${formatPoints('trkpt', points)}</trkseg>`,
  );
  return `<trk>${formatName(name)}${segmentElements.join('')}</trk>`;
}

/** The bytes of a GPX 1.1 file whose root holds `elements`. */
export function createGpxFile(...elements) {
  return Buffer.from(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${elements.join('\n')}
</gpx>`,
  );
}

/** Sends `bytes` to `POST /import/gpx` through the supertest agent `client`. */
export function postGpx({ client }, bytes) {
  return client.post('/import/gpx').type('application/gpx+xml').send(bytes);
}
