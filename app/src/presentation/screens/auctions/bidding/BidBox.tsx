import type { AuctionDetail } from '@kwian/core/contract/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/bids';
import { totalTHB } from '@kwian/core/rules/money';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../../components/auction/useLotFormat';
import { Button } from '../../../components/common/Button';
import { Row, Stack } from '../../../components/common/Stack';
import { StepperField } from '../../../components/common/StepperField';
import { useFormat } from '../../../i18n/useFormat';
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
  const { field, request, fault, setPressed, submit, submitAt } = useBidForm(
    auction,
    raised,
    onReview,
  );
  const isLeading = raised !== undefined && raised.filledT === raised.qtyT;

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
      {fault && !disabled && (
        <BidRefusal {...fault} lot={lot} onChangePrice={submitAt} />
      )}
      {children}
      <Row align="flex-end">
        <Stack fill>
          <StepperField
            label={t('bidding.price')}
            unit={`฿/${lot.unit}`}
            {...field('priceTHB')}
          />
        </Stack>
        <Stack fill>
          <StepperField
            label={t('bidding.quantity')}
            unit={lot.unit}
            {...field('qtyT')}
          />
        </Stack>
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
