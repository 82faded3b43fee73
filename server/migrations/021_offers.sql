ALTER TABLE schedules ADD COLUMN outbid_rule TEXT NOT NULL DEFAULT 'highest' CHECK (outbid_rule IN ('highest', 'lowest'));
ALTER TABLE schedules ADD COLUMN payment_due_days INTEGER CHECK (payment_due_days >= 0);
ALTER TABLE schedules ADD COLUMN delivery_radius_km INTEGER CHECK (delivery_radius_km >= 0);
ALTER TABLE schedules ADD COLUMN moisture_deduction_kg_per_t INTEGER CHECK (moisture_deduction_kg_per_t > 0);

-- 1 if it ended because its symbol was retired while it ran, so that its runs stand.
ALTER TABLE schedules ADD COLUMN keeps_runs INTEGER NOT NULL DEFAULT 0 CHECK (keeps_runs IN (0, 1));
UPDATE schedules SET keeps_runs = 1
WHERE state = 'ended' AND id IN (SELECT schedule_id FROM auctions WHERE status = 'scheduled');

-- 1 while the symbol's followers have been told that it runs.
ALTER TABLE schedules ADD COLUMN is_announced INTEGER NOT NULL DEFAULT 0 CHECK (is_announced IN (0, 1));
UPDATE schedules
SET is_announced = (state = 'active' OR keeps_runs),
  replan_at = iif(state = 'active' OR keeps_runs, 0, 9007199254740991);
CREATE INDEX schedules_by_plan_time ON schedules (planned_at);
CREATE INDEX schedules_by_replan_time ON schedules (replan_at);

-- auctions.cancel_cause says the same.
ALTER TABLE schedule_runs DROP COLUMN is_suspended;

-- Unsold tonnes can go back on offer in several lots.
ALTER TABLE lots ADD COLUMN reoffers_auction_id TEXT REFERENCES auctions (id);
UPDATE lots SET reoffers_auction_id = source.auction_id
FROM lots AS source WHERE source.reoffered_as_id = lots.auction_id;
ALTER TABLE lots DROP COLUMN reoffered_as_id;
CREATE INDEX lots_by_source ON lots (reoffers_auction_id) WHERE reoffers_auction_id IS NOT NULL;

-- What a cooperative's next offer starts from.
CREATE TABLE last_sale_terms (
  cooperative_id TEXT PRIMARY KEY REFERENCES cooperatives (id),
  outbid_rule TEXT NOT NULL CHECK (outbid_rule IN ('highest', 'lowest')),
  payment_due_days INTEGER,
  delivery_radius_km INTEGER,
  moisture_deduction_kg_per_t INTEGER
) STRICT, WITHOUT ROWID;

ALTER TABLE cooperatives ADD COLUMN suspended_at INTEGER;
ALTER TABLE cooperatives ADD COLUMN suspension_reason TEXT CHECK ((suspension_reason IS NULL) = (suspended_at IS NULL));
CREATE INDEX cooperatives_suspended ON cooperatives (id) WHERE suspended_at IS NOT NULL;
