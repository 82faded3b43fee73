-- A sweep empties the write-ahead log at once. `swept` waits for the rewrite of the file.
ALTER TABLE deletion_requests ADD COLUMN is_log_cleared INTEGER NOT NULL DEFAULT 0 CHECK (is_log_cleared IN (0, 1));
ALTER TABLE deletion_requests ADD COLUMN rewrite_due_at INTEGER NOT NULL DEFAULT 0;
CREATE INDEX deletion_requests_unswept ON deletion_requests (state, completed_at) WHERE NOT swept;

-- What the command line has changed, until the server has told open apps.
CREATE TABLE external_changes (
  room TEXT NOT NULL,
  area TEXT NOT NULL,
  resource_id TEXT
) STRICT;

-- One row. snapshot_at is written into a backup's copy of the database.
CREATE TABLE backup_origin (
  snapshot_at INTEGER,
  restored_at INTEGER NOT NULL
) STRICT;

INSERT INTO backup_origin (restored_at) VALUES (0);

-- Always empty: the health check inserts and deletes a row in one transaction.
CREATE TABLE write_probes (padding BLOB NOT NULL) STRICT;
