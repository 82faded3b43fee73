CREATE TABLE auction_extensions (
  auction_id TEXT NOT NULL REFERENCES auctions (id),
  number INTEGER NOT NULL,
  -- The late bid that caused it.
  bid_seq INTEGER NOT NULL,
  ends_at INTEGER NOT NULL,
  PRIMARY KEY (auction_id, number)
) STRICT, WITHOUT ROWID;

-- In existing auctions only extensions moved the end: by a minute each, at the first bid of the last minute.
WITH RECURSIVE past (auction_id, number, ends_at) AS (
  SELECT id, extensions, ends_at FROM auctions WHERE extensions > 0
  UNION ALL
  SELECT auction_id, number - 1, ends_at - 60000 FROM past WHERE number > 1
)
INSERT INTO auction_extensions (auction_id, number, bid_seq, ends_at)
SELECT auction_id, number, min(seq), ends_at
FROM past CROSS JOIN bids USING (auction_id)
WHERE created_at >= ends_at - 120000
GROUP BY auction_id, number;
