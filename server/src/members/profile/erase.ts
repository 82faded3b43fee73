import { signingKey } from '../../platform/access/signingKey';
import type { CommandContext } from '../../platform/context';
import { redactNotesAbout } from '../../services/auditLog/auditLog';
import { retainIdentifierHashes } from './erasedIdentifiers';
import { findProfileRow } from './reading';

/**
 * Erases a profile, and with it every revision, identifier and licence, and what admins
 * wrote about the buyer. Its photos are left to `eraseUploads`.
 */
export function eraseProfile(context: CommandContext, userId: string): void {
  context.store.transaction(() => {
    if (findProfileRow(context, userId)?.status === 'suspended')
      retainIdentifierHashes(context, signingKey(context.settings), userId);
    context.store.run('DELETE FROM buyer_profiles WHERE user_id = ?', userId);
    redactNotesAbout(context, userId);
  });
}
