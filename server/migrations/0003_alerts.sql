CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind text NOT NULL,
  ref_id uuid NOT NULL,
  parameters jsonb NOT NULL,
  deduplication_key text,
  read boolean NOT NULL DEFAULT false,
  acknowledged_at timestamptz,
  resolved_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  UNIQUE (department_id, id),
  UNIQUE (ref_id, kind, member_id, deduplication_key),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON alerts (member_id, created_at);
CALL isolate_by_department('alerts');

CREATE TABLE push_tokens (
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  token text NOT NULL,
  PRIMARY KEY (member_id, token),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('push_tokens');
