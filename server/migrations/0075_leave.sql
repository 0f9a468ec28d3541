CREATE TYPE leave_status AS ENUM ('pending', 'approved', 'refused', 'cancelled');

CREATE TABLE leaves (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  -- Local dates, both included.
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  reason text NOT NULL DEFAULT '',
  status leave_status NOT NULL DEFAULT 'pending',
  -- The member who set the current status, unless it is pending.
  decided_by uuid,
  -- The replacement requests that the approval opened.
  replacement_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, decided_by) REFERENCES members (department_id, id),
  CONSTRAINT leave_overlap
    EXCLUDE USING gist (member_id WITH =, daterange(starts_on, ends_on, '[]') WITH &&)
    WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX ON leaves (department_id, ends_on);
CALL isolate_by_department('leaves');
CALL track_changes('leaves', 'leaves');
