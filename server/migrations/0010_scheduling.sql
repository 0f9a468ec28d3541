CREATE TYPE shift_type AS ENUM ('shift', 'on_call');
CREATE TYPE shift_status AS ENUM ('planned', 'confirmed', 'cancelled', 'completed');
CREATE TYPE assignment_status AS ENUM ('assigned', 'replaced', 'worked', 'absent', 'cancelled');

CREATE TABLE shift_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  name text NOT NULL,
  type shift_type NOT NULL DEFAULT 'shift',
  start_time time NOT NULL,
  -- Wall-clock minutes.
  duration_minutes integer NOT NULL CHECK (duration_minutes BETWEEN 1 AND 1440),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CALL isolate_by_department('shift_templates');
CALL track_changes('shift_templates', 'shiftTemplates');

CREATE TABLE shift_template_skills (
  department_id uuid NOT NULL,
  template_id uuid NOT NULL,
  position integer NOT NULL,
  skill text,
  count integer NOT NULL CHECK (count > 0),
  PRIMARY KEY (template_id, position),
  FOREIGN KEY (department_id, template_id) REFERENCES shift_templates (department_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, skill) REFERENCES skills (department_id, code)
);
CALL isolate_by_department('shift_template_skills');
CALL track_changes('shift_template_skills', 'shiftTemplates');

CREATE TABLE shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  template_id uuid,
  name text,
  type shift_type NOT NULL DEFAULT 'shift',
  status shift_status NOT NULL DEFAULT 'confirmed',
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL,
  version integer NOT NULL DEFAULT 1,
  -- 24 wall-clock hours last 25 hours when the clocks go back.
  CHECK ("end" > start AND "end" - start <= interval '25 hours'),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  FOREIGN KEY (department_id, template_id) REFERENCES shift_templates (department_id, id)
    ON DELETE SET NULL (template_id)
);
CREATE INDEX ON shifts (station_id, start);
CREATE INDEX ON shifts (department_id, start);
CREATE INDEX ON shifts (department_id, "end") WHERE status = 'confirmed';
CREATE INDEX ON shifts (template_id);
CALL isolate_by_department('shifts');
CALL track_changes('shifts', 'shifts');

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  position integer NOT NULL,
  skill text,
  -- A slot removed from its shift stays for the assignments and requests that refer to it.
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (department_id, id),
  UNIQUE (shift_id, id),
  FOREIGN KEY (department_id, shift_id) REFERENCES shifts (department_id, id),
  FOREIGN KEY (department_id, skill) REFERENCES skills (department_id, code)
);
CALL isolate_by_department('slots');
CALL track_changes('slots', 'shifts');

CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  slot_id uuid NOT NULL,
  member_id uuid NOT NULL,
  status assignment_status NOT NULL DEFAULT 'assigned',
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL,
  -- The assignment that this one replaces.
  replaced_assignment_id uuid,
  override_minutes integer CHECK (override_minutes >= 0),
  override_reason text,
  -- The only definition of hours worked. It is 0 unless the status is worked.
  worked_minutes integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status = 'worked'
      THEN coalesce(override_minutes, (extract(epoch FROM "end" - start) / 60)::integer)
      ELSE 0
    END
  ) STORED,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  CHECK ("end" > start),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, shift_id) REFERENCES shifts (department_id, id),
  FOREIGN KEY (shift_id, slot_id) REFERENCES slots (shift_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, replaced_assignment_id) REFERENCES assignments (department_id, id),
  -- DEFERRABLE checks at the end of each statement, so one UPDATE can move adjacent ranges.
  CONSTRAINT assignment_overlap EXCLUDE USING gist (member_id WITH =, tstzrange(start, "end") WITH &&)
    WHERE (status IN ('assigned', 'worked')) DEFERRABLE,
  CONSTRAINT slot_filled EXCLUDE USING gist (slot_id WITH =, tstzrange(start, "end") WITH &&)
    WHERE (status IN ('assigned', 'worked')) DEFERRABLE
);
CREATE INDEX ON assignments (shift_id, slot_id);
CREATE INDEX ON assignments (member_id, start);
CREATE INDEX ON assignments (department_id, start);
CALL isolate_by_department('assignments');
CALL track_changes('assignments', 'shifts');
