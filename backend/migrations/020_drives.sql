CREATE TABLE drives (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organizer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  -- Attendees may read this range of versions. An active drive follows the latest version.
  first_route_version integer NOT NULL,
  final_route_version integer,
  title text NOT NULL,
  notes text NOT NULL DEFAULT '',
  meet_place text NOT NULL,
  meet_lat double precision NOT NULL,
  meet_lon double precision NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  time_zone text NOT NULL,
  share_token text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'planned'
    CHECK (status IN ('planned', 'live', 'ended', 'cancelled')),
  is_closed boolean NOT NULL DEFAULT false,
  last_activity_at timestamptz NOT NULL,
  CHECK ((final_route_version IS NULL) = (status IN ('planned', 'live')))
);
CREATE INDEX ON drives (organizer_id);
CREATE INDEX ON drives (route_id);
CREATE INDEX ON drives (last_activity_at) WHERE status IN ('planned', 'live');

-- All that remains of a drive after its organizer's account is deleted.
CREATE TABLE drive_tombstones (
  drive_id uuid PRIMARY KEY,
  share_token text NOT NULL UNIQUE
);

-- The attendee list exposes `id` and the live map exposes `participant_id`, so that a name in
-- the list cannot be matched to a marker.
CREATE TABLE attendances (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Six random bytes in base64url. It is short because every position update carries it.
  participant_id text NOT NULL
    DEFAULT translate(encode(substring(uuid_send(gen_random_uuid()) FOR 6), 'base64'), '+/', '-_'),
  drive_id uuid NOT NULL REFERENCES drives ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  guest_id uuid,
  guest_name text NOT NULL DEFAULT '',
  rsvp text NOT NULL CHECK (rsvp IN ('going', 'maybe', 'no')),
  vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
  role text CHECK (role IN ('lead', 'sweep')),
  offered_role text CHECK (offered_role IN ('lead', 'sweep')),
  is_name_visible boolean NOT NULL DEFAULT false,
  is_removed boolean NOT NULL DEFAULT false,
  CHECK ((user_id IS NULL) <> (guest_id IS NULL)),
  UNIQUE (drive_id, participant_id),
  UNIQUE (drive_id, user_id),
  UNIQUE (drive_id, guest_id),
  UNIQUE (drive_id, role)
);
CREATE INDEX ON attendances (user_id);
CREATE INDEX ON attendances (vehicle_id);

-- The subject lets the viewer see their name on every drive.
CREATE TABLE approvals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  UNIQUE (subject_id, viewer_id)
);
CREATE INDEX ON approvals (viewer_id);

-- A declined request is kept, so that it cannot be repeated on the same drive.
CREATE TABLE approval_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  drive_id uuid NOT NULL REFERENCES drives ON DELETE CASCADE,
  is_declined boolean NOT NULL DEFAULT false,
  UNIQUE (subject_id, viewer_id, drive_id)
);
CREATE INDEX ON approval_requests (viewer_id);
CREATE INDEX ON approval_requests (drive_id);
