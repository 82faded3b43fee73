import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import type { Language } from '@kwian/core/language';
import { MINUTE_MS } from '@kwian/core/limits';
import type { Reminder } from '../../domain/alerts';
import { formatFor } from '../i18n/useFormat';
import { wordPhrase } from '../notices/wordNotice';
import { getLotAlertId, toAuctionSubject } from './alertContent';
import { hasOpenBid } from './trackedLots';

const LEAD_MS = 5 * MINUTE_MS;

export interface PlannedReminder {
  kind: 'opening' | 'closing';
  lot: Auction;
  eventAt: string;
  dueInMs: number;
}

/** A start that is nearer than the lead time is announced as it happens. */
function planOpening(lot: Auction, nowMs: number): PlannedReminder {
  const startsInMs = Date.parse(lot.startsAt) - nowMs;
  const dueInMs = startsInMs > LEAD_MS ? startsInMs - LEAD_MS : startsInMs;
  return { kind: 'opening', lot, eventAt: lot.startsAt, dueInMs };
}

function planClosing(lot: Auction, nowMs: number): PlannedReminder {
  const dueInMs = Date.parse(lot.endsAt) - LEAD_MS - nowMs;
  return { kind: 'closing', lot, eventAt: lot.endsAt, dueInMs };
}

/** Includes overdue reminders until their event, because an inexact alarm may not have fired yet. */
export const planReminders = (
  followedLots: Auction[],
  bidLots: Auction[],
  nowMs: number,
): PlannedReminder[] =>
  [
    ...followedLots.map(lot => planOpening(lot, nowMs)),
    ...bidLots
      .filter(lot => hasOpenBid(lot) && lot.heldAt === null)
      .map(lot => planClosing(lot, nowMs)),
  ].filter(({ eventAt }) => Date.parse(eventAt) > nowMs);

export function toReminder(
  { kind, lot, eventAt, dueInMs }: PlannedReminder,
  language: Language,
): Reminder {
  const format = formatFor(language);
  const { title, body } = wordPhrase(
    `${kind}Soon`,
    {
      time: format.time(eventAt),
      volumeT: format.tonnes(lot.volumeT, lot.symbol.weightBasis),
    },
    language,
  );
  return {
    id: getLotAlertId(kind, lot.lotNumber),
    subject: toAuctionSubject(lot.id),
    title,
    body: `${formatLotName(toLotFacts(lot), language)}\n${body}`,
    dueInMs,
  };
}
