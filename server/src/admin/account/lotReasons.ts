import { findReadyReason } from '@kwian/core/rules/members/decisionReasons';
import { eraseLotReasons } from '../../auctions/erase';
import type { QueryContext, WriteContext } from '../../platform/context';
import { createNameMatcher } from './nameMatcher';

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

/**
 * Erases the typed reasons for cancellations, holds and voids that may name a buyer. On a lot
 * where they bid that is all of them, as a reason can use a nickname. Requires a removed login.
 */
export function eraseReasonsNaming(
  context: WriteContext,
  buyerId: string,
): void {
  const hasBuyerName = createNameMatcher(context, buyerId);
  const reasons = listLotReasons(context, buyerId);
  const matches = reasons.filter(({ text, isBidder }) =>
    isBidder ? !findReadyReason(text) : hasBuyerName(text),
  );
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
