CREATE TABLE symbols (
  id TEXT PRIMARY KEY,
  -- The order of lists: the starter catalogue, then the others as they were defined.
  position INTEGER NOT NULL UNIQUE,
  code TEXT NOT NULL COLLATE NOCASE UNIQUE,
  commodity TEXT NOT NULL CHECK (commodity IN ('rice', 'rubber', 'other')),
  -- Who defined it and may revise it. NULL for the starter catalogue.
  cooperative_id TEXT REFERENCES cooperatives (id),
  current_version INTEGER NOT NULL DEFAULT 1 CHECK (current_version > 0),
  -- Both are derived from the current version.
  search_text TEXT NOT NULL DEFAULT '',
  terms_key TEXT NOT NULL DEFAULT '',
  retired_at INTEGER
) STRICT;

CREATE INDEX symbols_by_terms ON symbols (terms_key);
CREATE INDEX symbols_by_cooperative ON symbols (cooperative_id);

CREATE TABLE symbol_versions (
  symbol_id TEXT NOT NULL REFERENCES symbols (id),
  version INTEGER NOT NULL CHECK (version > 0),
  definition TEXT NOT NULL CHECK (json_valid(definition)),
  defined_by TEXT REFERENCES users (id),
  defined_at INTEGER NOT NULL,
  PRIMARY KEY (symbol_id, version)
) STRICT;

CREATE TRIGGER symbol_versions_never_change
BEFORE UPDATE ON symbol_versions
BEGIN
  SELECT RAISE(ABORT, 'What was bid on never changes: add a version');
END;

CREATE TABLE follows (
  buyer_id TEXT NOT NULL REFERENCES users (id),
  symbol_id TEXT NOT NULL REFERENCES symbols (id),
  PRIMARY KEY (buyer_id, symbol_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX follows_by_symbol ON follows (symbol_id);
