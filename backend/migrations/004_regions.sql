-- A region's graph and tile files are in DATA_DIRECTORY/regions/<import_id>. Each import has a new
-- id, so a running server never reads a partly written file.
CREATE TABLE regions (
  name text PRIMARY KEY,
  import_id uuid NOT NULL,
  bounds jsonb NOT NULL
);
