import { hash, randomInt } from 'node:crypto';
import {
  INVITATION_DAYS,
  MAX_STAFF,
  type Invitation,
  type IssuedInvitation,
} from '@kwian/core/contract/cooperatives';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { plainDigits } from '@kwian/core/rules/typedInput';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { newId } from '../store/ids';
import { findCooperative } from './reading';
import { staffOf } from './staff';

// Leaves out what looks alike (O and 0, I and 1) or rhymes over the phone (B, D, P, T, V).
// Twelve of these carry 50 bits.
const CODE_SIGNS = 'ACHKMQRWXY23456789';
const CODE_SHAPE = '####-####-####';

interface InvitationRow {
  id: string;
  cooperative_id: string;
  issued_at: number;
  expires_at: number;
  used_at: number | null;
}

const newCode = (): string =>
  CODE_SHAPE.replace(/#/g, () =>
    CODE_SIGNS.charAt(randomInt(CODE_SIGNS.length)),
  );

const hashCode = (typed: string): string =>
  hash(
    'sha256',
    plainDigits(typed)
      .replace(/[\s\p{Punctuation}]/gu, '')
      .toUpperCase(),
  );

export function openInvitations(
  market: Market,
  cooperativeId: string,
): Invitation[] {
  return market.store
    .all<InvitationRow>(
      `SELECT * FROM invitations
       WHERE cooperative_id = ? AND used_at IS NULL AND expires_at > ?
       ORDER BY expires_at DESC`,
      cooperativeId,
      market.clock.now(),
    )
    .map(row => ({
      id: row.id,
      issuedAt: toIso(row.issued_at),
      expiresAt: toIso(row.expires_at),
    }));
}

export function issueInvitation(
  market: Market,
  admin: Admin,
  cooperativeId: string,
): IssuedInvitation {
  return market.store.transaction(() => {
    const { name } = findCooperative(market, cooperativeId);
    const seats =
      staffOf(market, cooperativeId).length +
      openInvitations(market, cooperativeId).length;
    if (seats >= MAX_STAFF) throw cooperativeRefusals.too_many_staff(MAX_STAFF);

    const [id, code, issuedAt] = [newId(), newCode(), market.clock.now()];
    const expiresAt = issuedAt + INVITATION_DAYS * DAY_MS;
    market.store.run(
      `INSERT INTO invitations (id, cooperative_id, code_hash, issued_at, expires_at)
       VALUES (?, ?, ?, ?, ?)`,
      id,
      cooperativeId,
      hashCode(code),
      issuedAt,
      expiresAt,
    );
    recordAdminAction(market, admin, {
      action: 'invitation_issued',
      refId: cooperativeId,
      note: name,
    });
    market.publisher.changed('admins', 'cooperatives');
    return { id, code, issuedAt: toIso(issuedAt), expiresAt: toIso(expiresAt) };
  });
}

export function revokeInvitation(
  market: Market,
  admin: Admin,
  cooperativeId: string,
  invitationId: string,
): void {
  market.store.transaction(() => {
    const revoked = market.store.run(
      'DELETE FROM invitations WHERE id = ? AND cooperative_id = ? AND used_at IS NULL',
      invitationId,
      cooperativeId,
    );
    if (revoked === 0) throw commonRefusals.not_found();
    recordAdminAction(market, admin, {
      action: 'invitation_revoked',
      refId: cooperativeId,
      note: findCooperative(market, cooperativeId).name,
    });
    market.publisher.changed('admins', 'cooperatives');
  });
}

/**
 * Uses a code up and returns its cooperative's id. Call it inside the sign-up's
 * transaction, so that a sign-up that fails leaves the code good.
 */
export function redeemInvitation(market: Market, code: string): string {
  const now = market.clock.now();
  const invitation = market.store.get<InvitationRow>(
    'SELECT * FROM invitations WHERE code_hash = ?',
    hashCode(code),
  );
  if (!invitation) throw cooperativeRefusals.invitation_unknown();
  if (invitation.used_at !== null) throw cooperativeRefusals.invitation_used();
  if (invitation.expires_at <= now)
    throw cooperativeRefusals.invitation_expired();
  market.store.run(
    'UPDATE invitations SET used_at = ? WHERE id = ?',
    now,
    invitation.id,
  );
  market.publisher.changed('admins', 'cooperatives');
  return invitation.cooperative_id;
}
