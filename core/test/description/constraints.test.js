import fc from 'fast-check';
import { parseDescription } from '../../src/description/parseDescription.js';

test.each([
  ['two hours', 120],
  ['an hour and a half', 90],
  ['hour and a half', 90],
  ['a couple of hours', 120],
  ['ninety minutes', 90],
  ['forty five mins', 45],
  ['half an hour', 30],
  ['three quarters of an hour', 45],
  ['two and a half hours', 150],
  ['1 1/2 hours', 90],
  ['1.5 hrs', 90],
  ['2h30', 150],
  ['1:30 hours', 90],
  ['an hour and 15 minutes', 75],
  ['two-hour loop', 120],
  ['2-3 hours', 150],
  ['an hour or two', 90],
  ['between 90 minutes and 2 hours', 105],
  ['2 huors', 120],
  ['an hour each way', 120],
  ['leaving in 20 minutes, 2 hour loop', 120],
  ['a 20 minute coffee stop on a 2 hour loop', 120],
  ['meet at 9:30, 12 cars, scenic route 2 hours', 120],
])('reads "%s" as %d minutes', (text, minuteCount) => {
  expect(parseDescription(text)).toMatchObject({ durationS: minuteCount * 60, distanceM: null });
});

test.each([
  ['100k', 100_000],
  ['120 kms', 120_000],
  ['a hundred and fifty kilometres', 150_000],
  ['1,200 km', 1_200_000],
  ['60-mile loop', 96_561],
  ['between 50 and 70 miles', 96_561],
  ['fifty to seventy miles', 96_561],
  ['my car has 100k miles on it', null],
])('reads the distance of "%s"', (text, distanceM) => {
  expect(parseDescription(text)).toMatchObject({ distanceM, durationS: null });
});

test.each([
  ['north of Stowe', 'north'],
  ['heading south east', 'southeast'],
  ['100 km, NW', 'northwest'],
  ['go south from North Troy', 'south'],
  ['loop from east hardwick', null],
])('reads the direction of "%s"', (text, expected) => {
  expect(parseDescription(text).direction).toBe(expected);
});

test.each([
  ['B-roads', 'scenic'],
  ['a pretty 3-hour drive', 'scenic'],
  ['no highways twisty roads', 'scenic'],
  ['not the quickest way, the scenic one', 'scenic'],
  ['fewest miles to Barton', 'shortest'],
  ['get me to Barton pretty quick', 'balanced'],
  ['to Barton with a quick stop for gas', null],
  ['a quick loop', null],
  ['nothing too twisty', null],
  ['with a scenic overlook', null],
])('reads the mode of "%s"', (text, expected) => {
  expect(parseDescription(text).mode).toBe(expected);
});

test.each([
  ['no highways or tolls', ['motorways', 'tolls'], false],
  ['skip the tolls, highways and ferries', ['motorways', 'tolls', 'ferries'], false],
  ['I would rather not pay tolls or get on a ferry', ['tolls', 'ferries'], false],
  ['toll-free', ['tolls'], false],
  ['stay off I-89', ['motorways'], false],
  ['avoid higways', ['motorways'], false],
  ['highways are fine but no tolls', ['tolls'], false],
  ['I hate gravel', ['unpaved'], false],
  ['pavement only', ['unpaved'], false],
  ['nothing but bitumen', ['unpaved'], false],
  ['dirt roads are a no-go', ['unpaved'], false],
  ['gravel? no thanks', ['unpaved'], false],
  ['gravel is fine', [], true],
  ["don't mind dirt", [], true],
  ["dirt's no problem", [], true],
  ['not bothered about gravel', [], true],
  ['mostly paved but a bit of dirt is ok', [], true],
  ['no highways gravel is fine', ['motorways'], true],
  ['no highways, some gravel', ['motorways'], true],
])('reads the road options of "%s"', (text, avoid, allowUnpaved) => {
  expect(parseDescription(text)).toMatchObject({ avoid, allowUnpaved });
});

test.each([
  ['coffee halfway', [{ kind: 'coffee', fraction: 0.5 }]],
  ['lunch in Hardwick', [{ kind: 'food', place: 'Hardwick' }]],
  [
    'stop in eden for gas and troy for a cuppa',
    [
      { kind: 'fuel', place: 'eden' },
      { kind: 'coffee', place: 'troy' },
    ],
  ],
  [
    'servo first, a lookout near the end',
    [
      { kind: 'fuel', fraction: 0 },
      { kind: 'viewpoint', fraction: 0.8 },
    ],
  ],
  ['lunch after 2 hours', [{ kind: 'food', afterS: 7200 }]],
  ['with a 20 minute cofee stop', [{ kind: 'coffee', dwellS: 1200 }]],
  ['a pub lunch', [{ kind: 'food' }]],
  ['no need for a lunch stop, just coffee', [{ kind: 'coffee' }]],
  ['leaving after breakfast, home for dinner', []],
  ['a loop after cars and coffee', []],
])('reads the stops of "%s"', (text, expected) => {
  expect(parseDescription(text).stops).toMatchObject(expected);
});

test.each([
  ['Can you plan me a two hour drive from Stowe please?', []],
  ['50 miles with covered bridges and a waterfall', ['with covered bridges and a waterfall']],
  [
    'Miata club run on Saturday, 80 miles, meeting at 9am',
    ['Miata club run on Saturday', 'meeting at 9am'],
  ],
  ['Stowe to Barre avoiding Route 100', ['avoiding Route 100']],
  ['an hour, nothing too twisty', ['nothing too twisty']],
  ['two hours with a break', ['with a break']],
  ['take the ferry to Grand Isle', ['take the ferry']],
  ['to Grand Isle, ferries are fine, with a stop for coffee', []],
  ['north then east', ['east']],
])('reports what it ignored in "%s"', (text, expected) => {
  expect(parseDescription(text).ignored).toEqual(expected);
});

describe('on arbitrary text', () => {
  const fragments = `from|to|via|and|back|no|not|or|then|in|at|of|for|a|the|Stowe|east|St.|lake|2|1.5|.|,|-|->|/|(
    |hour|half|hundred|k|0|coffee|halfway|after|gravel|fine|loop|one way|start|end|route|VT|constructor|é|😀`;
  const fragment = fc.constantFrom(...fragments.split('|'));
  const spacedFragment = fc
    .tuple(fragment, fc.constantFrom(' ', ' ', ''))
    .map((parts) => parts.join(''));
  const texts = fc.oneof(
    fc.array(spacedFragment, { maxLength: 100, size: 'max' }).map((parts) => parts.join('')),
    fc.string({ unit: 'binary', maxLength: 250, size: 'max' }),
  );

  function assertForAll(assertResult) {
    const property = fc.property(texts, (text) => assertResult(parseDescription(text), text));
    fc.assert(property, { seed: 5, numRuns: 300 });
  }

  test('returns only phrases of the text', () => {
    assertForAll(({ start, destination, via, ignored }, text) => {
      const phrases = [start, destination, ...via, ...ignored]
        .filter((phrase) => phrase !== null)
        .flatMap((phrase) => phrase.split(' in '));

      expect(phrases.filter((phrase) => phrase === '' || !text.includes(phrase))).toEqual([]);
    });
  });

  test('returns only positive whole lengths', () => {
    assertForAll(({ distanceM, durationS }) => {
      const lengths = [distanceM, durationS].filter((length) => length !== null);

      expect(lengths.filter((length) => !Number.isInteger(length) || length <= 0)).toEqual([]);
    });
  });
});
