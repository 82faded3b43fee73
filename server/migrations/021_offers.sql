ALTER TABLE schedules ADD COLUMN outbid_rule TEXT NOT NULL DEFAULT 'highest' CHECK (outbid_rule IN ('highest', 'lowest'));
ALTER TABLE schedules ADD COLUMN payment_due_days INTEGER CHECK (payment_due_days >= 0);
ALTER TABLE schedules ADD COLUMN delivery_radius_km INTEGER CHECK (delivery_radius_km >= 0);
ALTER TABLE schedules ADD COLUMN moisture_deduction_kg_per_t INTEGER CHECK (moisture_deduction_kg_per_t > 0);
