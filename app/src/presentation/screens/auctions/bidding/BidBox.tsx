import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { BidRequest } from '@kwian/core/contract/auctions/bids';
import type { BidTerms } from '@kwian/core/rules/auctions/priceWarning';
import { totalTHB } from '@kwian/core/rules/common/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { Row } from '../../../components/layout/Stack';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../i18n/useFormat';
import { BidRefusal } from './BidRefusal';
import { useButtonRowStyles } from './buttonRowStyles';
import { TermsFields } from './TermsFields';
import { useBidForm } from './useBidForm';
import type { BidTarget } from './useBidTarget';

interface BidBoxProps {
  auction: AuctionDetail;
  target: BidTarget;
  lastQtyT: number | undefined;
  disabled: boolean;
  /** The buyer's last bid is placed, but `auction` does not show it yet. */
  isCatchingUp: boolean;
  onReview: (request: BidRequest) => void;
  renderAutoBidButton: (draft: BidTerms) => ReactElement;
}

export function BidBox({
  auction,
  target,
  lastQtyT,
  disabled,
  isCatchingUp,
  onReview,
  renderAutoBidButton,
}: BidBoxProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useButtonRowStyles();
  const lot = useQuoteFormat(auction.symbol);
  const { raised } = target;
  const {
    form,
    draft,
    error,
    hasBid,
    touchField,
    setPressed,
    submit,
    submitAt,
  } = useBidForm(auction, { raised, lastQtyT, onReview });
  const canSubmit = hasBid && !disabled && !isCatchingUp;
  const shownError = canSubmit ? error : undefined;

  function getWording(): Pick<ButtonProps, 'label' | 'detail'> {
    if (isCatchingUp) return { label: t('bidding.placed') };
    if (!hasBid && raised)
      return { label: t('bidding.placed'), detail: t('bidding.editToRaise') };
    if (!hasBid || !form.terms) return { label: t('bidding.bid') };
    const { priceTHB, qtyT } = form.terms;
    return {
      label: t(raised ? 'bidding.raiseTo' : 'bidding.bidAt', {
        price: lot.amount(priceTHB),
      }),
      detail: t('bidding.totalOf', {
        total: format.baht(totalTHB(qtyT, priceTHB)),
      }),
    };
  }

  // Whatever comes and goes is at the top, so that no control moves under a finger.
  return (
    <>
      {shownError && (
        <BidRefusal {...shownError} lot={lot} onChangePrice={submitAt} />
      )}
      {target.chosenId === null && !shownError && (
        <Callout
          tone={hasBid ? 'info' : 'warning'}
          message={t(hasBid ? 'bidding.extraBid' : 'bidding.onlyOutbidsOwn')}
          onDismiss={() => target.choose(undefined)}
        />
      )}
      <TermsFields
        form={form}
        goods={auction.symbol}
        priceLabel={t('bidding.price')}
        invalidField={shownError?.field}
        onTouch={touchField}
      />
      <Row align="stretch">
        {renderAutoBidButton(draft)}
        <Button
          {...getWording()}
          disabled={!canSubmit}
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          onPress={submit}
          style={styles.main}
        />
      </Row>
    </>
  );
}
