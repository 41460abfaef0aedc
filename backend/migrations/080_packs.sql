-- A pack's status is per device, and a signed-in device is one session. The records therefore end
-- with the session, on sign-out and on account deletion, as the files on the device do.
CREATE TABLE offline_packs (
  token_hash bytea NOT NULL REFERENCES sessions ON DELETE CASCADE,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  -- Null until the first download is complete.
  route_version integer,
  bytes integer NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'downloading', 'ready', 'stale', 'failed')),
  PRIMARY KEY (token_hash, route_id)
);
CREATE INDEX ON offline_packs (route_id);
