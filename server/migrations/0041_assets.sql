CREATE TYPE asset_kind AS ENUM ('vehicle', 'equipment');
CREATE TYPE asset_category AS ENUM (
  'pumper', 'tanker', 'aerial', 'rescue', 'scba', 'cylinder', 'hose', 'ladder', 'power_tool'
);
CREATE TYPE asset_status AS ENUM ('in_service', 'out_of_service');
CREATE TYPE asset_event_type AS ENUM (
  'in_service', 'out_of_service', 'transferred', 'archived', 'restored'
);

CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  station_id uuid NOT NULL,
  kind asset_kind NOT NULL,
  category asset_category,
  name text NOT NULL,
  serial text NOT NULL DEFAULT '',
  model text NOT NULL DEFAULT '',
  model_year integer,
  notes text NOT NULL DEFAULT '',
  photo_key uuid,
  status asset_status NOT NULL DEFAULT 'in_service',
  returned_to_service_at timestamptz,
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(name || ' ' || serial || ' ' || model)
  ) STORED,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON assets (department_id, kind, search_text, id);
CREATE INDEX ON assets (station_id, kind, search_text, id);
CALL isolate_by_department('assets');
CALL track_changes('assets', 'assets');

CREATE TABLE asset_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  type asset_event_type NOT NULL,
  -- The asset's station after the event.
  station_id uuid NOT NULL,
  reason text NOT NULL DEFAULT '',
  member_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, asset_id) REFERENCES assets (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON asset_events (asset_id, created_at);
CALL isolate_by_department('asset_events');
CALL track_changes('asset_events', 'assets');

CREATE TABLE maintenance_schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  name text NOT NULL,
  interval_days integer NOT NULL CHECK (interval_days > 0),
  -- The date entered by hand. It applies again if the later records are deleted.
  baseline_date date,
  last_maintenance date,
  next_due date GENERATED ALWAYS AS (last_maintenance + interval_days) STORED,
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, asset_id) REFERENCES assets (department_id, id)
);
CREATE INDEX ON maintenance_schedules (asset_id);
CREATE INDEX ON maintenance_schedules (department_id, next_due);
CALL isolate_by_department('maintenance_schedules');
CALL track_changes('maintenance_schedules', 'assets');

CREATE TABLE maintenance_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  -- Null for a repair or other unscheduled work.
  schedule_id uuid,
  title text NOT NULL,
  date date NOT NULL,
  cost numeric(10, 2) CHECK (cost >= 0),
  odometer_km integer,
  performed_by text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  document_key uuid,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, asset_id) REFERENCES assets (department_id, id),
  FOREIGN KEY (department_id, schedule_id) REFERENCES maintenance_schedules (department_id, id)
    ON DELETE SET NULL (schedule_id)
);
CREATE INDEX ON maintenance_records (asset_id, date);
CREATE INDEX ON maintenance_records (schedule_id);
CREATE INDEX ON maintenance_records (department_id, date);
CALL isolate_by_department('maintenance_records');
CALL track_changes('maintenance_records', 'assets');
