import {
  authRoutes,
  type Session as Grant,
} from '@kwian/core/contract/members/auth';
import { createStore } from 'zustand/vanilla';
import { Refused } from '../../domain/api';
import type { Device } from '../../domain/device';
import type { Session, SessionState } from '../../domain/session';
import { requestFor } from '../api/requestFor';
import type { Transport } from '../api/transport';
import { SessionVault } from './SessionVault';
import {
  clearUserCache,
  clearUserStorage,
  createUserStorage,
} from './userStorage';

/** Holds the tokens, in memory and in the vault only. Nothing but the server's 401 ends a session unasked. */
export class TokenSession implements Session {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  private current: Grant | null = null;
  private renewal: { of: Grant; done: Promise<void> } | null = null;
  private pendingLogouts = new Set<string>();
  private readonly vault: SessionVault;

  constructor(
    private readonly device: Pick<
      Device,
      'vault' | 'storage' | 'alerts' | 'photos'
    >,
    private readonly send: Transport,
  ) {
    this.vault = new SessionVault(device.vault);
  }

  get grant(): Grant | null {
    return this.current;
  }

  async restore(): Promise<void> {
    const { grant, pendingLogouts } = await this.vault.read();
    this.pendingLogouts = new Set(pendingLogouts);
    if (grant) this.use(grant);
    else this.state.setState({ status: 'signedOut', byServer: false }, true);
    this.sendPendingLogouts();
  }

  async open(request: Promise<Grant>): Promise<void> {
    const grant = await request;
    await clearUserStorage(this.device.storage, grant.user.id).catch(
      () => null,
    );
    this.queueLogout();
    await this.keep(grant);
  }

  async signOut(): Promise<void> {
    if (!this.current) return;
    this.queueLogout();
    this.sendPendingLogouts();
    await this.end(this.current, { byServer: false });
  }

  /** Nothing waits for these: leaving a phone must not depend on the signal. A failed one stays pending. */
  sendPendingLogouts(): void {
    for (const refreshToken of this.pendingLogouts) {
      this.sendLogout(refreshToken).catch(() => null);
    }
  }

  /**
   * Replaces tokens that the server refused, with one request however many ask.
   * Resolves to null if their user has signed out meanwhile.
   */
  async renew(refused: Grant): Promise<Grant | null> {
    if (this.current === refused) {
      if (this.renewal?.of !== refused) {
        this.renewal = { of: refused, done: this.refresh(refused) };
      }
      await this.renewal.done;
    }
    return this.current?.user.id === refused.user.id ? this.current : null;
  }

  /** Unless the account was closed, its drafts and unanswered bids stay until another user signs in. */
  async expire(refused: Grant, isAccountClosed = false): Promise<void> {
    if (this.current !== refused) return;
    await this.end(refused, { byServer: true, keepsDrafts: !isAccountClosed });
  }

  private async refresh(old: Grant): Promise<void> {
    const body = { refreshToken: old.refreshToken };
    try {
      const fresh = await this.send<Grant>(
        requestFor(authRoutes.refresh, { body }),
      );
      if (this.current === old) await this.keep(fresh);
    } catch (error) {
      if (error instanceof Refused && error.status === 401)
        void this.expire(old, error.body.details?.cause === 'account_closed');
      throw error;
    } finally {
      if (this.renewal?.of === old) this.renewal = null;
    }
  }

  private async keep(grant: Grant): Promise<void> {
    this.use(grant);
    await this.saveTokens();
    this.sendPendingLogouts();
  }

  private saveTokens(): Promise<void> {
    return this.vault.write({
      grant: this.current,
      pendingLogouts: [...this.pendingLogouts],
    });
  }

  private queueLogout(): void {
    if (this.current) this.pendingLogouts.add(this.current.refreshToken);
  }

  private async sendLogout(refreshToken: string): Promise<void> {
    await this.send(requestFor(authRoutes.logout, { body: { refreshToken } }));
    this.pendingLogouts.delete(refreshToken);
    await this.saveTokens();
  }

  private use(grant: Grant): void {
    const { user } = grant;
    const isSignedIn = (): boolean => this.current?.user.id === user.id;
    const isRenewal = isSignedIn();
    this.current = grant;
    if (isRenewal) return;
    const storage = createUserStorage(this.device.storage, user.id, isSignedIn);
    this.state.setState({ status: 'signedIn', user, storage }, true);
  }

  private async end(
    { user }: Grant,
    cause: { byServer: boolean; keepsDrafts?: boolean },
  ): Promise<void> {
    const { storage, alerts, photos } = this.device;
    this.current = null;
    this.state.setState({ status: 'signedOut', ...cause }, true);
    await Promise.allSettled([
      this.saveTokens(),
      alerts.clear(),
      photos.thumbnailFolder.clear(),
      ...(cause.keepsDrafts
        ? [clearUserCache(storage, user.id)]
        : [clearUserStorage(storage), photos.draftFolder.clear()]),
    ]);
  }
}
