CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Table owners and superusers bypass row-level security, so department transactions switch to this
-- role. Roles are cluster-wide: another database may have created it, possibly concurrently.
-- An operator may also create and grant it in advance, so that the owner needs no CREATEROLE.
DO $$
DECLARE
  -- Since PostgreSQL 16, a role's creator is a member that cannot yet SET ROLE to it.
  required_privilege text := CASE
    WHEN current_setting('server_version_num')::integer >= 160000 THEN 'SET' ELSE 'MEMBER'
  END;
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'tocsin_tenant') THEN
    CREATE ROLE tocsin_tenant NOLOGIN;
  END IF;
  IF NOT pg_has_role('tocsin_tenant', required_privilege) THEN
    GRANT tocsin_tenant TO CURRENT_USER;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;

-- A transaction-local setting reverts to '' rather than NULL, hence nullif.
CREATE FUNCTION current_department_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.department_id', true), '')::uuid;

-- The injected clock's time at the start of the department transaction.
CREATE FUNCTION current_instant() RETURNS timestamptz LANGUAGE sql STABLE
  RETURN coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN lower(public.unaccent('public.unaccent', value));

CREATE FUNCTION enqueue_job(name text, payload json, run_at timestamptz, job_key text)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog AS $$
  SELECT graphile_worker.add_job(name, payload, run_at => run_at, job_key => job_key);
$$;

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  device_name text,
  -- Highest refresh token generation that the device has presented.
  generation integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- Column layout required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TYPE province AS ENUM (
  'AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT'
);

CREATE TABLE departments (
  id uuid PRIMARY KEY DEFAULT current_department_id(),
  name text NOT NULL,
  province province NOT NULL,
  time_zone text NOT NULL,
  week_start_day integer NOT NULL DEFAULT 0 CHECK (week_start_day BETWEEN 0 AND 6),
  max_weekly_hours integer NOT NULL DEFAULT 48,
  on_call_counts_toward_limit boolean NOT NULL DEFAULT false,
  replacement_approval_required boolean NOT NULL DEFAULT false,
  firefighters_can_inspect boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT current_instant()
);
ALTER TABLE departments ENABLE ROW LEVEL SECURITY;
CREATE POLICY department_isolation ON departments USING (id = current_department_id());
GRANT SELECT, INSERT, UPDATE ON departments TO tocsin_tenant;

-- Restricts table_name to the current department and fills its department_id on insert.
-- The subquery makes PostgreSQL read the setting once per statement instead of once per row.
CREATE PROCEDURE isolate_by_department(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ALTER department_id SET DEFAULT current_department_id()', table_name);
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    'CREATE POLICY department_isolation ON %s USING (department_id = (SELECT current_department_id()))',
    table_name
  );
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO tocsin_tenant', table_name);
END $$;

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  department_id uuid NOT NULL REFERENCES departments,
  actor_id uuid,
  entity_type text NOT NULL,
  entity_id text,
  before jsonb,
  after jsonb,
  created_at timestamptz NOT NULL DEFAULT current_instant()
);
CREATE INDEX ON audit_events (department_id, id);
CALL isolate_by_department('audit_events');
REVOKE UPDATE, DELETE ON audit_events FROM tocsin_tenant;

CREATE FUNCTION record_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  row_before jsonb := to_jsonb(OLD) - 'search_text';
  row_after jsonb := to_jsonb(NEW) - 'search_text';
  changed_row jsonb := coalesce(row_after, row_before);
  department uuid := coalesce(changed_row ->> 'department_id', changed_row ->> 'id');
BEGIN
  IF row_before = row_after THEN
    RETURN NULL;
  END IF;
  INSERT INTO audit_events (department_id, actor_id, entity_type, entity_id, before, after)
  VALUES (
    department, nullif(current_setting('app.actor_id', true), '')::uuid,
    TG_TABLE_NAME, changed_row ->> 'id', row_before, row_after
  );
  -- PostgreSQL delivers identical notifications once per transaction.
  PERFORM pg_notify('live_events', json_build_object(
    'audienceId', department,
    'event', json_build_object('type', 'changed', 'topic', TG_ARGV[0])
  )::text);
  RETURN NULL;
END $$;

-- Audits every write to table_name, and tells connected devices to refetch queries on topic.
CREATE PROCEDURE track_changes(table_name regclass, topic text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %s
     FOR EACH ROW EXECUTE FUNCTION record_change(%L)',
    table_name, topic
  );
END $$;

CALL track_changes('departments', 'departments');

CREATE TABLE daily_checks (
  department_id uuid PRIMARY KEY REFERENCES departments,
  last_run_on date NOT NULL
);
CALL isolate_by_department('daily_checks');
