import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import type { Refusal } from '@kwian/core/contract/common/refusal';
import {
  getNeededPrice,
  previewBid,
} from '@kwian/core/rules/auctions/bidPreview';
import {
  suggestBid,
  suggestQuantity,
} from '@kwian/core/rules/auctions/bidSuggestions';
import type { BidTerms } from '@kwian/core/rules/auctions/priceWarning';
import { useCallback, useLayoutEffect, useState } from 'react';
import { usePriceUnit } from '../../../hooks/auctions/useQuoteFormat';
import { useLanguage } from '../../../i18n/i18n';
import { useTermsForm, type TermName, type TermsForm } from './useTermsForm';

interface BidError {
  message: string;
  field?: string;
  /** The price that would do instead, if one would. */
  neededTHB?: number;
}

interface BidFormOptions {
  raised: Bid | undefined;
  lastQtyT: number | undefined;
  onReview: (request: BidRequest) => void;
}

interface BidForm {
  form: TermsForm;
  /** What is typed, or else what the box suggests. */
  draft: BidTerms;
  error: BidError | undefined;
  /** False while no bid would add tonnes and the buyer has not chosen a price. */
  hasBid: boolean;
  /** The field stops following the market. */
  touchField: (name: TermName) => void;
  /** Holds the suggestions still while a finger is on the bid button. */
  setPressed: (isPressed: boolean) => void;
  submit: () => void;
  submitAt: (priceTHB: number) => void;
}

/** Without a bid to suggest, the box shows the standing one. */
const getShownPrice = (
  auction: AuctionDetail,
  qtyT: number,
  raised: Bid | undefined,
): number =>
  (suggestBid(auction, qtyT, raised) ?? raised)?.priceTHB ??
  getNeededPrice(auction, qtyT);

/** The bid box's form. Each field follows its suggestion until the buyer touches it. */
export function useBidForm(
  auction: AuctionDetail,
  { raised, lastQtyT, onReview }: BidFormOptions,
): BidForm {
  const language = useLanguage();
  const { priceUnit } = usePriceUnit(auction.symbol);
  const [touched, setTouched] = useState({ priceTHB: false, qtyT: false });
  const [isPressed, setPressed] = useState(false);

  const suggestedQtyT = suggestQuantity(auction, { raised, lastQtyT });
  const [initial] = useState(() => ({
    priceTHB: getShownPrice(auction, suggestedQtyT, raised),
    qtyT: suggestedQtyT,
  }));
  const form = useTermsForm(auction, initial);
  const { terms, qtyT = suggestedQtyT, setPrice, setQuantity } = form;
  const suggestion = suggestBid(auction, qtyT, raised);
  const suggestedTHB =
    suggestion?.priceTHB ?? getShownPrice(auction, qtyT, raised);

  useLayoutEffect(() => {
    if (!touched.qtyT && !isPressed) setQuantity(suggestedQtyT);
  }, [touched.qtyT, isPressed, suggestedQtyT, setQuantity]);
  useLayoutEffect(() => {
    if (!touched.priceTHB && !isPressed) setPrice(suggestedTHB);
  }, [touched.priceTHB, isPressed, suggestedTHB, setPrice]);

  const toRequest = (typed: BidTerms): BidRequest => ({
    ...typed,
    replacesBidId: raised?.id,
  });
  const findRefusal = (typed: BidTerms): Refusal | undefined =>
    previewBid(auction, toRequest(typed), priceUnit).refusal;

  function getError(): BidError | undefined {
    const refusal = terms && findRefusal(terms);
    if (!refusal) return form.inputError;
    const error = {
      field: refusal.reason.field,
      message: refusal.reason[language],
    };
    // A half-typed figure shows no error, but a price that the market has passed does.
    if (refusal.code !== 'price_too_low')
      return form.isSubmitted ? error : undefined;
    return touched.priceTHB
      ? { ...error, neededTHB: suggestion?.priceTHB }
      : undefined;
  }

  const hasBid = suggestion !== undefined || touched.priceTHB;
  return {
    form,
    draft: terms ?? { priceTHB: suggestedTHB, qtyT },
    error: hasBid ? getError() : undefined,
    hasBid,
    touchField: useCallback(
      name =>
        setTouched(fields =>
          fields[name] ? fields : { ...fields, [name]: true },
        ),
      [],
    ),
    setPressed,
    submit: form.submit(typed => {
      const code = findRefusal(typed)?.code;
      // A suggestion that was passed during the tap goes on: the sheet offers the new price.
      if (code === undefined || (code === 'price_too_low' && !touched.priceTHB))
        onReview(toRequest(typed));
    }),
    submitAt(priceTHB) {
      setTouched({ ...touched, priceTHB: false });
      onReview(toRequest({ priceTHB, qtyT }));
    },
  };
}
