CREATE TYPE swap_status AS ENUM (
  'proposed', 'awaiting_approval', 'completed', 'declined', 'refused', 'withdrawn', 'expired'
);

-- Each member gives up one duty: an assignment, or their consecutive segments of an on-call block.
-- A row names each duty's first assignment, and keeps the times that were proposed.
CREATE TABLE swaps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  offered_assignment_id uuid NOT NULL,
  offered_start timestamptz NOT NULL,
  offered_end timestamptz NOT NULL,
  requested_assignment_id uuid NOT NULL,
  requested_start timestamptz NOT NULL,
  requested_end timestamptz NOT NULL,
  status swap_status NOT NULL DEFAULT 'proposed',
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, offered_assignment_id) REFERENCES assignments (department_id, id),
  FOREIGN KEY (department_id, requested_assignment_id) REFERENCES assignments (department_id, id)
);
CREATE INDEX ON swaps (department_id, status, offered_start);
CREATE INDEX ON swaps (offered_assignment_id);
CREATE INDEX ON swaps (requested_assignment_id);
CALL isolate_by_department('swaps');
CALL track_changes('swaps', 'swaps');
