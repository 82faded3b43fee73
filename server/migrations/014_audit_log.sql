CREATE TABLE audit_log (
  seq INTEGER PRIMARY KEY,
  source TEXT NOT NULL DEFAULT 'app' CHECK (source IN ('app', 'command_line', 'server')),
  actor_id TEXT REFERENCES users (id) CHECK ((actor_id IS NOT NULL) = (source = 'app')),
  action TEXT NOT NULL,
  buyer_id TEXT REFERENCES users (id),
  ref_id TEXT,
  facts TEXT NOT NULL CHECK (json_valid(facts)),
  note TEXT,
  created_at INTEGER NOT NULL
) STRICT;

INSERT INTO audit_log (seq, actor_id, action, buyer_id, ref_id, facts, note, created_at)
SELECT seq, admin_id, action, buyer_id, ref_id, facts, note, created_at FROM admin_actions;

DROP TABLE admin_actions;

CREATE INDEX audit_log_by_buyer ON audit_log (buyer_id, seq);

CREATE TRIGGER audit_log_keep_rows BEFORE DELETE ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

-- INSERT OR REPLACE would delete a row without firing the trigger above.
CREATE TRIGGER audit_log_keep_keys BEFORE INSERT ON audit_log
WHEN EXISTS (SELECT 1 FROM audit_log WHERE seq = NEW.seq)
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

CREATE TRIGGER audit_log_keep_facts
BEFORE UPDATE OF seq, source, actor_id, action, buyer_id, ref_id, facts, created_at ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

-- The one change allowed: removing free text about a buyer whose profile has been erased.
CREATE TRIGGER audit_log_keep_notes BEFORE UPDATE OF note ON audit_log
WHEN NEW.note IS NOT NULL
  OR OLD.buyer_id IS NULL
  OR EXISTS (SELECT 1 FROM buyer_profiles WHERE user_id = OLD.buyer_id)
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;
