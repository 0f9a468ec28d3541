CREATE TYPE replacement_status AS ENUM ('open', 'offered', 'filled', 'expired', 'cancelled');
CREATE TYPE offer_answer AS ENUM ('accepted', 'declined');
CREATE TYPE replacement_event_kind AS ENUM (
  'created', 'approved', 'offered', 'no_candidate', 'widened', 'restarted',
  'accepted', 'claimed', 'assigned', 'expired', 'withdrawn', 'cancelled', 'reversed'
);

CREATE TABLE replacement_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  slot_id uuid NOT NULL,
  -- NULL for a vacant slot, whose requester is the member who offered or claimed it.
  assignment_id uuid,
  requester_id uuid NOT NULL,
  reason text NOT NULL DEFAULT '',
  status replacement_status NOT NULL DEFAULT 'open',
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL,
  -- True when the range is shorter than the assignment or the vacancy.
  is_partial boolean NOT NULL DEFAULT false,
  preferred_member_id uuid,
  all_stations boolean NOT NULL DEFAULT false,
  awaiting_approval boolean NOT NULL DEFAULT false,
  deadline timestamptz NOT NULL,
  batch_count integer NOT NULL DEFAULT 0,
  batch_interval_ms integer,
  -- NULL once every eligible member has an offer: only a rematch can send another batch.
  next_batch_at timestamptz,
  filled_by uuid,
  filling_assignment_id uuid,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  CHECK ("end" > start),
  UNIQUE (department_id, id),
  FOREIGN KEY (department_id, shift_id) REFERENCES shifts (department_id, id),
  FOREIGN KEY (department_id, slot_id) REFERENCES slots (department_id, id),
  FOREIGN KEY (department_id, assignment_id) REFERENCES assignments (department_id, id),
  FOREIGN KEY (department_id, requester_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, preferred_member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, filled_by) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, filling_assignment_id) REFERENCES assignments (department_id, id)
);
CREATE UNIQUE INDEX ON replacement_requests (slot_id, assignment_id) NULLS NOT DISTINCT
  WHERE status IN ('open', 'offered');
CREATE INDEX ON replacement_requests (department_id, status, start);
CREATE INDEX ON replacement_requests (shift_id);
CALL isolate_by_department('replacement_requests');
CALL track_changes('replacement_requests', 'replacements');

CREATE TABLE replacement_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  request_id uuid NOT NULL,
  member_id uuid NOT NULL,
  batch_number integer NOT NULL,
  -- The ranking position and its figures, as they were when the offer was sent.
  position integer NOT NULL,
  recent_hours numeric,
  weekly_hours numeric,
  rank text,
  sent_at timestamptz NOT NULL DEFAULT current_instant(),
  answer offer_answer,
  answered_at timestamptz,
  withdrawn boolean NOT NULL DEFAULT false,
  FOREIGN KEY (department_id, request_id) REFERENCES replacement_requests (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
);
CREATE UNIQUE INDEX ON replacement_offers (member_id, request_id) WHERE NOT withdrawn;
CREATE INDEX ON replacement_offers (request_id);
CALL isolate_by_department('replacement_offers');
CALL track_changes('replacement_offers', 'replacements');

CREATE TABLE replacement_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  department_id uuid NOT NULL,
  request_id uuid NOT NULL,
  kind replacement_event_kind NOT NULL,
  actor_id uuid DEFAULT nullif(current_setting('app.actor_id', true), '')::uuid,
  batch_number integer,
  -- For a matching run: the eligible members left for a later batch, and the exclusions.
  evaluation jsonb,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, request_id) REFERENCES replacement_requests (department_id, id),
  FOREIGN KEY (department_id, actor_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON replacement_events (request_id, id);
CALL isolate_by_department('replacement_events');
CALL track_changes('replacement_events', 'replacements');
