// An invented landscape. The route lies within 200 by 240 units, and the roads extend far enough
// around it to fill a wide window.
const ROUTE_CORNERS = [
  [43, 0],
  [76, 42],
  [128, 56],
  [178, 88],
  [198, 124],
  [178, 172],
  [150, 206],
  [124, 240],
  [76, 208],
  [46, 170],
  [28, 138],
  [38, 104],
  [10, 76],
  [0, 24],
  [43, 0],
];
const CAR_CORNER_INDEXES = [8, 9, 10, 11];
const GRID = { left: -1700, top: -420, cellSize: 115, columnCount: 22, rowCount: 11 };

/** A repeatable value from -0.5 to 0.5, so that the picture is the same on every launch. */
function getNoise(x, y) {
  const value = Math.sin(x * 12.9898 + y * 78.233) * 43758.5453;
  return value - Math.floor(value) - 0.5;
}

/** Splits each segment `depth` times, moving its midpoint sideways by up to `roughness` of its length. */
function subdivideLine(points, depth, roughness) {
  if (depth === 0) return points;
  const result = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const [startX, startY] = points[index - 1];
    const [endX, endY] = points[index];
    const offset = getNoise(startX + endX, startY + endY) * roughness;
    const midpoint = [
      (startX + endX) / 2 - (endY - startY) * offset,
      (startY + endY) / 2 + (endX - startX) * offset,
    ];
    result.push(midpoint, points[index]);
  }
  return subdivideLine(result, depth - 1, roughness);
}

function formatPath(points, depth, roughness) {
  const coordinates = subdivideLine(points, depth, roughness).map(
    ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}

function getJunction(column, row) {
  return [
    GRID.left + (column + getNoise(column, row) * 0.9) * GRID.cellSize,
    GRID.top + (row + getNoise(row, column + 50) * 0.9) * GRID.cellSize,
  ];
}

function buildLandscape() {
  const paths = { majorRoads: '', minorRoads: '', woods: '' };
  for (let column = 0; column < GRID.columnCount; column++) {
    for (let row = 0; row < GRID.rowCount; row++) {
      const junction = getJunction(column, row);
      const east = getJunction(column + 1, row);
      const south = getJunction(column, row + 1);
      const [x, y] = junction;
      const laneEnd = [x + getNoise(x, y) * 130, y + getNoise(y, x) * 130];
      paths[row % 3 === 0 ? 'majorRoads' : 'minorRoads'] += formatPath([junction, east], 3, 0.45);
      paths[column % 2 === 0 ? 'majorRoads' : 'minorRoads'] += formatPath(
        [junction, south],
        3,
        0.45,
      );
      paths.minorRoads += formatPath([junction, laneEnd], 2, 0.6);
      if (getNoise(column + 7, row) > 0.15) {
        paths.woods += formatPath([junction, east, south, junction], 4, 0.7);
      }
    }
  }
  return paths;
}

export const ROUTE_PATH = formatPath(ROUTE_CORNERS, 3, 0.5);
export const CAR_POINTS = CAR_CORNER_INDEXES.map((index) => ROUTE_CORNERS[index]);
export const LANDSCAPE_PATHS = buildLandscape();
