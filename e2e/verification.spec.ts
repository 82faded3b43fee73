import { PASSWORD } from '../server/test/support/samples';
import { edit } from '../server/test/verification/desk';
import { openAuction } from './drivers/auctions';
import { DeskDriver, ProfileDriver } from './drivers/verification';
import { expect, test } from './support/test';

test('Acceptance check 1: a new account goes to Profile setup, then awaits verification', async ({
  market,
  openPhone,
}) => {
  const trader = new ProfileDriver(await openPhone());
  await trader.tap('Create account');
  await trader.fill({ 'E-mail': 'malee@example.com', Password: PASSWORD });
  await trader.tap('Create account');
  await trader.sees('Profile setup');

  await trader.fill({
    'Company name': 'Saeng Thong Mill',
    'Tax ID': '0-1055-36112-01-4',
    'Contact name': 'Malee Wong',
    Phone: '๐๘๑๒๓๔๕๖๗๘',
    'Delivery address': '99 Mittraphap Road, Khon Kaen',
  });
  await trader.photograph('ID document');
  await trader.page.getByRole('checkbox', { name: 'I accept' }).click();
  await trader.tap('Submit for verification');

  await trader.sees('Awaiting verification');
  expect(
    (await market.admin.request('GET', '/admin/buyers')).body,
  ).toMatchObject({
    items: [
      { status: 'pending', taxId: '0105536112014', phone: '+66812345678' },
    ],
  });
  await trader.tap('Browse auctions');
  await trader.sees('Auctions');
});

test('Acceptance check 2: a pending buyer cannot bid, and is told why', async ({
  market,
  openPhone,
}) => {
  const lot = await market.offer((await market.cooperative()).seller);
  const user = await market.pendingBuyer();
  const auction = await openAuction(await openPhone({ user }), lot);
  const notice = auction.page.getByText(
    'Your profile is awaiting verification',
  );

  await expect(notice).toBeVisible();
  await expect(auction.bidButton).toBeDisabled();

  await market.approve(user);
  await expect(auction.bidButton).toBeEnabled();
  await expect(notice).toBeHidden();
});

test('a buyer is rejected, resubmits, is approved and bids', async ({
  market,
  openPhone,
}) => {
  const lot = await market.offer((await market.cooperative()).seller);
  const phone = await openPhone({
    user: await market.pendingBuyer({ companyName: 'Saeng Thong' }),
  });
  const trader = new ProfileDriver(phone);
  const desk = new DeskDriver((await openPhone({ user: market.admin })).page);

  await desk.open('Verification queue: 1');
  await desk.open('Saeng Thong');
  await desk.decide('Reject', 'ID photo unclear');

  await phone.tapAlert('rejected');
  await trader.sees('Verification not approved');
  await expect(phone.page.getByRole('alert')).toContainText('ID photo unclear');
  await trader.tap('Correct and resubmit');
  await trader.fill({ 'Company name': 'Saeng Thong Mill' });
  await trader.tap('Retake');
  await trader.photograph('ID document');
  await trader.tap('Resubmit for verification');
  await trader.sees('Awaiting verification');

  await desk.open('Review the new version');
  await expect(desk.changes).toHaveText([
    /Saeng Thong Mill.*Was: Saeng Thong$/,
    /ID document.*New photo/,
  ]);
  await desk.decide('Approve');

  await trader.sees('You are verified');
  await trader.tap('Browse auctions');
  const auction = await openAuction(phone, lot);
  await auction.bid(30, 15_000);
  await expect(auction.position).toContainText('Winning 30 t');
});

test('a suspension in the middle of an auction is seen live by both bidders', async ({
  market,
  openPhone,
}) => {
  const lot = await market.offer((await market.cooperative()).seller);
  const honest = await market.buyer();
  const debtor = await market.buyer({ companyName: 'โรงสีแสงทอง' });
  await market.bid(honest, lot, 50, 15_000);
  await market.bid(debtor, lot, 50, 15_100);
  const outbid = await openAuction(await openPhone({ user: honest }), lot);
  const leading = await openAuction(await openPhone({ user: debtor }), lot);
  await expect(outbid.position).toContainText('Outbid');

  const desk = new DeskDriver((await openPhone({ user: market.admin })).page);
  await desk.search('เเสงทอง');
  await desk.open('โรงสีแสงทอง');
  await desk.decide('Suspend', 'An order was not paid for');

  await expect(outbid.position).toContainText('Winning 50 t');
  await expect(outbid.highBid).toContainText('15,000');
  await expect(
    leading.page.getByText('Your account is suspended'),
  ).toBeVisible();
  await expect(leading.bidButton).toBeDisabled();
  await expect(leading.myBids).toContainText(['Withdrawn']);

  await desk.open('History');
  await expect(
    desk.page.getByText(/^(Buyer suspended|Document viewed|Buyer approved)$/),
  ).toHaveText(['Buyer suspended', 'Document viewed', 'Buyer approved']);
});

test('a buyer accepts new terms, renews an ended licence and can bid once it is approved', async ({
  market,
  openPhone,
}) => {
  const lot = await market.offer((await market.cooperative()).seller);
  const user = await market.pendingBuyer({
    companyName: 'Saeng Thong',
    termsVersion: 1,
  });
  const url = await market.photo(user);
  await edit(user, {
    documents: [{ kind: 'rice_licence', url, expiresOn: '2026-12-31' }],
  });
  await market.approve(user);

  const phone = await openPhone({ user });
  const trader = new ProfileDriver(phone);
  await trader.tap('Accept the new terms');
  const auction = await openAuction(phone, lot);
  await expect(auction.bidButton).toBeDisabled();
  await trader.tap('View my verification');
  await trader.tap('Add the renewed licence');
  await trader.fill({ 'Expiry date': '31 Dec 2027' });
  await trader.tap('Save changes');
  await trader.tap('Send for review');
  await trader.sees('You are verified');
  await trader.tap('Back');
  await expect(
    phone.page.getByText('as soon as your renewal is approved'),
  ).toBeVisible();

  const desk = new DeskDriver((await openPhone({ user: market.admin })).page);
  await desk.open('Verification queue: 1');
  await desk.open('Saeng Thong');
  await expect(desk.changes).toHaveText([/31 Dec 2027.*Was: 31 Dec 2026/]);
  await desk.decide('Approve');
  await expect(auction.bidButton).toBeEnabled();
});
