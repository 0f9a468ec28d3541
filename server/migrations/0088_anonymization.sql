ALTER TABLE members ADD anonymized boolean NOT NULL DEFAULT false;

-- Replaces pattern in the strings of document, and never in its keys.
CREATE FUNCTION replace_json_text(document jsonb, pattern text, replacement text) RETURNS jsonb
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  CASE jsonb_typeof(document)
    WHEN 'string' THEN
      RETURN to_jsonb(regexp_replace(document #>> '{}', pattern, replacement, 'g'));
    WHEN 'array' THEN
      RETURN (
        SELECT coalesce(jsonb_agg(replace_json_text(value, pattern, replacement)), '[]')
        FROM jsonb_array_elements(document)
      );
    WHEN 'object' THEN
      RETURN (
        SELECT coalesce(jsonb_object_agg(key, replace_json_text(value, pattern, replacement)), '{}')
        FROM jsonb_each(document)
      );
    ELSE
      RETURN document;
  END CASE;
END $$;

CREATE FUNCTION replace_row_text(audited_row jsonb, column_names text[], pattern text, replacement text)
RETURNS jsonb LANGUAGE sql IMMUTABLE STRICT
RETURN (
  SELECT jsonb_object_agg(
    key, CASE WHEN key = ANY(column_names) THEN replace_json_text(value, pattern, replacement) ELSE value END
  )
  FROM jsonb_each(audited_row)
);

-- tocsin_tenant can neither update audit_events nor read accounts. The functions below are
-- the exceptions that anonymization needs.

CREATE FUNCTION replace_audit_text(column_names text[], search_pattern text, pattern text, replacement text)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE audit_events
  SET before = replace_row_text(before, column_names, pattern, replacement),
    after = replace_row_text(after, column_names, pattern, replacement)
  WHERE department_id = current_department_id()
    AND coalesce(after, before) ?| column_names
    AND concat(before, after) ~ search_pattern;
$$;

-- Sets column_values in the events of table_name that concern subject.
CREATE FUNCTION overwrite_audit_values(table_name text, column_values jsonb, subject uuid)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE audit_events SET before = before || column_values, after = after || column_values
  WHERE department_id = current_department_id() AND entity_type = table_name AND subject_id = subject;
$$;

CREATE FUNCTION clear_audit_file_names(media_keys text[])
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE audit_events
  SET before = before || '{"file_name": null}', after = after || '{"file_name": null}'
  WHERE department_id = current_department_id() AND entity_type = 'media'
    AND coalesce(after, before) ->> 'key' = ANY(media_keys);
$$;

-- Deletes the accounts that were once linked to subject, unless they have another membership.
CREATE FUNCTION delete_former_accounts(subject uuid)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH unused_accounts AS (
    SELECT id FROM accounts
    WHERE NOT EXISTS (SELECT FROM members WHERE account_id = accounts.id) AND id IN (
      SELECT (after ->> 'account_id')::uuid FROM audit_events
      WHERE department_id = current_department_id()
        AND entity_type = 'members' AND subject_id = subject
    )
  ), deleted_sessions AS (
    DELETE FROM sessions WHERE account_id IN (SELECT id FROM unused_accounts)
  )
  DELETE FROM accounts WHERE id IN (SELECT id FROM unused_accounts);
$$;
