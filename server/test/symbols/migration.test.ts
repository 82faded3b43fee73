import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { migrate } from '../../src/platform/database/migrate';
import { Store } from '../../src/platform/database/store';
import { MIGRATIONS_DIR } from '../../src/platform/paths';
import {
  searchCooperatives,
  searchSymbols,
} from '../../src/services/search/search';
import { getSymbolUsage } from '../../src/symbols/usage';
import { currentRow } from '../../src/symbols/versions';
import { latexDefinition } from './definitions';

const FIRST_RELEASE_MIGRATION_COUNT = 12;

const db = new Database(':memory:');
const context = { store: new Store(db) };

beforeAll(() => {
  for (const file of readdirSync(MIGRATIONS_DIR)
    .sort()
    .slice(0, FIRST_RELEASE_MIGRATION_COUNT))
    db.exec(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
  db.exec(`
    INSERT INTO cooperatives (id, name, province, lat, lng, search_key, created_at)
    VALUES ('owner', 'Phimai', 'Korat', 15, 102, 'a', 0), ('other', 'Sadao', 'สงขลา', 7, 100, 'b', 0);
    INSERT INTO symbols (id, position, code, commodity, cooperative_id)
    VALUES ('latex', 1, 'RUB-DRC-30', 'rubber', 'owner');
    INSERT INTO symbol_versions VALUES ('latex', 1, '${JSON.stringify(latexDefinition())}', NULL, 0);
    INSERT INTO auctions (id, cooperative_id, symbol_id, symbol_version, commodity, status,
      starts_at, ends_at, volume_kg, min_bid_kg, min_price_thb, tick_thb)
    VALUES ('lot', 'other', 'latex', 1, 'rubber', 'closed', 0, 1, 1000, 1000, 60000, 50);`);
  db.pragma(`user_version = ${FIRST_RELEASE_MIGRATION_COUNT}`);
  migrate(db);
});
afterAll(() => db.close());

it("counts the first release's auctions as uses of their symbol", () => {
  expect(getSymbolUsage(context, currentRow(context, 'latex'))).toBe('shared');
});

it("indexes the first release's symbols and cooperatives", () => {
  expect(searchSymbols(context, 'fresh latex')).toEqual(['latex']);
  expect(searchCooperatives(context, 'songkhla rubber')).toEqual(['other']);
});
