import type { Notice } from '@kwian/core/contract/services/notifications';
import { AUCTION_NOTICE_KINDS } from './auctionNoticeKinds';
import { BUYER_NOTICE_KINDS } from './buyerNoticeKinds';
import type { NoticeKind } from './noticeKind';
import { OFFER_NOTICE_KINDS } from './offerNoticeKinds';
import { ORDER_NOTICE_KINDS } from './orderNoticeKinds';

export const NOTICE_KINDS: Record<Notice['type'], NoticeKind> = {
  ...AUCTION_NOTICE_KINDS,
  ...BUYER_NOTICE_KINDS,
  ...OFFER_NOTICE_KINDS,
  ...ORDER_NOTICE_KINDS,
};

/** A newer server may send types that this release cannot word. */
export const isKnownType = (type: string): type is Notice['type'] =>
  type in NOTICE_KINDS;
