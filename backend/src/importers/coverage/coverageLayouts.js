import { lonSchema } from '@cavalcade/core/schemas/common';
import { cellToLatLng, getResolution, isValidCell } from 'h3-js';
import { z } from 'zod';
import { createDecimalCellSchema } from '../csvRows.js';

const RADIO_TYPE = /^(GSM|UMTS|CDMA|LTE|NR)$/;
const TOWER_HEADER =
  'radio,mcc,net,area,cell,unit,lon,lat,range,samples,changeable,created,updated,averageSignal';
// Grid cells narrow to nothing at the poles.
const MAX_LATITUDE_DEG = 85;
const FCC_RESOLUTION = 9;

const towerSchema = z
  .object({
    lat: createDecimalCellSchema(z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG)),
    lon: createDecimalCellSchema(lonSchema),
  })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0, 'lat and lon are both 0');

const hexagonSchema = z
  .object({
    h3Index: z
      .string()
      .refine(
        (index) => isValidCell(index) && getResolution(index) === FCC_RESOLUTION,
        `must be an H3 index of resolution ${FCC_RESOLUTION}`,
      ),
    environment: z
      .string()
      .refine((code) => Number.parseFloat(code) !== 0, 'has no signal inside a vehicle'),
  })
  .transform(({ h3Index }) => {
    const [lat, lon] = cellToLatLng(h3Index);
    return { lat, lon };
  });

const TOWER_LAYOUT = {
  source: 'OpenCelliD',
  columns: { radio: ['radio'], lon: ['lon', 'longitude'], lat: ['lat', 'latitude'] },
  getImpliedHeader: (cells) => (RADIO_TYPE.test(cells[0]) ? TOWER_HEADER.split(',') : null),
  schema: towerSchema,
  // The file's `range` is the uncertainty of the position, so every tower gets a typical rural reach.
  radiusM: 5000,
};

const HEXAGON_LAYOUT = {
  source: 'FCC',
  columns: { h3Index: ['h3_res9_id'], environment: ['environmnt', 'environment'] },
  optionalKeys: ['environment'],
  schema: hexagonSchema,
  // Encloses the largest hexagon of the resolution, so that neighbors leave no space between them.
  radiusM: 230,
};

/** The CSV layouts of coverage files. `schema` reads a row as a point with signal for `radiusM`. */
export const COVERAGE_LAYOUTS = [TOWER_LAYOUT, HEXAGON_LAYOUT];
