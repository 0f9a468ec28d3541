-- Each upload gets a new id, which also names its tile cache on the server and on devices.
CREATE TABLE street_maps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL UNIQUE REFERENCES departments,
  file_name text NOT NULL,
  segment_count integer NOT NULL,
  street_name_count integer NOT NULL,
  west double precision NOT NULL,
  south double precision NOT NULL,
  east double precision NOT NULL,
  north double precision NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT current_instant(),
  UNIQUE (department_id, id)
);
CALL isolate_by_department('street_maps');
CALL track_changes('street_maps', 'tiles');

CREATE TYPE road_class AS ENUM ('local', 'collector', 'arterial', 'highway');

-- Derived from the uploaded file, so only street_maps is audited.
-- Coordinates are Web Mercator, from 0 to 1.
CREATE TABLE roads (
  department_id uuid NOT NULL,
  street_map_id uuid NOT NULL,
  name text NOT NULL,
  road_class road_class NOT NULL,
  points json NOT NULL,
  min_x double precision NOT NULL,
  min_y double precision NOT NULL,
  max_x double precision NOT NULL,
  max_y double precision NOT NULL,
  FOREIGN KEY (department_id, street_map_id) REFERENCES street_maps (department_id, id)
    ON DELETE CASCADE
);
CREATE INDEX ON roads (department_id, street_map_id, min_x, max_x, min_y, max_y);
CALL isolate_by_department('roads');
