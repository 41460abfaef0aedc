CREATE TABLE recordings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Not a foreign key: a queued upload must succeed after its drive is gone.
  drive_id uuid,
  title text NOT NULL,
  track text NOT NULL,
  cover_geometry text NOT NULL,
  distance_m integer NOT NULL,
  moving_duration_s integer NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  time_zone text NOT NULL,
  -- The date of `started_at` in `time_zone`, which is the day that the streak credits.
  local_date date NOT NULL,
  is_simulated boolean NOT NULL
);
CREATE INDEX ON recordings (user_id, started_at DESC, id DESC);
