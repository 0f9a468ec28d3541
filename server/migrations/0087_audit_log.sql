-- The member whom an event concerns. It is a column because row-level security keeps a condition
-- on a jsonb operator from using an index.
ALTER TABLE audit_events ADD subject_id uuid GENERATED ALWAYS AS ((
  CASE WHEN entity_type = 'members' THEN entity_id
    ELSE coalesce(coalesce(after, before) ->> 'member_id', coalesce(after, before) ->> 'requester_id')
  END
)::uuid) STORED;

-- One index per filter of the audit log, each in the order of the list.
DROP INDEX audit_events_department_id_id_idx;
CREATE INDEX ON audit_events (department_id, created_at, id);
CREATE INDEX ON audit_events (department_id, entity_type, created_at, id);
CREATE INDEX ON audit_events (actor_id, created_at, id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON audit_events (subject_id, created_at, id) WHERE subject_id IS NOT NULL;
CREATE INDEX ON audit_events USING hash (entity_id);
