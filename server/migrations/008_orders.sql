CREATE TABLE orders (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  bid_id TEXT NOT NULL UNIQUE,
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  buyer_id TEXT NOT NULL REFERENCES users (id),
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  qty_kg INTEGER NOT NULL CHECK (qty_kg > 0),
  asked_kg INTEGER NOT NULL CHECK (asked_kg >= qty_kg),
  price_thb INTEGER NOT NULL CHECK (price_thb > 0),
  total_satang INTEGER NOT NULL CHECK (total_satang >= 0),
  -- SQLite builds a table for each IN list that it tests, which the OR spares a new order.
  state TEXT NOT NULL DEFAULT 'awaiting_delivery'
    CHECK (state = 'awaiting_delivery' OR state IN ('late', 'delivered', 'disputed', 'received', 'resolved')),
  created_at INTEGER NOT NULL,
  deliver_by INTEGER NOT NULL,
  -- The buyer as at the close. Deletion clears these and sets the anonymous code.
  buyer_company TEXT,
  buyer_address TEXT,
  buyer_lat REAL,
  buyer_lng REAL,
  buyer_code TEXT CHECK (buyer_code IS NULL OR coalesce(buyer_company, buyer_address, buyer_lat, buyer_lng) IS NULL),
  delivery_photos TEXT NOT NULL DEFAULT '[]',
  weighed_kg INTEGER CHECK (weighed_kg > 0),
  transport_reference TEXT
) STRICT;

-- With created_at here, an export finds its days without reading every order of its owner.
CREATE INDEX orders_by_buyer ON orders (buyer_id, state, number, created_at);
CREATE INDEX orders_by_cooperative ON orders (cooperative_id, state, number, created_at);
CREATE INDEX orders_by_auction ON orders (auction_id, state);
CREATE INDEX orders_by_deadline ON orders (deliver_by) WHERE state = 'awaiting_delivery';

-- No state is entered twice, so the key also stops a move from being made twice.
CREATE TABLE order_moves (
  order_number INTEGER NOT NULL REFERENCES orders (number),
  state TEXT NOT NULL CHECK (state IN ('late', 'delivered', 'disputed', 'received', 'resolved')),
  moved_at INTEGER NOT NULL,
  actor_id TEXT REFERENCES users (id),
  PRIMARY KEY (order_number, state)
) STRICT, WITHOUT ROWID;

-- One row for each auction whose cooperative is still to be reminded.
CREATE TABLE delivery_reminders (
  remind_at INTEGER NOT NULL,
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  PRIMARY KEY (remind_at, auction_id)
) STRICT, WITHOUT ROWID;

-- Counted as each order leaves awaiting_delivery, so that reading it scans no history.
CREATE TABLE delivery_records (
  cooperative_id TEXT PRIMARY KEY REFERENCES cooperatives (id),
  on_time INTEGER NOT NULL,
  total INTEGER NOT NULL CHECK (total >= on_time)
) STRICT, WITHOUT ROWID;

CREATE TABLE disputes (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  order_id TEXT NOT NULL UNIQUE REFERENCES orders (id),
  reason TEXT,
  photo_urls TEXT NOT NULL CHECK (json_array_length(photo_urls) <= 5),
  created_at INTEGER NOT NULL,
  answer TEXT,
  answer_photo_urls TEXT NOT NULL DEFAULT '[]' CHECK (json_array_length(answer_photo_urls) <= 5),
  answered_at INTEGER,
  outcome TEXT NOT NULL DEFAULT 'open' CHECK (outcome IN ('open', 'buyer', 'seller')),
  note TEXT
) STRICT;

CREATE INDEX disputes_by_outcome ON disputes (outcome);
