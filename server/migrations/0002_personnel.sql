CREATE TABLE stations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  name text NOT NULL,
  address text NOT NULL DEFAULT '',
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (department_id, id)
);
CREATE UNIQUE INDEX station_name_taken ON stations (department_id, lower(name));
CALL isolate_by_department('stations');
CALL track_changes('stations', 'stations');

CREATE TABLE ranks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  name text NOT NULL,
  -- A greater level is a more senior rank.
  level integer NOT NULL,
  UNIQUE (department_id, id)
);
CREATE UNIQUE INDEX rank_name_taken ON ranks (department_id, lower(name));
CALL isolate_by_department('ranks');
CALL track_changes('ranks', 'ranks');

CREATE TABLE skills (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  code text NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  CONSTRAINT skill_code_taken UNIQUE (department_id, code)
);
CREATE UNIQUE INDEX skill_name_taken ON skills (department_id, lower(name));
CALL isolate_by_department('skills');
CALL track_changes('skills', 'skills');

CREATE TYPE member_role AS ENUM ('admin', 'officer', 'firefighter', 'prevention');
CREATE TYPE employment AS ENUM ('full_time', 'part_time');
CREATE TYPE language AS ENUM ('fr', 'en');

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  account_id uuid REFERENCES accounts,
  display_name text NOT NULL,
  email text CHECK (email = lower(email)),
  phone text,
  employee_number text,
  role member_role NOT NULL,
  rank_id uuid,
  employment employment NOT NULL,
  hire_date date,
  rank_date date,
  language language NOT NULL DEFAULT 'fr',
  photo_key uuid,
  active boolean NOT NULL DEFAULT true,
  -- Set while an invitation is pending. Only an invited member is linked to an account.
  invited_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(display_name || ' ' || coalesce(employee_number, ''))
  ) STORED,
  UNIQUE (department_id, id),
  UNIQUE (account_id, department_id),
  CONSTRAINT member_email_taken UNIQUE (email, department_id),
  CONSTRAINT employee_number_taken UNIQUE (department_id, employee_number),
  FOREIGN KEY (department_id, rank_id) REFERENCES ranks (department_id, id)
);
CREATE INDEX ON members (department_id, search_text, id);
CALL isolate_by_department('members');
CALL track_changes('members', 'members');

CREATE TABLE member_stations (
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  station_id uuid NOT NULL,
  PRIMARY KEY (member_id, station_id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON member_stations (station_id);
CALL isolate_by_department('member_stations');
CALL track_changes('member_stations', 'members');

CREATE TABLE member_skills (
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  skill text NOT NULL,
  PRIMARY KEY (member_id, skill),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, skill) REFERENCES skills (department_id, code)
);
CALL isolate_by_department('member_skills');
CALL track_changes('member_skills', 'members');
