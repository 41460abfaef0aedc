-- The last state of each participant who has connected. `position` is null while not sharing.
CREATE TABLE participant_states (
  drive_id uuid NOT NULL,
  participant_id text NOT NULL,
  position json,
  has_left boolean NOT NULL,
  updated_at_ms double precision NOT NULL,
  PRIMARY KEY (drive_id, participant_id),
  FOREIGN KEY (drive_id, participant_id)
    REFERENCES attendances (drive_id, participant_id) ON DELETE CASCADE
);

CREATE TABLE regroups (
  drive_id uuid PRIMARY KEY REFERENCES drives ON DELETE CASCADE,
  stop_id text NOT NULL
);

-- `sender_id` is a user id or a guest id. `user_id` repeats it so that deletion cascades.
-- A report without `drive_id` is for the solo drivers of its route.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  drive_id uuid REFERENCES drives ON DELETE CASCADE,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  route_version integer NOT NULL,
  sender_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('police', 'hazard', 'person', 'animal')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  progress_m double precision NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reports (route_id);
CREATE INDEX ON reports (drive_id);
CREATE INDEX ON reports (user_id);

-- One row for each recent sender. Its row lock serializes that sender's reports on all servers.
CREATE TABLE report_cooldowns (
  sender_id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  ends_at timestamptz(3) NOT NULL
);

-- The layout in which @socket.io/postgres-adapter passes messages that are too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
