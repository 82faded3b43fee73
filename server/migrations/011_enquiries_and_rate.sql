CREATE TABLE enquiries (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  organisation TEXT NOT NULL,
  country TEXT NOT NULL,
  commodities TEXT NOT NULL,
  message TEXT NOT NULL,
  contact TEXT,
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX enquiries_by_time ON enquiries (created_at, id);

CREATE TABLE exchange_rates (
  base TEXT PRIMARY KEY CHECK (base = 'USD'),
  thb_per_unit REAL NOT NULL CHECK (thb_per_unit > 0),
  set_at INTEGER NOT NULL
) STRICT;
