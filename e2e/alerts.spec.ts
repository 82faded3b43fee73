import { AccountDriver } from './drivers/account';
import { test } from './support/badLinkTest';
import { expect } from './support/test';

// A position is current once its list is refetched, which each connection delays at random.
const AFTER_REFETCH = { timeout: 40_000 };

test('an outbid during a link drop raises its alert, and the result replaces it', async ({
  market,
  openPhone,
  link,
}) => {
  const lot = await market.offer((await market.cooperative()).seller);
  const [buyer, rival] = [await market.buyer(), await market.buyer()];
  await market.bid(buyer, lot, 30, 15_000);
  const phone = await openPhone({ user: buyer });
  const { troubleBanner } = new AccountDriver(phone.page);
  const readTray = async () =>
    Object.fromEntries(
      (await phone.read('alerts')).map(({ id, subject, title }) => [
        id === 'watch' ? id : subject.type,
        title,
      ]),
    );
  await expect
    .poll(readTray, AFTER_REFETCH)
    .toEqual({ watch: expect.stringMatching(/^Winning 30 t/) });

  link.cut();
  await expect(troubleBanner).toBeVisible();
  await market.bid(rival, lot, 30, 15_500);
  link.mend();
  await expect.poll(readTray, AFTER_REFETCH).toEqual({
    watch: expect.stringMatching(/^Winning 20 of 30 t/),
    outbid: expect.stringContaining('outbid'),
  });

  await market.close(lot);
  await expect.poll(async () => Object.keys(await readTray())).toEqual(['won']);
  await expect.poll(() => phone.read('reminders')).toEqual([]);
});
