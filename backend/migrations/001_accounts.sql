CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  auth_provider text NOT NULL CHECK (auth_provider IN ('apple', 'google', 'email')),
  time_zone text NOT NULL DEFAULT 'UTC',
  subscription_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- A session belongs to a user, or to a guest of exactly one drive.
CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  guest_id uuid,
  drive_id uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((user_id IS NULL) = (guest_id IS NOT NULL AND drive_id IS NOT NULL))
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (guest_id);
