CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('manual', 'ai', 'gpx', 'link', 'curated')),
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  -- A deleted route leaves its owner's list but stays readable through its past drives.
  is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX ON routes (owner_id, updated_at DESC, id DESC);

-- Rows are immutable. The whole line, maneuvers and spans are derived from `stops` and `legs`.
CREATE TABLE route_versions (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  version integer NOT NULL,
  title text NOT NULL,
  mode text NOT NULL CHECK (mode IN ('scenic', 'balanced', 'shortest', 'loop')),
  options json NOT NULL,
  stops json NOT NULL,
  legs json NOT NULL,
  distance_m integer NOT NULL,
  duration_s integer NOT NULL,
  stop_count integer NOT NULL,
  cover_geometry text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (route_id, version)
);
