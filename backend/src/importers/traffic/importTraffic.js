import { upsertStations, upsertVolumes } from '../../db/traffic.js';
import { openCsvFile } from '../csvFile.js';
import { parseRows } from '../csvRows.js';
import { runFileImport } from '../fileImport.js';
import { STATION_LAYOUT, VOLUME_LAYOUT } from './trafficLayouts.js';
import { addDailyCounts, combineSeries, createSeries, getSeriesKey } from './volumeSeries.js';

const SOURCE = 'Federal Highway Administration';

/** A station has one row for each direction and lane, all with the same location. */
async function importStations(database, records, report) {
  const stationsById = new Map();
  for await (const { record: station } of records) {
    stationsById.set(station.id, station);
    report.acceptRow();
  }
  await upsertStations(database, SOURCE, [...stationsById.values()]);
}

async function importVolumes(database, records, report) {
  const seriesByKey = new Map();
  for await (const { record, location } of records) {
    const key = getSeriesKey(record);
    if (!seriesByKey.has(key)) seriesByKey.set(key, createSeries(record));
    const series = seriesByKey.get(key);
    if (series.days.has(record.day)) {
      report.skipRow(location, 'repeats the station, direction, lane and date of an earlier row');
      continue;
    }
    addDailyCounts(series, record);
    report.acceptRow();
  }
  await upsertVolumes(database, combineSeries([...seriesByKey.values()]));
}

/** Imports the FHWA station and volume files in `options.filePaths`, in any order. */
export function importTraffic(context, options) {
  return runFileImport(context, options, async (filePath, report) => {
    const { layout, rows } = await openCsvFile(filePath, [VOLUME_LAYOUT, STATION_LAYOUT]);
    const importRecords = layout === STATION_LAYOUT ? importStations : importVolumes;
    await importRecords(context.database, parseRows(rows, layout.schema, report), report);
  });
}
