-- Orders as the first release stored them. Times are milliseconds after 0.
INSERT INTO cooperatives (id, name, province, lat, lng, search_key, created_at)
VALUES ('coop', 'Songkhla Growers', 'Songkhla', 7.2, 100.6, '', 0);
INSERT INTO users (id, role, cooperative_id, created_at)
VALUES ('buyer', 'buyer', NULL, 0), ('seller', 'seller', 'coop', 0), ('admin', 'admin', NULL, 0);
INSERT INTO buyer_profiles (user_id, revision, company_name, tax_id, commodities, contact_name, phone, address,
  id_doc_url, documents, search_key, language, terms_version, terms_accepted_at, submitted_at, updated_at)
VALUES ('buyer', 2, 'New Mill', '0105530041751', '[]', 'Malee', '+66812345678', 'Hat Yai', '', '[]', '', 'en', 1, 0, 0, 0);
INSERT INTO profile_revisions VALUES
  ('buyer', 1, '{"taxId":"0105536112014","branchNumber":"00000"}', 0),
  ('buyer', 2, '{"taxId":"0105530041751","branchNumber":null}', 999);
INSERT INTO symbols (id, position, code, commodity) VALUES ('cup-lump', 1, 'RUB-CUP', 'rubber');
INSERT INTO symbol_versions (symbol_id, version, definition, defined_at)
VALUES ('cup-lump', 1, '{"name":{"en":"Cup lump","th":"ยางก้อนถ้วย"},"limits":[],"weightBasis":"dry","deliveryTerms":"collected"}', 0);
INSERT INTO auctions (id, cooperative_id, symbol_id, symbol_version, commodity, status, starts_at, ends_at,
  volume_kg, min_bid_kg, min_price_thb, tick_thb)
VALUES ('lot', 'coop', 'cup-lump', 1, 'rubber', 'closed', 0, 100, 150000, 1000, 50000, 100);

INSERT INTO orders (number, id, state, weighed_kg, bid_id, auction_id, buyer_id, cooperative_id, qty_kg, asked_kg,
  price_thb, total_satang, created_at, deliver_by, buyer_company, delivery_photos, transport_reference)
SELECT *, column2, 'lot', 'buyer', 'coop', 30000, 30000, 50000, 150000000, 100, 500, 'Old Mill', '["/uploads/a"]', '0004512'
FROM (VALUES (1, 'weighed', 'received', 29980), (2, 'short', 'received', 10000), (3, 'unweighed', 'delivered', NULL),
  (4, 'lost', 'resolved', 30000), (5, 'late', 'delivered', 30000), (6, 'undelivered', 'resolved', NULL));

INSERT INTO order_moves VALUES
  (1, 'delivered', 200, 'seller'), (1, 'received', 300, 'buyer'),
  (2, 'delivered', 200, 'seller'), (2, 'received', 300, 'buyer'),
  (3, 'delivered', 200, 'seller'),
  (4, 'delivered', 200, 'seller'), (4, 'disputed', 200, 'buyer'), (4, 'resolved', 400, 'admin'),
  (5, 'late', 500, NULL), (5, 'delivered', 600, 'seller'),
  (6, 'late', 500, NULL), (6, 'disputed', 600, 'buyer'), (6, 'resolved', 700, 'admin');

INSERT INTO disputes (id, order_id, reason, photo_urls, created_at, answer, answered_at, outcome, note)
VALUES ('dispute', 'lost', 'Nothing ever arrived', '[]', 200, 'It was sent', 300, 'buyer', 'The sale is void'),
  ('unanswered', 'undelivered', 'No truck came', '[]', 600, NULL, NULL, 'buyer', NULL);

INSERT INTO delivery_records VALUES ('coop', 4, 5);
