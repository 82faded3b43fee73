import {
  authRoutes,
  sessionSchema,
  type Session as Grant,
} from '@kwian/core/contract/members/auth';
import { createStore } from 'zustand/vanilla';
import { isRefusedWith } from '../../domain/api';
import type { Device } from '../../domain/device';
import type { Session, SessionState } from '../../domain/session';
import { requestFor } from '../api/requestFor';
import type { Transport } from '../api/transport';
import { clearUserStorage, createUserStorage } from './userStorage';

/** Holds the tokens, in memory and in the vault only. Nothing but the server's 401 ends a session unasked. */
export class TokenSession implements Session {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  private current: Grant | null = null;
  private renewal: { of: Grant; done: Promise<void> } | null = null;
  private opening: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly device: Pick<Device, 'vault' | 'storage' | 'alerts'>,
    private readonly send: Transport,
  ) {}

  get grant(): Grant | null {
    return this.current;
  }

  async restore(): Promise<void> {
    const saved = await this.device.vault
      .read()
      .then(secret => sessionSchema.parse(JSON.parse(secret ?? 'null')))
      .catch(() => null);
    if (saved) this.use(saved);
    else this.state.setState({ status: 'signedOut', byServer: false }, true);
  }

  open(request: Promise<Grant>): Promise<void> {
    const opened = request.then(grant => this.keep(grant));
    this.opening = opened.catch(() => null);
    return opened;
  }

  async signOut(): Promise<void> {
    if (!this.current) return;
    const body = { refreshToken: this.current.refreshToken };
    // Not awaited: leaving a phone must not depend on the signal.
    this.send(requestFor(authRoutes.logout, { body })).catch(() => null);
    await this.end({ byServer: false });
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

  /** A password change kills the old tokens before its answer brings new ones, so this waits for that answer. */
  async expire(dead: Grant): Promise<void> {
    await this.opening;
    if (this.current === dead) await this.end({ byServer: true });
  }

  private async refresh(old: Grant): Promise<void> {
    const body = { refreshToken: old.refreshToken };
    try {
      const fresh = await this.send<Grant>(
        requestFor(authRoutes.refresh, { body }),
      );
      if (this.current === old) await this.keep(fresh);
    } catch (error) {
      if (isRefusedWith(error, 401)) void this.expire(old);
      throw error;
    } finally {
      if (this.renewal?.of === old) this.renewal = null;
    }
  }

  private async keep(grant: Grant): Promise<void> {
    this.use(grant);
    // If the keychain fails, the session still lasts until the app closes.
    await this.device.vault.write(JSON.stringify(grant)).catch(() => null);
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

  private async end(cause: { byServer: boolean }): Promise<void> {
    const { vault, storage, alerts } = this.device;
    this.current = null;
    this.state.setState({ status: 'signedOut', ...cause }, true);
    await Promise.allSettled([
      vault.clear(),
      clearUserStorage(storage),
      alerts.clear(),
    ]);
  }
}
