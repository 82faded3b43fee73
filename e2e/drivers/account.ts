import { expect, type Locator, type Page } from '@playwright/test';

/** The way into either app, its tabs, and the Account tab, in English. */
export class AccountDriver {
  readonly offlineBanner: Locator;
  /** Either of the two banners that say that the screen may be behind. */
  readonly troubleBanner: Locator;

  constructor(readonly page: Page) {
    this.offlineBanner = this.text('Offline – data may be stale');
    this.troubleBanner = this.offlineBanner
      .or(this.text('Reconnecting'))
      .or(this.text('Updating – data may be stale'));
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name });
  }

  tab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  text(words: string | RegExp): Locator {
    return this.page.getByText(words).filter({ visible: true });
  }

  /** Fills in the fields that the keys label, then taps the button. */
  async submit(fields: Record<string, string>, button: string): Promise<void> {
    for (const [label, value] of Object.entries(fields)) {
      await this.page.getByRole('textbox', { name: label }).fill(value);
    }
    await this.button(button).click();
  }

  /** Taps a button, then its twin in the sheet that asks. */
  async confirm(name: string): Promise<void> {
    await this.button(name).click();
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.button('Sign in').click();
    await this.submit({ 'E-mail': email, Password: password }, 'Sign in');
  }

  async signOut(): Promise<void> {
    await this.tab('Account').click();
    await this.confirm('Sign out');
    await expect(this.button('Create account')).toBeVisible();
  }

  async openSetting(name: string): Promise<void> {
    await this.tab('Account').click();
    await this.button(name).click();
  }

  /** Everything that the app has stored on the phone, keychain included. */
  stored(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(sessionStorage));
  }
}
