CREATE TABLE auctions (
  id TEXT PRIMARY KEY,
  schedule_id TEXT REFERENCES schedules (id),
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  symbol_id TEXT NOT NULL,
  symbol_version INTEGER NOT NULL,
  commodity TEXT NOT NULL CHECK (commodity IN ('rice', 'rubber', 'other')),
  -- In pairs, as SQLite would build a table for a longer list at each close.
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'live') OR status IN ('closed', 'cancelled')),
  starts_at INTEGER NOT NULL,
  ends_at INTEGER NOT NULL CHECK (ends_at > starts_at),
  volume_kg INTEGER NOT NULL,
  min_bid_kg INTEGER NOT NULL CHECK (min_bid_kg BETWEEN 1000 AND volume_kg),
  min_price_thb INTEGER NOT NULL CHECK (min_price_thb > 0),
  tick_thb INTEGER NOT NULL CHECK (tick_thb > 0),
  cancel_reason TEXT,
  extensions INTEGER NOT NULL DEFAULT 0 CHECK (extensions BETWEEN 0 AND 10),
  seq INTEGER NOT NULL DEFAULT 0,
  -- Totals of the winning bids; after the close they are the result.
  bid_count INTEGER NOT NULL DEFAULT 0,
  high_bid_thb INTEGER,
  covered_kg INTEGER NOT NULL DEFAULT 0 CHECK (covered_kg BETWEEN 0 AND volume_kg),
  proceeds_satang INTEGER NOT NULL DEFAULT 0,
  -- The weakest winning bid and its fill. Standing bids that rank above it are
  -- filled in full and those below get nothing, so no bid stores its own fill.
  margin_price_thb INTEGER,
  margin_seq INTEGER,
  margin_filled_kg INTEGER CHECK (margin_filled_kg BETWEEN 1 AND covered_kg),
  -- Per tonne; set by a close that sells something.
  clearing_price_satang INTEGER CHECK (clearing_price_satang IS NULL OR status = 'closed'),
  FOREIGN KEY (symbol_id, symbol_version) REFERENCES symbol_versions (symbol_id, version)
) STRICT;

-- A bid changes none of the indexed columns unless it extends the auction.
CREATE INDEX auctions_by_end ON auctions (status, ends_at, id);
CREATE INDEX auctions_by_commodity ON auctions (commodity, status, ends_at, id);
CREATE INDEX auctions_by_symbol ON auctions (symbol_id, status, ends_at, id);
CREATE INDEX auctions_by_cooperative ON auctions (cooperative_id, status, ends_at, id, commodity, symbol_id);
CREATE INDEX auctions_upcoming ON auctions (starts_at, id) WHERE status = 'scheduled';

CREATE TABLE bidders (
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  buyer_id TEXT NOT NULL REFERENCES users (id),
  code TEXT NOT NULL,
  joined_at INTEGER NOT NULL,
  PRIMARY KEY (auction_id, buyer_id),
  UNIQUE (auction_id, code)
) STRICT, WITHOUT ROWID;

CREATE INDEX bidders_by_buyer ON bidders (buyer_id, joined_at, auction_id);

-- An auction's bids lie together, and a bid's id is made of its key. There is no other
-- index, as one more page to write for each bid doubles the cost of a commit.
CREATE TABLE bids (
  auction_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  buyer_id TEXT NOT NULL,
  price_thb INTEGER NOT NULL CHECK (price_thb > 0),
  qty_kg INTEGER NOT NULL CHECK (qty_kg >= 1000),
  created_at INTEGER NOT NULL,
  idempotency_key TEXT,
  replaces_seq INTEGER CHECK (replaces_seq < seq),
  -- NULL while the bid stands.
  ended_as TEXT CHECK (ended_as IN ('replaced', 'withdrawn')),
  PRIMARY KEY (auction_id, seq),
  FOREIGN KEY (auction_id, buyer_id) REFERENCES bidders (auction_id, buyer_id)
) STRICT, WITHOUT ROWID;

-- Keys whose sender was told that no bid landed. A delayed request that carries one is refused.
CREATE TABLE abandoned_bids (
  auction_id TEXT NOT NULL REFERENCES auctions (id) ON DELETE CASCADE,
  buyer_id TEXT NOT NULL REFERENCES users (id),
  idempotency_key TEXT NOT NULL,
  PRIMARY KEY (auction_id, buyer_id, idempotency_key)
) STRICT, WITHOUT ROWID;
