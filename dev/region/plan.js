// The fixed outline of the fictional region. Positions are meters east (x) and north (y) of
// its center; the other modules fill in everything between these features.
const createPosition = (eastKm, northKm) => ({ x: eastKm * 1000, y: northKm * 1000 });

export const CENTER = { lat: 43.4, lon: -72.7 };
export const HALF_WIDTH_M = 50_000;
export const STATE_CODE = 'VT';

export const TOWNS = [
  { name: 'Alderbrook', population: 9400, x: 2000, y: -6000 },
  { name: 'Kingsferry', population: 7600, x: 15_000, y: 9000, hasRoundabout: true },
  { name: 'Wrenfield', population: 6100, x: -19_000, y: 8000 },
  { name: 'Port Ansel', population: 5200, x: -35_000, y: -14_000 },
  { name: 'Harlow Junction', population: 4700, x: 6000, y: -27_000, hasRoundabout: true },
  { name: 'Tamarack Falls', population: 3300, x: -3000, y: 19_000 },
  { name: 'Dunmore Mills', population: 2900, x: 39_000, y: -9000 },
  { name: 'Saint Aubin', population: 2400, x: 12_000, y: 38_000 },
  { name: 'Larkin', population: 1900, x: -20_000, y: -12_000 },
  { name: 'Bellhaven', population: 1700, x: -33_000, y: 27_000 },
  { name: 'Coldwater', population: 1400, x: 38_000, y: 20_000 },
  { name: 'Pemberton', population: 1200, x: 17_000, y: -13_000 },
  { name: 'Ashgrove', population: 1000, x: -23_000, y: -37_000 },
  { name: 'Thornbury', population: 900, x: 35_000, y: -36_000 },
  { name: 'North Ellery', population: 700, x: -17_000, y: 38_000 },
  { name: 'Quill Harbor', population: 600, x: 37_000, y: 41_000 },
];

export const RIDGES = [
  {
    widthM: 5200,
    spine: [
      createPosition(-5, -47),
      createPosition(-9, -30),
      createPosition(-8, -14),
      createPosition(-9, 1),
      createPosition(-10, 9),
    ],
  },
  {
    widthM: 5600,
    spine: [
      createPosition(22, -30),
      createPosition(28, -12),
      createPosition(27, 5),
      createPosition(25, 19),
      createPosition(25, 33),
    ],
  },
  {
    widthM: 4600,
    spine: [
      createPosition(-24, 22),
      createPosition(-14, 28),
      createPosition(-3, 32),
      createPosition(-2, 44),
    ],
  },
];

export const LAKES = [
  {
    name: 'Lake Ansel',
    widthM: 2300,
    spine: [
      createPosition(-41, -27),
      createPosition(-39.5, -14),
      createPosition(-41, -3),
      createPosition(-37, 7),
    ],
  },
  {
    name: 'Heron Lake',
    widthM: 950,
    spine: [createPosition(3, 7), createPosition(5, 10), createPosition(5.5, 12)],
  },
  {
    name: 'Lake Marguerite',
    widthM: 1400,
    spine: [createPosition(40.5, 41), createPosition(41, 35), createPosition(43.5, 30)],
  },
  {
    name: 'Pemberton Reservoir',
    widthM: 650,
    spine: [createPosition(19, -6), createPosition(20, -3), createPosition(19, 0)],
  },
  { name: 'Mirror Pond', widthM: 600, spine: [createPosition(-22, -2), createPosition(-23, -1)] },
  { name: 'Loon Lake', widthM: 900, spine: [createPosition(14, -39), createPosition(18, -41)] },
  { name: 'Otter Pond', widthM: 600, spine: [createPosition(-26, 38), createPosition(-27, 40)] },
  { name: 'Long Pond', widthM: 550, spine: [createPosition(40, 2), createPosition(42, 7)] },
];

export const RIVERS = [
  {
    name: 'Alder River',
    course: [
      createPosition(3, 7),
      createPosition(3.6, 0),
      createPosition(3.3, -6),
      createPosition(2, -16),
      createPosition(4.6, -27),
      createPosition(5, -38),
      createPosition(3, -50),
    ],
  },
  {
    name: 'Tamarack River',
    course: [
      createPosition(22, 26),
      createPosition(12, 21),
      createPosition(-3, 20.1),
      createPosition(-13, 16),
      createPosition(-19.5, 9.3),
      createPosition(-28, 10),
      createPosition(-37, 7),
    ],
  },
  {
    name: 'Dunmore River',
    course: [
      createPosition(43.5, 30),
      createPosition(39, 20),
      createPosition(36, 6),
      createPosition(37.9, -9),
      createPosition(39, -23),
      createPosition(36, -36),
      createPosition(39, -50),
    ],
  },
];

const createPass = (name, eastKm, northKm) => ({ name, ...createPosition(eastKm, northKm) });

/** `via` lists town names and mountain passes. */
export const HIGHWAYS = [
  {
    highway: 'primary',
    ref: 'US 9',
    name: 'Valley Turnpike',
    via: ['Harlow Junction', 'Alderbrook', 'Kingsferry', 'Saint Aubin'],
  },
  {
    highway: 'primary',
    ref: 'VT 21',
    name: 'Tamarack River Road',
    via: ['Kingsferry', 'Tamarack Falls', 'Wrenfield', 'Port Ansel'],
  },
  {
    highway: 'primary',
    ref: 'VT 48',
    name: 'Dunmore Valley Road',
    via: ['Thornbury', 'Dunmore Mills', 'Coldwater', 'Quill Harbor'],
  },
  {
    highway: 'secondary',
    ref: 'VT 180',
    name: 'Peddlers’ Notch Road',
    via: ['Alderbrook', createPass('Peddlers’ Notch', -9, 1), 'Wrenfield'],
  },
  {
    highway: 'secondary',
    ref: 'VT 27',
    name: 'Raven Gap Road',
    via: ['Harlow Junction', createPass('Raven Gap', -8, -15), 'Larkin'],
  },
  {
    highway: 'secondary',
    ref: 'VT 52',
    name: 'Granite Pass Road',
    via: ['Kingsferry', createPass('Granite Pass', 26, 13), 'Coldwater'],
  },
  {
    highway: 'secondary',
    ref: 'VT 76',
    name: 'Hemlock Gap Road',
    via: ['Pemberton', createPass('Hemlock Gap', 28, -12), 'Dunmore Mills'],
  },
  {
    highway: 'secondary',
    ref: 'VT 163',
    name: 'Skyline Drive',
    via: ['Tamarack Falls', createPass('Eagle Notch', -11, 29), 'North Ellery'],
  },
  {
    highway: 'secondary',
    ref: 'VT 33',
    name: 'Old Stage Road',
    via: ['Ashgrove', 'Larkin', 'Wrenfield', 'Bellhaven'],
  },
  {
    highway: 'secondary',
    ref: 'VT 85',
    name: 'Border Road',
    via: ['Bellhaven', 'North Ellery', 'Saint Aubin', 'Quill Harbor'],
  },
  {
    highway: 'secondary',
    ref: 'VT 41',
    name: 'Post Road',
    via: ['Larkin', 'Port Ansel', 'Ashgrove', 'Harlow Junction', 'Thornbury'],
  },
  {
    highway: 'secondary',
    ref: 'VT 59',
    name: 'Pemberton Road',
    via: ['Alderbrook', 'Pemberton', 'Harlow Junction'],
  },
];

export const MOTORWAY = {
  ref: 'I 92',
  from: createPosition(-33, -26),
  to: createPosition(48, -18),
};
