ALTER TABLE deficiencies
  -- The checklist section of the item. Null matches any section.
  ADD COLUMN section text,
  -- The date of the latest inspection that reported it. Null until a second one does.
  ADD COLUMN repeated_on date;
