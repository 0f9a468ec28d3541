-- A deleted rank stayed in scope_rank_ids, and every edit of that course was then refused. A course
-- whose scope held only deleted ranks was required of nobody, whereas an empty scope means everyone.
UPDATE courses
SET scope_rank_ids = ARRAY(SELECT id FROM ranks WHERE id = ANY(scope_rank_ids)),
  mandatory = mandatory
    AND (scope_skills <> '{}' OR EXISTS (SELECT FROM ranks WHERE id = ANY(scope_rank_ids)))
WHERE NOT scope_rank_ids <@ ARRAY(SELECT id FROM ranks WHERE department_id = courses.department_id);
