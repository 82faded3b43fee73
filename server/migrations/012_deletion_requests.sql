CREATE TABLE deletion_requests (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL UNIQUE REFERENCES users (id),
  state TEXT NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'done')),
  created_at INTEGER NOT NULL,
  completed_at INTEGER CHECK ((completed_at IS NULL) = (state = 'open')),
  -- Set once the write-ahead log, which still holds the erased pages, has been emptied.
  swept INTEGER NOT NULL DEFAULT 0 CHECK (swept IN (0, 1))
) STRICT;

CREATE INDEX deletion_requests_by_state ON deletion_requests (state);
