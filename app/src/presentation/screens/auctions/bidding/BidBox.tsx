import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import { MAX_PRICE_THB } from '@kwian/core/limits';
import { tonnesToKg, totalTHB } from '@kwian/core/rules/common/money';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Stack';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';
import { BidField } from './BidField';
import { BidRefusal } from './BidRefusal';
import { useBidForm } from './useBidForm';

interface BidBoxProps {
  auction: AuctionDetail;
  /** The standing bid that this one replaces, if any. */
  raised: Bid | undefined;
  disabled: boolean;
  onReview: (request: BidRequest) => void;
  /** Sits between the refusal and the fields. */
  children: ReactNode;
}

export function BidBox({
  auction,
  raised,
  disabled,
  onReview,
  children,
}: BidBoxProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const {
    fields,
    claimPrice,
    request,
    isPerKg,
    fault,
    setPressed,
    submit,
    submitAt,
  } = useBidForm(auction, raised, onReview);
  const shownFault = disabled ? undefined : fault;
  const isLeading = raised !== undefined && raised.filledT === raised.qtyT;

  const priceUnit = isPerKg
    ? format.kgUnit(auction.symbol.weightBasis)
    : lot.unit;
  const unitsPerTonne = isPerKg ? tonnesToKg(1) : 1;

  const wording = request && {
    label: t(raised ? 'bidding.raiseTo' : 'bidding.bidAt', {
      price: lot.price(request.priceTHB),
    }),
    detail: format.join(
      lot.perKg(request.priceTHB),
      t('bidding.totalOf', {
        total: format.baht(totalTHB(request.qtyT, request.priceTHB)),
      }),
    ),
  };

  // Whatever comes and goes is at the top, so that no control moves under a finger.
  return (
    <>
      {shownFault && (
        <BidRefusal {...shownFault} lot={lot} onChangePrice={submitAt} />
      )}
      {children}
      <Row align="flex-end">
        <BidField
          {...fields}
          name="priceTHB"
          label={t('bidding.price')}
          unit={`฿/${priceUnit}`}
          invalid={shownFault?.field === 'priceTHB'}
          step={auction.tickTHB / unitsPerTonne}
          least={auction.minPriceTHB / unitsPerTonne}
          most={MAX_PRICE_THB / unitsPerTonne}
          onTouch={claimPrice}
        />
        <BidField
          {...fields}
          name="qtyT"
          label={t('bidding.quantity')}
          unit={lot.unit}
          invalid={shownFault?.field === 'qtyT'}
          step={1}
          least={auction.minBidT}
          most={auction.volumeT}
        />
      </Row>
      <Button
        label={t('bidding.bid')}
        {...wording}
        variant={isLeading ? 'secondary' : 'primary'}
        disabled={disabled}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        onPress={submit}
      />
    </>
  );
}
