import { expect, type Locator, type Page } from '@playwright/test';

/** The admin's screens for cooperatives, symbols, holidays and auctions, in English. */
export class AdminMarketDriver {
  readonly sheet: Locator;

  constructor(readonly page: Page) {
    this.sheet = page.getByRole('dialog');
  }

  /** Taps the button, card or row that has these words. */
  async tap(words: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name: words }).click();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(fields)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(value);
    }
  }

  async confirm(name: string): Promise<void> {
    await this.sheet.getByRole('button', { name, exact: true }).click();
    await expect(this.sheet).toBeHidden();
  }

  /** Starts on the admin's home, and ends on the new cooperative's screen. */
  async registerCooperative(name: string, province: string): Promise<void> {
    await this.tap('Cooperatives');
    await this.tap('Register a cooperative');
    await this.fill({
      Name: name,
      Province: province,
      Latitude: '15.6',
      Longitude: '103.8',
    });
    await this.tap('Save');
  }

  async issueInvitation(): Promise<string> {
    await this.tap('Issue an invitation code');
    const code = await this.sheet.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
    await this.confirm('Done');
    return code;
  }

  async addHoliday(day: string, name: string): Promise<void> {
    await this.tap('Add a holiday');
    await this.tap(/^Date: /);
    await this.page.getByLabel('Date', { exact: true }).fill(day);
    await this.fill({ 'Name of the holiday': name });
    await this.confirm('Add');
  }
}
