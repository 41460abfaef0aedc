import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { cellToLatLng, gridDisk, latLngToCell } from 'h3-js';

const HEXAGON_RING_WIDTH_M = 300;
const HOUR_NAMES = Array.from({ length: 24 }, (_, hour) => `Hour_${String(hour).padStart(2, '0')}`);
const VOLUME_KEY_NAMES =
  'Record_Type|State_Code|F_System|Station_Id|Travel_Dir|Travel_Lane|Year_Record|Month_Record|Day_Record|Day_of_Week';
const VOLUME_HEADERS = {
  2021: [],
  2022: [[VOLUME_KEY_NAMES, ...HOUR_NAMES, 'Restrictions'].join('|').toLowerCase()],
  2025: [[VOLUME_KEY_NAMES, 'Restrictions', 'Time_Increment', ...HOUR_NAMES].join('|')],
};

export const LAYOUT_YEARS = [2021, 2022, 2025];

/** The FCC's rows for the hexagons around `center`, without those for which `isOmitted(point)`. */
export function formatFccFile(center, radiusM, isOmitted = () => false) {
  const ringCount = Math.ceil(radiusM / HEXAGON_RING_WIDTH_M);
  const rows = gridDisk(latLngToCell(center.lat, center.lon, 9), ringCount)
    .filter((index) => {
      const [lat, lon] = cellToLatLng(index);
      return getDistanceM(center, { lat, lon }) <= radiusM && !isOmitted({ lat, lon });
    })
    .map((index) => `400,5,1,1,${index}`);
  return ['technology,mindown,minup,environmnt,h3_res9_id', ...rows].join('\n');
}

/** An FHWA station file with station 00A018. Before 2025 coordinates are unsigned millionths. */
export function formatStationFile({ lat, lon }, layoutYear = 2025) {
  const coordinates =
    layoutYear < 2025 ? [Math.round(lat * 1e6), Math.round(-lon * 1e6)] : [lat, lon];
  return [
    'Record_Type|State_Code|Station_Id|Travel_Dir|Travel_Lane|Latitude|Longitude|Station_Location',
    `S|50|00A018|1|1|${coordinates.join('|')}|100" N of "Lake Rd", Stowe`,
  ].join('\r\n');
}

function formatVolumeRow(row, layoutYear) {
  const { date, counts, direction = 1, lane = 1, restrictions = 0, timeIncrement = '' } = row;
  const [year, month, day] = date.split('-').map(Number);
  const dateCells = [
    layoutYear === 2021 ? year % 100 : year,
    month,
    day,
    new Date(date).getUTCDay() + 1,
  ];
  const keyCells = [3, 50, '3R', '00A018', direction, lane, ...dateCells];
  const valueCells =
    layoutYear < 2025 ? [...counts, restrictions] : [restrictions, timeIncrement, ...counts];
  return [...keyCells, ...valueCells].join('|');
}

/** An FHWA volume file for station 00A018. Each of `rows` has a `date` and 24 `counts`. */
export function formatVolumeFile(rows, layoutYear = 2025) {
  const lines = rows.map((row) => formatVolumeRow(row, layoutYear));
  return [...VOLUME_HEADERS[layoutYear], ...lines].join('\r\n');
}
