import type { Session as Grant } from '@kwian/core/contract/members/auth';
import { SECOND_MS } from '@kwian/core/limits';
import { getRetryDelayMs } from '@kwian/core/rules/common/reconnection';
import { createStore } from 'zustand/vanilla';
import type { Connection } from '../../domain/realtime';
import type { TokenSession } from '../session/TokenSession';
import type { MarketSocket } from './marketSocket';

/** How long saved prices may show at start-up before the screen says that it is not connected. */
const FIRST_ATTEMPT_GRACE_MS = 2 * SECOND_MS;

/** Keeps a socket connected, with a good token, from `open` until `close`. */
export class SocketLink {
  readonly connection = createStore<Connection>(() => 'connecting');
  private isOpen = false;
  private failureCount = 0;
  private nextAttempt: ReturnType<typeof setTimeout> | undefined;
  private grace: ReturnType<typeof setTimeout> | undefined;
  private presented: Grant | null = null;

  constructor(
    private readonly socket: MarketSocket,
    private readonly session: TokenSession,
  ) {
    socket.auth = (present): void => {
      this.presented = session.grant;
      present({ token: this.presented?.accessToken });
    };
    socket.on('connect', () => {
      clearTimeout(this.grace);
      this.failureCount = 0;
      this.connection.setState('live');
    });
    socket.on('disconnect', () => this.retryLater());
    socket.on('connect_error', error => void this.recoverFrom(error));
  }

  open(): void {
    this.isOpen = true;
    this.grace = setTimeout(
      () => this.connection.setState('reconnecting'),
      FIRST_ATTEMPT_GRACE_MS,
    );
    this.attempt();
  }

  close(): void {
    this.isOpen = false;
    this.failureCount = 0;
    clearTimeout(this.grace);
    this.cancelRetry();
    this.socket.disconnect();
    this.connection.setState('connecting');
  }

  /** Gives up a connection that is known to be dead, without waiting for a missed ping. */
  drop(): void {
    this.socket.disconnect();
    this.retryLater();
  }

  /** Tries now, in place of a wait or of an attempt that began while the link was dead. */
  reconnectNow(): void {
    if (!this.isOpen || this.socket.connected) return;
    this.socket.disconnect();
    this.attempt();
  }

  private attempt(): void {
    this.cancelRetry();
    this.socket.connect();
  }

  private async recoverFrom(error: Error): Promise<void> {
    const isFirstFailure = this.failureCount <= 1;
    this.retryLater();
    if (error.message !== 'unauthorized' || !this.presented) return;
    const renewed = await this.session.renew(this.presented).catch(() => null);
    if (renewed && isFirstFailure) this.reconnectNow();
  }

  private retryLater(): void {
    if (!this.isOpen || this.nextAttempt !== undefined) return;
    const delayMs = getRetryDelayMs(this.failureCount++);
    this.nextAttempt = setTimeout(() => this.attempt(), delayMs);
    this.connection.setState('reconnecting');
  }

  private cancelRetry(): void {
    clearTimeout(this.nextAttempt);
    this.nextAttempt = undefined;
  }
}
