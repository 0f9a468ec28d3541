CREATE TYPE rotation_pattern AS ENUM (
  'weekly', 'twenty_four_hour', 'ten_fourteen', 'on_call_week', 'custom'
);
CREATE TYPE planning_run_kind AS ENUM ('shifts', 'assignments');

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  name text NOT NULL,
  -- A deleted team stays for the shifts that show its name.
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE UNIQUE INDEX team_name_taken ON teams (department_id, station_id, name) WHERE NOT archived;
CALL isolate_by_department('teams');
CALL track_changes('teams', 'teams');

CREATE TABLE team_members (
  department_id uuid NOT NULL,
  team_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (team_id, member_id),
  FOREIGN KEY (department_id, team_id) REFERENCES teams (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('team_members');
CALL track_changes('team_members', 'teams');

CREATE TABLE rotations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  pattern rotation_pattern NOT NULL,
  -- The date of day index 0 for a team whose offset is 0.
  anchor_date date NOT NULL,
  cycle_days integer NOT NULL CHECK (cycle_days > 0),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CALL isolate_by_department('rotations');
CALL track_changes('rotations', 'rotations');

CREATE TABLE rotation_templates (
  department_id uuid NOT NULL,
  rotation_id uuid NOT NULL,
  position integer NOT NULL,
  template_id uuid NOT NULL,
  day_indexes integer[] NOT NULL,
  PRIMARY KEY (rotation_id, position),
  FOREIGN KEY (department_id, rotation_id) REFERENCES rotations (department_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, template_id) REFERENCES shift_templates (department_id, id)
);
CALL isolate_by_department('rotation_templates');
CALL track_changes('rotation_templates', 'rotations');

CREATE TABLE rotation_teams (
  department_id uuid NOT NULL,
  rotation_id uuid NOT NULL,
  position integer NOT NULL,
  team_id uuid NOT NULL,
  offset_days integer NOT NULL CHECK (offset_days >= 0),
  PRIMARY KEY (rotation_id, position),
  FOREIGN KEY (department_id, rotation_id) REFERENCES rotations (department_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, team_id) REFERENCES teams (department_id, id)
);
CALL isolate_by_department('rotation_teams');
CALL track_changes('rotation_teams', 'rotations');

-- One generation of shifts or of assignments.
CREATE TABLE planning_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  station_id uuid NOT NULL,
  kind planning_run_kind NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  undoable boolean NOT NULL DEFAULT true,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON planning_runs (station_id) WHERE undoable;
CALL isolate_by_department('planning_runs');
CALL track_changes('planning_runs', 'shifts');

ALTER TABLE shifts
  -- Shared by the consecutive segments of one multi-day on-call duty.
  ADD block_id uuid,
  ADD team_id uuid,
  -- The date for which the template was applied. A move does not change it.
  ADD template_date date,
  ADD planning_run_id uuid,
  ADD FOREIGN KEY (department_id, team_id) REFERENCES teams (department_id, id),
  ADD FOREIGN KEY (department_id, planning_run_id) REFERENCES planning_runs (department_id, id);
CREATE INDEX ON shifts (block_id) WHERE block_id IS NOT NULL;
CREATE INDEX ON shifts (template_id, template_date) WHERE template_date IS NOT NULL;
CREATE INDEX ON shifts (planning_run_id) WHERE planning_run_id IS NOT NULL;

ALTER TABLE assignments
  ADD planning_run_id uuid,
  ADD FOREIGN KEY (department_id, planning_run_id) REFERENCES planning_runs (department_id, id);
CREATE INDEX ON assignments (planning_run_id) WHERE planning_run_id IS NOT NULL;
-- Deleting a draft's assignments checks this foreign key.
CREATE INDEX ON assignments (replaced_assignment_id) WHERE replaced_assignment_id IS NOT NULL;
