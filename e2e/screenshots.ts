// Draws the README's pictures from the demo market: npm run screenshots
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TEST_LOGINS, TEST_PASSWORD } from '@kwian/dev/logins';
import { openDemoMarket } from '@kwian/dev/market/demoMarket';
import { startPreview } from '@kwian/dev/preview/startPreview';
import { chromium, expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { Client } from '../server/test/support/client';
import { AuctionsDriver } from './drivers/auctions';
import { launchOptions } from './support/chromium';
import { Phone, type PhoneSetup } from './support/phone';
import { signedInAs } from './support/signedInAs';

const PICTURES = fileURLToPath(new URL('../docs/screenshots', import.meta.url));
const SETTLE_MS = 1500;

const dataDir = mkdtempSync(join(tmpdir(), 'kwian-screenshots-'));
const market = await openDemoMarket(dataDir, '0');
const preview = await startPreview(market.url);
const browser = await chromium.launch(launchOptions);

async function signIn(
  { email }: { email: string },
  setup: PhoneSetup,
): Promise<Page> {
  const user = await new Client(market).signIn({
    email,
    password: TEST_PASSWORD,
  });
  const phone = await Phone.switchOn(browser, {
    viewport: { width: 390, height: 844 },
    ...setup,
  });
  await phone.launch({
    origin: preview.origin,
    ...(await signedInAs(user, setup.language)),
  });
  await phone.page.getByRole('tablist').waitFor({ timeout: 120_000 });
  return phone.page;
}

async function capture(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(join(PICTURES, `${name}.png`));
}

try {
  mkdirSync(PICTURES, { recursive: true });

  const auctions = new AuctionsDriver(
    await signIn(TEST_LOGINS.secondBuyer, {}),
  );
  await capture(auctions.page, 'auctions');
  await auctions.row('RUB-').first().click();
  await expect(auctions.bidButton).toBeEnabled();
  await capture(auctions.page, 'auction');
  await auctions.bidButton.click();
  await capture(auctions.page, 'confirm');

  const buyer = await signIn(TEST_LOGINS.buyer, {
    language: 'th',
    colorScheme: 'dark',
  });
  await buyer.getByRole('tab', { name: 'คำสั่งซื้อ' }).click();
  await buyer.getByRole('button', { name: /KW-\d/ }).first().click();
  await capture(buyer, 'order');

  await capture(
    await signIn(TEST_LOGINS.riceSeller, { language: 'th' }),
    'coop',
  );
} finally {
  await browser.close();
  await preview.stop();
  await market.stop();
  rmSync(dataDir, { recursive: true });
}
