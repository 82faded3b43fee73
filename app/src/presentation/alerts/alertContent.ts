import type { Role } from '@kwian/core/contract/common/route';
import type { Notice } from '@kwian/core/contract/services/notifications';
import type { Language } from '@kwian/core/language';
import type { Alert, AlertSubject } from '../../domain/alerts';
import { NOTICE_KINDS } from '../notices/noticeKinds';
import { wordNotice } from '../notices/wordNotice';

/** The subject type of an alert that opens an auction, and has no notification to mark read. */
export const AUCTION_SUBJECT_TYPE = 'auction';

export const toAuctionSubject = (auctionId: string): AlertSubject => ({
  type: AUCTION_SUBJECT_TYPE,
  refId: auctionId,
});

// By lot number, since a notice about an order does not name its auction's id.
export const getLotAlertId = (
  kind: 'news' | 'opening' | 'closing',
  lotNumber: number,
): string => `lot:${lotNumber}:${kind}`;

const getLotNumber = ({ facts }: Notice): number | undefined =>
  'lotNumber' in facts ? facts.lotNumber : undefined;

/** One id for each subject, so that its latest news replaces the earlier. */
export function getAlertId(notice: Notice): string {
  const { about } = NOTICE_KINDS[notice.type];
  const lotNumber = getLotNumber(notice);
  return about === 'auction' && lotNumber !== undefined
    ? getLotAlertId('news', lotNumber)
    : `${about}:${notice.refId}`;
}

/** The alerts that a notice outdates: its subject's earlier one, and its lot's news and reminders. */
export function getOutdatedAlertIds(notice: Notice): string[] {
  const lotNumber = getLotNumber(notice);
  const ids = new Set([getAlertId(notice)]);
  if (lotNumber !== undefined) {
    ids.add(getLotAlertId('news', lotNumber));
    ids.add(getLotAlertId('opening', lotNumber));
    ids.add(getLotAlertId('closing', lotNumber));
  }
  return [...ids];
}

export const toAlert = (
  notice: Notice,
  reader: Role,
  language: Language,
): Alert => ({
  id: getAlertId(notice),
  subject: { type: notice.type, refId: notice.refId },
  ...wordNotice(notice, reader, language),
});
