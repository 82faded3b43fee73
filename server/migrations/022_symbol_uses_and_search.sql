-- The cooperatives that have ever offered each symbol, in an auction or a schedule.
CREATE TABLE symbol_uses (
  symbol_id TEXT NOT NULL REFERENCES symbols (id),
  cooperative_id TEXT NOT NULL REFERENCES cooperatives (id),
  PRIMARY KEY (symbol_id, cooperative_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX symbol_uses_by_cooperative ON symbol_uses (cooperative_id);

INSERT INTO symbol_uses (symbol_id, cooperative_id)
SELECT symbol_id, cooperative_id FROM auctions
UNION SELECT symbol_id, cooperative_id FROM schedules;

CREATE TRIGGER auctions_insert_symbol_use AFTER INSERT ON auctions
BEGIN
  INSERT INTO symbol_uses VALUES (NEW.symbol_id, NEW.cooperative_id) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER auctions_update_symbol_use AFTER UPDATE OF symbol_id ON auctions
BEGIN
  INSERT INTO symbol_uses VALUES (NEW.symbol_id, NEW.cooperative_id) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER schedules_insert_symbol_use AFTER INSERT ON schedules
BEGIN
  INSERT INTO symbol_uses VALUES (NEW.symbol_id, NEW.cooperative_id) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER schedules_update_symbol_use AFTER UPDATE OF symbol_id ON schedules
BEGIN
  INSERT INTO symbol_uses VALUES (NEW.symbol_id, NEW.cooperative_id) ON CONFLICT DO NOTHING;
END;

-- The latest change of each searchable row. The in-memory search index reads on from its last seq.
CREATE TABLE search_changes (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CHECK (kind IN ('symbol', 'cooperative')),
  ref_id TEXT NOT NULL UNIQUE
) STRICT;

INSERT INTO search_changes (kind, ref_id)
SELECT 'symbol', id FROM symbols
UNION ALL SELECT 'cooperative', id FROM cooperatives;

CREATE TRIGGER symbol_versions_insert_search_change AFTER INSERT ON symbol_versions
BEGIN
  DELETE FROM search_changes WHERE ref_id = NEW.symbol_id;
  INSERT INTO search_changes (kind, ref_id) VALUES ('symbol', NEW.symbol_id);
END;

CREATE TRIGGER cooperatives_insert_search_change AFTER INSERT ON cooperatives
BEGIN
  DELETE FROM search_changes WHERE ref_id = NEW.id;
  INSERT INTO search_changes (kind, ref_id) VALUES ('cooperative', NEW.id);
END;

CREATE TRIGGER cooperatives_update_search_change AFTER UPDATE OF name, province ON cooperatives
BEGIN
  DELETE FROM search_changes WHERE ref_id = NEW.id;
  INSERT INTO search_changes (kind, ref_id) VALUES ('cooperative', NEW.id);
END;

CREATE TRIGGER symbol_uses_insert_search_change AFTER INSERT ON symbol_uses
BEGIN
  DELETE FROM search_changes WHERE ref_id = NEW.cooperative_id;
  INSERT INTO search_changes (kind, ref_id) VALUES ('cooperative', NEW.cooperative_id);
END;

ALTER TABLE symbols DROP COLUMN search_text;

-- Price history skips the unsold lots.
CREATE INDEX auctions_sold_by_symbol ON auctions (symbol_id, ends_at, id) WHERE clearing_price_satang IS NOT NULL;
