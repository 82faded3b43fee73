import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { AppState } from 'react-native';
import type { ForegroundService, ServiceStatus } from '../../domain/alerts';
import type { Unsubscribe } from '../../domain/device';
import type { Services } from '../../domain/services';
import type { AlertSettingsStore } from './alertSettings';
import { hasOpenBid, type TrackedLotsStore } from './trackedLots';
import { getWatchStatus } from './watchStatus';

const WATCH_WINDOW_MS = HOUR_MS;
/** Longer than all extensions together, for a close that the phone never heard of. */
const MAX_OVERDUE_MS = 15 * MINUTE_MS;
/** Android 15 crashes a dataSync service six hours after its app was last in the foreground. */
const MAX_BACKGROUND_MS = 3 * HOUR_MS;
/** A lot's result can arrive after its close, and must find the socket still open. */
const RESULT_GRACE_MS = 10 * SECOND_MS;
const CHECK_INTERVAL_MS = 30 * SECOND_MS;
/** Android drops a notification's updates beyond five a second, which could lose the last. */
const MIN_UPDATE_INTERVAL_MS = SECOND_MS;

interface Dependencies {
  services: Services;
  lots: TrackedLotsStore;
  settings: AlertSettingsStore;
  /** Keeps the socket and the alerts running until the result is called. */
  retain(): Unsubscribe;
}

/** Runs the foreground service while the buyer has a bid in a lot that closes within the hour. */
export class BackgroundWatch {
  /** Set while the service runs. */
  private release: Unsubscribe | null = null;
  private shownKey: string | null = null;
  private throttleTimer: ReturnType<typeof setTimeout> | undefined;
  private graceTimer: ReturnType<typeof setTimeout> | undefined;
  /** The lots that were watched when the buyer last pressed Stop. */
  private stoppedLotIds: string[] = [];

  constructor(
    private readonly service: ForegroundService,
    private readonly dependencies: Dependencies,
  ) {}

  start(): Unsubscribe {
    const { services, lots, settings } = this.dependencies;
    const update = (): void => this.updateService();
    const checkTimer = setInterval(update, CHECK_INTERVAL_MS);
    const appStateListener = AppState.addEventListener('change', update);
    const stops = [
      lots.subscribe(update),
      settings.subscribe(({ isWatchEnabled }) => {
        if (!isWatchEnabled) this.stoppedLotIds = [];
        update();
      }),
      services.language.subscribe(update),
      services.realtime.connection.subscribe(update),
      this.service.onStopPress(() => {
        this.stoppedLotIds = this.listClosingLots().map(({ id }) => id);
        update();
      }),
      (): void => clearInterval(checkTimer),
      (): void => appStateListener.remove(),
      (): void => this.stopService(),
    ];
    return () => stops.forEach(stop => stop());
  }

  private listClosingLots(): Auction[] {
    const { services, lots } = this.dependencies;
    return (lots.getState().bidLots ?? []).filter(hasOpenBid).filter(lot => {
      const closesInMs = Date.parse(lot.endsAt) - services.clock.now();
      // A lot on hold outlasts its `endsAt`, and may resume with only minutes left.
      const isOverdue = lot.heldAt === null && closesInMs <= -MAX_OVERDUE_MS;
      return closesInMs <= WATCH_WINDOW_MS && !isOverdue;
    });
  }

  private updateService(): void {
    const { services, lots, settings } = this.dependencies;
    const isInForeground = AppState.currentState !== 'background';
    const closingLots = this.listClosingLots();
    if (closingLots.length === 0 && this.release && !isInForeground) {
      this.graceTimer ??= setTimeout(() => this.stopService(), RESULT_GRACE_MS);
      return;
    }
    this.cancelGraceTimer();

    const shouldRun =
      settings.getState().isWatchEnabled &&
      closingLots.some(({ id }) => !this.stoppedLotIds.includes(id)) &&
      this.service.getBackgroundDurationMs() < MAX_BACKGROUND_MS;
    const isCurrent =
      services.realtime.connection.getState() === 'live' &&
      !lots.getState().isStale;
    const status = shouldRun ? getWatchStatus(closingLots, isCurrent) : null;
    if (!status) this.stopService();
    else if (isInForeground || this.release) this.showStatus(status);
  }

  private showStatus(status: ServiceStatus): void {
    const key = JSON.stringify(status);
    if (key === this.shownKey || this.throttleTimer !== undefined) return;
    this.shownKey = key;
    this.throttleTimer = setTimeout(() => {
      this.throttleTimer = undefined;
      this.updateService();
    }, MIN_UPDATE_INTERVAL_MS);
    this.release ??= this.dependencies.retain();
    this.service.show(status).catch(() => this.stopService());
  }

  private cancelGraceTimer(): void {
    clearTimeout(this.graceTimer);
    this.graceTimer = undefined;
  }

  private stopService(): void {
    const { release } = this;
    if (!release) return;
    this.cancelGraceTimer();
    clearTimeout(this.throttleTimer);
    this.throttleTimer = undefined;
    this.shownKey = null;
    this.release = null;
    this.service.stop().catch(() => null);
    release();
  }
}
