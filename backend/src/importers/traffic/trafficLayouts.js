import { HOURS_PER_DAY } from '@cavalcade/core/conditions/popularTimes';
import { createTextSchema, pointSchema } from '@cavalcade/core/schemas/common';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';
import { z } from 'zod';
import { createDecimalCellSchema } from '../csvRows.js';

const MICRODEGREES_PER_DEGREE = 1_000_000;
const HOUR_NAMES = Array.from(
  { length: HOURS_PER_DAY },
  (_, hour) => `hour_${String(hour).padStart(2, '0')}`,
);
// The files of 2021 have these columns and no header.
const VOLUME_HEADER = [
  ...['record_type', 'state_code', 'f_system', 'station_id', 'travel_dir', 'travel_lane'],
  ...['year_record', 'month_record', 'day_record', 'day_of_week', ...HOUR_NAMES, 'restrictions'],
];

function createIntegerSchema(minimum, maximum) {
  return createDecimalCellSchema(z.int().min(minimum).max(maximum));
}

// Data tools write whole numbers as "12.0" in a column that has blanks.
const wholeNumberTextSchema = z.string().overwrite((text) => text.replace(/[.,]00?$/, ''));

// A blank or -1 is an hour that was not counted, which differs from an hour without vehicles.
const countSchema = wholeNumberTextSchema
  .overwrite((text) => text.replace(/(?<=^\d{1,2})[,.'\s](?=\d{3}$)/, ''))
  .regex(/^(-1|\d{0,5})$/, 'must be a whole number of vehicles or blank')
  .transform((text) => (text === '' || text === '-1' ? null : Number(text)));

const stationKeyFields = {
  stateCode: createIntegerSchema(1, 99),
  stationCode: createTextSchema({ minLength: 1, maxLength: 40 }),
};

/** Files of different years pad the same station code with different numbers of zeros. */
function getStationId({ stateCode, stationCode }) {
  return `${stateCode}:${stationCode.toUpperCase().replace(/^0+(?=.)/, '')}`;
}

/** Older files hold millionths of a degree. Longitude may lack its sign, and is always west. */
function toDegrees({ lat, lon }) {
  const divisor = lat < MICRODEGREES_PER_DEGREE ? 1 : MICRODEGREES_PER_DEGREE;
  return { lat: lat / divisor, lon: -Math.abs(lon) / divisor };
}

const stationSchema = z
  .object({
    ...stationKeyFields,
    lat: createDecimalCellSchema(z.number().refine(Boolean, 'must not be 0')),
    lon: createDecimalCellSchema(z.number().refine(Boolean, 'must not be 0')),
  })
  .transform((row) => ({ id: getStationId(row), ...toDegrees(row) }))
  .pipe(pointSchema.loose());

const dailyVolumeSchema = z
  .object({
    ...stationKeyFields,
    direction: createIntegerSchema(0, 9),
    lane: createIntegerSchema(0, 99),
    year: createIntegerSchema(0, 2199).transform((year) => (year < 100 ? 2000 + year : year)),
    month: createIntegerSchema(1, 12),
    day: createIntegerSchema(1, 31),
    restrictions: wholeNumberTextSchema.regex(
      /^0?$/,
      'marks roadworks, weather, an event or a counter fault',
    ),
    timeIncrement: wholeNumberTextSchema.regex(/^[1-4A-L]?$/, 'must be blank, 1 to 4 or A to L'),
    ...Object.fromEntries(HOUR_NAMES.map((name) => [name, countSchema])),
  })
  .refine(({ year, month, day }) => isExists(year, month - 1, day), 'the date does not exist')
  .refine((row) => HOUR_NAMES.some((name) => row[name] > 0), 'no vehicle was counted all day')
  .transform((row) => ({
    ...row,
    stationId: getStationId(row),
    weekdayIndex: getISODay(new Date(row.year, row.month - 1, row.day)) - 1,
    counts: HOUR_NAMES.map((name) => row[name]),
  }));

const stationKeyColumns = { stateCode: ['state_code', 'state'], stationCode: ['station_id'] };

export const STATION_LAYOUT = {
  columns: {
    ...stationKeyColumns,
    lat: ['latitude', 'lat'],
    lon: ['longitude', 'long', 'lon'],
  },
  schema: stationSchema,
};

export const VOLUME_LAYOUT = {
  columns: {
    ...stationKeyColumns,
    direction: ['travel_dir'],
    lane: ['travel_lane'],
    year: ['year_record'],
    month: ['month_record'],
    day: ['day_record'],
    restrictions: ['restrictions'],
    timeIncrement: ['time_increment'],
    ...Object.fromEntries(HOUR_NAMES.map((name) => [name, [name]])),
  },
  optionalKeys: ['restrictions', 'timeIncrement'],
  getImpliedHeader: (cells) =>
    cells[0] === '3' && cells.length === VOLUME_HEADER.length ? VOLUME_HEADER : null,
  schema: dailyVolumeSchema,
};
