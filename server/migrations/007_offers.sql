-- A promise to deliver within three days. Each publication and each edit adds one.
CREATE TABLE commitments (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id),
  committed_at INTEGER NOT NULL
) STRICT;

-- The cooperative's side of an auction.
CREATE TABLE lots (
  auction_id TEXT PRIMARY KEY REFERENCES auctions (id),
  commitment_id TEXT NOT NULL REFERENCES commitments (id),
  photo_urls TEXT NOT NULL CHECK (json_valid(photo_urls)),
  measurements TEXT NOT NULL CHECK (json_valid(measurements)),
  crop_year TEXT,
  note TEXT,
  reoffered_as_id TEXT REFERENCES auctions (id)
) STRICT;

-- What each Idempotency-Key published: an auction or a schedule.
CREATE TABLE publications (
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  idempotency_key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  published_id TEXT NOT NULL,
  PRIMARY KEY (cooperative_id, idempotency_key)
) STRICT, WITHOUT ROWID;

CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  commitment_id TEXT NOT NULL REFERENCES commitments (id),
  state TEXT NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'paused', 'ended')),
  in_use INTEGER NOT NULL GENERATED ALWAYS AS (state <> 'ended'),
  symbol_id TEXT NOT NULL,
  symbol_version INTEGER NOT NULL,
  recurrence TEXT NOT NULL CHECK (recurrence IN ('daily', 'weekly')),
  weekday INTEGER CHECK (weekday BETWEEN 0 AND 6),
  start_time TEXT NOT NULL CHECK (start_time GLOB '[0-2][0-9]:[0-5][0-9]'),
  duration_min INTEGER NOT NULL CHECK (duration_min > 0),
  skips_holidays INTEGER NOT NULL CHECK (skips_holidays IN (0, 1)),
  volume_kg INTEGER NOT NULL,
  min_bid_kg INTEGER NOT NULL CHECK (min_bid_kg BETWEEN 1000 AND volume_kg),
  min_price_thb INTEGER NOT NULL CHECK (min_price_thb > 0),
  tick_thb INTEGER NOT NULL CHECK (tick_thb > 0),
  crop_year TEXT,
  note TEXT,
  created_at INTEGER NOT NULL,
  -- While the clock is between these two, the schedule has every run that it should.
  planned_at INTEGER NOT NULL DEFAULT 0,
  replan_at INTEGER NOT NULL DEFAULT 0,
  CHECK ((recurrence = 'weekly') = (weekday IS NOT NULL)),
  FOREIGN KEY (symbol_id, symbol_version) REFERENCES symbol_versions (symbol_id, version)
) STRICT;

CREATE INDEX schedules_by_cooperative ON schedules (cooperative_id, in_use, created_at, id);
CREATE INDEX schedules_by_state ON schedules (state, symbol_id);

-- One run per Bangkok day makes run generation idempotent. A cancelled run keeps its row.
CREATE TABLE schedule_runs (
  schedule_id TEXT NOT NULL REFERENCES schedules (id),
  day TEXT NOT NULL,
  auction_id TEXT NOT NULL UNIQUE REFERENCES auctions (id),
  -- 1 if cancelled only because the schedule does not currently run on this day.
  is_suspended INTEGER NOT NULL DEFAULT 0 CHECK (is_suspended IN (0, 1)),
  PRIMARY KEY (schedule_id, day)
) STRICT, WITHOUT ROWID;

CREATE TABLE holidays (
  day TEXT PRIMARY KEY CHECK (day = date(day)),
  name TEXT NOT NULL
) STRICT, WITHOUT ROWID;
