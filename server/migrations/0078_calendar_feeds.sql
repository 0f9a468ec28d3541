-- A credential, like push_tokens, so its rows stay out of the audit events.
CREATE TABLE calendar_feeds (
  member_id uuid PRIMARY KEY,
  department_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('calendar_feeds');
