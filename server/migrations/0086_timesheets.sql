CREATE TYPE pay_frequency AS ENUM ('weekly', 'biweekly', 'semimonthly', 'monthly');

CREATE TABLE pay_settings (
  department_id uuid PRIMARY KEY REFERENCES departments,
  frequency pay_frequency NOT NULL DEFAULT 'biweekly',
  -- The first day of any one weekly or biweekly period.
  anchor_date date NOT NULL,
  station_pay_code text NOT NULL,
  on_call_pay_code text NOT NULL,
  training_pay_code text NOT NULL
);
CALL isolate_by_department('pay_settings');
CALL track_changes('pay_settings', 'timesheets');

CREATE TABLE timesheet_confirmations (
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  first_date date NOT NULL,
  -- Identifies the entries that the member confirmed, so that a later change is detected.
  checksum text NOT NULL,
  confirmed_at timestamptz NOT NULL,
  PRIMARY KEY (department_id, first_date, member_id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('timesheet_confirmations');
CALL track_changes('timesheet_confirmations', 'timesheets');

CREATE TABLE pay_period_locks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments,
  first_date date NOT NULL,
  last_date date NOT NULL,
  -- The same period as instants, since PostgreSQL's zone rules are not used.
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL,
  locked_at timestamptz NOT NULL DEFAULT current_instant(),
  CONSTRAINT period_locked EXCLUDE USING gist (
    department_id WITH =, daterange(first_date, last_date, '[]') WITH &&
  )
);
CALL isolate_by_department('pay_period_locks');
CALL track_changes('pay_period_locks', 'timesheets');

-- Writers of hours share this advisory lock. Locking a period takes it exclusively, so no write
-- that passed the check can commit after the period is locked.
CREATE FUNCTION get_hours_lock_key(department uuid) RETURNS bigint LANGUAGE sql IMMUTABLE
  RETURN hashtextextended('hours:' || department::text, 0);

CREATE FUNCTION assert_period_unlocked(
  department uuid, instant timestamptz DEFAULT NULL, local_date date DEFAULT NULL
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(get_hours_lock_key(department));
  IF EXISTS (
    SELECT FROM pay_period_locks
    WHERE department_id = department
      AND ((instant >= start AND instant < "end") OR local_date BETWEEN first_date AND last_date)
  ) THEN
    RAISE exclusion_violation USING CONSTRAINT = 'period_locked',
      MESSAGE = format('%s is in a locked pay period', coalesce(instant::text, local_date::text));
  END IF;
END $$;

CREATE FUNCTION guard_assignment_hours() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Completion always passes, so that its job cannot fail. It never applies to a locked period:
  -- one with a running shift cannot be locked, and its drafts cannot be published.
  IF (OLD.status = NEW.status OR (OLD.status = 'assigned' AND NEW.status = 'worked'))
    AND (OLD.member_id, OLD.shift_id, OLD.start, OLD."end", OLD.override_minutes)
      IS NOT DISTINCT FROM (NEW.member_id, NEW.shift_id, NEW.start, NEW."end", NEW.override_minutes)
  THEN
    RETURN NULL;
  END IF;
  IF OLD.status = 'worked' THEN
    PERFORM assert_period_unlocked(OLD.department_id, OLD.start);
  END IF;
  IF NEW.status IN ('assigned', 'worked') THEN
    PERFORM assert_period_unlocked(NEW.department_id, NEW.start);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER guard_hours AFTER INSERT OR UPDATE OR DELETE ON assignments
  FOR EACH ROW EXECUTE FUNCTION guard_assignment_hours();

CREATE FUNCTION guard_shift_hours() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_unlocked(department_id, start) FROM assignments
  WHERE shift_id = NEW.id AND status IN ('assigned', 'worked');
  RETURN NULL;
END $$;
CREATE TRIGGER guard_hours AFTER UPDATE ON shifts FOR EACH ROW
  WHEN (OLD.type <> NEW.type OR (OLD.status = 'planned' AND NEW.status IN ('confirmed', 'completed')))
  EXECUTE FUNCTION guard_shift_hours();

CREATE FUNCTION guard_training_hours() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (OLD.member_id, OLD.completed_on, OLD.hours, OLD.deleted)
    = (NEW.member_id, NEW.completed_on, NEW.hours, NEW.deleted)
  THEN
    RETURN NULL;
  END IF;
  IF OLD.hours > 0 AND NOT OLD.deleted THEN
    PERFORM assert_period_unlocked(OLD.department_id, local_date => OLD.completed_on);
  END IF;
  IF NEW.hours > 0 AND NOT NEW.deleted THEN
    PERFORM assert_period_unlocked(NEW.department_id, local_date => NEW.completed_on);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER guard_hours AFTER INSERT OR UPDATE OR DELETE ON training_records
  FOR EACH ROW EXECUTE FUNCTION guard_training_hours();

CREATE FUNCTION guard_activity_hours() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (OLD.type_id, OLD.start, OLD."end") IS DISTINCT FROM (NEW.type_id, NEW.start, NEW."end") THEN
    PERFORM assert_period_unlocked(OLD.department_id, OLD.start);
    PERFORM assert_period_unlocked(NEW.department_id, NEW.start);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER guard_hours AFTER INSERT OR UPDATE OR DELETE ON activities
  FOR EACH ROW EXECUTE FUNCTION guard_activity_hours();

CREATE FUNCTION guard_attendee_hours() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_period_unlocked(department_id, start) FROM activities
  WHERE id IN (OLD.activity_id, NEW.activity_id);
  RETURN NULL;
END $$;
CREATE TRIGGER guard_hours AFTER INSERT OR UPDATE OR DELETE ON activity_attendees
  FOR EACH ROW EXECUTE FUNCTION guard_attendee_hours();
