CREATE TYPE water_point_kind AS ENUM ('dry_hydrant', 'hydrant', 'pond', 'tank');
CREATE TYPE water_point_status AS ENUM ('usable', 'restricted', 'out_of_service');

-- Mercator is conformal, so nearby projected points keep their order by ground distance.
CREATE FUNCTION project_to_mercator(lat double precision, lng double precision) RETURNS point
  LANGUAGE sql IMMUTABLE
  RETURN point(radians(lng), ln(tan(pi() / 4 + radians(lat) / 2)));

CREATE TABLE water_points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  station_id uuid,
  -- Not unique: neighbouring municipalities number their hydrants independently.
  number text NOT NULL DEFAULT '',
  kind water_point_kind NOT NULL,
  status water_point_status NOT NULL DEFAULT 'usable',
  -- When a member last set status by hand. An earlier failed inspection no longer changes it.
  status_set_at timestamptz,
  lat double precision NOT NULL CHECK (lat BETWEEN 41.6 AND 83.2),
  lng double precision NOT NULL CHECK (lng BETWEEN -141 AND -52.6),
  address text NOT NULL DEFAULT '',
  access_notes text NOT NULL DEFAULT '',
  volume_litres integer,
  -- The flow entered by hand, which applies until a flow test is recorded.
  initial_flow_lpm double precision,
  flow_lpm double precision,
  last_flow_test date,
  next_flow_test date GENERATED ALWAYS AS (
    CASE kind WHEN 'dry_hydrant' THEN (last_flow_test + interval '12 months')::date END
  ) STORED,
  -- NULL selects the default interval of kind.
  inspection_interval_months integer,
  -- The last inspection before the point was entered. last_inspection is never earlier.
  initial_inspection date,
  last_inspection date,
  next_inspection date GENERATED ALWAYS AS ((
    last_inspection + make_interval(months => coalesce(
      inspection_interval_months, CASE kind WHEN 'dry_hydrant' THEN 3 ELSE 12 END
    ))
  )::date) STORED,
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON water_points (department_id, archived, number, id);
CREATE INDEX ON water_points (department_id, status) WHERE NOT archived;
CREATE INDEX ON water_points USING gist (department_id, project_to_mercator(lat, lng))
  WHERE status = 'usable' AND NOT archived;
CALL isolate_by_department('water_points');
CALL track_changes('water_points', 'waterPoints');

CREATE TABLE flow_tests (
  -- A flow measured during an inspection has that inspection's id.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  water_point_id uuid NOT NULL,
  tester_id uuid NOT NULL,
  date date NOT NULL,
  flow_lpm double precision NOT NULL,
  static_pressure_kpa integer,
  residual_pressure_kpa integer,
  notes text NOT NULL DEFAULT '',
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (water_point_id, id),
  FOREIGN KEY (department_id, water_point_id) REFERENCES water_points (department_id, id),
  FOREIGN KEY (department_id, tester_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('flow_tests');
CALL track_changes('flow_tests', 'waterPoints');
