CREATE TABLE availability_deadlines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  -- The period to answer for: local dates, both included.
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  -- The same period as instants, because SQL cannot convert local dates.
  period_start timestamptz NOT NULL,
  period_end timestamptz NOT NULL,
  due_on date NOT NULL CHECK (due_on <= starts_on),
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  CONSTRAINT availability_deadline_overlap
    EXCLUDE USING gist (station_id WITH =, daterange(starts_on, ends_on, '[]') WITH &&)
);
CREATE INDEX ON availability_deadlines (department_id, starts_on);
CALL isolate_by_department('availability_deadlines');
CALL track_changes('availability_deadlines', 'availability');

CREATE TABLE availability_confirmations (
  department_id uuid NOT NULL,
  deadline_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (deadline_id, member_id),
  FOREIGN KEY (department_id, deadline_id) REFERENCES availability_deadlines (department_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('availability_confirmations');
CALL track_changes('availability_confirmations', 'availability');
