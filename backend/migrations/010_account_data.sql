-- The latest sign-in code of each address. The address may have no account, so it is a digest.
CREATE TABLE email_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's token and the client that holds it, kept only to revoke it on account deletion.
  refresh_token text,
  client_id text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- A row outlives the identity token that carried the nonce.
CREATE TABLE used_nonces (
  nonce_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('car', 'motorcycle')),
  make text NOT NULL,
  model text NOT NULL,
  year integer,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON vehicles (user_id);

-- The photo with the lowest `sort_order` is the cover.
CREATE TABLE vehicle_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  sort_order integer NOT NULL,
  jpeg bytea NOT NULL
);
CREATE INDEX ON vehicle_photos (vehicle_id);

-- `purchase_id` is Apple's original transaction id or Google's purchase token.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('active', 'gracePeriod', 'pending', 'onHold', 'expired', 'refunded')),
  -- When access ends. NULL if the purchase grants none.
  expires_at timestamptz,
  will_renew boolean NOT NULL,
  -- When the store reported this state. An earlier report never replaces a later one.
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON subscriptions (user_id);

-- Account deletion finds the stored replies that describe one of the user's drives.
CREATE INDEX ON idempotency_keys ((reply ->> 'id'));
