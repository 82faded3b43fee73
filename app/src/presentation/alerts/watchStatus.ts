import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import type { ServiceStatus } from '../../domain/alerts';
import {
  asLastKnown,
  describePosition,
} from '../components/auction/describePosition';
import { currentLanguage, i18n } from '../i18n/i18n';
import { formatFor } from '../i18n/useFormat';
import { lotFormatFor } from '../i18n/useLotFormat';
import { toAuctionSubject } from './alertContent';

const isLosing = ({ myPosition, myAutoBid }: Auction): boolean =>
  myPosition
    ? myPosition.winningT < myPosition.askedT
    : myAutoBid?.state === 'passed';

/** A collapsed notification shows one lot, so those that need a bid come first, then the next to close. */
const compareUrgency = (a: Auction, b: Auction): number =>
  Number(isLosing(b)) - Number(isLosing(a)) ||
  Date.parse(a.endsAt) - Date.parse(b.endsAt);

/** "Winning 20 of 30 t · closes 10:30" */
function formatPosition(lot: Auction, isCurrent: boolean): string {
  const format = formatFor(currentLanguage());
  const position =
    lot.myPosition &&
    describePosition(
      lot.myPosition,
      lot.status,
      lotFormatFor(lot.symbol, format),
    );
  return format.join(
    position
      ? (isCurrent ? position : asLastKnown(position)).label
      : i18n.t(`notifications.watch.${isLosing(lot) ? 'passed' : 'autoBid'}`),
    lot.heldAt
      ? i18n.t('notifications.watch.held')
      : i18n.t('notifications.watch.closes', { time: format.time(lot.endsAt) }),
  );
}

/** Null if there is no lot to show. */
export function getWatchStatus(
  lots: Auction[],
  isCurrent: boolean,
): ServiceStatus | null {
  const [firstLot, ...otherLots] = [...lots].sort(compareUrgency);
  if (!firstLot) return null;
  const formatName = (lot: Auction): string =>
    formatLotName(toLotFacts(lot), currentLanguage());
  return {
    id: 'watch',
    subject: toAuctionSubject(firstLot.id),
    title: formatPosition(firstLot, isCurrent),
    body: [
      formatName(firstLot),
      ...otherLots.map(
        lot => `${formatPosition(lot, isCurrent)}\n${formatName(lot)}`,
      ),
    ].join('\n\n'),
    channelName: i18n.t('notifications.watch.title'),
    stopLabel: i18n.t('notifications.watch.stop'),
  };
}
