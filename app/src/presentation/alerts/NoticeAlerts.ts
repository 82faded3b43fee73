import type { Role } from '@kwian/core/contract/common/route';
import {
  notificationRoutes,
  type Notification,
} from '@kwian/core/contract/services/notifications';
import { SECOND_MS } from '@kwian/core/limits';
import { isPassing } from '../../domain/api';
import type { Unsubscribe } from '../../domain/device';
import type { Connection } from '../../domain/realtime';
import type { Services } from '../../domain/services';
import { isKnownType } from '../notices/noticeKinds';
import { getAlertId, getOutdatedAlertIds, toAlert } from './alertContent';

const MAX_MISSED_COUNT = 20;
const MIN_RETRY_DELAY_MS = 3 * SECOND_MS;

interface Options {
  reader: Role;
  isAuctionVisible: (auctionId: string) => boolean;
}

/** Raises an alert for each notice from the socket, and for those missed while it was down. */
export class NoticeAlerts {
  /** The newest notice up to which none is missing. */
  private cursorId: string | undefined;
  /** Notices from the socket since a gap that is not yet filled, newest first. Null without a gap. */
  private noticesSinceGap: Notification[] | null = [];
  private isFirstRequest = true;
  /** Counts changes of connection, to discard a response that one has overtaken. */
  private generation = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly options: Options,
  ) {}

  start(): Unsubscribe {
    const { realtime } = this.services;
    const stops = [
      realtime.on('notification:new', notice => this.receiveNotice(notice)),
      realtime.connection.subscribe(state => this.followConnection(state)),
      (): void => this.cancelCatchUp(),
    ];
    this.followConnection(realtime.connection.getState());
    return () => stops.forEach(stop => stop());
  }

  private receiveNotice(notice: Notification): void {
    if (this.noticesSinceGap) this.noticesSinceGap.unshift(notice);
    else this.cursorId = notice.id;
    if (isKnownType(notice.type)) this.raiseAlert(notice);
  }

  private followConnection(connection: Connection): void {
    this.cancelCatchUp();
    this.noticesSinceGap ??= [];
    if (connection === 'live') void this.catchUp();
  }

  private cancelCatchUp(): void {
    this.generation++;
    clearTimeout(this.retryTimer);
  }

  /** The first request only finds the cursor: what came before the app started is in its list. */
  private async catchUp(): Promise<void> {
    const { generation, isFirstRequest } = this;
    this.isFirstRequest = false;
    const limit = isFirstRequest ? 1 : MAX_MISSED_COUNT;
    let fetched: Notification[] = [];
    try {
      ({ items: fetched } = await this.services.api.call(
        notificationRoutes.list,
        { query: { after: this.cursorId, limit } },
      ));
    } catch (error) {
      if (isPassing(error) && generation === this.generation) {
        return this.scheduleRetry();
      }
    }
    if (generation !== this.generation) return;

    const received = this.noticesSinceGap ?? [];
    this.noticesSinceGap = null;
    this.cursorId = (received[0] ?? fetched[0])?.id ?? this.cursorId;
    if (!isFirstRequest) this.raiseMissedAlerts(fetched, received);
  }

  // The delay is random, so that the phones which a busy server refused do not return together.
  private scheduleRetry(): void {
    this.retryTimer = setTimeout(
      () => void this.catchUp(),
      MIN_RETRY_DELAY_MS * (1 + Math.random()),
    );
  }

  /** Both lists are newest first. A notice that a newer one outdates raises no alert. */
  private raiseMissedAlerts(
    fetched: Notification[],
    received: Notification[],
  ): void {
    const outdatedIds = new Set<string>();
    const missed: Notification[] = [];
    for (const notice of [...received, ...fetched]) {
      if (!isKnownType(notice.type)) continue;
      if (!received.includes(notice) && !outdatedIds.has(getAlertId(notice))) {
        missed.unshift(notice);
      }
      getOutdatedAlertIds(notice).forEach(id => outdatedIds.add(id));
    }
    missed.forEach(notice => this.raiseAlert(notice));
  }

  // A failure is ignored: the same news is in the app.
  private raiseAlert(notice: Notification): void {
    const { device, language } = this.services;
    const { reader, isAuctionVisible } = this.options;
    const alert =
      notice.read || isAuctionVisible(notice.refId)
        ? null
        : toAlert(notice, reader, language.getState());
    if (alert) device.alerts.show(alert).catch(() => null);
    device.alerts
      .dismiss(getOutdatedAlertIds(notice).filter(id => id !== alert?.id))
      .catch(() => null);
  }
}
