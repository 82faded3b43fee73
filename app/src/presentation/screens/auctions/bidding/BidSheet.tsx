import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhaseBadge } from '../../../components/auction/PhaseBadge';
import { SheetFrame } from '../../../components/overlays/Sheet';
import { AutoBidPanel } from './AutoBidPanel';
import { ConfirmBidPanel } from './ConfirmBidPanel';
import type { SheetContent } from './useBidSheet';
import type { PanelProps } from './usePanelNotice';

/** The value as it was when `isFrozen` became true. */
function useFrozenWhile<Value>(isFrozen: boolean, value: Value): Value {
  const [frozen, setFrozen] = useState<Value>();
  if (isFrozen !== (frozen !== undefined))
    setFrozen(isFrozen ? value : undefined);
  return frozen ?? value;
}

function getTitleKey(
  auction: AuctionDetail,
  content: SheetContent,
): 'auto.title' | `confirm.${'bid' | 'raise' | 'additional'}` {
  if (content.kind === 'auto_bid') return 'auto.title';
  if (content.request.replacesBidId !== undefined) return 'confirm.raise';
  return auction.myPosition ? 'confirm.additional' : 'confirm.bid';
}

type BidSheetProps = Omit<PanelProps, 'heading'> & { content: SheetContent };

/** One modal serves both panels, since iOS cannot present one while it dismisses another. */
export function BidSheet({
  content,
  auction,
  totals,
  ...props
}: BidSheetProps): ReactElement {
  const { t } = useTranslation();
  const isSending = props.sheet.sendingKind !== undefined;
  // A command's own events may overtake its answer.
  const market = useFrozenWhile(isSending, { auction, totals });
  const heading = {
    title: t(`bidding.${getTitleKey(market.auction, content)}`),
    aside: <PhaseBadge auction={auction} />,
    busy: isSending,
    onClose: props.sheet.close,
  };
  const panel = { ...props, ...market, heading };
  // New terms get a new panel, whose shield keeps a double tap from confirming them.
  const key = JSON.stringify(content);
  return (
    <SheetFrame {...heading}>
      {content.kind === 'bid' ? (
        <ConfirmBidPanel key={key} {...panel} request={content.request} />
      ) : (
        <AutoBidPanel key={key} {...panel} initial={content.request} />
      )}
    </SheetFrame>
  );
}
