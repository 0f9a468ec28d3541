ALTER TABLE assignments DROP CONSTRAINT assignments_shift_id_slot_id_fkey;
ALTER TABLE slots DROP CONSTRAINT slots_shift_id_id_key, ADD UNIQUE (shift_id, id, department_id);
ALTER TABLE assignments
  ADD FOREIGN KEY (shift_id, slot_id, department_id) REFERENCES slots (shift_id, id, department_id);
