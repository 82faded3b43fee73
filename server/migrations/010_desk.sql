CREATE TABLE admin_actions (
  seq INTEGER PRIMARY KEY,
  admin_id TEXT NOT NULL REFERENCES users (id),
  action TEXT NOT NULL,
  buyer_id TEXT REFERENCES users (id),
  ref_id TEXT,
  facts TEXT NOT NULL CHECK (json_valid(facts)),
  note TEXT,
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX admin_actions_by_buyer ON admin_actions (buyer_id, seq);

CREATE TRIGGER admin_actions_keep_rows BEFORE DELETE ON admin_actions
BEGIN
  SELECT RAISE(ABORT, 'The admin record is append-only');
END;

-- INSERT OR REPLACE would delete a row without firing the trigger above.
CREATE TRIGGER admin_actions_keep_places BEFORE INSERT ON admin_actions
WHEN EXISTS (SELECT 1 FROM admin_actions WHERE seq = NEW.seq)
BEGIN
  SELECT RAISE(ABORT, 'The admin record is append-only');
END;

CREATE TRIGGER admin_actions_keep_facts
BEFORE UPDATE OF seq, admin_id, action, buyer_id, ref_id, facts, created_at ON admin_actions
BEGIN
  SELECT RAISE(ABORT, 'The admin record is append-only');
END;

-- The one change allowed: removing free text about a buyer whose profile has been erased.
CREATE TRIGGER admin_actions_keep_notes BEFORE UPDATE OF note ON admin_actions
WHEN NEW.note IS NOT NULL
  OR OLD.buyer_id IS NULL
  OR EXISTS (SELECT 1 FROM buyer_profiles WHERE user_id = OLD.buyer_id)
BEGIN
  SELECT RAISE(ABORT, 'The admin record is append-only');
END;
