-- Does the work of record_change once per INSERT statement. Once per row, it was most of the cost of
-- an import.
CREATE FUNCTION record_insertions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  department uuid;
BEGIN
  FOR department IN
    WITH audited_rows AS MATERIALIZED (
      SELECT to_jsonb(inserted_rows) - 'search_text' AS row_after FROM inserted_rows
    ), events AS (
      INSERT INTO audit_events (department_id, actor_id, entity_type, entity_id, after)
      SELECT coalesce(row_after ->> 'department_id', row_after ->> 'id')::uuid,
        nullif(current_setting('app.actor_id', true), '')::uuid,
        TG_TABLE_NAME, row_after ->> 'id', row_after
      FROM audited_rows
      RETURNING department_id
    )
    SELECT DISTINCT department_id FROM events
  LOOP
    PERFORM pg_notify('live_events', json_build_object(
      'audienceId', department,
      'event', json_build_object('type', 'changed', 'topic', TG_ARGV[0])
    )::text);
  END LOOP;
  RETURN NULL;
END $$;

-- Audits every write to table_name, and tells connected devices to refetch queries on topic.
CREATE OR REPLACE PROCEDURE track_changes(table_name regclass, topic text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER record_insertions AFTER INSERT ON %s REFERENCING NEW TABLE AS inserted_rows
     FOR EACH STATEMENT EXECUTE FUNCTION record_insertions(%L)',
    table_name, topic
  );
  EXECUTE format(
    'CREATE OR REPLACE TRIGGER record_change AFTER UPDATE OR DELETE ON %s
     FOR EACH ROW EXECUTE FUNCTION record_change(%L)',
    table_name, topic
  );
END $$;

DO $$
DECLARE
  tracked record;
BEGIN
  -- tgargs holds the topic, followed by a zero byte.
  FOR tracked IN
    SELECT tgrelid::regclass AS table_name, convert_from(rtrim(tgargs, '\x00'), 'UTF8') AS topic
    FROM pg_trigger WHERE tgname = 'record_change'
  LOOP
    CALL track_changes(tracked.table_name, tracked.topic);
  END LOOP;
END $$;
