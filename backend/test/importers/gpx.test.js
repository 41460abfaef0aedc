import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { stopSchema } from '@cavalcade/core/schemas/route';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { parseGpx } from '../../src/importers/gpx/parseGpx.js';
import { readGpxOutline } from '../../src/importers/gpx/readGpxOutline.js';
import {
  createGpxFile,
  spreadPoints,
  formatPoint,
  formatRoute,
  formatTrack,
  formatWaypoints,
} from '../support/gpxFiles.js';

function createNorthPoints(startM, endM, pointCount) {
  return spreadPoints([createPoint(0, startM), createPoint(0, endM)], pointCount);
}

function addNames(points) {
  return points.map((point, index) => ({ ...point, name: `Stop ${index + 1}` }));
}

function getStopNames(outline) {
  return outline.stops.map((stop) => stop.name).filter(Boolean);
}

const TRACK = formatTrack([createNorthPoints(0, 5000, 11)]);

describe('parseGpx', () => {
  const waypoint = '<wpt lat="44.5" lon="-72.7"><name>Café</name></wpt>';

  test.each([
    ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff<gpx>${waypoint}</gpx>`)],
    ['UTF-16', Buffer.from(`\ufeff<gpx>${waypoint}</gpx>`, 'utf16le')],
    [
      'Latin-1',
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?><gpx>${waypoint}</gpx>`, 'latin1'),
    ],
    ['blank lines before the declaration', Buffer.from(`\n\n${createGpxFile(waypoint)}`)],
    ['CDATA', createGpxFile(waypoint.replace('Café', '<![CDATA[Caf]]>&#233;'))],
    ['namespace prefixes', Buffer.from(`<gpx>${waypoint}</gpx>`.replace(/<(\/?)/g, '<$1g:'))],
    [
      'another name in an extension',
      createGpxFile(
        waypoint.replace('</wpt>', '<extensions><x:name>Icon</x:name></extensions></wpt>'),
      ),
    ],
  ])('reads a file with %s', (_description, bytes) => {
    expect(parseGpx(bytes).waypoints).toEqual([{ lat: 44.5, lon: -72.7, name: 'Café' }]);
  });

  test.each(['2026-05-23T15:30:00Z', '2026-05-23T15:30:00', '2026-05-23T17:30:00.000+02:00'])(
    'reads the time %s as 15:30 UTC',
    (time) => {
      const bytes = createGpxFile(
        formatTrack([[{ lat: 1, lon: 2, content: `<time>${time}</time>` }]]),
      );

      const [[point]] = parseGpx(bytes).tracks[0].segments;

      expect(point.timestampMs).toBe(Date.UTC(2026, 4, 23, 15, 30));
    },
  );

  test.each(['B&amp;B', 'B&B', '<![CDATA[B&B]]>'])('reads the ampersand in %s', (name) => {
    expect(parseGpx(createGpxFile(formatRoute([], name))).routes[0].name).toBe('B&B');
  });

  test('reads the name of a GPX 1.0 file', () => {
    expect(parseGpx(Buffer.from('<gpx version="1.0"><name>Tour</name></gpx>')).name).toBe('Tour');
  });
});

describe('an unreadable file', () => {
  const entities = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]><gpx>&b;</gpx>';

  test.each([
    ['no bytes', '', 'gpxEmpty'],
    ['only white space', ' \r\n', 'gpxEmpty'],
    ['a ZIP archive', 'PK\u0003\u0004', 'gpxNotGpx'],
    ['KML', '<?xml version="1.0"?><kml></kml>', 'gpxNotGpx'],
    ['a web page', '<!DOCTYPE html><html></html>', 'gpxNotGpx'],
    ['entity declarations', entities, 'gpxDoctype'],
    ['half of a file', createGpxFile(TRACK).subarray(0, 400), 'gpxTruncated'],
    ['mismatched tags', '<gpx><trk></rte></gpx>', 'gpxMalformed'],
    ['endless nesting', `<gpx>${'<trk>'.repeat(200)}`, 'gpxMalformed'],
    ['a latitude of 91', '<gpx><wpt lat="91" lon="0"/></gpx>', 'gpxInvalidCoordinate'],
    ['a blank longitude', '<gpx><wpt lat="1" lon=""/></gpx>', 'gpxInvalidCoordinate'],
    ['a decimal comma', '<gpx><wpt lat="44,5" lon="7"/></gpx>', 'gpxInvalidCoordinate'],
    ['no points', '<gpx><trk><trkseg/></trk><rte/></gpx>', 'gpxNoRoute'],
    ['501 tracks', createGpxFile(TRACK.repeat(501)), 'gpxTooManyTracks'],
  ])('with %s names the cause', (_description, content, code) => {
    expect(() => readGpxOutline(Buffer.from(content))).toThrow(expect.objectContaining({ code }));
  });
});

describe('a Garmin route', () => {
  function createGarminPoint(index, marker) {
    const roadPoints = createNorthPoints(index * 3000, (index + 1) * 3000, 150);
    const elements = roadPoints.map((point) => formatPoint('gpxx:rpt', point).repeat(2)).join('');
    const road =
      index < 3 ? `<gpxx:RoutePointExtension>${elements}</gpxx:RoutePointExtension>` : '';
    return {
      ...roadPoints[0],
      name: `Point ${index}`,
      content: `<extensions>${marker}${road}</extensions>`,
    };
  }

  const lunchMarker = '<trp:ViaPoint><trp:StopDuration>PT1H15M</trp:StopDuration></trp:ViaPoint>';
  const markers = ['', '<trp:ShapingPoint/>', lunchMarker, ''];
  const bytes = createGpxFile(
    formatRoute(markers.map((marker, index) => createGarminPoint(index, marker))),
  );

  test('keeps every distinct road point', () => {
    expect(decodePolyline(readGpxOutline(bytes).geometry)).toHaveLength(3 * 149 + 1);
  });

  test('has one stop for each route point, silent where Garmin is silent', () => {
    const { stops } = readGpxOutline(bytes);

    expect(stops.map((stop) => stop.isShapingPoint)).toEqual([false, true, false, false]);
  });

  test('keeps the time planned at a stop', () => {
    expect(readGpxOutline(bytes).stops[2].dwellS).toBe(4500);
  });
});

describe('a route with its track', () => {
  const bytes = createGpxFile(
    formatRoute(addNames(createNorthPoints(0, 30_000, 5))),
    formatTrack([createNorthPoints(0, 30_000, 3000)]),
  );

  test('takes the geometry from the track', () => {
    expect(decodePolyline(readGpxOutline(bytes).geometry)).toHaveLength(3000);
  });

  test('takes the stops from the route', () => {
    expect(readGpxOutline(bytes).stops).toMatchObject(addNames(Array(5).fill({})));
  });
});

describe('several segments or tracks', () => {
  const segments = [
    [createPoint(0, 0)],
    createNorthPoints(10, 8000, 800),
    createNorthPoints(8400, 15_000, 600),
  ];
  const bytes = createGpxFile(
    formatTrack(segments, 'Valley'),
    formatTrack([createNorthPoints(105_000, 110_000, 20)], 'Coast'),
  );

  test('joins adjacent segments', () => {
    expect(decodePolyline(readGpxOutline(bytes).geometry)).toHaveLength(1401);
  });

  test('discloses the gap between segments', () => {
    expect(readGpxOutline(bytes).notices).toEqual([
      { code: 'gapsJoined', count: 1, distanceM: 400 },
    ]);
  });

  test('offers a distant track separately', () => {
    expect(readGpxOutline(bytes).parts.map((part) => part.name)).toEqual(['Valley', 'Coast']);
  });

  test('reads the chosen track', () => {
    expect(readGpxOutline(bytes, { partIndex: 1 }).title).toBe('Coast');
  });

  test('offers consecutive days as a whole trip first', () => {
    const secondDay = formatTrack([createNorthPoints(5000, 12_000, 10)]);

    const { parts } = readGpxOutline(createGpxFile(TRACK, secondDay));

    expect(parts.map((part) => part.distanceM)).toEqual([12_000, 5000, 7000]);
  });
});

describe('waypoints', () => {
  const bytes = createGpxFile(
    formatWaypoints([
      { ...createPoint(40, 4000), name: 'Lunch' },
      { ...createPoint(9000, 0), name: 'Hotel' },
      { ...createPoint(-40, 1000), name: 'Fuel' },
    ]),
    TRACK,
  );

  test('are ordered along the line', () => {
    expect(getStopNames(readGpxOutline(bytes))).toEqual(['Fuel', 'Lunch']);
  });

  test('are listed when they lie far from the line', () => {
    expect(readGpxOutline(bytes).notices).toEqual([
      { code: 'waypointsLeftOut', count: 1, names: ['Hotel'] },
    ]);
  });

  test('are not stops when they are turn cues', () => {
    const cues = formatWaypoints([{ ...createPoint(0, 2000), name: 'Slight Left' }]);

    expect(readGpxOutline(createGpxFile(cues, TRACK)).stops).toHaveLength(2);
  });

  test('are stops without a line when the file has nothing else', () => {
    const outline = readGpxOutline(
      createGpxFile(formatWaypoints(addNames(createNorthPoints(0, 9000, 2)))),
    );

    expect(outline).toMatchObject({
      geometry: null,
      stops: [{ name: 'Stop 1' }, { name: 'Stop 2' }],
    });
  });
});

describe('limits', () => {
  const manyStops = createGpxFile(formatRoute(addNames(createNorthPoints(0, 600_000, 600))));

  test('reduces 600 stops to 500', () => {
    expect(readGpxOutline(manyStops).stops).toHaveLength(500);
  });

  test('discloses how many stops were left out', () => {
    expect(readGpxOutline(manyStops).notices).toEqual([{ code: 'stopsReduced', count: 100 }]);
  });

  test('keeps every point of a dense route as its line', () => {
    const outline = readGpxOutline(createGpxFile(formatRoute(createNorthPoints(0, 18_000, 900))));

    expect(decodePolyline(outline.geometry)).toHaveLength(900);
  });

  test('samples a long track as silent shaping points', () => {
    const { stops } = readGpxOutline(
      createGpxFile(formatTrack([createNorthPoints(0, 35_000, 200)])),
    );

    expect(stops.map((stop) => Boolean(stop.isShapingPoint))).toEqual([false, true, true, false]);
  });

  test('shortens a long name so that the stop can be saved', () => {
    const waypoints = formatWaypoints([{ ...createPoint(0, 0), name: '🏁'.repeat(200) }]);

    const [stop] = readGpxOutline(createGpxFile(waypoints)).stops;

    expect(stopSchema.parse(stop).name).toBe(`${'🏁'.repeat(59)}…`);
  });
});

test("prefers the file name to a receiver's generated track name", () => {
  const bytes = createGpxFile(formatTrack([createNorthPoints(0, 900, 3)], 'ACTIVE LOG'));

  expect(readGpxOutline(bytes, { fileName: 'Notch run.GPX' }).title).toBe('Notch run');
});
