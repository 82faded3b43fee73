import type { SupportingDocument } from '@kwian/core/contract/members/profile';
import {
  licenceExpiries,
  renewalHorizon,
} from '@kwian/core/rules/members/licences';
import type { CommandContext, WriteContext } from '../../platform/context';
import { notify } from '../../services/notifications/notify';

/** A day that stays keeps its row, so an edit brings no second reminder. */
export function trackLicences(
  context: WriteContext,
  userId: string,
  documents: SupportingDocument[],
): void {
  const days = JSON.stringify(licenceExpiries(documents));
  context.store.run(
    `DELETE FROM licence_expiries
     WHERE user_id = ? AND expires_on NOT IN (SELECT value FROM json_each(?))`,
    userId,
    days,
  );
  context.store.run(
    `INSERT OR IGNORE INTO licence_expiries (user_id, expires_on)
     SELECT ?, value FROM json_each(?)`,
    userId,
    days,
  );
}

export function remindOfExpiringLicences(context: CommandContext): void {
  const now = context.clock.now();
  context.store.transaction(() => {
    const due = context.store.runReturning<{
      userId: string;
      expiresOn: string;
    }>(
      `UPDATE licence_expiries SET reminded_at = ?
       WHERE expires_on <= ? AND reminded_at IS NULL
       RETURNING user_id AS userId, expires_on AS expiresOn`,
      now,
      renewalHorizon(now),
    );
    for (const { userId, expiresOn } of due) {
      notify(context, userId, {
        type: 'licence_expiring',
        refId: userId,
        facts: { expiresOn },
      });
    }
  });
}
