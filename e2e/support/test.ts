import type { AddressInfo } from 'node:net';
import type { Conditions } from '@kwian/dev/browser/handsetState';
import { apiProxy } from '@kwian/dev/preview/apiProxy';
import type { AppName } from '@kwian/dev/preview/pages';
import { test as base, expect } from '@playwright/test';
import { preview } from 'vite';
import type { Client } from '../../server/test/support/client';
import type { MarketOptions } from '../../server/test/support/testMarket';
import { Phone, type PhoneSetup } from './phone';
import { PREVIEW_DIR } from './runDir';
import { signedInAs } from './signedInAs';
import { WatchedMarket } from './watchedMarket';

interface PhoneOptions extends PhoneSetup {
  /** Starts signed in as this user, in a session of the phone's own. */
  user?: Client;
  /** By default the app that `user` belongs in. */
  app?: AppName;
  conditions?: Partial<Conditions>;
}

type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

interface Fixtures {
  marketOptions: MarketOptions;
  /** The real server, new for each test. */
  market: WatchedMarket;
  /** Serves the built apps in front of `market`. */
  origin: string;
  openPhone: OpenPhone;
}

export const test = base.extend<Fixtures>({
  marketOptions: [{}, { option: true }],

  async market({ marketOptions }, provide) {
    const market = await WatchedMarket.open(marketOptions);
    await provide(market);
    await market.stop();
  },

  async origin({ market }, provide) {
    const host = '127.0.0.1';
    const server = await preview({
      configFile: false,
      appType: 'mpa',
      logLevel: 'silent',
      build: { outDir: PREVIEW_DIR },
      preview: { host, port: 0, proxy: apiProxy(market.url) },
    });
    const { port } = server.httpServer.address() as AddressInfo;
    await provide(`http://${host}:${port}`);
    await server.close();
  },

  async openPhone({ browser, market, origin }, provide) {
    await provide(async (options = {}) => {
      const { user, app, conditions, ...setup } = options;
      const own =
        user &&
        (await signedInAs(await market.signInAgain(user), setup.language));
      const phone = await Phone.switchOn(browser, setup);
      market.phones.push(phone);
      await phone.launch({
        origin,
        app: app ?? own?.app ?? 'buyer',
        session: own?.session,
        conditions,
      });
      return phone;
    });
    const complaints = await Promise.all(
      market.phones.map(phone => phone.switchOff()),
    );
    expect(complaints.flat(), 'console errors and warnings').toEqual([]);
  },
});

export { expect };
