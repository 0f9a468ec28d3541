CREATE TYPE risk_level AS ENUM ('low', 'medium', 'high', 'very_high');
CREATE TYPE building_use AS ENUM (
  'residential', 'care', 'assembly', 'commercial', 'industrial', 'agricultural', 'other'
);

CREATE TABLE buildings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  station_id uuid,
  address text NOT NULL,
  municipality text NOT NULL DEFAULT '',
  name text NOT NULL DEFAULT '',
  use building_use,
  risk_level risk_level NOT NULL,
  owner_name text NOT NULL DEFAULT '',
  owner_address text NOT NULL DEFAULT '',
  contacts jsonb NOT NULL DEFAULT '[]',
  lat double precision,
  lng double precision,
  notes text NOT NULL DEFAULT '',
  -- NULL selects the default interval of risk_level.
  inspection_interval_months integer,
  -- The last inspection before the building was entered. last_inspection is never earlier.
  initial_inspection date,
  last_inspection date,
  next_inspection date GENERATED ALWAYS AS ((
    last_inspection + make_interval(months => coalesce(
      inspection_interval_months,
      CASE risk_level WHEN 'very_high' THEN 12 WHEN 'high' THEN 36 ELSE 60 END
    ))
  )::date) STORED,
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(address || ' ' || municipality || ' ' || name || ' ' || owner_name)
  ) STORED,
  -- The street, then the zero-padded civic number: the order of door-to-door visits.
  sort_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(regexp_replace(address, '^\d\S*\s+', ''))
      || ' ' || lpad(coalesce(substring(address FROM '^\d+'), ''), 8, '0')
  ) STORED,
  UNIQUE (department_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON buildings (department_id, archived, sort_key, id) INCLUDE (search_text);
CREATE INDEX ON buildings (department_id, next_inspection, risk_level DESC, sort_key, id)
  WHERE NOT archived;
CALL isolate_by_department('buildings');
CALL track_changes('buildings', 'buildings');
