ALTER TABLE auctions ADD COLUMN held_at INTEGER;
CREATE INDEX auctions_on_hold ON auctions (held_at) WHERE held_at IS NOT NULL;

CREATE INDEX users_admins ON users (id) WHERE role = 'admin';

ALTER TABLE bids ADD COLUMN is_automatic INTEGER NOT NULL DEFAULT 0;
-- A voided bid has also ended as 'withdrawn'.
ALTER TABLE bids ADD COLUMN is_voided INTEGER NOT NULL DEFAULT 0;

-- Each buyer's latest automatic bid in an auction. It is active while end_cause is NULL.
CREATE TABLE auto_bids (
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  buyer_id TEXT NOT NULL REFERENCES users (id),
  max_price_thb INTEGER NOT NULL CHECK (max_price_thb > 0),
  qty_kg INTEGER NOT NULL CHECK (qty_kg >= 1000),
  set_order INTEGER NOT NULL,
  set_at INTEGER NOT NULL,
  is_pass_reported INTEGER NOT NULL DEFAULT 0 CHECK (is_pass_reported IN (0, 1)),
  end_cause TEXT,
  PRIMARY KEY (auction_id, buyer_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX auto_bids_by_buyer ON auto_bids (buyer_id);

-- The keys that have set an automatic bid, or stopped one if max_price_thb is NULL.
CREATE TABLE auto_bid_requests (
  buyer_id TEXT NOT NULL REFERENCES users (id),
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  idempotency_key TEXT NOT NULL,
  max_price_thb INTEGER,
  qty_kg INTEGER,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (buyer_id, auction_id, idempotency_key)
) STRICT, WITHOUT ROWID;

CREATE INDEX auto_bid_requests_by_age ON auto_bid_requests (created_at);

CREATE TABLE auction_incidents (
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  seq INTEGER NOT NULL,
  kind TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  ends_at INTEGER NOT NULL,
  hold_cause TEXT,
  reason TEXT,
  outage_started_at INTEGER,
  voided_seq INTEGER,
  PRIMARY KEY (auction_id, seq)
) STRICT, WITHOUT ROWID;

CREATE INDEX auction_incidents_voids ON auction_incidents (auction_id, voided_seq) WHERE kind = 'voided';

-- Refused bids, and requests for automatic ones. An accepted bid is its own record.
CREATE TABLE bid_attempts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  buyer_id TEXT NOT NULL REFERENCES users (id),
  -- The auction's seq at the time, which sorts an attempt among the accepted bids.
  after_seq INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('bid', 'auto_bid')),
  price_thb INTEGER CHECK ((price_thb IS NULL) = (kind = 'auto_bid')),
  qty_t REAL NOT NULL,
  idempotency_key TEXT,
  code TEXT,
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX bid_attempts_by_auction ON bid_attempts (auction_id, after_seq, id);
CREATE INDEX bid_attempts_by_buyer ON bid_attempts (buyer_id, auction_id, id);
CREATE INDEX bid_attempts_by_age ON bid_attempts (created_at);

-- One row, from which a starting server learns how long it was away.
CREATE TABLE service_state (
  heartbeat_at INTEGER,
  is_restored INTEGER NOT NULL CHECK (is_restored IN (0, 1))
) STRICT;

INSERT INTO service_state (is_restored) VALUES (0);

-- Notices that are still owed to a symbol's followers after after_buyer_id.
CREATE TABLE follower_notices (
  id INTEGER PRIMARY KEY,
  symbol_id TEXT NOT NULL REFERENCES symbols (id),
  notice TEXT NOT NULL CHECK (json_valid(notice)),
  after_buyer_id TEXT NOT NULL DEFAULT ''
) STRICT;
