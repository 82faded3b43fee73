import { redactNotesAbout } from '../desk/record';
import type { Market } from '../market';
import { announceProfileChange } from './announce';

/**
 * Erases a profile, and with it every revision, identifier and licence, and what admins
 * wrote about the buyer. Its photos are left to `eraseUploads`.
 */
export function eraseProfile(market: Market, userId: string): void {
  market.store.transaction(() => {
    market.store.run('DELETE FROM buyer_profiles WHERE user_id = ?', userId);
    redactNotesAbout(market, userId);
    announceProfileChange(market, userId);
  });
}
