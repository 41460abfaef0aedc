import { parseCoordinates } from '../../src/geometry/coordinates.js';

test.each([
  '44.5, -72.75',
  '44.5 -72.75',
  '(44.5,−72.75)',
  '44,5; -72,75',
  '44.5° N, 72.75° W',
  'N44 30.000 W72 45.000',
  '44°30′00″n 72°45′00″w',
  '72.75W 44.5N',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 44.5, lon: -72.75 });
});

test.each(['12 108', '95.0, 10.0', '44 75 N 72 45 W', '100 N Main Street', ''])(
  'rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
