-- `actor_id` is a user id or a guest id. `user_id` repeats it so that deletion cascades.
CREATE TABLE idempotency_keys (
  actor_id uuid NOT NULL,
  key text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  request_hash bytea NOT NULL,
  reply json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (actor_id, key)
);
CREATE INDEX ON idempotency_keys (user_id);
CREATE INDEX ON idempotency_keys (created_at);

-- The layout that rate-limiter-flexible reads and writes.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
