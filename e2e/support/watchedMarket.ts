import { createAdmin } from '@kwian/server/members/auth/createAdmin';
import { ADMIN_LOGIN } from '../../server/test/support/scenario';
import {
  OPENING_TIME,
  TestMarket,
  type MarketOptions,
} from '../../server/test/support/testMarket';
import type { Phone } from './phone';

/** A market whose phones learn of each jump of its clock, as if that time had really passed. */
export class WatchedMarket extends TestMarket {
  readonly phones: Phone[] = [];

  static async open(options: MarketOptions): Promise<WatchedMarket> {
    const market = new WatchedMarket({
      ticking: true,
      now: OPENING_TIME,
      ...options,
    });
    await market.start();
    await createAdmin(market, ADMIN_LOGIN);
    await market.admin.signIn(ADMIN_LOGIN);
    return market;
  }

  override async runJobs(): Promise<void> {
    const open = this.phones.filter(phone => !phone.page.isClosed());
    await super.runJobs();
    await Promise.all(open.map(phone => phone.syncClock()));
  }
}
