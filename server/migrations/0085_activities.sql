CREATE TABLE activity_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  name text NOT NULL,
  is_incident boolean NOT NULL DEFAULT false,
  minimum_minutes integer NOT NULL DEFAULT 0 CHECK (minimum_minutes >= 0),
  pay_code text NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (department_id, id)
);
CREATE UNIQUE INDEX activity_type_name_taken ON activity_types (department_id, lower(name));
CALL isolate_by_department('activity_types');
CALL track_changes('activity_types', 'activities');

CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  type_id uuid NOT NULL,
  number text NOT NULL DEFAULT '',
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL CHECK ("end" > start),
  notes text NOT NULL DEFAULT '',
  -- Copied from the type, so that a new minimum does not change past hours.
  minimum_minutes integer NOT NULL,
  paid_minutes integer NOT NULL GENERATED ALWAYS AS (
    greatest(minimum_minutes, (extract(epoch FROM "end" - start) / 60)::integer)
  ) STORED,
  is_minimum_applied boolean NOT NULL GENERATED ALWAYS AS (
    make_interval(mins => minimum_minutes) > "end" - start
  ) STORED,
  version integer NOT NULL DEFAULT 1,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(number || ' ' || notes)
  ) STORED,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  FOREIGN KEY (department_id, type_id) REFERENCES activity_types (department_id, id)
);
CREATE UNIQUE INDEX activity_number_taken ON activities (department_id, lower(number))
  WHERE number <> '';
CREATE INDEX ON activities (department_id, start, id);
CALL isolate_by_department('activities');
CALL track_changes('activities', 'activities');

CREATE TABLE activity_attendees (
  department_id uuid NOT NULL,
  activity_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (activity_id, member_id),
  FOREIGN KEY (department_id, activity_id) REFERENCES activities (department_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON activity_attendees (member_id);
CALL isolate_by_department('activity_attendees');
CALL track_changes('activity_attendees', 'activities');
