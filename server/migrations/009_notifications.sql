-- Ids rise with time and are never reused, so they order the list whatever the clock does.
CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users (id),
  type TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  facts TEXT NOT NULL,
  read INTEGER NOT NULL DEFAULT 0 CHECK (read IN (0, 1)),
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX notifications_by_user ON notifications (user_id, read, id);

-- Only the latest outbid notice of an auction is kept.
CREATE UNIQUE INDEX notifications_outbid ON notifications (ref_id, user_id) WHERE type = 'outbid';
