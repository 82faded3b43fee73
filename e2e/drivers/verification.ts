import { expect, type Locator, type Page } from '@playwright/test';
import { samplePhoto } from '../../server/test/support/samples';
import type { Phone } from '../support/phone';

const button = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name, exact: true });

/** A buyer's profile form and verification status, in English. */
export class ProfileDriver {
  readonly page: Page;

  constructor(private readonly phone: Phone) {
    this.page = phone.page;
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, typed] of Object.entries(fields))
      await this.field(name).fill(typed);
  }

  async tap(name: string): Promise<void> {
    await button(this.page, name).click();
  }

  async photograph(paper: string): Promise<void> {
    const tile = this.page.getByRole('group', { name: paper });
    await this.phone.choosePhotos(button(tile, 'Take photo'), [
      await samplePhoto(),
    ]);
    await expect(button(tile, 'Retake')).toBeVisible();
  }

  async sees(heading: string): Promise<void> {
    await expect(
      this.page.getByRole('heading', { name: heading, exact: true }),
    ).toBeVisible();
  }
}

/** The admin's queue, buyer search and decisions, in English. */
export class DeskDriver {
  readonly changes: Locator;

  constructor(readonly page: Page) {
    this.changes = page
      .getByRole('list', { name: 'Changed since the last decision' })
      .getByRole('listitem');
  }

  async open(words: string): Promise<void> {
    await this.page.getByRole('button', { name: words }).click();
  }

  async search(typed: string): Promise<void> {
    await this.page.getByRole('button', { name: /^Buyers/ }).click();
    await this.page.getByRole('searchbox').fill(typed);
  }

  /** `choices` are the chips to tap in the sheet, such as a ready-made reason. */
  async decide(
    action: 'Approve' | 'Reject' | 'Suspend' | 'Reinstate',
    ...choices: string[]
  ): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await button(this.page, action).click();
    for (const choice of choices)
      await sheet.getByText(choice, { exact: true }).click();
    await button(sheet, action).click();
    await expect(sheet).toBeHidden();
  }
}
