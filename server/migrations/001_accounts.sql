-- A row outlives its login, so that bids and orders keep an owner after erasure.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT UNIQUE,
  password_hash TEXT,
  role TEXT NOT NULL CHECK (role IN ('buyer', 'admin', 'seller')),
  cooperative_id TEXT REFERENCES cooperatives (id),
  created_at INTEGER NOT NULL,
  removed_at INTEGER,
  -- Identifies a removed admin in the admin record.
  former_email TEXT CHECK (former_email IS NULL OR role = 'admin'),
  CHECK ((role = 'seller') = (cooperative_id IS NOT NULL)),
  CHECK (removed_at IS NULL OR (email IS NULL AND password_hash IS NULL))
) STRICT;

CREATE INDEX users_by_cooperative ON users (cooperative_id) WHERE cooperative_id IS NOT NULL;
CREATE INDEX users_removed_admins ON users (id) WHERE former_email IS NOT NULL;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id),
  refresh_hash TEXT NOT NULL UNIQUE,
  previous_refresh_hash TEXT UNIQUE,
  expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE reset_codes (
  user_id TEXT PRIMARY KEY REFERENCES users (id),
  code_hash TEXT NOT NULL,
  attempts_left INTEGER NOT NULL CHECK (attempts_left >= 0),
  expires_at INTEGER NOT NULL
) STRICT;
