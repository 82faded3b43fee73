-- Once a buyer has been approved, company_name, tax_id, contact_name, id_doc_url and documents
-- hold what was approved. Newer values wait in pending_change, so no query reads them by accident.
ALTER TABLE buyer_profiles ADD COLUMN pending_change TEXT CHECK (json_valid(pending_change));
ALTER TABLE buyer_profiles ADD COLUMN change_reject_reason TEXT;
ALTER TABLE buyer_profiles ADD COLUMN in_queue INTEGER
  GENERATED ALWAYS AS (status = 'pending' OR (status = 'verified' AND pending_change IS NOT NULL));

CREATE INDEX buyers_in_queue ON buyer_profiles (submitted_at, user_id) WHERE in_queue;

-- With the search key here, a search reads only the profiles that match.
DROP INDEX buyers_by_submission;
CREATE INDEX buyers_by_submission ON buyer_profiles (submitted_at, user_id, search_key);

-- Details that were changed after the last approval go back to awaiting review.
UPDATE buyer_profiles AS p
SET pending_change = json_object('companyName', company_name, 'taxId', tax_id,
    'contactName', contact_name, 'idDocUrl', id_doc_url, 'documents', json(documents)),
  company_name = r.details ->> 'companyName',
  tax_id = r.details ->> 'taxId',
  contact_name = r.details ->> 'contactName',
  id_doc_url = r.details ->> 'idDocUrl',
  documents = r.details ->> 'documents',
  search_key = search_key || char(10) || lower(replace(replace(r.details ->> 'companyName', ' ', ''), '-', '')),
  submitted_at = iif(review = 'verified', updated_at, submitted_at)
FROM profile_revisions r
WHERE r.user_id = p.user_id
  AND r.revision = (SELECT max(facts ->> 'revision') FROM audit_log WHERE buyer_id = p.user_id AND action = 'buyer_approved')
  AND (review <> 'verified'
    OR (company_name, contact_name) <> (r.details ->> 'companyName', r.details ->> 'contactName'));

-- A rejection used to clear the commodities of the last approval.
UPDATE buyer_profiles
SET approved_commodities = coalesce((
  SELECT facts ->> 'commodities' FROM audit_log
  WHERE buyer_id = user_id AND action = 'buyer_approved' ORDER BY seq DESC LIMIT 1
), '[]')
WHERE approved_commodities = '[]';

ALTER TABLE buyer_identifiers RENAME TO old_buyer_identifiers;

-- Every tax ID, phone and document image that an account has ever given, and its present names.
CREATE TABLE buyer_identifiers (
  user_id TEXT NOT NULL REFERENCES buyer_profiles (user_id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('taxId', 'phone', 'document', 'contactName', 'companyName')),
  value TEXT NOT NULL,
  PRIMARY KEY (user_id, kind, value)
) STRICT, WITHOUT ROWID;

INSERT INTO buyer_identifiers SELECT * FROM old_buyer_identifiers;
DROP TABLE old_buyer_identifiers;
CREATE INDEX buyer_identifiers_by_value ON buyer_identifiers (kind, value);

-- SQL cannot normalise names, so a job adds those of existing profiles to buyer_identifiers.
CREATE TABLE unindexed_names (
  user_id TEXT PRIMARY KEY REFERENCES buyer_profiles (user_id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

INSERT INTO unindexed_names SELECT user_id FROM buyer_profiles;

-- Keyed hashes of the identifiers of buyers who were erased while suspended.
CREATE TABLE erased_identifiers (
  hash TEXT PRIMARY KEY,
  erased_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

ALTER TABLE licence_expiries RENAME TO old_licence_expiries;

-- The licences in force. next_notice_at is NULL once the buyer has been told of the expiry.
CREATE TABLE licence_expiries (
  user_id TEXT NOT NULL REFERENCES buyer_profiles (user_id) ON DELETE CASCADE,
  commodity TEXT NOT NULL CHECK (commodity IN ('rice', 'rubber')),
  expires_on TEXT NOT NULL,
  next_notice_at INTEGER,
  PRIMARY KEY (user_id, commodity)
) STRICT, WITHOUT ROWID;

INSERT INTO licence_expiries (user_id, commodity, expires_on, next_notice_at)
SELECT p.user_id, replace(d.value ->> 'kind', '_licence', ''), d.value ->> 'expiresOn',
  1000 * unixepoch(d.value ->> 'expiresOn', '-7 hours', iif(e.reminded_at IS NULL, '-30 days', '-7 days'))
FROM buyer_profiles p
JOIN json_each(p.documents) d
LEFT JOIN old_licence_expiries e ON e.user_id = p.user_id AND e.expires_on = d.value ->> 'expiresOn'
WHERE d.value ->> 'kind' IN ('rice_licence', 'rubber_licence') AND d.value ->> 'expiresOn' IS NOT NULL;

DROP TABLE old_licence_expiries;
CREATE INDEX licence_expiries_by_day ON licence_expiries (expires_on);
CREATE INDEX licence_expiries_by_notice ON licence_expiries (next_notice_at) WHERE next_notice_at IS NOT NULL;

-- Erasure reads every reason that was typed for a lot, a buyer or a cooperative.
CREATE INDEX auctions_with_reason ON auctions (id, cancel_reason) WHERE cancel_reason IS NOT NULL;
CREATE INDEX audit_log_lot_reasons ON audit_log (ref_id, note, action)
WHERE action IN ('auction_cancelled', 'auction_held', 'bid_voided') AND note IS NOT NULL;
CREATE INDEX audit_log_decision_reasons ON audit_log (action)
WHERE action IN ('buyer_rejected', 'change_rejected', 'buyer_suspended', 'buyer_reinstated', 'cooperative_suspended')
  AND note IS NOT NULL;

DROP TRIGGER audit_log_keep_facts;
CREATE TRIGGER audit_log_keep_facts
BEFORE UPDATE OF seq, source, actor_id, action, buyer_id, ref_id, facts, created_at ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

-- The one change allowed is removing free text: about a user who has no profile, or during
-- a buyer's erasure. Only inside that transaction is a removed buyer's request still open.
DROP TRIGGER audit_log_keep_notes;
CREATE TRIGGER audit_log_keep_notes BEFORE UPDATE OF note ON audit_log
WHEN NEW.note IS NOT NULL OR NOT (
  (OLD.buyer_id IS NOT NULL AND NOT EXISTS (SELECT 1 FROM buyer_profiles WHERE user_id = OLD.buyer_id))
  OR EXISTS (
    SELECT 1 FROM deletion_requests r JOIN users u ON u.id = r.user_id
    WHERE r.state = 'open' AND u.role = 'buyer' AND u.removed_at IS NOT NULL))
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;
