-- Only its order was ever used, which made PostgreSQL read every point to list the unusable ones.
DROP INDEX water_points_department_id_status_idx;
