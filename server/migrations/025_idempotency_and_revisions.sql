-- The commands that were applied under an Idempotency-Key. No request or answer is stored.
CREATE TABLE idempotency_keys (
  -- The cooperative for a /coop route, and otherwise the user.
  scope_id TEXT NOT NULL,
  idempotency_key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  -- The id of what the command created or changed.
  result_id TEXT,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (scope_id, idempotency_key)
) STRICT, WITHOUT ROWID;

CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);

CREATE TRIGGER erase_idempotency_keys AFTER UPDATE OF removed_at ON users
WHEN NEW.removed_at IS NOT NULL
BEGIN
  DELETE FROM idempotency_keys WHERE scope_id = NEW.id;
END;

INSERT INTO idempotency_keys
SELECT cooperative_id, idempotency_key, request_hash, published_id, unixepoch() * 1000
FROM publications;

DROP TABLE publications;

-- The revisions that an edit replaced: enough to tell which fields a later edit changes.
CREATE TABLE superseded_revisions (
  subject_id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  -- JSON: a hash of each field's value, by field name.
  field_hashes TEXT NOT NULL,
  PRIMARY KEY (subject_id, revision)
) STRICT, WITHOUT ROWID;
