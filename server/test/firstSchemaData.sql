-- One row in every table of the schema that 0088_anonymization.sql completes.
-- It stands for an installed database, so it does not follow later migrations.
DO $$
DECLARE
  department uuid := '00000000-0000-4000-8000-000000000001';
  -- The id of each table's only row, and therefore the value of every reference.
  id uuid := '00000000-0000-4000-8000-000000000002';
  day date := '2026-12-15';
  start_time timestamptz := '2026-12-15 08:00-05';
  end_time timestamptz := '2026-12-15 20:00-05';
BEGIN
  PERFORM set_config('app.department_id', department::text, true);

  INSERT INTO accounts (id, email, created_at) VALUES (id, 'helene@tocsin.test', start_time);
  INSERT INTO sessions (account_id, created_at, refreshed_at) VALUES (id, start_time, end_time);
  INSERT INTO sign_in_codes VALUES ('helene@tocsin.test', 'hash', 1, end_time);
  INSERT INTO rate_limits VALUES ('code_email:hash', 1, 0);
  INSERT INTO departments (name, province, time_zone) VALUES ('SSI du Lac', 'QC', 'America/Toronto');
  INSERT INTO daily_checks (last_run_on) VALUES (day);

  INSERT INTO stations (id, name, address) VALUES (id, 'Caserne 1', '120, rue Principale');
  INSERT INTO ranks (id, name, level) VALUES (id, 'Directrice', 1);
  INSERT INTO skills (code, name) VALUES ('driver', 'Conduite');
  INSERT INTO members (id, account_id, display_name, email, phone, employee_number, role, rank_id, employment, hire_date)
    VALUES (id, id, 'Hélène Bergeron', 'helene@tocsin.test', '819 555-0101', '0042', 'admin', id, 'part_time', '2010-02-01');
  INSERT INTO member_stations (member_id, station_id) VALUES (id, id);
  INSERT INTO member_skills (member_id, skill) VALUES (id, 'driver');
  INSERT INTO dashboard_configs (member_id, widgets) VALUES (id, '{upcomingShifts}');
  INSERT INTO push_tokens (member_id, token) VALUES (id, 'device-1');
  INSERT INTO calendar_feeds (member_id, token_hash) VALUES (id, 'hash');
  INSERT INTO alerts (member_id, kind, ref_id, parameters, read) VALUES (id, 'replacement_expired', id, '{}', true);
  INSERT INTO media (key, owner_id, content_type, file_name, byte_count) VALUES (id, id, 'application/pdf', 'permis.pdf', 15);
  INSERT INTO media_attachments (record_type, record_id, key, reader_roles, reader_member_id)
    VALUES ('member_document', id, id, '{}', id);
  INSERT INTO member_documents (id, member_id, title, document_key, author_id) VALUES (id, id, 'Permis', id, id);
  INSERT INTO imports (author_id, entity_type, file_name, language) VALUES (id, 'member', 'membres.csv', 'fr');

  INSERT INTO shift_templates (id, station_id, name, start_time, duration_minutes) VALUES (id, id, 'Jour', '08:00', 720);
  INSERT INTO shift_template_skills (template_id, position, skill, count) VALUES (id, 0, 'driver', 1);
  INSERT INTO teams (id, station_id, name) VALUES (id, id, 'Équipe A');
  INSERT INTO team_members (team_id, member_id) VALUES (id, id);
  INSERT INTO rotations (id, station_id, pattern, anchor_date, cycle_days) VALUES (id, id, 'custom', day, 7);
  INSERT INTO rotation_templates (rotation_id, position, template_id, day_indexes) VALUES (id, 0, id, '{0,1}');
  INSERT INTO rotation_teams (rotation_id, position, team_id, offset_days) VALUES (id, 0, id, 0);
  INSERT INTO planning_runs (id, station_id, kind, from_date, to_date) VALUES (id, id, 'shifts', day, day);
  INSERT INTO shifts (id, station_id, template_id, team_id, planning_run_id, name, status, start, "end")
    VALUES (id, id, id, id, id, 'Jour', 'completed', start_time, end_time);
  INSERT INTO slots (id, shift_id, position, skill) VALUES (id, id, 0, 'driver');
  INSERT INTO assignments (id, shift_id, slot_id, member_id, status, start, "end", override_minutes, override_reason)
    VALUES (id, id, id, id, 'worked', start_time, end_time, 750, 'Relève tardive');
  INSERT INTO availability_entries (id, member_id, starts_at, ends_at, available, weekly_repeat, edited_at)
    VALUES (id, id, start_time, end_time, true, true, start_time);
  INSERT INTO availability_deadlines (id, station_id, starts_on, ends_on, due_on, period_start, period_end)
    VALUES (id, id, day, day, day - 7, start_time, end_time);
  INSERT INTO availability_confirmations (deadline_id, member_id) VALUES (id, id);
  INSERT INTO replacement_requests (id, shift_id, slot_id, assignment_id, requester_id, reason, status, start, "end", deadline)
    VALUES (id, id, id, id, id, 'Rendez-vous', 'expired', start_time, end_time, start_time);
  INSERT INTO replacement_offers (request_id, member_id, batch_number, position, recent_hours, weekly_hours, answer)
    VALUES (id, id, 1, 1, 36.5, 12, 'declined');
  INSERT INTO replacement_events (request_id, kind) VALUES (id, 'expired');
  INSERT INTO leaves (member_id, starts_on, ends_on, reason) VALUES (id, day + 60, day + 66, 'Vacances');
  INSERT INTO swaps (offered_assignment_id, offered_start, offered_end, requested_assignment_id, requested_start, requested_end, status)
    VALUES (id, start_time, end_time, id, start_time, end_time, 'withdrawn');

  INSERT INTO courses (id, name, mandatory, validity_months, linked_skill) VALUES (id, 'RCR', true, 12, 'driver');
  INSERT INTO training_sessions (id, course_id, station_id, start, "end") VALUES (id, id, id, start_time, end_time);
  INSERT INTO training_records (id, sheet_id, member_id, course_id, completed_on, hours, edited_at)
    VALUES (id, id, id, id, day, 3.5, end_time);
  INSERT INTO certifications (member_id, course_id, training_record_id, name, issued_on, expires_on)
    VALUES (id, id, id, 'RCR', day, day + 365);

  INSERT INTO assets (id, station_id, kind, category, name, serial) VALUES (id, id, 'vehicle', 'pumper', 'Autopompe 201', 'A-201');
  INSERT INTO asset_events (asset_id, type, station_id, member_id) VALUES (id, 'in_service', id, id);
  INSERT INTO maintenance_schedules (id, asset_id, name, interval_days, last_maintenance) VALUES (id, id, 'Vidange', 90, day);
  INSERT INTO maintenance_records (asset_id, schedule_id, title, date, cost) VALUES (id, id, 'Vidange', day, 412.75);
  INSERT INTO checklists (target_type, name, sections)
    VALUES ('asset', 'Ronde', '[{"title": "Cabine", "items": [{"label": "Sirène"}]}]');
  INSERT INTO inspections (id, target_type, target_id, target_name, inspector_id, date, inspected_at, result, checklist, edited_at)
    VALUES (id, 'asset', id, 'Autopompe 201', id, day, end_time, 'deficiency', '[{"item": "Sirène", "ok": false}]', end_time);
  INSERT INTO deficiencies (inspection_id, item_index, target_type, target_id, item, description, severity)
    VALUES (id, 0, 'asset', id, 'Sirène', 'Son faible', 'minor');
  INSERT INTO ppe_items (id, member_id, issued_on, type, serial, manufacture_date, retirement_date)
    VALUES (id, id, day, 'coat', 'MA-1', '2024-02-29', '2034-02-28');
  INSERT INTO ppe_events (item_id, type, date, member_id) VALUES (id, 'issued', day, id);
  INSERT INTO ppe_alerted_items (item_id, kind, ref_id) VALUES (id, 'ppe_inspection_overdue', id);

  INSERT INTO buildings (id, station_id, address, risk_level, last_inspection) VALUES (id, id, '5, rue Émard', 'high', day);
  INSERT INTO response_plans (id, building_id, title, hazards) VALUES (id, id, 'École', 'Propane');
  INSERT INTO response_plan_buildings (plan_id, building_id) VALUES (id, id);
  INSERT INTO water_points (id, number, kind, lat, lng, flow_lpm) VALUES (id, 'BS-1', 'dry_hydrant', 45.500612, -75.738712, 1500.5);
  INSERT INTO flow_tests (water_point_id, tester_id, date, flow_lpm) VALUES (id, id, day, 1500.5);
  INSERT INTO street_maps (id, file_name, segment_count, street_name_count, west, south, east, north)
    VALUES (id, 'rues.geojson', 1, 1, -75.75, 45.5, -75.72, 45.51);
  INSERT INTO roads (street_map_id, name, road_class, points, min_x, min_y, max_x, max_y)
    VALUES (id, 'Rue Émard', 'local', '[[0.28, 0.35], [0.29, 0.36]]', 0.28, 0.35, 0.29, 0.36);

  INSERT INTO activity_types (id, name, is_incident, minimum_minutes, pay_code) VALUES (id, 'Incendie', true, 180, 'INT');
  INSERT INTO activities (id, station_id, type_id, number, start, "end", minimum_minutes)
    VALUES (id, id, id, 'LAC-1', start_time, end_time, 180);
  INSERT INTO activity_attendees (activity_id, member_id) VALUES (id, id);
  INSERT INTO pay_settings (anchor_date, station_pay_code, on_call_pay_code, training_pay_code) VALUES (day, 'REG', 'GAR', 'FOR');
  INSERT INTO timesheet_confirmations (member_id, first_date, checksum, confirmed_at) VALUES (id, day, 'checksum', end_time);
  INSERT INTO pay_period_locks (first_date, last_date, start, "end") VALUES (day, day + 13, '2026-12-15 00:00-05', '2026-12-29 00:00-05');
END $$;
