-- One bit for each cell of a tile, set where a phone has signal; see src/coverage/coverageGrid.js.
CREATE TABLE coverage_tiles (
  tile_id integer NOT NULL,
  source text NOT NULL,
  cells bit(2500) NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (tile_id, source)
);
CREATE INDEX ON coverage_tiles (updated_at);

-- `id` joins the state's FIPS code and the station id, which is unique only within a state.
CREATE TABLE traffic_stations (
  id text PRIMARY KEY,
  source text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX ON traffic_stations (lat, lon);

-- Mean vehicles in each of the week's 168 hours from Monday 00:00 local time, NULL where none was
-- counted. `station_id` has no foreign key, because volumes may be imported before their station.
CREATE TABLE traffic_volumes (
  station_id text NOT NULL,
  year smallint NOT NULL,
  month smallint NOT NULL,
  volumes real[] NOT NULL,
  PRIMARY KEY (station_id, year, month)
);
