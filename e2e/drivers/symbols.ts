import { expect, type Locator, type Page } from '@playwright/test';

/** The Symbols tab and a symbol's own screen, in English. */
export class SymbolsDriver {
  readonly search: Locator;
  readonly rows: Locator;
  readonly lastPrice: Locator;
  readonly limits: Locator;
  readonly chart: Locator;
  readonly prices: Locator;

  constructor(readonly page: Page) {
    this.search = page.getByRole('searchbox');
    this.rows = page.getByRole('group', { name: /^[A-Z\d-]+$/ });
    this.lastPrice = page.getByRole('group', { name: 'Last clearing price' });
    this.limits = page.getByRole('table', { name: 'Quality limits' });
    this.chart = page.getByRole('img', { name: /^Chart of clearing prices/ });
    this.prices = page
      .getByRole('list', { name: 'Clearing prices' })
      .getByRole('listitem');
  }

  row(code: string): Locator {
    return this.page.getByRole('group', { name: code, exact: true });
  }

  showTab(): Promise<void> {
    return this.page.getByRole('tab', { name: 'Symbols' }).click();
  }

  async open(code: string): Promise<void> {
    await this.showTab();
    await this.search.fill(code);
    await expect(this.rows).toHaveCount(1);
    await this.row(code).getByRole('button').first().click();
  }
}
