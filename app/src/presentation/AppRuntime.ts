import type { User } from '@kwian/core/contract/members/auth';
import type { Unsubscribe } from '../domain/device';
import { followValue } from '../domain/followValue';
import type { Services } from '../domain/services';
import type { SessionState } from '../domain/session';
import { createAlertSettings } from './alerts/alertSettings';
import { BackgroundWatch } from './alerts/BackgroundWatch';
import { NoticeAlerts } from './alerts/NoticeAlerts';
import { ReminderScheduler } from './alerts/ReminderScheduler';
import {
  createTrackedLots,
  followBidLots,
  NO_LOTS,
  refetchStaleBidLots,
} from './alerts/trackedLots';
import { editionFor, type Edition } from './hooks/session/useEdition';
import { i18n } from './i18n/i18n';

/**
 * What has to outlive the React tree, which Android unmounts with its activity: the socket and
 * the alerts. It runs for as long as the mounted app or the background watch retains it.
 */
export class AppRuntime {
  readonly lots = createTrackedLots();
  readonly settings;
  private retainCount = 0;
  private stops: Unsubscribe[] = [];
  private userStops: Unsubscribe[] = [];
  private isAuctionVisible: ((auctionId: string) => boolean) | null = null;

  constructor(
    readonly services: Services,
    private readonly edition: Edition,
  ) {
    this.settings = createAlertSettings(services.device.storage);
  }

  retain(): Unsubscribe {
    if (++this.retainCount === 1) this.start();
    return () => {
      if (--this.retainCount === 0) this.stop();
    };
  }

  /** An auction that is on screen raises no alert. */
  setVisibilityCheck(
    isAuctionVisible: (auctionId: string) => boolean,
  ): Unsubscribe {
    this.isAuctionVisible = isAuctionVisible;
    return () => {
      this.isAuctionVisible = null;
    };
  }

  private start(): void {
    const { language, session } = this.services;
    this.stops = [
      followValue(language, chosen => void i18n.changeLanguage(chosen)),
      followValue(session.state, state => this.followSession(state)),
      this.services.start(),
    ];
  }

  private stop(): void {
    this.stopUserAlerts();
    this.stops.splice(0).forEach(stop => stop());
  }

  private followSession(session: SessionState): void {
    this.stopUserAlerts();
    if (
      session.status === 'signedIn' &&
      editionFor(session.user.role) === this.edition
    ) {
      this.startUserAlerts(session.user);
    }
  }

  private startUserAlerts({ role }: User): void {
    const { services, lots } = this;
    const noticeAlerts = new NoticeAlerts(services, {
      reader: role,
      isAuctionVisible: id => this.isAuctionVisible?.(id) ?? false,
    });
    this.userStops.push(noticeAlerts.start());
    if (role !== 'buyer') return;

    this.userStops.push(
      followBidLots(services.realtime, lots),
      refetchStaleBidLots(services, lots),
      new ReminderScheduler(services, lots).start(),
    );
    const { foregroundService } = services.device.alerts;
    if (foregroundService) {
      this.userStops.push(new BackgroundWatch(foregroundService, this).start());
    }
  }

  private stopUserAlerts(): void {
    this.userStops.splice(0).forEach(stop => stop());
    this.lots.setState(NO_LOTS);
  }
}
