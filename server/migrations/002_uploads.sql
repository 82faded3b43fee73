CREATE TABLE uploads (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users (id),
  -- SHA-256 of the stored bytes: the same picture has the same one, whatever its metadata.
  fingerprint TEXT NOT NULL,
  -- Set on a buyer's ID or supporting document, which only its owner and admins may read.
  paper TEXT,
  attachments INTEGER NOT NULL DEFAULT 0 CHECK (attachments >= 0),
  -- Applies only while attachments = 0.
  expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX uploads_by_owner ON uploads (owner_id);
CREATE INDEX uploads_unattached ON uploads (expires_at) WHERE attachments = 0;

CREATE TABLE upload_readers (
  upload_id TEXT NOT NULL REFERENCES uploads (id) ON DELETE CASCADE,
  -- 'signed_in', or the id of a user or of a cooperative.
  reader TEXT NOT NULL,
  PRIMARY KEY (upload_id, reader)
) STRICT, WITHOUT ROWID;

-- Files that may be on disk without a row in uploads. A file is listed before it is
-- written and as its row is deleted, so no crash can leave one behind unnoticed.
CREATE TABLE stray_files (
  id TEXT PRIMARY KEY,
  remove_at INTEGER NOT NULL
) STRICT;

CREATE TRIGGER uploads_leave_stray_file AFTER DELETE ON uploads
BEGIN
  INSERT INTO stray_files (id, remove_at) VALUES (OLD.id, 0);
END;
