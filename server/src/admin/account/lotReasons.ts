import { findReadyReason } from '@kwian/core/rules/members/decisionReasons';
import { toNameKey } from '@kwian/core/rules/members/names';
import { eraseLotReasons } from '../../auctions/erase';
import {
  hasBeenApproved,
  type ProfileRow,
} from '../../members/profile/reading';
import type { QueryContext, WriteContext } from '../../platform/context';

/** A shorter name turns up inside unrelated words. */
const MIN_NAME_KEY_LENGTH = 4;

const IS_LOT_REASON =
  "action IN ('auction_cancelled', 'auction_held', 'bid_voided') AND note IS NOT NULL";

interface LotReason {
  auctionId: string;
  text: string;
  isHold: 0 | 1;
  isBidder: 0 | 1;
}

const listLotReasons = (
  { store }: QueryContext,
  buyerId: string,
): LotReason[] =>
  store.all(
    `SELECT *,
       EXISTS (SELECT 1 FROM bidders WHERE auction_id = auctionId AND buyer_id = @buyerId)
       OR EXISTS (SELECT 1 FROM auto_bids WHERE auction_id = auctionId AND buyer_id = @buyerId) AS isBidder
     FROM (
       SELECT ref_id AS auctionId, note AS text, action = 'auction_held' AS isHold
       FROM audit_log WHERE ${IS_LOT_REASON}
       UNION SELECT id, cancel_reason, 0 FROM auctions WHERE cancel_reason IS NOT NULL)`,
    { buyerId },
  );

/** Unapproved names are left out, or anyone could pick one that erases other people's reasons. */
const listApprovedNameKeys = (profile: ProfileRow): string[] =>
  (hasBeenApproved(profile) ? [profile.company_name, profile.contact_name] : [])
    .map(toNameKey)
    .filter(key => key.length >= MIN_NAME_KEY_LENGTH);

/**
 * Erases the typed reasons for cancellations, holds and voids that may name a buyer. On a lot
 * where they bid that is all of them, as a reason can use a nickname. Requires a removed login.
 */
export function eraseReasonsNaming(
  context: WriteContext,
  profile: ProfileRow,
): void {
  const nameKeys = listApprovedNameKeys(profile);
  const reasons = listLotReasons(context, profile.user_id);
  const matches = reasons.filter(({ text, isBidder }) => {
    const textKey = toNameKey(text);
    return (
      (isBidder || nameKeys.some(key => textKey.includes(key))) &&
      !findReadyReason(text)
    );
  });
  // Holding every live lot copies one reason to each.
  const holdTexts = new Set(
    matches.filter(match => match.isHold).map(match => match.text),
  );
  const auctionIds = [
    ...matches,
    ...reasons.filter(({ text }) => holdTexts.has(text)),
  ].map(reason => reason.auctionId);

  eraseLotReasons(context, auctionIds);
  context.store.run(
    `UPDATE audit_log SET note = NULL
     WHERE ${IS_LOT_REASON} AND ref_id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(auctionIds),
  );
}
