import type { SupportingDocument } from '@kwian/core/contract/profile';
import { licenceExpiries, renewalHorizon } from '@kwian/core/rules/licences';
import type { Market } from '../market';
import { notify } from '../notifications/notify';
import { announceProfileChange } from './announce';

/** A day that stays keeps its row, so an edit brings no second reminder. */
export function trackLicences(
  market: Market,
  userId: string,
  documents: SupportingDocument[],
): void {
  const days = JSON.stringify(licenceExpiries(documents));
  market.store.run(
    `DELETE FROM licence_expiries
     WHERE user_id = ? AND expires_on NOT IN (SELECT value FROM json_each(?))`,
    userId,
    days,
  );
  market.store.run(
    `INSERT OR IGNORE INTO licence_expiries (user_id, expires_on)
     SELECT ?, value FROM json_each(?)`,
    userId,
    days,
  );
}

export function remindOfExpiringLicences(market: Market): void {
  const now = market.clock.now();
  market.store.transaction(() => {
    const due = market.store.all<{ userId: string; expiresOn: string }>(
      `UPDATE licence_expiries SET reminded_at = ?
       WHERE expires_on <= ? AND reminded_at IS NULL
       RETURNING user_id AS userId, expires_on AS expiresOn`,
      now,
      renewalHorizon(now),
    );
    for (const { userId, expiresOn } of due) {
      notify(market, userId, {
        type: 'licence_expiring',
        refId: userId,
        facts: { expiresOn },
      });
      announceProfileChange(market, userId);
    }
  });
}
