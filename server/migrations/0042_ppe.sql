CREATE TYPE ppe_type AS ENUM ('coat', 'pants', 'helmet', 'gloves', 'boots', 'hood');
CREATE TYPE ppe_status AS ENUM ('in_service', 'repair', 'retired');
CREATE TYPE ppe_condition AS ENUM ('new', 'good', 'worn');
CREATE TYPE ppe_cleaning_reason AS ENUM ('scheduled', 'exposure');
CREATE TYPE ppe_disposal_method AS ENUM ('destroyed', 'training', 'returned_to_manufacturer');
CREATE TYPE ppe_event_type AS ENUM (
  'issued', 'returned', 'cleaned', 'sent_to_repair', 'repaired', 'retired', 'disposed'
);

CREATE TABLE ppe_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  member_id uuid,
  issued_on date,
  -- Where the item is kept while it has no wearer. Null is the department's common reserve.
  station_id uuid,
  type ppe_type NOT NULL,
  -- Not unique: gloves and hoods often carry only a lot number.
  serial text NOT NULL,
  manufacturer text NOT NULL DEFAULT '',
  model text NOT NULL DEFAULT '',
  size text NOT NULL DEFAULT '',
  replacement_cost numeric(9, 2),
  notes text NOT NULL DEFAULT '',
  manufacture_date date NOT NULL,
  retirement_date date NOT NULL,
  -- Past retirement_date, the item reads as retired whatever this column holds.
  status ppe_status NOT NULL DEFAULT 'in_service',
  status_since date,
  returned_to_service_at timestamptz,
  -- The last advanced inspection before the item was entered.
  initial_advanced_inspection date,
  last_advanced_inspection date,
  next_advanced_inspection date NOT NULL GENERATED ALWAYS AS (
    (coalesce(last_advanced_inspection, manufacture_date) + interval '12 months')::date
  ) STORED,
  last_cleaning date,
  next_cleaning date GENERATED ALWAYS AS (
    CASE WHEN member_id IS NOT NULL
      THEN (coalesce(last_cleaning, issued_on) + interval '6 months')::date
    END
  ) STORED,
  version integer NOT NULL DEFAULT 1,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(serial || ' ' || manufacturer || ' ' || model)
  ) STORED,
  CHECK (retirement_date BETWEEN manufacture_date AND manufacture_date + interval '10 years'),
  CHECK ((member_id IS NULL) = (issued_on IS NULL)),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
);
CREATE INDEX ON ppe_items (member_id);
CREATE INDEX ON ppe_items (department_id, next_advanced_inspection);
CREATE INDEX ON ppe_items (department_id, next_cleaning);
CALL isolate_by_department('ppe_items');
CALL track_changes('ppe_items', 'ppe');

CREATE TABLE ppe_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  -- Orders the events of one date.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  item_id uuid NOT NULL,
  type ppe_event_type NOT NULL,
  date date NOT NULL,
  -- The wearer who received or returned the item.
  member_id uuid,
  condition ppe_condition,
  cleaning_reason ppe_cleaning_reason,
  disposal_method ppe_disposal_method,
  performed_by text NOT NULL DEFAULT '',
  cost numeric(9, 2),
  notes text NOT NULL DEFAULT '',
  FOREIGN KEY (department_id, item_id) REFERENCES ppe_items (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON ppe_events (item_id, date);
CALL isolate_by_department('ppe_events');
CALL track_changes('ppe_events', 'ppe');

-- The items that each unresolved alert covers. One alert covers several items of one wearer.
CREATE TABLE ppe_alerted_items (
  department_id uuid NOT NULL,
  item_id uuid NOT NULL,
  kind text NOT NULL,
  ref_id uuid NOT NULL,
  PRIMARY KEY (item_id, kind),
  FOREIGN KEY (department_id, item_id) REFERENCES ppe_items (department_id, id)
);
CREATE INDEX ON ppe_alerted_items (ref_id);
CALL isolate_by_department('ppe_alerted_items');
