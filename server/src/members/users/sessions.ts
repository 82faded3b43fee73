import { createHash, randomBytes } from 'node:crypto';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Session, User } from '@kwian/core/contract/members/auth';
import { DAY_MS } from '@kwian/core/limits';
import type { ServerContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { findAccountById } from './users';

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

export function insertSession(
  { store, clock }: WriteContext,
  user: User,
): Grant {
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
  context: ServerContext,
  grant: () => Grant,
): Promise<Session> {
  const { sessionId, refreshToken, user } = context.store.transaction(grant);
  const { id, role, email, cooperativeId } = user;
  return {
    accessToken: await context.tokens.accessToken(sessionId),
    refreshToken,
    user: { id, role, email, cooperativeId },
  };
}

/**
 * Rotates a refresh token. The old one stays good, for the same answer, until its
 * successor is used: a phone that lost the answer has nothing else to ask with.
 */
export async function refreshSession(
  context: ServerContext,
  presented: string,
): Promise<Session> {
  const { store, clock } = context;
  const refreshToken = context.tokens.refreshTokenAfter(presented);
  const values = { presented: digest(presented), now: clock.now() };
  const isPresented =
    '(refresh_hash = :presented OR previous_refresh_hash = :presented) AND expires_at > :now';
  const session = store.get<{ id: string; user_id: string }>(
    `SELECT id, user_id FROM sessions WHERE ${isPresented}`,
    values,
  );
  if (!session) {
    const isClosed = store.get(
      'SELECT 1 FROM closed_account_tokens WHERE refresh_hash = ?',
      values.presented,
    );
    throw commonRefusals.unauthorized(isClosed ? 'account_closed' : undefined);
  }
  await context.limiter.spend('refreshes', session.user_id);

  return commitSession(context, () => {
    const user = findAccountById(context, session.user_id);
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
  { store, tokens, publisher }: ServerContext,
  condition: string,
  values: object,
): void {
  const ended = store.runReturning<{ id: string }>(
    `DELETE FROM sessions WHERE ${condition} RETURNING id`,
    values,
  );
  for (const { id } of ended) {
    store.afterCommit(() => tokens.forget(id));
    publisher.disconnect(id);
  }
}

export const endSession = (
  context: ServerContext,
  refreshToken: string,
): void =>
  endSessionsWhere(
    context,
    'refresh_hash = :presented OR previous_refresh_hash = :presented',
    { presented: digest(refreshToken) },
  );

export function endUserSessions(
  context: ServerContext,
  userId: string,
  keptSessionId?: string,
): void {
  context.store.run(
    `INSERT INTO closed_account_tokens
     SELECT value FROM sessions JOIN users ON users.id = user_id,
       json_each(json_array(refresh_hash, previous_refresh_hash))
     WHERE user_id = ? AND removed_at IS NOT NULL AND value IS NOT NULL`,
    userId,
  );
  endSessionsWhere(context, 'user_id = :userId AND id IS NOT :keptSessionId', {
    userId,
    keptSessionId,
  });
}

export const endIdleSessions = (context: ServerContext): void =>
  endSessionsWhere(context, 'expires_at <= :now', { now: context.clock.now() });
