export const DAY_PALETTE = {
  land: '#eeeadd',
  woods: '#d6e3c6',
  water: '#b4d3ea',
  motorway: '#fbe9b4',
  majorRoad: '#ffffff',
  minorRoad: '#ffffff',
  roadCasing: '#d3ccb8',
  label: '#4a546e',
  labelHalo: '#f7f4ea',
  route: '#2563d9',
  routeCasing: '#ffffff',
  later: '#6b97e8',
  driven: '#a9b8d6',
  rejoin: '#17356b',
  coverageGap: '#767d8c',
  unmatched: '#b06a00',
};

export const NIGHT_PALETTE = {
  land: '#101a2e',
  woods: '#12262b',
  water: '#0b2847',
  motorway: '#4b5c82',
  majorRoad: '#3a4b6d',
  minorRoad: '#283754',
  roadCasing: '#0a1222',
  label: '#aab7d2',
  labelHalo: '#101a2e',
  route: '#6aa6ff',
  routeCasing: '#0a1222',
  later: '#4a7bc4',
  driven: '#55668a',
  rejoin: '#ffe27a',
  coverageGap: '#8f97a8',
  unmatched: '#f0b254',
};

export const COVER_PALETTE = {
  land: '#17356b',
  woods: '#1b3f73',
  water: '#0f2752',
  majorRoad: '#4667a3',
  minorRoad: '#2c4b83',
  route: '#ffe27a',
  routeCasing: '#0e2249',
  pin: '#0e2249',
  onPin: '#ffffff',
  label: '#b9c6e4',
};

/** Line colors that tell neighboring roads apart, by day and by night. */
export const ROAD_COLORS = ['#c0442e', '#c98a16', '#1f8a78', '#8a5bd0', '#2f74e0', '#c2478a'];
