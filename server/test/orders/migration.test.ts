import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDeliveryResult } from '@kwian/core/rules/orders/deliveryResult';
import Database from 'better-sqlite3';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { getDeliveryRecord } from '../../src/members/cooperatives/deliveryRecord';
import { findOrder } from '../../src/orders/orderRows';
import { toOrderDetail } from '../../src/orders/queries/detail';
import { migrate } from '../../src/platform/database/migrate';
import { Store } from '../../src/platform/database/store';
import { MIGRATIONS_DIR } from '../../src/platform/paths';

const FIRST_RELEASE_VERSION = 12;

const db = new Database(':memory:');
const context = { store: new Store(db), clock: { now: () => 1000 } };
const readOrder = (id: string) =>
  toOrderDetail(context, findOrder(context, id));

beforeAll(() => {
  for (const file of readdirSync(MIGRATIONS_DIR)
    .sort()
    .slice(0, FIRST_RELEASE_VERSION)) {
    db.exec(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
  }
  db.pragma(`user_version = ${FIRST_RELEASE_VERSION}`);
  db.exec(
    readFileSync(new URL('firstReleaseOrders.sql', import.meta.url), 'utf8'),
  );
  migrate(db);
});
afterAll(() => void db.close());

it('turns a weighed delivery into one load', () => {
  expect(readOrder('weighed')).toMatchObject({
    loads: [
      {
        number: 1,
        netT: 29.98,
        countedT: 29.98,
        transportReference: '0004512',
        photoUrls: ['/uploads/a'],
      },
    ],
    weighedT: 29.98,
    deliveredValueTHB: 1_499_000,
    deliveryPhotos: ['/uploads/a'],
    deliveredAt: new Date(200).toISOString(),
    receivedAt: new Date(300).toISOString(),
  });
});

it('keeps the evidence of a delivery without a weight', () => {
  expect(readOrder('unweighed')).toMatchObject({
    loads: [],
    deliveredT: null,
    transportReference: '0004512',
    deliveryPhotos: ['/uploads/a'],
  });
});

it('fills in the parties, with the tax ID of the close', () => {
  expect(readOrder('weighed')).toMatchObject({
    cooperative: { name: 'Songkhla Growers', lat: 7.2 },
    haulage: { hauler: 'buyer' },
  });
  expect(findOrder(context, 'weighed')).toMatchObject({
    buyer_tax_id: '0105536112014',
    buyer_branch_number: '00000',
  });
});

it('keeps a dispute, and adds its answer to the timeline', () => {
  const { dispute, decision, timeline } = readOrder('lost');
  expect(dispute).toMatchObject({ raisedBy: 'buyer', answer: 'It was sent' });
  expect(decision).toMatchObject({
    outcome: 'buyer',
    note: 'The sale is void',
  });
  expect(
    timeline.map(({ by, event, state }) => `${by} ${event ?? state}`),
  ).toEqual([
    'market awaiting_delivery',
    'seller load_recorded',
    'seller delivered',
    'buyer disputed',
    'seller dispute_answered',
    'admin resolved',
  ]);
});

it.each(['weighed', 'short', 'unweighed', 'lost', 'late', 'undelivered'])(
  'counts the %s order as the rule does',
  id => {
    expect(findOrder(context, id).delivery_result).toBe(
      getDeliveryResult(readOrder(id), context.clock.now()),
    );
  },
);

it('values an undelivered order that the buyer won at nothing', () => {
  const storedSatang = db
    .prepare("SELECT final_satang FROM orders WHERE id = 'undelivered'")
    .pluck()
    .get();
  expect([storedSatang, readOrder('undelivered').finalValueTHB]).toEqual([
    0, 0,
  ]);
});

it('recounts the on-time record', () => {
  expect(getDeliveryRecord(context, 'coop')).toEqual({ onTime: 1, total: 5 });
});
