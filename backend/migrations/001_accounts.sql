CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Only a verified address is stored, because it links sign-in methods to this account.
  email text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  auth_provider text NOT NULL CHECK (auth_provider IN ('apple', 'google', 'email')),
  time_zone text NOT NULL DEFAULT 'UTC',
  time_zone_changed_at timestamptz,
  -- The latest expiry among the user's subscriptions. The user is a subscriber until then.
  subscription_expires_at timestamptz,
  ai_plans_today integer NOT NULL DEFAULT 0,
  ai_plans_date date,
  previews_used integer NOT NULL DEFAULT 0,
  -- NULL follows the region of the device.
  units text CHECK (units IN ('metric', 'imperial')),
  chimes_on boolean NOT NULL DEFAULT true,
  voice_on boolean NOT NULL DEFAULT true,
  is_headset_mode boolean NOT NULL DEFAULT false,
  is_sharing_by_default boolean NOT NULL DEFAULT false,
  is_name_visible_by_default boolean NOT NULL DEFAULT false,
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
