CREATE TABLE cooperatives (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  province TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  contact_name TEXT,
  phone TEXT,
  address TEXT,
  search_key TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX cooperatives_by_age ON cooperatives (created_at, id);

CREATE TABLE invitations (
  id TEXT PRIMARY KEY,
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  code_hash TEXT NOT NULL UNIQUE,
  issued_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL CHECK (expires_at > issued_at),
  used_at INTEGER
) STRICT;

CREATE INDEX invitations_unused ON invitations (cooperative_id, expires_at) WHERE used_at IS NULL;
