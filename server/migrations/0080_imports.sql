CREATE TYPE import_entity_type AS ENUM (
  'station', 'member', 'asset', 'ppe', 'certification', 'building', 'water_point'
);

-- Temporary state, so it is not audited. The records that an import creates are.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  author_id uuid NOT NULL,
  entity_type import_entity_type NOT NULL,
  file_name text NOT NULL,
  language language NOT NULL,
  -- The author's answers, and changes to the suggested mapping.
  settings jsonb NOT NULL DEFAULT '{}',
  -- NULL until the import is committed.
  result jsonb,
  FOREIGN KEY (department_id, author_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('imports');
