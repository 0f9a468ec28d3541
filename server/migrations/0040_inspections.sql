CREATE TYPE inspection_target_type AS ENUM ('asset', 'ppe', 'building', 'water_point');
CREATE TYPE inspection_result AS ENUM ('pass', 'deficiency', 'fail');
CREATE TYPE deficiency_severity AS ENUM ('minor', 'major');
CREATE TYPE deficiency_status AS ENUM ('open', 'resolved');

CREATE TABLE checklists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  target_type inspection_target_type NOT NULL,
  -- The targets for which the form proposes this checklist. Each target type defines its values.
  category text,
  name text NOT NULL,
  sections jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1
);
CREATE UNIQUE INDEX checklist_name_taken ON checklists (department_id, target_type, lower(name));
CALL isolate_by_department('checklists');
CALL track_changes('checklists', 'checklists');

CREATE TABLE inspections (
  id uuid NOT NULL,
  department_id uuid NOT NULL,
  target_type inspection_target_type NOT NULL,
  target_id uuid NOT NULL,
  target_name text NOT NULL,
  inspector_id uuid NOT NULL,
  date date NOT NULL,
  -- When the inspection took place, which can be long before it reached the server.
  inspected_at timestamptz NOT NULL,
  -- Null when nothing could be inspected.
  result inspection_result,
  checklist_name text NOT NULL DEFAULT '',
  checklist jsonb NOT NULL DEFAULT '[]',
  notes text NOT NULL DEFAULT '',
  photo_keys text[] NOT NULL DEFAULT '{}',
  details jsonb NOT NULL DEFAULT '{}',
  edited_at timestamptz NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(target_name)) STORED,
  PRIMARY KEY (department_id, id),
  FOREIGN KEY (department_id, inspector_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON inspections (target_id, inspected_at);
CREATE INDEX ON inspections (department_id, inspected_at);
CREATE INDEX ON inspections (department_id, date);
CALL isolate_by_department('inspections');
CALL track_changes('inspections', 'inspections');

CREATE TABLE deficiencies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  inspection_id uuid NOT NULL,
  -- Index in the inspection's checklist, or -1 for a deficiency that only its notes describe.
  item_index integer NOT NULL,
  target_type inspection_target_type NOT NULL,
  target_id uuid NOT NULL,
  item text NOT NULL,
  description text NOT NULL,
  severity deficiency_severity NOT NULL,
  code_reference text NOT NULL DEFAULT '',
  photo_keys text[] NOT NULL DEFAULT '{}',
  deadline date,
  status deficiency_status NOT NULL DEFAULT 'open',
  resolved_on date,
  resolved_by uuid,
  resolution text NOT NULL DEFAULT '',
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(item || ' ' || description)
  ) STORED,
  CHECK ((status = 'resolved') = (resolved_on IS NOT NULL)),
  UNIQUE (inspection_id, item_index, department_id),
  FOREIGN KEY (department_id, inspection_id) REFERENCES inspections (department_id, id),
  FOREIGN KEY (department_id, resolved_by) REFERENCES members (department_id, id)
);
CREATE INDEX ON deficiencies (target_id);
CREATE INDEX ON deficiencies (department_id, deadline) WHERE status = 'open';
CALL isolate_by_department('deficiencies');
CALL track_changes('deficiencies', 'deficiencies');
