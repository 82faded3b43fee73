import { hash, randomInt } from 'node:crypto';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  INVITATION_DAYS,
  MAX_STAFF,
  type Invitation,
  type IssuedInvitation,
} from '@kwian/core/contract/members/cooperatives';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { plainDigits } from '@kwian/core/rules/common/typedInput';
import type { Admin } from '../../platform/actor';
import type { QueryContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { findCooperative } from './reading';
import { listStaff } from './staff';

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
  context: QueryContext,
  cooperativeId: string,
): Invitation[] {
  return context.store
    .all<InvitationRow>(
      `SELECT * FROM invitations
       WHERE cooperative_id = ? AND used_at IS NULL AND expires_at > ?
       ORDER BY expires_at DESC`,
      cooperativeId,
      context.clock.now(),
    )
    .map(row => ({
      id: row.id,
      issuedAt: toIso(row.issued_at),
      expiresAt: toIso(row.expires_at),
    }));
}

export function issueInvitation(
  context: WriteContext,
  admin: Admin,
  cooperativeId: string,
): IssuedInvitation {
  return context.store.transaction(() => {
    const { name } = findCooperative(context, cooperativeId);
    const seats =
      listStaff(context, cooperativeId).length +
      openInvitations(context, cooperativeId).length;
    if (seats >= MAX_STAFF) throw cooperativeRefusals.too_many_staff(MAX_STAFF);

    const [id, code, issuedAt] = [newId(), newCode(), context.clock.now()];
    const expiresAt = issuedAt + INVITATION_DAYS * DAY_MS;
    context.store.run(
      `INSERT INTO invitations (id, cooperative_id, code_hash, issued_at, expires_at)
       VALUES (?, ?, ?, ?, ?)`,
      id,
      cooperativeId,
      hashCode(code),
      issuedAt,
      expiresAt,
    );
    recordAdminAction(context, admin, {
      action: 'invitation_issued',
      refId: cooperativeId,
      note: name,
    });
    return { id, code, issuedAt: toIso(issuedAt), expiresAt: toIso(expiresAt) };
  });
}

/** Answers a repeat whose first answer was lost. Only the code's hash is stored, so the same invitation gets a new code. */
export function reissueInvitation(
  context: WriteContext,
  cooperativeId: string,
  invitationId: string,
): IssuedInvitation {
  const invitation = openInvitations(context, cooperativeId).find(
    ({ id }) => id === invitationId,
  );
  if (!invitation) throw commonRefusals.already_applied();
  const code = newCode();
  context.store.run(
    'UPDATE invitations SET code_hash = ? WHERE id = ?',
    hashCode(code),
    invitationId,
  );
  return { ...invitation, code };
}

export function revokeInvitation(
  context: WriteContext,
  admin: Admin,
  cooperativeId: string,
  invitationId: string,
): void {
  context.store.transaction(() => {
    const revoked = context.store.run(
      'DELETE FROM invitations WHERE id = ? AND cooperative_id = ? AND used_at IS NULL',
      invitationId,
      cooperativeId,
    );
    if (revoked === 0) throw commonRefusals.not_found();
    recordAdminAction(context, admin, {
      action: 'invitation_revoked',
      refId: cooperativeId,
      note: findCooperative(context, cooperativeId).name,
    });
  });
}

/**
 * Uses a code up and returns its cooperative's id. Call it inside the sign-up's
 * transaction, so that a sign-up that fails leaves the code good.
 */
export function redeemInvitation(context: WriteContext, code: string): string {
  const now = context.clock.now();
  const invitation = context.store.get<InvitationRow>(
    'SELECT * FROM invitations WHERE code_hash = ?',
    hashCode(code),
  );
  if (!invitation) throw cooperativeRefusals.invitation_unknown();
  if (invitation.used_at !== null) throw cooperativeRefusals.invitation_used();
  if (invitation.expires_at <= now)
    throw cooperativeRefusals.invitation_expired();
  context.store.run(
    'UPDATE invitations SET used_at = ? WHERE id = ?',
    now,
    invitation.id,
  );
  return invitation.cooperative_id;
}
