import { expect, type Locator, type Page } from '@playwright/test';

interface NewRice {
  grade: string;
  thaiName: string;
  englishName?: string;
  maxMoisture: string;
}

interface Lot {
  volume: string;
  smallestBid?: string;
  /** By the parameter's name, such as "Moisture". */
  measured?: Record<string, string>;
  note?: string;
}

interface Timing {
  opens: 'Now' | 'Once, later' | 'Every day' | 'Every week';
  /** YYYY-MM-DD */
  day?: string;
  /** Such as "Friday". */
  weekday?: string;
  /** HH:mm */
  time?: string;
  /** Such as "1 h". */
  lasts?: string;
}

/** Kwian Co-op's offer wizard, in English. Each step's method ends on the next step. */
export class OfferWizardDriver {
  readonly sheet: Locator;
  readonly commitButton: Locator;
  readonly nextRuns: Locator;

  constructor(readonly page: Page) {
    this.sheet = page.getByRole('dialog');
    this.commitButton = this.sheet.getByRole('button', { name: /^Commit and/ });
    this.nextRuns = page
      .getByRole('list', { name: 'Next runs' })
      .getByRole('listitem');
  }

  question(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  tap(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  pick(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async start(commodity: 'Rice' | 'Rubber' | 'Other'): Promise<void> {
    await this.tap('New offer');
    await this.tap(new RegExp(`^${commodity} `));
  }

  async readSymbol(code: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(code);
    await expect(this.page.getByRole('group')).toHaveCount(1);
    await this.page
      .getByRole('group', { name: code })
      .getByRole('button')
      .click();
  }

  async chooseSymbol(code: string): Promise<void> {
    await this.readSymbol(code);
    await this.tap('Sell under this symbol');
  }

  /** Defines a milled rice in 50 kg bags, delivered, and returns its suggested code. */
  async defineRice({
    grade,
    thaiName,
    englishName = '',
    maxMoisture,
  }: NewRice): Promise<string> {
    await this.tap(/Define a new symbol/);
    await this.pick('Milled rice');
    await this.field('Grade').fill(grade);
    await this.field('Name in Thai').fill(thaiName);
    await this.field('Name in English').fill(englishName);
    await this.tap('Next');
    await this.field('At most').fill(maxMoisture);
    await this.tap('Next');
    await this.page.getByRole('checkbox', { name: 'Bags' }).click();
    await this.field('Bags: weight of one').fill('50');
    await this.pick(/^As weighed/);
    await this.pick(/^Delivered to the buyer/);
    await this.tap('Next');
    const code = await this.field('Code').inputValue();
    await this.tap('Create symbol');
    return code;
  }

  async enterLot({
    volume,
    smallestBid,
    measured = {},
    note,
  }: Lot): Promise<void> {
    await this.field('Volume').fill(volume);
    if (smallestBid) await this.field('Smallest bid').fill(smallestBid);
    for (const [name, value] of Object.entries(measured))
      await this.field(`${name}, as measured`).fill(value);
    if (note) await this.field('Note to buyers').fill(note);
    await this.tap('Next');
  }

  async enterPrice(minimum: string): Promise<void> {
    await this.field('Minimum price').fill(minimum);
    await this.tap('Next');
  }

  async enterTiming({
    opens,
    day,
    weekday,
    time,
    lasts,
  }: Timing): Promise<void> {
    await this.pick(opens);
    if (day) await this.setPicker('Date', day);
    if (weekday) await this.pick(weekday);
    if (time) await this.setPicker('Opening time', time);
    if (lasts) await this.pick(lasts);
    await this.tap('Next');
  }

  /** Opens the commitment from the review and ticks it, without sending. */
  async promiseDelivery(): Promise<void> {
    await this.tap(/^(Publish|Save changes)$/);
    await this.sheet.getByRole('checkbox').click();
  }

  /** Publishes from the review, and leaves the wizard. */
  async publish(): Promise<void> {
    await this.saveChanges();
    await this.tap('Done');
  }

  async saveChanges(): Promise<void> {
    await this.promiseDelivery();
    await this.commitButton.click();
    await expect(this.sheet).toBeHidden();
  }

  private async setPicker(label: string, value: string): Promise<void> {
    await this.tap(new RegExp(`^${label}: `));
    await this.page.getByLabel(label, { exact: true }).fill(value);
  }
}
