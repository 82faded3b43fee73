import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { migrate } from '../../src/platform/database/migrate';
import { MIGRATIONS_DIR } from '../../src/platform/paths';

const FIRST_RELEASE_VERSION = 12;
const db = new Database(':memory:');

beforeAll(() => {
  for (const file of readdirSync(MIGRATIONS_DIR)
    .sort()
    .slice(0, FIRST_RELEASE_VERSION)) {
    db.exec(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
  }
  db.exec(`
    PRAGMA user_version = ${FIRST_RELEASE_VERSION};
    PRAGMA foreign_keys = OFF;
    INSERT INTO lots (auction_id, commitment_id, photo_urls, measurements, reoffered_as_id)
    VALUES ('unsold', 'c', '[]', '[]', 'again'), ('again', 'c', '[]', '[]', NULL);
    INSERT INTO schedules (id, state, cooperative_id, commitment_id, symbol_id, symbol_version,
      recurrence, start_time, duration_min, skips_holidays, volume_kg, min_bid_kg,
      min_price_thb, tick_thb, created_at, replan_at)
    SELECT column1, column2, 'coop', 'c', 'symbol', 1, 'daily', '10:00', 30, 1, 1000, 1000, 15000, 100, 0, 5
    FROM (VALUES ('running', 'active'), ('ended', 'ended'), ('retired', 'ended'));
    INSERT INTO auctions (id, schedule_id, cooperative_id, symbol_id, symbol_version, commodity,
      status, starts_at, ends_at, volume_kg, min_bid_kg, min_price_thb, tick_thb)
    VALUES ('run', 'retired', 'coop', 'symbol', 1, 'rice', 'scheduled', 1, 2, 1000, 1000, 15000, 100);
  `);
  migrate(db);
});
afterAll(() => db.close());

it('keeps the link from a second offer to its unsold lot', () => {
  expect(
    db
      .prepare('SELECT auction_id, reoffers_auction_id FROM lots ORDER BY 1')
      .raw()
      .all(),
  ).toEqual([
    ['again', 'unsold'],
    ['unsold', null],
  ]);
});

it('replans only the schedules that still hold runs, without announcing them again', () => {
  expect(
    db
      .prepare(
        'SELECT id, keeps_runs, is_announced FROM schedules WHERE replan_at = 0 ORDER BY 1',
      )
      .raw()
      .all(),
  ).toEqual([
    ['retired', 1, 1],
    ['running', 0, 1],
  ]);
});
