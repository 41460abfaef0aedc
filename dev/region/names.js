const STEMS =
  `Abbott Bascom Beaver Birch Blackberry Bramble Burdock Butternut Caldwell Cedar Chandler
  Cider Clover Cobble Cooper Crandall Dairy Danforth Deer Eastman Elder Fairbanks Fern Fletcher Fox
  Gilman Goodrich Hawthorn Hayward Holcomb Juniper Kettle Kimball Lantern Laurel Lyman Maple Marsh
  Merritt Norcross Orchard Osgood Partridge Perrin Putnam Quarry Ransom Sawyer Shepard Spruce Sugar
  Sumac Tanner Thistle Tinker Upham Wheeler Whitcomb Willow Winslow`.split(/\s+/);
const LANDFORMS = ['Hill', 'Brook', 'Hollow', 'Farm', 'Ridge', 'Meadow', 'Mill', 'Spring', 'Ledge'];

const combineWords = (endings) =>
  STEMS.flatMap((stem) => endings.map((ending) => `${stem} ${ending}`));

const NAMES_BY_KIND = {
  road: combineWords(['Road', ...LANDFORMS.map((landform) => `${landform} Road`)]),
  lane: combineWords(['Lane', 'Way', 'Drive', ...LANDFORMS.map((landform) => `${landform} Lane`)]),
  hamlet: combineWords(['Corners', 'Crossing', 'Flats']),
  pond: combineWords(['Pond', 'Mill Pond']),
  cafe: combineWords(['Coffee', 'Café', 'Roasters', 'Bakery']),
  restaurant: combineWords(['Diner', 'Tavern', 'Kitchen', 'Grill']),
  fuel: combineWords(['Fuel', 'Service Station']),
};

/** Returns `takeName(kind)`, which repeats no name until those of its kind run out. */
export function createNameSource(getRandom) {
  const unusedByKind = {};
  return function takeName(kind) {
    if (!unusedByKind[kind]?.length) unusedByKind[kind] = [...NAMES_BY_KIND[kind]];
    const unusedNames = unusedByKind[kind];
    return unusedNames.splice(Math.floor(getRandom() * unusedNames.length), 1)[0];
  };
}
