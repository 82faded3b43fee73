import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { BidTotals } from '@kwian/core/contract/auctions/bids';
import type { RefusalBody } from '@kwian/core/contract/common/refusal';
import type { CommitmentPreview } from '@kwian/core/rules/auctions/bidPreview';
import { checkHeadroom } from '@kwian/core/rules/auctions/headroom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import type { SheetProps } from '../../../components/overlays/Sheet';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useLanguage } from '../../../i18n/i18n';
import { BidRefusal } from './BidRefusal';
import type { BidBarrier } from './useBidBarrier';
import type { BidSheetControl } from './useBidSheet';

export interface PanelProps {
  auction: AuctionDetail;
  totals: BidTotals | undefined;
  sheet: BidSheetControl;
  heading: SheetProps;
  barrier: BidBarrier | undefined;
  isLive: boolean;
  thbPerUsd: number | null;
}

interface NoticeInputs {
  preview: CommitmentPreview | undefined;
  serverRefusal: RefusalBody | undefined;
  onChangePrice: (priceTHB: number) => void;
}

/** The one notice above a panel's buttons, and whether it rules out confirming. */
export function usePanelNotice(
  { auction, totals, sheet, barrier, isLive }: PanelProps,
  { preview, serverRefusal, onChangePrice }: NoticeInputs,
): { notice: ReactElement | null; isBlocked: boolean } {
  const { t } = useTranslation();
  const language = useLanguage();
  const lot = useQuoteFormat(auction.symbol);
  if (sheet.sendingKind) return { notice: null, isBlocked: false };
  if (barrier && !(barrier.isPassing && serverRefusal))
    return {
      notice: <Callout tone={barrier.tone} message={barrier.message} />,
      isBlocked: true,
    };

  // The book on screen is newer than the server's last answer.
  const expectedRefusal =
    preview && (preview.refusal ?? checkHeadroom(preview, totals));
  const refusal = expectedRefusal?.toBody(language) ?? serverRefusal;
  if (!refusal)
    return {
      notice: isLive ? null : (
        <Callout tone="neutral" message={t('bidding.confirm.notLive')} />
      ),
      isBlocked: false,
    };

  const neededTHB = refusal.details?.neededTHB;
  return {
    notice: (
      <BidRefusal
        message={refusal.message}
        neededTHB={typeof neededTHB === 'number' ? neededTHB : undefined}
        lot={lot}
        onChangePrice={onChangePrice}
      />
    ),
    isBlocked: Boolean(barrier ?? expectedRefusal ?? neededTHB),
  };
}
