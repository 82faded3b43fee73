import type { Bid } from '@kwian/core/contract/auctions/bids';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { useLotFormat, type Goods } from '../../../i18n/useLotFormat';
import { useAutoDismiss } from './useAutoDismiss';

interface BeatenNoticeProps {
  bid: Bid;
  goods: Goods;
  /** Keep it stable. */
  onDismiss: () => void;
}

/** Explains why a bid that has just been placed got less than its sheet showed. */
export function BeatenNotice({
  bid,
  goods,
  onDismiss,
}: BeatenNoticeProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(goods);
  useAutoDismiss(onDismiss);
  const kind = bid.filledT === 0 ? 'beaten' : 'partlyBeaten';
  return (
    <Callout
      tone="danger"
      title={t(`bidding.outcome.${kind}.title`, {
        tonnes: lot.tonnes(bid.filledT),
      })}
      message={t(`bidding.outcome.${kind}.message`)}
      onDismiss={onDismiss}
    />
  );
}
