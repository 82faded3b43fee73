-- A phone chooses the id of its upload. Records still name a photo that was once attached,
-- so its id must never come to mean another picture.
CREATE TABLE retired_upload_ids (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TRIGGER uploads_retire_id BEFORE DELETE ON uploads
WHEN OLD.paper IS NOT NULL OR EXISTS (SELECT 1 FROM upload_readers WHERE upload_id = OLD.id)
BEGIN
  INSERT INTO retired_upload_ids (id) VALUES (OLD.id);
END;

CREATE INDEX uploads_unattached_by_owner ON uploads (owner_id) WHERE attachments = 0;
