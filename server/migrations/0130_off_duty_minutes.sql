-- Replaces the activity's paid_minutes for an attendee whose station shift overlaps it, since the
-- shift already counts that time. It is null for the other attendees.
ALTER TABLE activity_attendees ADD off_duty_minutes integer;

-- The minutes outside the member's station shifts. The minimum pays for a call-back, so it does not
-- apply to a member who is on duty when the activity starts.
CREATE FUNCTION calculate_off_duty_minutes(activity uuid, member uuid) RETURNS integer
LANGUAGE sql STABLE RETURN (
  SELECT greatest(
    CASE WHEN min(assignments.start) > activities.start THEN minimum_minutes END,
    extract(epoch FROM activities."end" - activities.start - sum(
      least(assignments."end", activities."end") - greatest(assignments.start, activities.start)
    )) / 60
  )
  FROM activities, assignments JOIN shifts ON shifts.id = shift_id
  WHERE activities.id = activity AND member_id = member
    AND assignments.status IN ('assigned', 'worked')
    AND assignments.start < activities."end" AND assignments."end" > activities.start
    AND shifts.type = 'shift' AND shifts.status <> 'planned'
  GROUP BY activities.id
);

CREATE FUNCTION set_off_duty_minutes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.off_duty_minutes := calculate_off_duty_minutes(NEW.activity_id, NEW.member_id);
  RETURN NEW;
END $$;
CREATE TRIGGER set_off_duty_minutes BEFORE INSERT ON activity_attendees
  FOR EACH ROW EXECUTE FUNCTION set_off_duty_minutes();

-- Recalculates the activities that overlap the changed row, except those of a locked pay period.
CREATE FUNCTION update_off_duty_minutes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activity_attendees
  SET off_duty_minutes = calculate_off_duty_minutes(activity_id, member_id)
  WHERE activity_id = ANY(ARRAY(
    SELECT id FROM activities
    WHERE department_id = NEW.department_id
      AND start < greatest(OLD."end", NEW."end") AND "end" > least(OLD.start, NEW.start)
      -- Bounds the index scan. No activity lasts that long.
      AND start > least(OLD.start, NEW.start) - interval '2 days'
      AND NOT EXISTS (
        SELECT FROM pay_period_locks AS locks
        WHERE locks.department_id = activities.department_id
          AND activities.start >= locks.start AND activities.start < locks."end"
      )
  ));
  RETURN NULL;
END $$;
CREATE TRIGGER update_off_duty_minutes AFTER UPDATE ON activities
  FOR EACH ROW EXECUTE FUNCTION update_off_duty_minutes();
CREATE TRIGGER update_off_duty_minutes AFTER UPDATE OF status, start, "end" ON assignments
  FOR EACH ROW EXECUTE FUNCTION update_off_duty_minutes();

-- No activity starts in the future, so generating or publishing a schedule skips the function.
CREATE TRIGGER update_off_duty_minutes_on_insert AFTER INSERT ON assignments FOR EACH ROW
  WHEN (NEW.start < current_instant() + interval '2 days') EXECUTE FUNCTION update_off_duty_minutes();
CREATE TRIGGER update_off_duty_minutes AFTER UPDATE OF status, type ON shifts FOR EACH ROW
  WHEN (NEW.start < current_instant() + interval '2 days') EXECUTE FUNCTION update_off_duty_minutes();

-- A locked pay period keeps the hours that were exported.
UPDATE activity_attendees
SET off_duty_minutes = calculate_off_duty_minutes(activity_id, member_id)
FROM activities
WHERE activities.id = activity_id AND NOT EXISTS (
  SELECT FROM pay_period_locks AS locks
  WHERE locks.department_id = activities.department_id
    AND activities.start >= locks.start AND activities.start < locks."end"
);
