import type { Session } from '@kwian/core/contract/members/auth';
import type { Language } from '@kwian/core/language';
import {
  CONDITIONS_KEY,
  vaultKey,
  type Conditions,
  type HandsetState,
} from '@kwian/dev/browser/handsetState';
import { PAGES, type AppName } from '@kwian/dev/preview/pages';
import {
  expect,
  type Browser,
  type Locator,
  type Page,
} from '@playwright/test';

const SMALL_SCREEN = { width: 360, height: 640 };
const LOCALES = { en: 'en-GB', th: 'th-TH' };
const ACTION_TIMEOUT_MS = 20_000;

// Chromium's own reports of a refusal or a lost link, both of which the app is meant to meet.
const NETWORK_REPORTS = [
  /^Failed to load resource: (?!.*status of 500)/,
  /^WebSocket connection to .* failed/,
];

// Gesture Handler loads Reanimated, which remarks on the `reducedMotion` set below.
const REDUCED_MOTION_REPORT = /^\[Reanimated\] Reduced motion setting/;

export interface PhoneSetup {
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  timezoneId?: string;
}

interface Launch {
  origin: string;
  app: AppName;
  session?: Session;
  conditions?: Partial<Conditions>;
}

/** One person's phone: a browser context with its own storage and network. */
export class Phone {
  private readonly complaints: string[] = [];
  private readonly tolerated = [...NETWORK_REPORTS, REDUCED_MOTION_REPORT];

  private constructor(readonly page: Page) {
    page.on('pageerror', error =>
      this.complaints.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.complaints.push(message.text());
      }
    });
  }

  static async switchOn(
    browser: Browser,
    { language = 'en', ...setup }: PhoneSetup,
  ): Promise<Phone> {
    const context = await browser.newContext({
      viewport: SMALL_SCREEN,
      locale: LOCALES[language],
      timezoneId: 'Asia/Bangkok',
      reducedMotion: 'reduce',
      ...setup,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return new Phone(await context.newPage());
  }

  async launch({
    origin,
    app,
    session,
    conditions = {},
  }: Launch): Promise<void> {
    const saved = {
      [CONDITIONS_KEY]: JSON.stringify(conditions),
      ...(session && { [vaultKey(app)]: JSON.stringify(session) }),
    };
    // Only at the first load: a reload must find what the app has saved since.
    await this.page.addInitScript(entries => {
      if (sessionStorage.length === 0) Object.assign(sessionStorage, entries);
    }, saved);
    await this.page.goto(origin + PAGES[app]);
  }

  /** Like killing the app and opening it again. It needs the network, unlike a real one. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  setConditions(conditions: Partial<Conditions>): Promise<void> {
    return this.page.evaluate(
      changes => window.handset.setConditions(changes),
      conditions,
    );
  }

  /** What the app has asked of the phone. Wait for it with `expect.poll`. */
  async read<Name extends keyof HandsetState>(
    name: Name,
  ): Promise<HandsetState[Name]> {
    return (await this.page.evaluate(() => window.handset.read()))[name];
  }

  /** Waits for an alert about a notification of this type, and taps it. */
  async tapAlert(type: string): Promise<void> {
    const idOfAlert = async (): Promise<string> =>
      (await this.read('alerts')).find(({ subject }) => subject.type === type)
        ?.id ?? '';
    await expect.poll(idOfAlert, `an alert of type ${type}`).not.toBe('');
    await this.page.evaluate(
      id => window.handset.tapAlert(id),
      await idOfAlert(),
    );
  }

  /** Taps what opens the camera or gallery, and answers with these JPEGs. */
  async choosePhotos(opener: Locator, photos: Buffer[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      opener.click(),
    ]);
    await chooser.setFiles(
      photos.map((buffer, index) => ({
        name: `photo-${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
      })),
    );
  }

  syncClock(): Promise<void> {
    return this.page.evaluate(() => window.handset.syncClock());
  }

  /** Lets a console error or warning that the test provokes on purpose pass. */
  tolerate(complaint: RegExp): void {
    this.tolerated.push(complaint);
  }

  /** Returns the console's unexpected errors and warnings. */
  async switchOff(): Promise<string[]> {
    await this.page.context().close();
    return this.complaints.filter(
      text => !this.tolerated.some(pattern => pattern.test(text)),
    );
  }
}
