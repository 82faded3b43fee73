ALTER TABLE buyer_profiles ADD COLUMN limit_satang INTEGER CHECK (limit_satang >= 0);
