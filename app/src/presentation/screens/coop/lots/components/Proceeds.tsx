import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { PricePill } from '../../../../components/display/PricePill';
import { Row } from '../../../../components/layout/Stack';

interface ProceedsProps {
  auction: Auction;
  /** Bids may have come that this phone has not heard of. */
  stale?: boolean;
  large?: boolean;
}

/** The figure that matters to the seller: what the winning bids come to. */
export function Proceeds({
  auction,
  stale,
  large,
}: ProceedsProps): ReactElement {
  const { t } = useTranslation();
  const isFinal = auction.status === 'closed';
  const running = stale
    ? 'coop.lot.lastKnownProceeds'
    : 'coop.lot.proceedsSoFar';
  const label = t(isFinal ? 'coop.result.proceeds' : running);
  return (
    <Row role="group" aria-label={label} justify="space-between" wrap>
      <AppText variant="strong">{label}</AppText>
      {auction.coveredT === 0 ? (
        <AppText variant="strong" color="muted">
          {t(isFinal ? 'auctions.unsold' : 'auctions.noBids')}
        </AppText>
      ) : (
        <PricePill
          amountTHB={auction.proceedsTHB}
          large={large}
          faded={stale && !isFinal}
        />
      )}
    </Row>
  );
}
