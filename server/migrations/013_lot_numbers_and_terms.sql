-- Numbers that people quote. They are never reused, even after a restore.
CREATE TABLE counters (
  name TEXT PRIMARY KEY CHECK (name IN ('lot', 'order')),
  last_value INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

ALTER TABLE auctions ADD COLUMN lot_number INTEGER NOT NULL DEFAULT 0;
UPDATE auctions SET lot_number = 100 + rowid;
CREATE UNIQUE INDEX auctions_by_lot_number ON auctions (lot_number);

INSERT INTO counters (name, last_value)
VALUES ('lot', (SELECT coalesce(max(lot_number), 100) FROM auctions)),
  ('order', (SELECT coalesce(max(number), 0) FROM orders));

ALTER TABLE auctions ADD COLUMN outbid_rule TEXT NOT NULL DEFAULT 'highest' CHECK (outbid_rule IN ('highest', 'lowest'));
-- 0 means before unloading.
ALTER TABLE auctions ADD COLUMN payment_due_days INTEGER CHECK (payment_due_days >= 0);
ALTER TABLE auctions ADD COLUMN delivery_radius_km INTEGER CHECK (delivery_radius_km >= 0);
ALTER TABLE auctions ADD COLUMN moisture_deduction_kg_per_t INTEGER CHECK (moisture_deduction_kg_per_t > 0);

-- cancel_reason keeps only text that a person typed.
ALTER TABLE auctions ADD COLUMN cancel_cause TEXT;
UPDATE auctions
SET cancel_cause = CASE
  WHEN cancel_reason IS NULL THEN 'missed'
  WHEN id IN (SELECT ref_id FROM admin_actions WHERE action = 'auction_cancelled') THEN 'admin'
  WHEN schedule_id IS NULL THEN 'seller'
  WHEN cancel_reason = 'สหกรณ์งดประมูลรอบนี้ (The cooperative skipped this run)' THEN 'skipped'
  WHEN cancel_reason = 'สหกรณ์หยุดตารางประมูลชั่วคราว (The cooperative paused its schedule)' THEN 'paused'
  WHEN cancel_reason = 'สหกรณ์เลิกใช้ตารางประมูลแล้ว (The cooperative ended its schedule)' THEN 'ended'
  WHEN cancel_reason = 'สหกรณ์เปลี่ยนวันหรือเวลาประมูล (The cooperative changed its schedule)' THEN 'moved'
  WHEN cancel_reason = 'วันหยุดตลาด (Market holiday)' THEN 'holiday'
  ELSE 'seller'
END
WHERE status = 'cancelled';
UPDATE auctions SET cancel_reason = NULL WHERE cancel_cause NOT IN ('seller', 'admin');

-- Notices of auctions and orders name their lot.
UPDATE notifications
SET facts = json_patch(facts, coalesce((
  SELECT json_object('lotNumber', a.lot_number, 'goodsName', v.definition -> 'name',
    'cooperativeName', c.name, 'commodity', a.commodity, 'weightBasis', v.definition ->> 'weightBasis')
  FROM auctions a
  JOIN symbol_versions v ON v.symbol_id = a.symbol_id AND v.version = a.symbol_version
  JOIN cooperatives c ON c.id = a.cooperative_id
  WHERE a.id = coalesce((SELECT auction_id FROM orders WHERE id = ref_id), ref_id)
), '{}'));
