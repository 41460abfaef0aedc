import { encodePolyline } from '../../src/geometry/polyline.js';
import { createDraftFromLine } from '../../src/route/lineDraft.js';
import { getFlaggedRanges } from '../../src/route/ranges.js';
import { completeStops } from '../../src/route/stops.js';
import { buildTimetable } from '../../src/route/timing.js';
import { createDraft, createLeg, createPoint } from '../support/drafts.js';

describe('assembleDraft', () => {
  test('measures each stop along the joined legs', () => {
    const progressesKm = createDraft().stops.map((stop) => Math.round(stop.progressM / 1000));

    expect(progressesKm).toEqual([0, 2, 6]);
  });

  test('places junction maneuvers between departure and arrival', () => {
    expect(createDraft().maneuvers).toMatchObject([
      { type: 'depart', pointIndex: 0 },
      { type: 'turn', pointIndex: 2 },
      { type: 'arrive', pointIndex: 3 },
    ]);
  });

  test('rejects legs that do not meet', () => {
    const legs = [
      createLeg([createPoint(0, 0), createPoint(0, 100)]),
      createLeg([createPoint(0, 200), createPoint(0, 300)]),
    ];

    expect(() => createDraft({ legs })).toThrow('legs[1] must start where the previous leg ends');
  });
});

test('gives two stops at one point different ids', () => {
  const [start, finish] = completeStops([createPoint(0, 0), createPoint(0, 0)]);

  expect(start.id).not.toBe(finish.id);
});

describe('createDraftFromLine', () => {
  const points = [0, 500, 1000, 500, 0].map((northM, index) => createPoint(index, northM));
  const plan = {
    geometry: encodePolyline(points),
    stops: [points[0], createPoint(10, 300), points[4]],
  };

  test('puts a stop on the outbound pass of a road driven twice', () => {
    expect(createDraftFromLine(plan).stops[1].progressM).toBeCloseTo(300, -1);
  });

  test('marks the whole line as unmatched', () => {
    const draft = createDraftFromLine(plan);

    expect(getFlaggedRanges(draft, 'isUnmatched')).toEqual([
      { startM: 0, endM: draft.stops[2].progressM },
    ]);
  });
});

test('delays later arrivals by the time spent at a stop', () => {
  const draft = createDraft();
  draft.stops[1].dwellS = 600;

  const arrivalsS = buildTimetable(draft, 0).map((entry) => entry.arrivalMs / 1000);

  expect(arrivalsS).toEqual([0, 100, 900]);
});
