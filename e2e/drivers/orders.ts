import { expect, type Locator, type Page } from '@playwright/test';
import { samplePhoto } from '../../server/test/support/samples';
import type { Phone } from '../support/phone';

/** The Orders tab and an order's own screen, in either app, in English. */
export class OrdersDriver {
  readonly page: Page;
  readonly cards: Locator;
  readonly status: Locator;
  readonly timeline: Locator;
  readonly sheet: Locator;

  constructor(private readonly phone: Phone) {
    this.page = phone.page;
    this.cards = this.page.getByRole('button', { name: /KW-\d/ });
    this.status = this.page.getByRole('status', { name: 'Order', exact: true });
    this.timeline = this.page
      .getByRole('list', { name: 'Timeline' })
      .getByRole('listitem');
    this.sheet = this.page.getByRole('dialog');
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openTab(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Orders' }).click();
  }

  /** Opens the first order whose card has these words. */
  async open(words = 'KW-'): Promise<void> {
    await this.openTab();
    await this.cards.filter({ hasText: words }).first().click();
    await expect(this.status).toBeVisible();
  }

  async addPhotos(count: number): Promise<void> {
    await this.phone.choosePhotos(
      this.button('Choose from gallery'),
      Array(count).fill(await samplePhoto()),
    );
    await expect(this.button(`Photo ${count} of ${count}`)).toBeVisible();
  }

  async markDelivered({
    photos = 1,
    weighedT = '',
    reference = '',
  } = {}): Promise<void> {
    await this.button('Mark delivered').click();
    await this.addPhotos(photos);
    await this.page
      .getByRole('textbox', { name: 'Weighed tonnes' })
      .fill(weighedT);
    await this.page
      .getByRole('textbox', { name: 'Truck or weighbridge' })
      .fill(reference);
    await this.button('Confirm delivery').click();
    await this.button('Yes, delivered').click();
    await expect(this.status).toContainText('Delivered');
  }

  async confirmReceived(): Promise<void> {
    await this.button('Confirm received').click();
    await expect(this.sheet).toContainText('ends your chance to dispute');
    await this.sheet.getByRole('button', { name: 'Confirm received' }).click();
    await expect(this.status).toContainText('Received');
  }
}
