import { afterEach, jest } from '@jest/globals';
import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { MINUTE_MS } from '@kwian/core/limits';
import type { ReactNode } from 'react';
import type { ServiceStatus } from '../../src/domain/alerts';
import { useApiQuery } from '../../src/presentation/hooks/api/useApiQuery';
import { useOptionalUser } from '../../src/presentation/hooks/session/useUser';
import { MemberEffects } from '../../src/presentation/navigation/MemberEffects';
import { eventSchemas } from '../support/eventSchemas';
import {
  fromNow,
  page,
  sampleAuction,
  sampleTotals,
} from '../support/fixtures';
import { TestApp } from '../support/TestApp';

const WINNING = { askedT: 30, winningT: 30, winningTHB: 450_000 };
export const OUTBID = { askedT: 30, winningT: 0, winningTHB: 0 };

export const createBidLot = (lotNumber: number, closesInMinutes: number) =>
  sampleAuction({
    id: `auction-${lotNumber}`,
    lotNumber,
    endsAt: fromNow(closesInMinutes * MINUTE_MS),
    myPosition: WINNING,
  });

class FakeForegroundService {
  /** Null while it is stopped. */
  status: ServiceStatus | null = null;
  pressStop: () => void;
  show = jest.fn(async (status: ServiceStatus) => void (this.status = status));
  stop = async () => void (this.status = null);
  getBackgroundDurationMs = jest.fn(() => 0);
  onStopPress(listener: () => void) {
    this.pressStop = listener;
    return () => undefined;
  }
}

/** Stands in for the tabs: they exist while a user is signed in, and cache the market's list. */
function Tabs({ children }: { children: ReactNode }) {
  useApiQuery(auctionRoutes.list, {});
  return useOptionalUser() && <MemberEffects>{children}</MemberEffects>;
}

const openApps = new Set<TestApp>();

// A running watch would outlive the unmounted app.
afterEach(async () => {
  for (const app of openApps) await app.services.session.signOut();
  openApps.clear();
});

/** A buyer on Android, with these lots on the server. */
export class Bidder extends TestApp {
  readonly service = new FakeForegroundService();
  followedLots: Auction[] = [];
  private seq = 100;

  constructor(public bidLots: Auction[] = []) {
    super();
    this.device.alerts.foregroundService = this.service;
    this.api.respond(auctionRoutes.list, ({ query }) =>
      page(query?.mine ? this.bidLots : this.followedLots),
    );
  }

  get reminders() {
    return this.device.alerts.setReminders.mock.lastCall?.[0];
  }

  async open(children: ReactNode = null) {
    openApps.add(this);
    await this.show(<Tabs>{children}</Tabs>);
    return this;
  }

  changeLot(lot: Auction, changes: Partial<Auction> = {}) {
    const changed = { ...lot, ...changes, seq: ++this.seq };
    const { myPosition, myAutoBid } = changed;
    const [quote] = eventSchemas['market:quotes'].parse([
      { ...changed, auctionId: lot.id },
    ]);
    return this.emit('position:changed', {
      positions: [{ quote, myPosition, myAutoBid, myBidderCode: 'A' }],
      totals: sampleTotals(),
    });
  }

  /** The lot is published, and the buyer then bids in it. */
  async bidInNewLot(lot: Auction) {
    await this.emit('market:auctions', [{ ...lot, myPosition: null }]);
    await this.changeLot(lot);
  }
}
