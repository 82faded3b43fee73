import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  OPENING_TIME,
  startMarket,
  type TestMarket,
} from '../support/testMarket';

const enquiry = {
  name: 'Bounmy Phommachanh',
  organisation: "Bolaven Growers' Union",
  country: 'Laos',
  commodities: 'Coffee, ข้าวเหนียว',
  message: 'We would like a market of our own.\nWhere do we start?',
};

let market: TestMarket;
beforeEach(async () => {
  market = await startMarket();
});
afterEach(() => market.stop());

it("Acceptance check 12: a visitor's enquiry reaches the admin's list", async () => {
  const listener = await market.listen(market.admin);
  const body = { ...enquiry, contact: ' LINE: bounmy ' };
  const { id } = await market.visitor().call(enquiryRoutes.create, { body });

  expect((await market.admin.call(enquiryRoutes.list)).items).toEqual([
    { ...enquiry, id, contact: 'LINE: bounmy', createdAt: OPENING_TIME },
  ]);
  expect((await listener.waitFor('data:changed')).areas).toContain('enquiries');
});

it('pages newest first, and needs no way to reply', async () => {
  for (const name of ['First', 'Second', 'Third']) {
    await market
      .visitor()
      .call(enquiryRoutes.create, { body: { ...enquiry, name, contact: '' } });
    market.clock.advance(1);
  }
  const first = await market.admin.call(enquiryRoutes.list, {
    query: { limit: 2 },
  });
  const rest = await market.admin.call(enquiryRoutes.list, {
    query: { cursor: first.nextCursor },
  });
  expect(first.items).toMatchObject([{ name: 'Third' }, { name: 'Second' }]);
  expect(rest).toMatchObject({
    items: [{ name: 'First', contact: null }],
    nextCursor: null,
  });
});

it('names each faulty field and saves nothing', async () => {
  const body = { ...enquiry, country: '  ', message: 'x'.repeat(2001) };
  const { fields } = await market
    .visitor()
    .refusal(enquiryRoutes.create, { body });
  expect(fields).toEqual({
    country: 'Fill this in',
    message: 'At most 2,000 characters',
  });
  expect((await market.admin.call(enquiryRoutes.list)).items).toEqual([]);
});

it('leaves the list and the count once removed, however often that is sent', async () => {
  const { admin } = market;
  const params = await market
    .visitor()
    .call(enquiryRoutes.create, { body: enquiry });
  await admin.call(enquiryRoutes.remove, { params });
  await admin.call(enquiryRoutes.remove, { params });

  expect((await admin.call(enquiryRoutes.list)).items).toEqual([]);
  expect((await admin.call(deskRoutes.counts)).enquiries).toBe(0);
  expect((await admin.call(deskRoutes.auditLog)).items).toMatchObject([
    { action: 'enquiry_removed', refId: params.id, note: null },
  ]);
});

it.each([
  ['the same contact', ['LINE: a', 'LINE: a'], ['LINE: a']],
  ['no contact', ['', ''], [null]],
  ['a contact added', ['', 'LINE: a'], ['LINE: a']],
  ['another contact', ['LINE: a', 'LINE: b'], ['LINE: b', 'LINE: a']],
])(
  'loses and duplicates nothing when repeated with %s',
  async (_, sent, expected) => {
    for (const contact of sent) {
      await market
        .visitor()
        .call(enquiryRoutes.create, { body: { ...enquiry, contact } });
      market.clock.advance(1);
    }
    const { items } = await market.admin.call(enquiryRoutes.list);
    expect(items.map(({ contact }) => contact)).toEqual(expected);
  },
);
