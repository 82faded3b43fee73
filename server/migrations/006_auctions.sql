CREATE TABLE auctions (
  id TEXT PRIMARY KEY,
  schedule_id TEXT REFERENCES schedules (id),
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  symbol_id TEXT NOT NULL,
  symbol_version INTEGER NOT NULL,
  commodity TEXT NOT NULL CHECK (commodity IN ('rice', 'rubber', 'other')),
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'live', 'closed', 'cancelled')),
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
  FOREIGN KEY (symbol_id, symbol_version) REFERENCES symbol_versions (symbol_id, version)
) STRICT;
