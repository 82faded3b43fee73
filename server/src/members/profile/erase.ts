import type { WriteContext } from '../../platform/context';
import { redactNotesAbout } from '../../services/auditLog/auditLog';

/**
 * Erases a profile, and with it every revision, identifier and licence, and what admins
 * wrote about the buyer. Its photos are left to `eraseUploads`.
 */
export function eraseProfile(context: WriteContext, userId: string): void {
  context.store.transaction(() => {
    context.store.run('DELETE FROM buyer_profiles WHERE user_id = ?', userId);
    redactNotesAbout(context, userId);
  });
}
