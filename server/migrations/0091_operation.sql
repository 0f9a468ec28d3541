-- Invitations are counted in the department's own transaction. The keys are hashes.
GRANT SELECT, INSERT, UPDATE ON rate_limits TO tocsin_tenant;

-- The last time at which each graphile-worker pool was known to be running a job.
CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL DEFAULT now()
);
