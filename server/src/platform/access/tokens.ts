import {
  createHmac,
  createSecretKey,
  subtle,
  timingSafeEqual,
  type KeyObject,
  type webcrypto,
} from 'node:crypto';
import { CODE_DIGITS } from '@kwian/core/contract/members/auth';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../actor';
import type { Clock } from '../clock';
import { newId } from '../database/ids';
import type { Store } from '../database/store';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const MAX_CACHED = 50_000;

interface Claims {
  readonly sid: string;
  readonly exp: number;
}

/**
 * Signs and checks tokens. Signatures and sessions are cached apart: a signature stays
 * true for good, while `forget` takes a session away from all of its tokens at once.
 */
export class Tokens {
  private readonly verified = new LRUCache<string, Claims>({ max: MAX_CACHED });
  private readonly actors = new LRUCache<string, Actor>({ max: MAX_CACHED });
  private readonly secret: KeyObject;
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    signingKey: string,
  ) {
    this.secret = createSecretKey(signingKey, 'utf8');
    this.key = subtle.importKey(
      'raw',
      Buffer.from(signingKey),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  async accessToken(sessionId: string): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setJti(newId())
      .setExpirationTime(new Date(this.clock.now() + ACCESS_TOKEN_MS))
      .sign(await this.key);
  }

  /** Derived, not drawn, so that a resent refresh gets the same answer. */
  refreshTokenAfter(refreshToken: string): string {
    return this.derive(`refresh ${refreshToken}`);
  }

  /** Derived, so that every mail about one confirmation carries the same code. */
  getConfirmationCode(nonce: string): string {
    const digest = Buffer.from(this.derive(`confirm ${nonce}`), 'base64url');
    return String(digest.readUIntBE(0, 6))
      .padStart(CODE_DIGITS, '0')
      .slice(-CODE_DIGITS);
  }

  /** Shows that a phone has been signed in to this account before. It opens nothing. */
  deviceMarkFor(email: string): string {
    return this.derive(`device ${email}`);
  }

  isDeviceMarkFor(email: string, mark = ''): boolean {
    const [shown, due] = [
      Buffer.from(mark),
      Buffer.from(this.deviceMarkFor(email)),
    ];
    return shown.length === due.length && timingSafeEqual(shown, due);
  }

  /** Who an access token speaks for; nobody if it is forged, expired or revoked. */
  async identify(token: string): Promise<Actor | undefined> {
    const claims = this.verified.get(token) ?? (await this.verify(token));
    if (!claims || claims.exp * SECOND_MS <= this.clock.now()) return undefined;
    return this.actorOf(claims.sid);
  }

  /** The owner of a session that has not ended. */
  actorOf(sessionId: string): Actor | undefined {
    return this.actors.get(sessionId) ?? this.load(sessionId);
  }

  forget(sessionId: string): void {
    this.actors.delete(sessionId);
  }

  private derive(text: string): string {
    return createHmac('sha256', this.secret).update(text).digest('base64url');
  }

  private async verify(token: string): Promise<Claims | undefined> {
    try {
      const { payload } = await jwtVerify<Claims>(token, await this.key, {
        algorithms: ['HS256'],
        requiredClaims: ['sid', 'exp'],
        currentDate: new Date(this.clock.now()),
      });
      this.verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  private load(sessionId: string): Actor | undefined {
    const actor = this.store.get<Actor>(
      `SELECT role, users.id AS userId, sessions.id AS sessionId, cooperative_id AS cooperativeId
       FROM sessions JOIN users ON users.id = user_id
       WHERE sessions.id = ?`,
      sessionId,
    );
    if (actor) this.actors.set(sessionId, actor);
    return actor;
  }
}
