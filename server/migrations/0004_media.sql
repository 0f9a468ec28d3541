CREATE TABLE media (
  department_id uuid NOT NULL,
  key uuid NOT NULL,
  -- The member who first uploaded the file or named its key.
  owner_id uuid NOT NULL,
  -- These three are null until the file arrives.
  content_type text,
  file_name text,
  byte_count integer,
  -- Null while a record names the key.
  unattached_since timestamptz DEFAULT current_instant(),
  PRIMARY KEY (department_id, key),
  FOREIGN KEY (department_id, owner_id) REFERENCES members (department_id, id)
);
CALL isolate_by_department('media');
CALL track_changes('media', 'media');

CREATE TABLE media_attachments (
  department_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  key uuid NOT NULL,
  reader_roles text[] NOT NULL,
  -- This member, their officers and the administrators may also read the file.
  reader_member_id uuid,
  PRIMARY KEY (department_id, record_type, record_id, key),
  FOREIGN KEY (department_id, key) REFERENCES media,
  FOREIGN KEY (department_id, reader_member_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON media_attachments (department_id, key);
CALL isolate_by_department('media_attachments');
CALL track_changes('media_attachments', 'media');

CREATE TABLE member_documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL,
  member_id uuid NOT NULL,
  title text NOT NULL,
  document_key uuid NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT current_instant(),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, author_id) REFERENCES members (department_id, id)
);
CREATE INDEX ON member_documents (member_id, created_at);
CALL isolate_by_department('member_documents');
CALL track_changes('member_documents', 'memberDocuments');
