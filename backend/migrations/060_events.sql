CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE events (
  id uuid PRIMARY KEY,
  -- The columns that lists filter on come first, where a scan reads them fastest.
  starts_at timestamptz(3) NOT NULL,
  -- When the event leaves the list: its end or, without one, the end of its local day.
  expires_at timestamptz(3) NOT NULL,
  -- Once this has passed, the event is the next one of its series.
  previous_expires_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  is_all_day boolean NOT NULL,
  is_cancelled boolean NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- The location as a unit vector, so that a great-circle distance is one dot product.
  unit_x double precision GENERATED ALWAYS AS (cosd(lat) * cosd(lon)) STORED,
  unit_y double precision GENERATED ALWAYS AS (cosd(lat) * sind(lon)) STORED,
  unit_z double precision GENERATED ALWAYS AS (sind(lat)) STORED,
  ends_at timestamptz(3),
  time_zone text NOT NULL,
  -- The name of the calendar or list that the event came from. The app shows it.
  source text NOT NULL,
  -- The iCalendar UID, and the original local date of an occurrence of a recurring one.
  uid text,
  occurrence_date text,
  -- Equal for events with the same title at the same venue.
  series_key text NOT NULL,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('show', 'meet', 'autocross', 'other')),
  address text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  description text NOT NULL,
  url text,
  terms tsvector NOT NULL
);
-- Reads in date order and tests the other filters inside the index.
CREATE INDEX ON events (starts_at, id, expires_at, previous_expires_at, kind, lat, lon);
CREATE INDEX ON events (lat, lon, expires_at, previous_expires_at, kind);
-- Reads in order of distance from any point on Earth.
CREATE INDEX ON events USING gist (cube(ARRAY[unit_x, unit_y, unit_z]));
CREATE INDEX ON events (series_key, starts_at);
CREATE INDEX ON events (source);
CREATE INDEX ON events USING gin (terms) WITH (fastupdate = off);

-- A drive's reminder belongs to the attendance, so a guest can have one and leaving removes it.
CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  attendance_id uuid UNIQUE REFERENCES attendances ON DELETE CASCADE,
  lead_s integer NOT NULL,
  -- Null after the start moved so close that every reminder time had passed.
  remind_at timestamptz(3),
  -- The start from which `remind_at` was computed.
  scheduled_starts_at timestamptz(3) NOT NULL,
  CHECK ((user_id IS NULL) = (event_id IS NULL)),
  CHECK ((event_id IS NULL) <> (attendance_id IS NULL)),
  UNIQUE (user_id, event_id)
);
CREATE INDEX ON reminders (event_id);
