import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { expect, type Locator, type Page } from '@playwright/test';

/** The Auctions tab and an auction's own screen, in English. */
export class AuctionsDriver {
  readonly price: Locator;
  readonly quantity: Locator;
  readonly bidButton: Locator;
  readonly sheet: Locator;
  readonly confirmButton: Locator;
  readonly position: Locator;
  readonly highBid: Locator;
  readonly myBids: Locator;
  readonly winningBids: Locator;
  readonly ladder: Locator;
  readonly countdown: Locator;

  constructor(readonly page: Page) {
    this.price = page.getByRole('textbox', { name: 'Price', exact: true });
    this.quantity = page.getByRole('textbox', {
      name: 'Quantity',
      exact: true,
    });
    this.bidButton = page.getByRole('button', {
      name: /^(Bid$|Bid placed|Bid ฿|Raise to ฿)/,
    });
    this.sheet = page.getByRole('dialog');
    this.confirmButton = this.sheet.getByRole('button', { name: /^Confirm ฿/ });
    this.position = page.getByRole('status', { name: 'My position' });
    this.highBid = page.getByRole('group', { name: 'High bid', exact: true });
    this.myBids = page
      .getByRole('list', { name: 'My bids' })
      .getByRole('listitem');
    this.winningBids = page
      .getByRole('table', { name: 'Winning now' })
      .getByRole('row');
    this.ladder = page.getByRole('table', { name: 'Latest bids' });
    this.countdown = page.getByRole('timer').first();
  }

  /** A row of the list, by words that only it has, such as its cooperative's name. */
  row(words: string): Locator {
    return this.page.getByRole('button', { name: words });
  }

  async open(words: string): Promise<void> {
    await this.page.getByRole('tab', { name: 'Auctions' }).click();
    await this.row(words).click();
    await expect(
      this.page.getByRole('heading', { name: 'Terms' }),
    ).toBeAttached();
  }

  /** Types a bid and taps the bid button, which opens the sheet unless the bid is refused. */
  async review(
    qtyT: number | string,
    priceTHB: number | string,
  ): Promise<void> {
    await this.quantity.fill(String(qtyT));
    await this.price.fill(String(priceTHB));
    await this.bidButton.click();
  }

  async confirm(): Promise<void> {
    await this.confirmButton.click();
    await expect(this.sheet).toBeHidden();
  }

  async bid(qtyT: number, priceTHB: number): Promise<void> {
    await this.review(qtyT, priceTHB);
    await this.confirm();
  }

  async setAutoBid(qtyT: number, maxPrice: number | string): Promise<void> {
    await this.page
      .getByRole('button', { name: /^(Bid for me|My max)/ })
      .click();
    await this.sheet
      .getByRole('textbox', { name: 'Quantity' })
      .fill(String(qtyT));
    await this.sheet
      .getByRole('textbox', { name: 'Maximum' })
      .fill(String(maxPrice));
    await this.sheet.getByRole('button', { name: /^Bid up to/ }).click();
    await expect(this.sheet).toBeHidden();
  }

  async secondsLeft(): Promise<number> {
    const parts = (await this.countdown.innerText()).split(':');
    return parts.reduce((seconds, part) => seconds * 60 + Number(part), 0);
  }

  async back(): Promise<void> {
    await this.page.getByRole('button', { name: 'Back' }).click();
  }

  async openMyOrder(): Promise<void> {
    await this.page.getByRole('button', { name: 'View my order' }).click();
  }
}

/** Opens the one auction of its cooperative. */
export async function openAuction(
  { page }: { page: Page },
  { cooperative }: Auction,
): Promise<AuctionsDriver> {
  const driver = new AuctionsDriver(page);
  await driver.open(cooperative.name);
  return driver;
}
