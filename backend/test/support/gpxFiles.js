import { createLine, getPointAt } from '@cavalcade/core/geometry/line';

/** `pointCount` evenly spaced points along the path through `corners`. */
export function spreadPoints(corners, pointCount) {
  const line = createLine(corners);
  return Array.from({ length: pointCount }, (_, index) =>
    getPointAt(line, (line.lengthM * index) / (pointCount - 1)),
  );
}

function writeName(name) {
  return name ? `<name>${name}</name>` : '';
}

/** The element `tagName` for `point`, whose `name` and `content` are inserted as raw XML. */
export function writePoint(tagName, { lat, lon, name, content = '' }) {
  return `<${tagName} lat="${lat}" lon="${lon}">${writeName(name)}${content}</${tagName}>\n`;
}

function writePoints(tagName, points) {
  return points.map((point) => writePoint(tagName, point)).join('');
}

export function writeWaypoints(points) {
  return writePoints('wpt', points);
}

export function writeRoute(points, name) {
  return `<rte>${writeName(name)}${writePoints('rtept', points)}</rte>`;
}

export function writeTrack(segments, name) {
  const segmentElements = segments.map(
    (points) => `<trkseg>${writePoints('trkpt', points)}</trkseg>`,
  );
  return `<trk>${writeName(name)}${segmentElements.join('')}</trk>`;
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
