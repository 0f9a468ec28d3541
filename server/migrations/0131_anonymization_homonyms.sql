-- Adds exempt_pattern: a row or JSON object whose text matches it is unchanged. Null exempts none.
DROP FUNCTION replace_audit_text, replace_row_text, replace_json_text;

-- Replaces pattern in the strings of document, and never in its keys.
CREATE FUNCTION replace_json_text(document jsonb, pattern text, replacement text, exempt_pattern text)
RETURNS jsonb LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  IF document::text ~ exempt_pattern THEN
    RETURN document;
  END IF;
  CASE jsonb_typeof(document)
    WHEN 'string' THEN
      RETURN to_jsonb(regexp_replace(document #>> '{}', pattern, replacement, 'g'));
    WHEN 'array' THEN
      RETURN (
        SELECT coalesce(jsonb_agg(replace_json_text(value, pattern, replacement, exempt_pattern)), '[]')
        FROM jsonb_array_elements(document)
      );
    WHEN 'object' THEN
      RETURN (
        SELECT coalesce(
          jsonb_object_agg(key, replace_json_text(value, pattern, replacement, exempt_pattern)), '{}'
        )
        FROM jsonb_each(document)
      );
    ELSE
      RETURN document;
  END CASE;
END $$;

CREATE FUNCTION replace_row_text(
  audited_row jsonb, column_names text[], pattern text, replacement text, exempt_pattern text
) RETURNS jsonb LANGUAGE sql IMMUTABLE
RETURN (
  SELECT jsonb_object_agg(key, CASE
    WHEN key = ANY(column_names) THEN replace_json_text(value, pattern, replacement, exempt_pattern)
    ELSE value
  END)
  FROM jsonb_each(audited_row)
);

-- SECURITY DEFINER, because tocsin_tenant cannot update audit_events.
CREATE FUNCTION replace_audit_text(
  column_names text[], search_pattern text, pattern text, replacement text, exempt_pattern text
) RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE audit_events
  SET before = replace_row_text(before, column_names, pattern, replacement, exempt_pattern),
    after = replace_row_text(after, column_names, pattern, replacement, exempt_pattern)
  WHERE department_id = current_department_id()
    AND coalesce(after, before) ?| column_names
    AND concat(before, after) ~ search_pattern
    AND (concat(before, after) ~ exempt_pattern) IS NOT TRUE;
$$;
