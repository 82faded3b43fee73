import {
  adminBidRoutes,
  type NamedBid,
} from '@kwian/core/contract/admin/auctions';
import {
  cancellationSchema,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { Bone } from '../../../../components/states/Skeleton';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useQuoteFormat } from '../../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../../i18n/useFormat';
import { formatBuyerName } from './BuyerRow';

function BidSummary({
  bid,
  symbol,
}: {
  bid: NamedBid;
  symbol: Auction['symbol'];
}): ReactElement {
  const { t } = useTranslation();
  const lot = useQuoteFormat(symbol);
  const canVoid = bid.state === 'active' || bid.state === 'outbid';
  return (
    <Callout
      tone={canVoid ? 'neutral' : 'warning'}
      icon={Gavel}
      title={formatBuyerName(bid)}
      message={lot.terms(bid)}
    >
      {!canVoid && (
        <AppText variant="label">{t('adminAuctions.void.tooLate')}</AppText>
      )}
      {canVoid && bid.replacedBid && (
        <AppText variant="label">
          {t('adminAuctions.void.restores', {
            terms: lot.terms(bid.replacedBid),
          })}
        </AppText>
      )}
    </Callout>
  );
}

interface VoidBidSheetProps {
  auction: Pick<Auction, 'id' | 'symbol'>;
  seq: number;
  onClose: () => void;
}

/** Mounted apart from the bid's row, which a burst of bids can remove while the reason is typed. */
export function VoidBidSheet({
  auction,
  seq,
  onClose,
}: VoidBidSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const params = { id: bidId(auction.id, seq) };
  const query = useApiQuery(adminBidRoutes.namedBid, { params });
  const voidBid = useApiMutation(interventionRoutes.voidBid);
  return (
    <ReasonDialog
      destructive
      title={t('adminAuctions.void.title')}
      schema={cancellationSchema.shape.reason}
      suggestions={READY_REASONS.voidBid.map(reason =>
        format.localized(reason),
      )}
      confirmLabel={t('adminAuctions.void.confirm')}
      cancelLabel={t('common.back')}
      onSubmit={reason => voidBid.mutateAsync({ params, body: { reason } })}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<Bone height={72} />}>
        {bid => <BidSummary bid={bid} symbol={auction.symbol} />}
      </QueryView>
      <AppText variant="caption" color="muted">
        {t('adminAuctions.void.message')}
      </AppText>
    </ReasonDialog>
  );
}
