import { parseDescription } from '../../src/description/parseDescription.js';

test.each([
  ['Stowe to Hardwick', 'Stowe', 'Hardwick'],
  ['Hardwick from Stowe', 'Stowe', 'Hardwick'],
  ['quickest way to Burlington', null, 'Burlington'],
  ['most direct route between Stowe and Hardwick', 'Stowe', 'Hardwick'],
  ['Leaving Stowe for Newport', 'Stowe', 'Newport'],
  ['Start Stowe finish Newport avoid dirt', 'Stowe', 'Newport'],
  ['Starting point is Northfield, destination is Warren', 'Northfield', 'Warren'],
  ["we're in Newport and need to get back to Burlington", 'Newport', 'Burlington'],
  ['we start in stowe at 9 and finish in newport at 3', 'stowe', 'newport'],
  ['we leave barre at nine thirty and want to be in wells river by noon', 'barre', 'wells river'],
  ['from my house to Lake Elmore', null, 'Lake Elmore'],
  ['from my place to Warren', null, 'Warren'],
  ['the show is in Williston, get me there', null, 'Williston'],
  ['taking Sarah to Hardwick', null, 'Hardwick'],
  ['senic drive form stowe to newport', 'stowe', 'newport'],
])('reads the ends of "%s"', (text, start, destination) => {
  expect(parseDescription(text)).toMatchObject({ start, destination, via: [], isLoop: false });
});

test.each([
  'East Montpelier',
  'north hero',
  'St. Johnsbury',
  'st albans',
  "Smugglers' Notch",
  'Smugglers’ Notch',
  'island pond',
  'white river junction',
  'trapp family lodge',
  'Isle La Motte',
  'Stowe, VT',
  'Harpers Ferry',
  'Black Cap Coffee',
  "Ben & Jerry's",
  'Parker Pie in West Glover',
  'Stow-on-the-Wold',
  'Sant Julià de Lòria',
])('keeps the name "%s" whole', (name) => {
  const actual = parseDescription(`drive to ${name} no tolls`);

  expect(actual).toMatchObject({ destination: name, direction: null, stops: [], ignored: [] });
});

test.each([
  ['Stowe -> Elmore -> Cabot -> Barre', ['Elmore', 'Cabot']],
  ['Stowe – Elmore – Barre', ['Elmore']],
  ['Stowe-Elmore-Cabot-Barre', ['Elmore', 'Cabot']],
  ['Stowe, Elmore, Cabot, Barre', ['Elmore', 'Cabot']],
  ['Stowe to Elmore then Cabot then Barre', ['Elmore', 'Cabot']],
  ['leaving from Stowe ending up in Barre by way of Elmore and Cabot', ['Elmore', 'Cabot']],
  ['Start: Stowe\nEnd: Barre\nVia: Elmore, Cabot', ['Elmore', 'Cabot']],
  ['Club run: Stowe start, Hardwick lunch, Barre finish', ['Hardwick']],
  ['Stowe to Barre with lunch in Hardwick', ['Hardwick']],
  ['Stowe to Barre via Cabot, coffee in Cabot, lunch in Barre', ['Cabot']],
  ['take route 100 from Stowe to Barre', ['route 100']],
  ['Stowe to Barre without going through Waterbury', []],
  ['Stowe to Barre, Dave is leading', []],
])('orders the places of "%s"', (text, via) => {
  expect(parseDescription(text)).toMatchObject({ start: 'Stowe', via, destination: 'Barre' });
});

test.each([
  ["I'm in Stowe and have an hour", []],
  ['Stowe loop', []],
  ['twisty roads north of Stowe', []],
  ['meet at the gas station in Stowe, ride 200k', []],
  ['My buddy is visiting from Boston, 100 miles around Stowe', []],
  [
    'start and finish in Stowe, go through Hyde Park, Eden and Lowell',
    ['Hyde Park', 'Eden', 'Lowell'],
  ],
  ['Stowe to Hardwick and back', ['Hardwick']],
  ['Stowe to Hardwick, there and back', ['Hardwick']],
  ['Stowe to Hardwick return', ['Hardwick']],
  ['Round trip Stowe to Hardwick via Elmore', ['Elmore', 'Hardwick']],
  ['Stowe to Hardwick via Wolcott and back via Elmore', ['Wolcott', 'Hardwick', 'Elmore']],
  ['Stowe to Hardwick and back, coffee in Elmore on the way back', ['Hardwick', 'Elmore']],
  ['Stowe → Johnson → Eden → Stowe', ['Johnson', 'Eden']],
])('reads "%s" as a loop', (text, via) => {
  expect(parseDescription(text)).toMatchObject({
    start: 'Stowe',
    via,
    destination: null,
    isLoop: true,
  });
});

test.each([
  'one way 60 miles north from Stowe',
  'from Stowe 80k south, not a loop',
  "two hours east of Stowe, don't need to come back",
])('reads "%s" as one way', (text) => {
  expect(parseDescription(text)).toMatchObject({
    start: 'Stowe',
    destination: null,
    isLoop: false,
  });
});

test.each(['abt 2 hrs', 'tmrw', 'pref paved', 'gonna be epic'])(
  'keeps "%s" out of the name before it',
  (words) => {
    expect(parseDescription(`loop from stowe ${words}`).start).toBe('stowe');
  },
);
