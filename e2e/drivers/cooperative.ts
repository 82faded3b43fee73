import { expect } from '@playwright/test';
import { PASSWORD } from '../../server/test/support/samples';
import { AccountDriver } from './account';

/** Kwian Co-op's Home, Lots and schedules, in English. */
export class CooperativeDriver extends AccountDriver {
  readonly sheet = this.page.getByRole('dialog');
  readonly lot = this.page.getByRole('group', { name: 'Lot', exact: true });
  readonly proceedsSoFar = this.page.getByRole('group', {
    name: 'Proceeds so far',
  });
  readonly result = this.page.getByRole('group', { name: 'Result' });

  async join(code: string, email: string): Promise<void> {
    await this.button('Create account').click();
    await this.submit(
      { 'Invitation code': code, 'E-mail': email, Password: PASSWORD },
      'Create account',
    );
    await expect(this.tab('Home')).toBeVisible();
  }

  async openLots(
    view: 'All' | 'Results' | 'Schedules' | 'Cancelled',
  ): Promise<void> {
    await this.tab('Lots').click();
    await this.page.getByRole('radio', { name: view, exact: true }).click();
  }

  async cancelAuction(reason: string): Promise<void> {
    await this.button('Cancel auction').click();
    await this.sheet.getByRole('textbox', { name: 'Reason' }).fill(reason);
    await this.sheet.getByRole('button', { name: 'Cancel auction' }).click();
  }

  async back(): Promise<void> {
    await expect(this.sheet).toBeHidden();
    await this.button('Back').click();
  }
}
