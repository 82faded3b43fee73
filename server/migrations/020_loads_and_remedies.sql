-- The seller as at the close.
ALTER TABLE orders ADD COLUMN cooperative_name TEXT NOT NULL DEFAULT '';
ALTER TABLE orders ADD COLUMN cooperative_province TEXT NOT NULL DEFAULT '';
ALTER TABLE orders ADD COLUMN cooperative_address TEXT;
ALTER TABLE orders ADD COLUMN cooperative_lat REAL NOT NULL DEFAULT 0;
ALTER TABLE orders ADD COLUMN cooperative_lng REAL NOT NULL DEFAULT 0;
-- A company's only, as a person's tax ID is their citizen ID.
ALTER TABLE orders ADD COLUMN buyer_tax_id TEXT;
ALTER TABLE orders ADD COLUMN buyer_branch_number TEXT;
ALTER TABLE orders ADD COLUMN weight_basis TEXT NOT NULL DEFAULT 'as_weighed';
-- 'cooperative' or 'buyer', by both pins at the close.
ALTER TABLE orders ADD COLUMN hauler TEXT NOT NULL DEFAULT 'cooperative';
ALTER TABLE orders ADD COLUMN distance_km INTEGER;
-- deliver_by stays the contract's deadline.
ALTER TABLE orders ADD COLUMN extended_deliver_by INTEGER;
ALTER TABLE orders ADD COLUMN due_at INTEGER GENERATED ALWAYS AS (coalesce(extended_deliver_by, deliver_by));
-- An extension clears it.
ALTER TABLE orders ADD COLUMN delivered_at INTEGER;
ALTER TABLE orders ADD COLUMN received_at INTEGER;
ALTER TABLE orders ADD COLUMN receipt_reminder_at INTEGER;
-- The role of whoever cancelled or declined it.
ALTER TABLE orders ADD COLUMN cancelled_by TEXT;
-- Derived by every command, so that totals and records need no loads. NULL means as contracted.
ALTER TABLE orders ADD COLUMN final_kg INTEGER;
ALTER TABLE orders ADD COLUMN final_satang INTEGER;
-- How delivery_records counts this order.
ALTER TABLE orders ADD COLUMN delivery_result TEXT CHECK (delivery_result IN ('on_time', 'failed'));

UPDATE orders AS o
SET (cooperative_name, cooperative_province, cooperative_address, cooperative_lat, cooperative_lng) =
    (SELECT name, province, address, lat, lng FROM cooperatives WHERE id = o.cooperative_id),
  (buyer_tax_id, buyer_branch_number) = (
    SELECT details ->> 'taxId', details ->> 'branchNumber' FROM (
      SELECT details FROM profile_revisions
      WHERE user_id = o.buyer_id AND created_at <= o.created_at ORDER BY revision DESC LIMIT 1)
    WHERE details ->> 'taxId' LIKE '0%'),
  (weight_basis, hauler) = (
    SELECT v.definition ->> 'weightBasis', iif(v.definition ->> 'deliveryTerms' = 'collected', 'buyer', 'cooperative')
    FROM auctions a
    JOIN symbol_versions v ON v.symbol_id = a.symbol_id AND v.version = a.symbol_version
    WHERE a.id = o.auction_id),
  delivered_at = (SELECT moved_at FROM order_moves WHERE order_number = o.number AND state = 'delivered'),
  received_at = (SELECT moved_at FROM order_moves WHERE order_number = o.number AND state = 'received'),
  final_kg = weighed_kg,
  final_satang = (weighed_kg * price_thb + 5) / 10;

UPDATE orders SET receipt_reminder_at = delivered_at + 2 * 86400000 WHERE state = 'delivered';

DROP INDEX orders_by_deadline;
CREATE INDEX orders_by_deadline ON orders (due_at) WHERE state = 'awaiting_delivery';
CREATE INDEX orders_late ON orders (number) WHERE state = 'late';
CREATE INDEX orders_delivered ON orders (number, delivered_at) WHERE state = 'delivered';
CREATE INDEX orders_by_reminder ON orders (receipt_reminder_at) WHERE state = 'delivered';

CREATE TABLE loads (
  order_number INTEGER NOT NULL REFERENCES orders (number),
  number INTEGER NOT NULL,
  id TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  -- Each is { netT, drcPercent, moisturePercent }: the cooperative's and the buyer's.
  weighing TEXT CHECK (weighing ->> 'netT' > 0),
  reading TEXT CHECK (reading ->> 'netT' > 0),
  transport_reference TEXT,
  photo_urls TEXT NOT NULL CHECK (json_array_length(photo_urls) <= 5),
  PRIMARY KEY (order_number, number),
  CHECK (coalesce(weighing, reading) IS NOT NULL)
) STRICT, WITHOUT ROWID;

INSERT INTO loads (order_number, number, id, created_at, weighing, transport_reference, photo_urls)
SELECT number, 1, id, delivered_at,
  json_object('netT', weighed_kg / 1000.0, 'drcPercent', NULL, 'moisturePercent', NULL),
  transport_reference, delivery_photos
FROM orders WHERE weighed_kg IS NOT NULL;

-- These two now hold only what a delivery without a weight gave.
UPDATE orders SET transport_reference = NULL, delivery_photos = '[]' WHERE weighed_kg IS NOT NULL;
ALTER TABLE orders DROP COLUMN weighed_kg;

-- An order's timeline. A row without an event is a move into its state.
CREATE TABLE order_events (
  seq INTEGER PRIMARY KEY,
  order_number INTEGER NOT NULL REFERENCES orders (number),
  state TEXT NOT NULL,
  event TEXT,
  created_at INTEGER NOT NULL,
  -- A role, or 'market' for a passed deadline.
  actor_role TEXT NOT NULL DEFAULT 'market',
  actor_id TEXT REFERENCES users (id),
  -- The load or reading concerned. It holds one attachment of each of its photos.
  load_entry TEXT CHECK (json_valid(load_entry))
) STRICT;

CREATE INDEX order_events_by_order ON order_events (order_number);

INSERT INTO order_events (order_number, state, event, created_at, actor_id, load_entry, actor_role)
SELECT *, coalesce((SELECT role FROM users WHERE id = actor_id), iif(state = 'late', 'market', 'seller')) FROM (
  SELECT order_number, state, NULL AS event, moved_at, actor_id, NULL AS load_entry FROM order_moves
  UNION ALL
  -- Only the role of who answered is known.
  SELECT o.number, 'disputed', 'dispute_answered', answered_at, NULL, NULL
  FROM disputes JOIN orders o ON o.id = order_id WHERE answered_at IS NOT NULL
  UNION ALL
  SELECT l.order_number,
    coalesce((SELECT state FROM order_moves WHERE order_number = l.order_number AND state = 'late'), 'awaiting_delivery'),
    'load_recorded', m.moved_at, m.actor_id,
    json_set(l.weighing, '$.number', 1, '$.transportReference', l.transport_reference, '$.photoUrls', json(l.photo_urls))
  FROM loads l JOIN order_moves m ON m.order_number = l.order_number AND m.state = 'delivered')
ORDER BY order_number, instr('late load_recorded delivered disputed dispute_answered received resolved', coalesce(event, state));

ALTER TABLE disputes RENAME TO single_disputes;

CREATE TABLE disputes (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  order_id TEXT NOT NULL REFERENCES orders (id),
  raised_by TEXT NOT NULL CHECK (raised_by IN ('buyer', 'seller')),
  reason TEXT,
  photo_urls TEXT NOT NULL CHECK (json_array_length(photo_urls) <= 5),
  created_at INTEGER NOT NULL,
  answer TEXT,
  answer_photo_urls TEXT NOT NULL DEFAULT '[]' CHECK (json_array_length(answer_photo_urls) <= 5),
  answered_at INTEGER,
  outcome TEXT NOT NULL DEFAULT 'open' CHECK (outcome IN ('open', 'buyer', 'seller')),
  note TEXT,
  remedy TEXT CHECK (json_valid(remedy)),
  decided_at INTEGER
) STRICT;

INSERT INTO disputes (number, id, order_id, raised_by, reason, photo_urls, created_at, answer,
  answer_photo_urls, answered_at, outcome, note, decided_at)
SELECT d.number, d.id, order_id, 'buyer', reason, photo_urls, d.created_at, answer,
  answer_photo_urls, answered_at, outcome, note,
  (SELECT moved_at FROM order_moves WHERE order_number = o.number AND state = 'resolved')
FROM single_disputes d JOIN orders o ON o.id = d.order_id;

DROP TABLE single_disputes;

CREATE INDEX disputes_by_outcome ON disputes (outcome);
CREATE INDEX disputes_by_order ON disputes (order_id);
CREATE UNIQUE INDEX disputes_open ON disputes (order_id) WHERE outcome = 'open';

UPDATE orders SET final_kg = 0, final_satang = 0
WHERE delivered_at IS NULL AND id IN (SELECT order_id FROM disputes WHERE outcome = 'buyer');

-- Unconfirmed deliveries are counted by the job that reminds their buyers.
UPDATE orders AS o
SET delivery_result = CASE
  WHEN EXISTS (SELECT 1 FROM disputes WHERE order_id = o.id AND outcome = 'buyer') THEN 'failed'
  WHEN state = 'resolved' AND delivered_at IS NULL THEN NULL
  WHEN EXISTS (SELECT 1 FROM order_moves WHERE order_number = o.number AND state = 'late') THEN 'failed'
  WHEN state IN ('received', 'resolved') THEN iif(coalesce(final_kg, qty_kg) * 100 >= qty_kg * 95, 'on_time', 'failed')
END;

DROP TABLE order_moves;

DELETE FROM delivery_records;
INSERT INTO delivery_records (cooperative_id, on_time, total)
SELECT cooperative_id, sum(delivery_result = 'on_time'), count(*)
FROM orders WHERE delivery_result IS NOT NULL GROUP BY cooperative_id;
