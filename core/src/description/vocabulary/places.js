import { splitPhrases } from '../phraseTable.js';

export const PLACE_PHRASES = [
  // A feature is part of a name ("Island Pond") but no name by itself ("the pond").
  {
    type: 'feature',
    phrases: `lake, pond, river, creek, brook, reservoir, dam, falls, springs, bay, beach, coast, harbor,
      harbour, ocean, sea, shore, island, islands, isle, cape, point, mount, mt, mountain, mountains, mtn,
      hill, hills, peak, ridge, notch, gap, pass, gorge, canyon, valley, hollow, forest, woods, park,
      state park, national park, green, common, junction, jct, center, centre, corner, village, town,
      city, square, bridge, mills, road, rd, street, st, avenue, ave, lane, parkway, trail, resort,
      lodge, inn, farm, store, station, church, school, library, hotel, brewery, museum, factory, mall`,
  },
  // Names that are also common town names, such as Washington and Georgia, are left out.
  {
    type: 'region',
    phrases: `alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida,
      hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland,
      massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada,
      new hampshire, new jersey, new mexico, north carolina, north dakota, ohio, oklahoma, oregon,
      pennsylvania, rhode island, south carolina, south dakota, tennessee, texas, utah, vermont,
      virginia, west virginia, wisconsin, wyoming, new england, ontario, alberta, british columbia,
      nova scotia, new south wales, queensland, tasmania, england, scotland, wales, canada,
      ak, az, ca, co, ct,
      fl, ga, ia, il, ky, ma, md, mn, mo, nc, nd, nh, nj, nm, nv, ny, pa, ri, sc, sd, tn, tx, ut, va, vt,
      wa, wi, wv, wy, bc, qc, pei, nsw, qld, vic, tas, nz, uk, usa, uae`,
  },
];

/** Words with another meaning that can open a name: "Little Compton". */
export const NAME_PREFIXES = new Set(
  splitPhrases(`north, south, east, west, northeast, northwest, southeast, southwest, new, old, little,
    great, big, upper, lower, long, white, blue, red, black, high`),
);

/** Words with another meaning that can close a name: "Harpers Ferry". */
export const NAME_SUFFIXES = new Set(splitPhrases('corners, four corners, ferry, head'));

export const ROAD_NUMBER_PREFIXES = new Set(
  splitPhrases('route, rt, rte, highway, hwy, interstate, i, us, sr, sh, vt, nh, ny, ca'),
);

/** A name that ends in one of these is a road to take. */
export const ROAD_NAME_SUFFIXES = new Set(
  splitPhrases(
    'road, rd, street, avenue, lane, parkway, highway, trail, notch, gap, pass, drive, way',
  ),
);
