-- Enum equality is not leakproof, so under row-level security PostgreSQL cannot use it as an index
-- condition. It can still match it to the predicate of a partial index.
CREATE INDEX ON members (department_id) WHERE role = 'admin';
CREATE INDEX ON replacement_requests (department_id, start) WHERE status IN ('open', 'offered');
CREATE INDEX ON water_points (department_id, station_id) WHERE status <> 'usable';

CREATE INDEX ON replacement_requests (department_id, start);
CREATE INDEX ON deficiencies (department_id, resolved_on DESC, deadline);
CREATE INDEX ON buildings (station_id, next_inspection);
CREATE INDEX ON water_points (station_id);
