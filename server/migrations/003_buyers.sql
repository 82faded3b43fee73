CREATE TABLE buyer_profiles (
  user_id TEXT PRIMARY KEY REFERENCES users (id),
  -- A suspension is kept apart from the review, so that neither can undo the other.
  review TEXT NOT NULL DEFAULT 'pending' CHECK (review IN ('pending', 'verified', 'rejected')),
  reject_reason TEXT CHECK ((reject_reason IS NOT NULL) = (review = 'rejected')),
  suspend_reason TEXT,
  status TEXT NOT NULL GENERATED ALWAYS AS (iif(suspend_reason IS NULL, review, 'suspended')) STORED,
  approved_commodities TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(approved_commodities)),
  revision INTEGER NOT NULL CHECK (revision >= 1),
  decided_revision INTEGER CHECK (decided_revision <= revision),
  company_name TEXT NOT NULL,
  tax_id TEXT NOT NULL CHECK (length(tax_id) = 13),
  branch_number TEXT CHECK (length(branch_number) = 5),
  business_kind TEXT CHECK (business_kind IN ('mill', 'factory', 'exporter', 'dealer')),
  commodities TEXT NOT NULL CHECK (json_valid(commodities)),
  contact_name TEXT NOT NULL,
  phone TEXT NOT NULL,
  address TEXT NOT NULL,
  lat REAL,
  lng REAL CHECK ((lat IS NULL) = (lng IS NULL)),
  id_doc_url TEXT NOT NULL,
  documents TEXT NOT NULL CHECK (json_valid(documents)),
  search_key TEXT NOT NULL,
  language TEXT NOT NULL CHECK (language IN ('th', 'en')),
  terms_version INTEGER NOT NULL,
  terms_accepted_at INTEGER NOT NULL,
  submitted_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE INDEX buyers_by_status ON buyer_profiles (status, submitted_at, user_id);
CREATE INDEX buyers_by_submission ON buyer_profiles (submitted_at, user_id);

CREATE TABLE profile_revisions (
  user_id TEXT NOT NULL REFERENCES buyer_profiles (user_id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  details TEXT NOT NULL CHECK (json_valid(details)),
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, revision)
) STRICT;

-- Every tax ID, phone and document image that an account has ever given, so that
-- editing a suspended profile does not free them for a new account.
CREATE TABLE buyer_identifiers (
  user_id TEXT NOT NULL REFERENCES buyer_profiles (user_id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('taxId', 'phone', 'document')),
  value TEXT NOT NULL,
  PRIMARY KEY (user_id, kind, value)
) STRICT, WITHOUT ROWID;

CREATE INDEX buyer_identifiers_by_value ON buyer_identifiers (kind, value);

CREATE TABLE licence_expiries (
  user_id TEXT NOT NULL REFERENCES buyer_profiles (user_id) ON DELETE CASCADE,
  expires_on TEXT NOT NULL,
  reminded_at INTEGER,
  PRIMARY KEY (user_id, expires_on)
) STRICT, WITHOUT ROWID;

CREATE INDEX licence_expiries_by_day ON licence_expiries (expires_on, reminded_at);
