import sharp from 'sharp';

export const SCENERIES = [
  { skyTop: '#6f9fd8', skyBottom: '#fdebc8', farHills: '#8fa9c4', nearHills: '#4f7a68' },
  { skyTop: '#3b4a8c', skyBottom: '#f7a86b', farHills: '#8a6a92', nearHills: '#433f66' },
  { skyTop: '#a9cfe3', skyBottom: '#f4f1e4', farHills: '#c9a879', nearHills: '#b0663a' },
];

function drawWheel(x, y, radius) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#14171f"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.58}" fill="#d5d9e0"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.18}" fill="#59627c"/>`;
}

function drawCar(paint) {
  return `<path d="M170 372q-8-44 40-54l70-14q46-56 112-56t120 54q112 10 124 46v24z" fill="${paint}"/>
    <path d="M304 304q36-42 86-42t96 42z" fill="#1d2a44"/><path d="M384 260v46" stroke="${paint}" stroke-width="8"/>
    <ellipse cx="616" cy="336" rx="11" ry="7" fill="#fff6d6"/>${drawWheel(268, 368, 40)}${drawWheel(540, 368, 40)}`;
}

function drawMotorcycle(paint) {
  return `${drawWheel(296, 356, 52)}${drawWheel(510, 356, 52)}
    <path d="M296 356l80-14M510 356l-46-116h-28" fill="none" stroke="#c3c9d4" stroke-width="10" stroke-linecap="round"/>
    <path d="M350 296h104l-20 68h-70z" fill="#343b4c"/><path d="M280 272q50 8 96 4v24h-76z" fill="#14171f"/>
    <path d="M368 282q30-40 88-22l10 36h-98z" fill="${paint}"/><circle cx="488" cy="268" r="13" fill="#fff6d6"/>`;
}

/** A JPEG drawing that stands in for a photo of a vehicle of `kind` in the color `paint`. */
export function drawVehiclePicture({ kind, paint }, scenery) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="0 0 800 500">
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${scenery.skyTop}"/><stop offset="1" stop-color="${scenery.skyBottom}"/></linearGradient>
    <rect width="800" height="500" fill="url(#sky)"/><circle cx="630" cy="150" r="42" fill="#fff6d6"/>
    <path d="M0 230l130-100 110 80 120-110 170 130 110-60 160 80v200H0z" fill="${scenery.farHills}"/>
    <path d="M0 290q140-90 320-20t480-20v200H0z" fill="${scenery.nearHills}"/>
    <rect y="380" width="800" height="120" fill="#3c4254"/><path d="M0 450h800" stroke="#ffe27a" stroke-width="5" stroke-dasharray="60 40"/>
    ${kind === 'car' ? drawCar(paint) : drawMotorcycle(paint)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
