-- Geometric columns hold Web Mercator meters, so that nearest-first ordering has no bias by direction.
CREATE TABLE places (
  region_name text NOT NULL REFERENCES regions ON DELETE CASCADE,
  kind text NOT NULL,
  name text NOT NULL,
  detail text NOT NULL,
  importance real NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  location point NOT NULL,
  -- Normalized words, each marked with its role; see src/places/terms.js.
  terms tsvector NOT NULL
);
CREATE INDEX ON places (region_name, kind);
CREATE INDEX ON places (importance DESC);
CREATE INDEX ON places USING gist (location);
CREATE INDEX ON places USING gist (location) WHERE kind = 'town';
CREATE INDEX ON places USING gin (terms) WITH (fastupdate = off);

-- The vocabulary for correcting typos. `deletions` holds the word and each form with one letter less.
CREATE TABLE place_words (
  region_name text NOT NULL REFERENCES regions ON DELETE CASCADE,
  word text NOT NULL,
  deletions text[] NOT NULL,
  PRIMARY KEY (region_name, word)
);
CREATE INDEX ON place_words USING gin (deletions) WITH (fastupdate = off);
CREATE INDEX ON place_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

-- Short pieces of named roads, for reverse geocoding.
CREATE TABLE street_sections (
  region_name text NOT NULL REFERENCES regions ON DELETE CASCADE,
  label text NOT NULL,
  line path NOT NULL,
  bounds box NOT NULL
);
CREATE INDEX ON street_sections (region_name);
CREATE INDEX ON street_sections USING gist (bounds);
