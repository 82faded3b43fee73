import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Role } from '@kwian/core/contract/common/route';
import type { Notice } from '@kwian/core/contract/services/notifications';
import type { Language } from '@kwian/core/language';
import { MINUTE_MS } from '@kwian/core/limits';
import type { Alert, Reminder } from '../../../domain/device';
import { formatFor } from '../../i18n/useFormat';
import { NOTICE_KINDS } from '../../notices/noticeKinds';
import { wordNotice, wordPhrase } from '../../notices/wordNotice';
import type { SentBid } from '../../store/SentBids';
import { wordSentBid } from '../auctions/bidding/wordSentBid';

const REMINDER_LEAD_MS = 5 * MINUTE_MS;

/** One id for each auction or order, so that its latest news replaces the earlier. */
const addressed = ({
  type,
  refId,
}: Pick<Notice, 'type' | 'refId'>): Pick<Alert, 'id' | 'subject'> => ({
  id: `${NOTICE_KINDS[type].about}:${refId}`,
  subject: { type, refId },
});

export const alertFor = (
  notice: Notice,
  reader: Role,
  language: Language,
): Alert => ({
  ...addressed(notice),
  ...wordNotice(notice, reader, language),
});

/** It has an id of its own, so that it cannot replace the news of being outbid since. */
export const alertForBid = (bid: SentBid, language: Language): Alert => ({
  ...addressed({ type: 'starting', refId: bid.auctionId }),
  ...wordSentBid(bid, formatFor(language)),
  id: `bid:${bid.auctionId}`,
});

/** A reminder shortly before each start, or at the start where that moment has passed. */
export function remindersFor(
  auctions: Auction[],
  nowMs: number,
  language: Language,
): Reminder[] {
  const format = formatFor(language);
  return auctions.flatMap(auction => {
    const startsInMs = Date.parse(auction.startsAt) - nowMs;
    if (startsInMs <= 0) return [];
    const values = {
      symbolCode: auction.symbol.code,
      time: format.time(auction.startsAt),
      volumeT: format.tonnes(auction.volumeT, auction.symbol.weightBasis),
      cooperative: auction.cooperative.name,
    };
    return {
      ...addressed({ type: 'starting', refId: auction.id }),
      ...wordPhrase('reminder', values, language),
      dueInMs:
        startsInMs > REMINDER_LEAD_MS
          ? startsInMs - REMINDER_LEAD_MS
          : startsInMs,
    };
  });
}
