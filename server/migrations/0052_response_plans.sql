CREATE TABLE response_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  building_id uuid NOT NULL,
  title text NOT NULL,
  contacts jsonb NOT NULL DEFAULT '[]',
  hazards text NOT NULL DEFAULT '',
  occupants text NOT NULL DEFAULT '',
  access text NOT NULL DEFAULT '',
  utilities text NOT NULL DEFAULT '',
  protection text NOT NULL DEFAULT '',
  construction text NOT NULL DEFAULT '',
  water_supply text NOT NULL DEFAULT '',
  tactics text NOT NULL DEFAULT '',
  file_keys uuid[] NOT NULL DEFAULT '{}',
  review_date date,
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL DEFAULT current_instant(),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, building_id) REFERENCES buildings (department_id, id)
);
CREATE INDEX ON response_plans (department_id, archived, normalize_search_text(title), id);
CREATE INDEX ON response_plans (building_id);
CALL isolate_by_department('response_plans');
CALL track_changes('response_plans', 'responsePlans');

-- The buildings that a plan covers besides its main one.
CREATE TABLE response_plan_buildings (
  department_id uuid NOT NULL,
  plan_id uuid NOT NULL,
  building_id uuid NOT NULL,
  PRIMARY KEY (plan_id, building_id),
  FOREIGN KEY (department_id, plan_id) REFERENCES response_plans (department_id, id),
  FOREIGN KEY (department_id, building_id) REFERENCES buildings (department_id, id)
);
CREATE INDEX ON response_plan_buildings (building_id);
CALL isolate_by_department('response_plan_buildings');
CALL track_changes('response_plan_buildings', 'responsePlans');
