ALTER TABLE users ADD COLUMN email_confirmed_at INTEGER;
ALTER TABLE users ADD COLUMN mails_notices INTEGER NOT NULL DEFAULT 1 CHECK (mails_notices IN (0, 1));
-- A buyer's profile overrides it.
ALTER TABLE users ADD COLUMN mail_language TEXT NOT NULL DEFAULT 'th' CHECK (mail_language IN ('th', 'en'));
-- The Idempotency-Key of the sign-up or password change that set the current password.
ALTER TABLE users ADD COLUMN password_request_key TEXT;

-- The code is derived from the nonce with the signing key, and is not stored.
CREATE TABLE email_confirmations (
  user_id TEXT PRIMARY KEY REFERENCES users (id),
  email TEXT NOT NULL,
  nonce TEXT NOT NULL,
  attempts_left INTEGER NOT NULL CHECK (attempts_left >= 0),
  expires_at INTEGER NOT NULL
) STRICT;

-- A used code is kept, so that a repeat of its request can be recognised.
ALTER TABLE reset_codes ADD COLUMN is_used INTEGER NOT NULL DEFAULT 0 CHECK (is_used IN (0, 1));

-- notification_id is no foreign key, which SQLite would check whenever a bid replaces an outbid notice.
CREATE TABLE mail_outbox (
  notification_id INTEGER PRIMARY KEY,
  due_at INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX mail_outbox_by_due_time ON mail_outbox (due_at);

-- One row: the last notification that was considered for the outbox.
CREATE TABLE mail_cursor (notification_id INTEGER NOT NULL) STRICT;
INSERT INTO mail_cursor SELECT coalesce(max(id), 0) FROM notifications;

-- An outbid is mailed once for each buyer and lot.
CREATE TABLE mailed_outbids (
  user_id TEXT NOT NULL REFERENCES users (id),
  auction_id TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (user_id, auction_id)
) STRICT;
