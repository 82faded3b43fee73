import { AdminMarketDriver } from './drivers/adminMarket';
import { expect, test } from './support/test';

test('an admin holds a lot, voids a mistyped bid, resumes and shares the result', async ({
  market,
  openPhone,
}) => {
  const { seller, name } = await market.cooperative();
  const mill = await market.buyer({ companyName: 'Korat Mill' });
  const exporter = await market.buyer({ companyName: 'Siam Export' });
  const auction = await market.offer(seller);
  await market.bid(mill, auction, 50, 15_000);
  const { seller: otherSeller } = await market.cooperative();
  for (let lotIndex = 0; lotIndex < 7; lotIndex++)
    await market.offer(otherSeller);
  const phone = await openPhone({ user: market.admin });
  const { page } = phone;
  const admin = new AdminMarketDriver(page);
  const shelterFlag = page.getByText(/shelters 40 t/);

  await admin.tap('Manage auctions');
  await page.getByRole('button', { name }).waitFor();
  await expect(
    page.getByRole('button', { name: 'Hold all (8)' }),
  ).toBeInViewport({ ratio: 1 });
  await admin.tap(name);
  await expect(page.getByText('Winning 50 t')).toBeVisible();
  await market.bid(exporter, auction, 10, 151_000);
  await expect(shelterFlag).toBeVisible();

  await admin.tap(/^Hold$/);
  await admin.tap('A bid is being checked');
  await admin.confirm('Hold');
  await admin.tap('Void bid: Siam Export');
  await admin.tap(/^Void bid$/);
  await expect(admin.sheet.getByRole('alert')).toBeInViewport();
  await admin.tap('Mistyped price');
  await admin.confirm('Void bid');
  await expect(page.getByText('Winning 50 t')).toBeVisible();
  await expect(shelterFlag).toBeHidden();

  await admin.tap(/^Back$/);
  await admin.tap('Resume all (1)');
  await admin.confirm('Resume all (1)');
  await market.close(auction);
  await admin.tap(name);
  await admin.tap('Share result sheet');
  await expect
    .poll(() => phone.read('sharedFiles'))
    .toMatchObject([{ name: `kwian-lot-${auction.lotNumber}-result-en.pdf` }]);
});
