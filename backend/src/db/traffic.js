export async function upsertStations(database, source, stations) {
  await database.queryRows(
    `INSERT INTO traffic_stations (id, source, lat, lon)
     SELECT id, $1, lat, lon
     FROM json_to_recordset($2) AS station (id text, lat float8, lon float8)
     ON CONFLICT (id) DO UPDATE
     SET source = excluded.source, lat = excluded.lat, lon = excluded.lon`,
    [source, JSON.stringify(stations)],
  );
}

/** Stores `months`, each `{ stationId, year, month, volumes }`. */
export async function upsertVolumes(database, months) {
  await database.queryRows(
    `INSERT INTO traffic_volumes (station_id, year, month, volumes)
     SELECT * FROM json_to_recordset($1)
       AS entry ("stationId" text, year smallint, month smallint, volumes real[])
     ON CONFLICT (station_id, year, month) DO UPDATE SET volumes = excluded.volumes`,
    [JSON.stringify(months)],
  );
}

export async function countUnlocatedStations(database) {
  const row = await database.queryRow(
    `SELECT count(DISTINCT station_id)::integer AS count FROM traffic_volumes
     WHERE NOT EXISTS (SELECT FROM traffic_stations WHERE id = station_id)`,
  );
  return row.count;
}

/** The stations inside `bounds` that have volumes. */
export function selectCountedStations(database, { south, west, north, east }) {
  return database.queryRows(
    `SELECT id, source, lat, lon FROM traffic_stations
     WHERE lat BETWEEN $1 AND $2 AND lon BETWEEN $3 AND $4
       AND EXISTS (SELECT FROM traffic_volumes WHERE station_id = id)
     ORDER BY id`,
    [south, north, west, east],
  );
}

export function selectVolumes(database, stationIds) {
  return database.queryRows(
    'SELECT station_id, year, volumes FROM traffic_volumes WHERE station_id = ANY($1) ORDER BY year',
    [stationIds],
  );
}
