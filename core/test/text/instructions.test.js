import { formatBannerText, formatInstruction, formatOrdinal } from '../../src/text/instructions.js';
import {
  formatSpokenDistance,
  formatSpokenInstruction,
  formatSpokenRoadRef,
} from '../../src/text/speech.js';

const MAIN_STREET = { roadName: 'Main Street', roadRef: 'VT 108' };

test.each([
  [{ type: 'turn', modifier: 'right', ...MAIN_STREET }, 'Turn right onto Main Street (VT 108)'],
  [{ type: 'turn', modifier: 'sharpLeft' }, 'Turn sharp left'],
  [{ type: 'continue', modifier: 'left', roadRef: 'VT 15' }, 'Turn left to stay on VT 15'],
  [{ type: 'continue', modifier: 'straight', roadName: 'Elm Road' }, 'Continue on Elm Road'],
  [{ type: 'fork', modifier: 'slightLeft', roadRef: 'US 2;US 7' }, 'Keep left onto US 2 / US 7'],
  [
    {
      type: 'offRamp',
      modifier: 'slightRight',
      exitRef: '10',
      destination: 'Stowe;Waterbury;Bolton',
    },
    'Take exit 10 on the right toward Stowe, Waterbury',
  ],
  [
    { type: 'roundabout', modifier: 'straight', exitNumber: 2, roadName: 'Elm Road' },
    'At the roundabout, take the 2nd exit onto Elm Road',
  ],
  [{ type: 'arrive', modifier: 'straight', ...MAIN_STREET }, 'Arrive at your destination'],
])('writes %j as "%s"', (maneuver, expected) => {
  expect(formatInstruction(maneuver)).toBe(expected);
});

test.each([
  [{ type: 'turn', modifier: 'right', ...MAIN_STREET }, 'Main Street · VT 108'],
  [{ type: 'turn', modifier: 'right' }, 'Turn right'],
  [{ type: 'turn', modifier: 'left', roadName: 'State Route 15', roadRef: 'VT 15' }, 'VT 15'],
  [{ type: 'turn', roadName: 'State Route 100', roadRef: 'VT 100 / VT 15' }, 'VT 100 / VT 15'],
  [{ type: 'roundabout', modifier: 'left', exitNumber: 3, roadRef: 'CG-2' }, '3rd exit · CG-2'],
])('labels the banner of %j "%s"', (maneuver, expected) => {
  expect(formatBannerText(maneuver)).toBe(expected);
});

test('writes ordinals with their English suffix', () => {
  expect([1, 2, 3, 4, 11, 12, 21].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st',
  );
});

test.each([
  ['VT 108', 'Route 1 oh 8'],
  ['VT 100', 'Route 100'],
  ['VT 15A', 'Route 15-A'],
  ['I 89', 'Interstate 89'],
  ['US 302', 'U.S. 3 oh 2'],
  ['SH 6', 'State Highway 6'],
  ['CG-2', 'C.G. 2'],
  ['E311', 'E. 3 11'],
  ['13', 'Route 13'],
  ['US 2 Alternate', 'U.S. 2 Alternate'],
  ['Historic VT 100', 'Historic Route 100'],
  ['Forest Road 54', 'Forest Road 54'],
])('speaks the road number %s as "%s"', (roadRef, expected) => {
  expect(formatSpokenRoadRef(roadRef)).toBe(expected);
});

test('speaks only the first number of a road that has two', () => {
  const maneuver = { type: 'turn', modifier: 'left', roadRef: 'VT 100 / VT 15' };

  expect(formatSpokenInstruction(maneuver)).toBe('Turn left onto Route 100');
});

test('speaks the number of a road that also has a name', () => {
  const maneuver = { type: 'turn', modifier: 'left', ...MAIN_STREET };

  expect(formatSpokenInstruction(maneuver)).toBe('Turn left onto Route 1 oh 8');
});

test.each([
  [10, 'metric', '50 meters'],
  [430, 'metric', '400 meters'],
  [960, 'metric', '1 kilometer'],
  [1600, 'metric', '1 and a half kilometers'],
  [12_400, 'metric', '12 kilometers'],
  [150, 'imperial', '500 feet'],
  [330, 'imperial', 'a quarter mile'],
  [800, 'imperial', 'half a mile'],
  [1500, 'imperial', '1 mile'],
  [8000, 'imperial', '5 miles'],
])('speaks %d m in %s units as "%s"', (distanceM, units, expected) => {
  expect(formatSpokenDistance(distanceM, units)).toBe(expected);
});
