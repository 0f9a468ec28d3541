CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind text NOT NULL,
  ref_id uuid NOT NULL,
  parameters jsonb NOT NULL,
  deduplication_key text,
  read boolean NOT NULL DEFAULT false,
  -- When the first of the member's devices received the alert.
  acknowledged_at timestamptz,
  emailed_at timestamptz,
  resolved_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  UNIQUE (department_id, id),
  UNIQUE (ref_id, kind, member_id, deduplication_key),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON alerts (member_id, created_at, id);
CREATE INDEX ON alerts (member_id, created_at, id) WHERE NOT read AND resolved_at IS NULL;
CALL isolate_by_department('alerts');

-- Unlike track_changes, which tells the whole department, this tells the alert's member only.
CREATE FUNCTION announce_alert_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_events', json_build_object(
    'audienceId', NEW.member_id,
    'event', json_build_object('type', 'changed', 'topic', 'alerts')
  )::text);
  RETURN NULL;
END $$;
CREATE TRIGGER announce_alert_change AFTER INSERT OR UPDATE OF read, resolved_at ON alerts
  FOR EACH ROW EXECUTE FUNCTION announce_alert_change();

CREATE TABLE push_tokens (
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  token text NOT NULL,
  registered_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (member_id, token),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('push_tokens');
