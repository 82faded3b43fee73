import { formatBaht } from '@kwian/core/format/numbers';
import { SECOND_MS } from '@kwian/core/limits';
import { ACCESS_TOKEN_MS } from '@kwian/server/platform/access/tokens';
import {
  PING_INTERVAL_MS,
  PING_TIMEOUT_MS,
} from '@kwian/server/platform/realtime/sockets';
import { AccountDriver } from './drivers/account';
import { openAuction, type AuctionsDriver } from './drivers/auctions';
import { BadLink } from './drivers/badLink';
import { expect, test as base } from './support/test';
import type { WatchedMarket } from './support/watchedMarket';

const NOTICE_WITHIN_MS = 10 * SECOND_MS;
/** Long enough for a dead connection to time out, and the next one to be made. */
const patiently = expect.configure({ timeout: 60 * SECOND_MS });

let link: BadLink;

const test = base.extend({
  async origin({ origin }, provide) {
    link = new BadLink();
    await provide(await link.open(origin));
    await link.close();
  },
});

async function expectEqualToServer(
  screen: AuctionsDriver,
  market: WatchedMarket,
  auction: { id: string },
) {
  const { highBidTHB, ladder } = await market.auction(auction);
  await patiently(screen.highBid).toContainText(formatBaht(highBidTHB ?? 0));
  await patiently(
    screen.ladder.getByRole('row').filter({ hasText: /\d,\d{3}/ }),
  ).toHaveText(
    ladder.map(bid => new RegExp(formatBaht(bid.priceTHB).slice(1))),
  );
  await patiently(new AccountDriver(screen.page).troubleBanner).toBeHidden();
}

test('Acceptance check 10: in airplane mode the banner shows, saved auctions stay and bidding is disabled', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const phone = await openPhone({ user: await market.buyer() });
  const { offlineBanner } = new AccountDriver(phone.page);
  const screen = await openAuction(phone, auction);
  await expect(screen.bidButton).toBeEnabled();
  await screen.back();

  await phone.setOffline(true);
  await expect(offlineBanner).toBeVisible();
  await screen.open(auction.cooperative.name);
  await expect(offlineBanner).toBeVisible();
  await expect(screen.bidButton).toBeDisabled();

  await market.bid(await market.buyer(), auction, 50, 15_300);
  await phone.setOffline(false);
  await expectEqualToServer(screen, market, auction);
  await expect(screen.bidButton).toBeEnabled();
});

test('a cold start while the server merely times out shows the saved auction as old, and recovers without a tap', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const rival = await market.buyer();
  await market.bid(rival, auction, 20, 15_000);
  const phone = await openPhone({ user: await market.buyer() });
  const app = new AccountDriver(phone.page);
  const screen = await openAuction(phone, auction);
  await expect.poll(() => app.stored()).toContain('ladder');

  link.goSilent();
  await phone.restart();
  await screen.open(auction.cooperative.name);
  await expect(app.text('Last known high bid')).toBeVisible();
  await expect(screen.bidButton).toBeDisabled();
  await patiently(app.offlineBanner).toBeVisible();

  await market.bid(rival, auction, 20, 15_400);
  link.mend();
  await expectEqualToServer(screen, market, auction);
});

test('a link that goes silent, or is cut, is noticed, shows no old price as live, and ends equal to the server', async ({
  market,
  openPhone,
}) => {
  expect(PING_INTERVAL_MS + PING_TIMEOUT_MS).toBeLessThan(NOTICE_WITHIN_MS);
  const auction = await market.offer((await market.cooperative()).seller);
  const [buyer, rival] = [await market.buyer(), await market.buyer()];
  await market.bid(buyer, auction, 50, 15_000);
  const phone = await openPhone({ user: buyer });
  const app = new AccountDriver(phone.page);
  const screen = await openAuction(phone, auction);
  await expectEqualToServer(screen, market, auction);

  link.goSilent();
  await market.bid(rival, auction, 50, 15_500);
  await patiently(app.troubleBanner).toBeVisible();
  await expect(screen.highBid).toBeHidden();
  await expect(screen.position).toContainText('Last known');
  await expect(screen.myBids).toContainText(['Last known']);
  link.mend();
  await expectEqualToServer(screen, market, auction);
  await expect(screen.position).toContainText('Outbid');

  link.cut();
  await market.bid(rival, auction, 50, 15_600);
  await expect(app.offlineBanner).toBeVisible();
  await expect(screen.highBid).toBeHidden();
  link.mend();
  await expectEqualToServer(screen, market, auction);
  await screen.back();
  await expect(app.tab('Notifications, 2 unread')).toBeVisible();
});

test('on a slow link, a token that expires under the confirm sheet costs the buyer nothing', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const [buyer, rival] = [await market.buyer(), await market.buyer()];
  const phone = await openPhone({ user: buyer });
  const screen = await openAuction(phone, auction);
  await screen.review(30, 16_000);

  link.delay(150);
  market.clock.advance(ACCESS_TOKEN_MS + SECOND_MS);
  const expired = phone.page.waitForResponse(answer => answer.status() === 401);
  const confirmed = screen.confirm();
  await expired;
  await market.bid(rival, auction, 10, 15_100);
  await confirmed;
  await market.bid(rival, auction, 10, 15_200);

  await expectEqualToServer(screen, market, auction);
  await expect(screen.position).toContainText('Winning 30 t');
  expect((await market.auction(auction, buyer)).myBids).toHaveLength(1);
});
