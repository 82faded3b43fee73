import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { OrderScene } from '../server/test/orders/orderScene';
import { PASSWORD } from '../server/test/support/samples';
import { AccountDriver } from './drivers/account';
import { AuctionsDriver } from './drivers/auctions';
import { OrdersDriver } from './drivers/orders';
import { expect, test } from './support/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Legacy mode saves opening a second page for each check; the apps have no frames.
const axeOn = (page: Page): AxeBuilder =>
  new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode();

async function switchTheme(page: Page): Promise<void> {
  const backgrounds = () =>
    page
      .locator('div')
      .evaluateAll(views => [
        ...new Set(views.map(view => getComputedStyle(view).backgroundColor)),
      ]);
  const before = await backgrounds();
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expect.poll(backgrounds).not.toEqual(before);
}

/** Once `content` has loaded, checks every rule in one theme, and contrast in the other. */
async function check(screen: string, content: Locator): Promise<void> {
  const page = content.page();
  await expect(content.first()).toBeVisible();
  const whole = await axeOn(page).withTags(WCAG_AA).analyze();
  await switchTheme(page);
  const contrast = await axeOn(page).withRules('color-contrast').analyze();
  const faults = [...whole.violations, ...contrast.violations].flatMap(
    ({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
  expect.soft(faults, screen).toEqual([]);
}

test('axe finds no fault on the way in', async ({ market, openPhone }) => {
  const { email } = await market.signUp();
  const app = new AccountDriver((await openPhone()).page);
  await check('Welcome', app.button('Create account'));
  await app.signIn(email, 'not the password');
  await check('Sign in', app.page.getByRole('alert'));
  await app.submit({ Password: PASSWORD }, 'Sign in');
  await check('Profile setup', app.button('Submit for verification'));
});

test("axe finds no fault on a trader's screens", async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  await scene.orderIn('delivered');
  const lot = await market.offer(scene.seller);
  await market.bid(await market.buyer(), lot, 30, 15_000);
  const phone = await openPhone({ user: scene.buyer });
  const app = new AccountDriver(phone.page);
  const auction = new AuctionsDriver(phone.page);
  const orders = new OrdersDriver(phone);

  await check('Auctions', auction.row(lot.cooperative.name));
  await auction.row(lot.cooperative.name).first().click();
  await check('Auction', auction.ladder);
  await auction.review(30, 15_100);
  await check('Confirming a bid', auction.confirmButton);
  await auction.sheet.getByRole('button', { name: 'Close' }).click();
  await auction.back();
  await orders.openTab();
  await check('Orders', orders.cards);
  await orders.open();
  await check('Order', orders.status);
  await auction.back();
  await app.tab('Notifications').click();
  await check('Notifications', app.text(/KW-\d/));
  await app.tab('Account').click();
  await check('Account', app.button('Edit profile'));
  await app.tab('Symbols').click();
  await check('Symbols', app.button('Follow'));
});

test("axe finds no fault on an admin's screens", async ({
  market,
  openPhone,
}) => {
  await market.pendingBuyer({ companyName: 'Saeng Thong' });
  const phone = await openPhone({ user: market.admin });
  const app = new AccountDriver(phone.page);

  await check('Market desk', app.button('Verification queue: 1'));
  await app.button('Verification queue').click();
  await app.button('Saeng Thong').click();
  await check('Buyer', app.page.getByRole('img', { name: 'ID document' }));
});

test("axe finds no fault on a cooperative's screens", async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  await scene.won();
  const lot = await market.offer(scene.seller);
  await market.bid(scene.buyer, lot, 30, 15_000);
  const phone = await openPhone({ user: scene.seller });
  const app = new AccountDriver(phone.page);
  const lots = app.button(lot.symbol.name.en);

  await check('Home', lots);
  await lots.first().click();
  await check('Lot', app.page.getByRole('group', { name: 'Lot', exact: true }));
  await app.button('Back').click();
  await app.button('New offer').click();
  await check('New offer', app.button('Rubber'));
});
