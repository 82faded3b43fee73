import { createHash, randomBytes } from 'node:crypto';
import type { Session, User } from '@kwian/core/contract/auth';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { DAY_MS } from '@kwian/core/limits';
import type { Market } from '../market';
import { newId } from '../store/ids';
import { accountById } from './users';

/** A session ends after this long without a refresh. */
export const SESSION_IDLE_MS = 60 * DAY_MS;

/** A stored session that still needs its access token, whose signing is asynchronous. */
export interface Grant {
  readonly sessionId: string;
  readonly refreshToken: string;
  readonly user: User;
}

const digest = (refreshToken: string): string =>
  createHash('sha256').update(refreshToken).digest('base64url');

export function insertSession({ store, clock }: Market, user: User): Grant {
  const sessionId = newId();
  const refreshToken = randomBytes(32).toString('base64url');
  store.run(
    'INSERT INTO sessions (id, user_id, refresh_hash, expires_at) VALUES (?, ?, ?, ?)',
    sessionId,
    user.id,
    digest(refreshToken),
    clock.now() + SESSION_IDLE_MS,
  );
  return { sessionId, refreshToken, user };
}

/** Runs `grant` in a transaction, and answers with its session once that has committed. */
export async function commitSession(
  market: Market,
  grant: () => Grant,
): Promise<Session> {
  const { sessionId, refreshToken, user } = market.store.transaction(grant);
  const { id, role, email, cooperativeId } = user;
  return {
    accessToken: await market.tokens.accessToken(sessionId),
    refreshToken,
    user: { id, role, email, cooperativeId },
  };
}

/**
 * Rotates a refresh token. The old one stays good, for the same answer, until its
 * successor is used: a phone that lost the answer has nothing else to ask with.
 */
export async function refreshSession(
  market: Market,
  presented: string,
): Promise<Session> {
  const { store, clock } = market;
  const refreshToken = market.tokens.refreshTokenAfter(presented);
  const values = { presented: digest(presented), now: clock.now() };
  const isPresented =
    '(refresh_hash = :presented OR previous_refresh_hash = :presented) AND expires_at > :now';
  const session = store.get<{ id: string; user_id: string }>(
    `SELECT id, user_id FROM sessions WHERE ${isPresented}`,
    values,
  );
  if (!session) throw commonRefusals.unauthorized();
  await market.limiter.spend('refreshes', session.user_id);

  return commitSession(market, () => {
    const user = accountById(market, session.user_id);
    const rotated = store.run(
      `UPDATE sessions
       SET refresh_hash = :next, previous_refresh_hash = :presented, expires_at = :now + :idleMs
       WHERE ${isPresented}`,
      { ...values, next: digest(refreshToken), idleMs: SESSION_IDLE_MS },
    );
    if (!user || !rotated) throw commonRefusals.unauthorized();
    return { sessionId: session.id, refreshToken, user };
  });
}

function endSessionsWhere(
  { store, tokens, publisher }: Market,
  condition: string,
  values: object,
): void {
  const ended = store.all<{ id: string }>(
    `DELETE FROM sessions WHERE ${condition} RETURNING id`,
    values,
  );
  for (const { id } of ended) {
    store.afterCommit(() => tokens.forget(id));
    publisher.disconnect(id);
  }
}

export const endSession = (market: Market, refreshToken: string): void =>
  endSessionsWhere(
    market,
    'refresh_hash = :presented OR previous_refresh_hash = :presented',
    { presented: digest(refreshToken) },
  );

export const endSessionsOf = (market: Market, userId: string): void =>
  endSessionsWhere(market, 'user_id = :userId', { userId });

export const endIdleSessions = (market: Market): void =>
  endSessionsWhere(market, 'expires_at <= :now', { now: market.clock.now() });
