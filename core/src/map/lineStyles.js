const CASING_WIDTH_PX = 3;
// A dash of almost no length with round caps draws a dot.
const DOT_LENGTH_PX = 0.1;

// In drawing order, bottom first. `colorName` is a key of the palette.
const LINE_STYLES = {
  road: { colorName: 'route', width: 4.5 },
  selectedRoad: { colorName: 'route', width: 7.5 },
  driven: { colorName: 'driven', width: 8 },
  later: { colorName: 'later', width: 6.5 },
  route: { colorName: 'route', width: 5 },
  current: { colorName: 'route', width: 9 },
  unpaved: { colorName: 'route', width: 5, dash: [9, 5] },
  unmatched: { colorName: 'unmatched', width: 5, dash: [12, 6] },
  coverageGap: { colorName: 'coverageGap', width: 6, dash: [DOT_LENGTH_PX, 10] },
  drivenOverlay: { colorName: 'driven', width: 9.5 },
  rejoin: { colorName: 'rejoin', width: 9, dash: [DOT_LENGTH_PX, 14] },
};

export const LINE_KINDS = Object.keys(LINE_STYLES);

/** How every renderer strokes `line` (`{ kind, color }`) in `palette`. Lengths are screen points. */
export function getLineStyle(line, palette) {
  const kind = line.kind ?? 'route';
  const { colorName, width, dash } = LINE_STYLES[kind];
  return {
    color: line.color ?? palette[colorName],
    width,
    dash,
    cap: dash?.[0] > DOT_LENGTH_PX ? 'butt' : 'round',
    // The rejoin line ends on top of the route, where a casing would cut a notch.
    casingColor: kind === 'rejoin' ? 'transparent' : palette.routeCasing,
    casingWidth: width + CASING_WIDTH_PX,
    order: LINE_KINDS.indexOf(kind),
  };
}
