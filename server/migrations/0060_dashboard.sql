CREATE TABLE dashboard_configs (
  member_id uuid PRIMARY KEY,
  department_id uuid NOT NULL,
  widgets text[] NOT NULL,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('dashboard_configs');
CALL track_changes('dashboard_configs', 'dashboard');
