CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  name text NOT NULL,
  mandatory boolean NOT NULL DEFAULT false,
  validity_months integer CHECK (validity_months > 0),
  -- The course applies to members with one of these ranks or skills, or to all if both are empty.
  scope_rank_ids uuid[] NOT NULL DEFAULT '{}',
  scope_skills text[] NOT NULL DEFAULT '{}',
  linked_skill text,
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, linked_skill) REFERENCES skills (department_id, code)
);
CREATE UNIQUE INDEX course_name_taken ON courses (department_id, normalize_search_text(name));
CALL isolate_by_department('courses');
CALL track_changes('courses', 'training');

CREATE TABLE training_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  course_id uuid NOT NULL,
  -- NULL for a session that is open to every station.
  station_id uuid,
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL CHECK ("end" > start),
  location text NOT NULL DEFAULT '',
  instructor text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  FOREIGN KEY (department_id, course_id) REFERENCES courses (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON training_sessions (department_id, start);
CALL isolate_by_department('training_sessions');
CALL track_changes('training_sessions', 'training');

CREATE TABLE training_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  -- Groups the records of one attendance sheet. A session's sheet has the session's id.
  sheet_id uuid NOT NULL,
  member_id uuid NOT NULL,
  course_id uuid NOT NULL,
  completed_on date NOT NULL,
  hours numeric(6, 2) NOT NULL CHECK (hours >= 0),
  edited_at timestamptz NOT NULL,
  -- A tombstone, which keeps an older queued write from restoring the record.
  deleted boolean NOT NULL DEFAULT false,
  UNIQUE (department_id, id),
  UNIQUE (department_id, sheet_id, member_id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, course_id) REFERENCES courses (department_id, id)
);
CREATE INDEX ON training_records (member_id, completed_on);
CREATE INDEX ON training_records (department_id, completed_on);
CALL isolate_by_department('training_records');
CALL track_changes('training_records', 'training');

CREATE TABLE certifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  course_id uuid,
  training_record_id uuid UNIQUE,
  name text NOT NULL,
  issued_on date NOT NULL,
  expires_on date CHECK (expires_on >= issued_on),
  document_key uuid,
  -- A member's certifications with the same key are renewals of one another.
  series_key text NOT NULL GENERATED ALWAYS AS (
    coalesce(course_id::text, normalize_search_text(name))
  ) STORED,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, course_id) REFERENCES courses (department_id, id),
  FOREIGN KEY (department_id, training_record_id) REFERENCES training_records (department_id, id)
);
CREATE INDEX ON certifications (member_id, series_key, issued_on);
CREATE INDEX ON certifications (department_id, expires_on);
CREATE INDEX ON certifications (course_id, member_id, issued_on, expires_on, id);
CALL isolate_by_department('certifications');
CALL track_changes('certifications', 'certifications');
