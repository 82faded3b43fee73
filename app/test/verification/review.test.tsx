import { expect, test } from '@jest/globals';
import {
  buyerRoutes,
  type BuyerFile,
  type TradingRecord,
} from '@kwian/core/contract/admin/buyers';
import { buyerRefusals } from '@kwian/core/contract/refusals/buyers';
import { toLotFacts } from '@kwian/core/format/lotName';
import { fireEvent, screen } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { BuyerScreen } from '../../src/presentation/screens/admin/buyers/BuyerScreen';
import { page, sampleAuction } from '../support/fixtures';
import { sampleProfile } from '../support/sampleProfile';
import { settle, TestApp } from '../support/TestApp';
import { tap, type } from './hands';

const sampleFile = (changes: Partial<BuyerFile> = {}): BuyerFile => ({
  ...sampleProfile({ status: 'pending', approvedCommodities: [] }),
  email: 'malee@example.com',
  review: 'pending',
  lastDecided: null,
  duplicates: [],
  erasedMatch: null,
  licenceExpiring: false,
  ...changes,
});

const EMPTY_RECORD: TradingRecord = {
  orders: 0,
  unfinishedOrders: 0,
  voidedBids: 0,
  disputesWon: 0,
  disputesLost: 0,
  openDisputes: 0,
  committedTHB: 0,
  standingBidCount: 0,
  standingBids: [],
};

async function reviewing(changes?: Partial<BuyerFile>) {
  const app = new TestApp({ role: 'admin' });
  app.api.answer(buyerRoutes.get, sampleFile(changes));
  app.api.answer(buyerRoutes.tradingRecord, EMPTY_RECORD);
  app.api.answer(buyerRoutes.approve, sampleFile());
  await app.show(<BuyerScreen route={{ params: { userId: 'buyer-1' } }} />);
  return app;
}

const approvalsBy = (app: TestApp) =>
  app.api.callsTo(buyerRoutes.approve).map(({ body }) => body);

test('a decision names the revision that was read, not one that arrived behind the sheet', async () => {
  const app = await reviewing();
  await tap('Approve');
  app.api.answer(
    buyerRoutes.get,
    sampleFile({ revision: 2, idDocUrl: '/uploads/swapped' }),
  );
  app.api.refuse(buyerRoutes.approve, buyerRefusals.profile_changed());
  await app.emit('data:changed', { areas: ['buyers'] });
  await screen.findByText('The buyer has just changed this profile');

  await tap('Approve');
  expect(screen.getByRole('alert')).toHaveTextContent(/Review it again/);

  await tap('Cancel');
  expect(screen.queryByText('Approve')).toBeNull();
  await tap('Review the new version');
  await tap('Approve');
  await tap('Approve');
  expect(approvalsBy(app)).toMatchObject([{ revision: 1 }, { revision: 2 }]);
});

test('approving again keeps an earlier narrowing, which the admin can alter', async () => {
  const app = await reviewing({ approvedCommodities: ['rice'] });
  await tap('Approve');
  await tap('Rubber');
  await tap('Approve');
  expect(approvalsBy(app)).toEqual([
    { revision: 1, commodities: ['rice', 'rubber'] },
  ]);
});

test('an approval can set a trading limit', async () => {
  const app = await reviewing();
  await tap('Approve');
  await type('Trading limit in baht', '2,000,000');
  await tap('Approve');
  expect(approvalsBy(app)).toMatchObject([{ limitTHB: 2_000_000 }]);
});

test('clearing the trading limit removes it', async () => {
  const app = await reviewing({ limitTHB: 500_000 });
  await tap('Trading limit');
  await type('Trading limit in baht', '');
  await tap('Save limit');
  expect(app.api.callsTo(buyerRoutes.setLimit)).toMatchObject([
    { body: { limitTHB: null } },
  ]);
});

test('a rejection shows a bid placed since the file was opened, and can suspend too', async () => {
  const app = await reviewing({ approvedCommodities: ['rice'] });
  const lot = toLotFacts(sampleAuction());
  app.api.answer(buyerRoutes.tradingRecord, {
    ...EMPTY_RECORD,
    standingBidCount: 1,
    standingBids: [
      { id: 'bid-1', auctionId: 'auction-1', lot, qtyT: 30, priceTHB: 15_100 },
    ],
  });
  await tap('Reject');
  expect(await screen.findByText('30 t · ฿15,100/t')).toBeOnTheScreen();

  await tap('Also suspend, and withdraw their bids');
  await tap('A document appears to be forged');
  await tap('Reject and suspend');
  expect(app.api.callsTo(buyerRoutes.reject)).toMatchObject([
    { body: { suspend: true } },
  ]);
});

test('a changed tax ID, a removed licence and a suspended twin are pointed out', async () => {
  const app = await reviewing({
    lastDecided: sampleProfile({
      taxId: '0994000617721',
      documents: [
        {
          kind: 'rice_licence',
          url: '/uploads/licence',
          number: 'KK 12',
          expiresOn: '2027-03-31',
        },
      ],
    }),
    duplicates: [
      {
        userId: 'buyer-2',
        companyName: 'Banned Ltd',
        status: 'suspended',
        shares: ['phone'],
      },
    ],
  });
  expect(screen.getByText('Was: 0-9940-00617-72-1')).toBeOnTheScreen();
  expect(screen.getByText('Was: KK 12 · 31 Mar 2027')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Matches a suspended account',
  );

  await tap('Banned Ltd');
  expect(app.visits).toMatchObject([
    { name: 'AdminBuyer', params: { userId: 'buyer-2' } },
  ]);
});

test('reinstating says when the buyer will still be unverified', async () => {
  await reviewing({ status: 'suspended', suspendReason: 'Unpaid' });
  await tap('Reinstate');
  expect(screen.getByText(/returns to “Pending”/)).toBeOnTheScreen();
});

test("a colleague's decision closes the sheet, and leads on to the next in the queue", async () => {
  const app = await reviewing();
  await tap('Approve');
  app.api.answer(buyerRoutes.list, page([sampleFile({ userId: 'buyer-2' })]));
  app.api.answer(
    buyerRoutes.get,
    sampleFile({ status: 'rejected', review: 'rejected' }),
  );
  await app.emit('data:changed', { areas: ['buyers'] });

  expect(screen.queryByText('Approve buyer')).toBeNull();
  expect(screen.queryByText('Suspend')).toBeNull();
  await tap('Next in the queue');
  expect(app.visits).toMatchObject([
    { name: 'AdminBuyer', params: { userId: 'buyer-2' } },
  ]);
});

test('a profile that changed since it was last open can be decided at once', async () => {
  const app = new TestApp({ role: 'admin' });
  const { companyName } = sampleFile();
  app.api.answer(buyerRoutes.list, page([sampleFile()]));
  app.api.answer(buyerRoutes.get, sampleFile());
  app.api.answer(buyerRoutes.tradingRecord, EMPTY_RECORD);
  await app.launch(BuyerApp);
  await tap('Verification queue');
  await tap(companyName);
  await settle(() => fireEvent.press(screen.getByLabelText('Back')));

  app.api.answer(buyerRoutes.get, sampleFile({ revision: 2 }));
  await tap(companyName);
  await tap('Approve');
  await tap('Approve');
  expect(approvalsBy(app)).toMatchObject([{ revision: 2 }]);
});
