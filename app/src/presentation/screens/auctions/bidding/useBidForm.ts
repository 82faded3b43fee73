import { tonnes } from '@kwian/core/contract/amounts';
import type { AuctionDetail } from '@kwian/core/contract/auctions';
import {
  bidRequestSchema,
  type Bid,
  type BidRequest,
} from '@kwian/core/contract/bids';
import { formatNumber } from '@kwian/core/format/numbers';
import { MAX_PRICE_THB } from '@kwian/core/limits';
import {
  lowestWinningPrice,
  previewBid,
  suggestBid,
} from '@kwian/core/rules/bidPreview';
import { useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useFormat } from '../../../i18n/useFormat';

type FieldName = 'priceTHB' | 'qtyT';

interface FieldBinding {
  value: string;
  invalid: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onStep: (direction: 1 | -1) => void;
}

export interface BidForm {
  field: (name: FieldName) => FieldBinding;
  /** What is typed, if it reads as a bid. */
  request: BidRequest | undefined;
  /** Why it would be refused, and the price that would do instead, if one would. */
  fault: { message: string; winningPriceTHB?: number } | undefined;
  /** Holds the suggested price still while a finger is on the bid button. */
  setPressed: (isPressed: boolean) => void;
  submit: () => void;
  submitAt: (priceTHB: number) => void;
}

/** An extra bid opens at the tonnes not yet asked for: the whole lot would outbid its own buyer. */
function openingBid(
  auction: AuctionDetail,
  raised: Bid | undefined,
): BidRequest {
  if (raised || !auction.myPosition) return suggestBid(auction, raised);
  const qtyT = Math.max(
    auction.minBidT,
    auction.volumeT - auction.myPosition.askedT,
  );
  return { qtyT, priceTHB: lowestWinningPrice(auction, qtyT) };
}

function stepped(
  auction: AuctionDetail,
  name: FieldName,
  from: number,
  direction: number,
): number {
  const [step, least, most] =
    name === 'priceTHB'
      ? [auction.tickTHB, auction.minPriceTHB, MAX_PRICE_THB]
      : [1, auction.minBidT, auction.volumeT];
  return Math.min(most, Math.max(least, from + direction * step));
}

/** The bid box's fields. The price follows the lowest one that wins, until the buyer touches it. */
export function useBidForm(
  auction: AuctionDetail,
  raised: Bid | undefined,
  onReview: (request: BidRequest) => void,
): BidForm {
  const format = useFormat();
  const [opening] = useState(() => openingBid(auction, raised));
  const form = useSchemaForm(bidRequestSchema, {
    ...opening,
    priceTHB: formatNumber(opening.priceTHB),
    qtyT: formatNumber(opening.qtyT),
  });
  const { control, setValue, formState } = form;
  const { errors, isSubmitted } = formState;
  const typed = useWatch({ control });
  const [isPriceOwn, setPriceOwn] = useState(false);
  const [isPressed, setPressed] = useState(false);

  const qtyT = tonnes.safeParse(typed.qtyT).data ?? opening.qtyT;
  const suggested = {
    qtyT,
    priceTHB: lowestWinningPrice(auction, qtyT, raised?.id),
  };
  useLayoutEffect(() => {
    if (!isPriceOwn && !isPressed)
      setValue('priceTHB', formatNumber(suggested.priceTHB));
  }, [isPriceOwn, isPressed, suggested.priceTHB, setValue]);

  const request = bidRequestSchema.safeParse(typed).data;
  const refusal = request && previewBid(auction, request).refusal;
  const isPassedByMarket = refusal?.code === 'price_too_low';
  // Half-typed figures are not nagged about, but a price that the market has passed is.
  const shown = (isPassedByMarket ? isPriceOwn : isSubmitted)
    ? refusal
    : undefined;
  const message =
    errors.priceTHB?.message ??
    errors.qtyT?.message ??
    (shown && format.localized(shown.reason));

  function field(name: FieldName): FieldBinding {
    const onFocus = (): void => setPriceOwn(isPriceOwn || name === 'priceTHB');
    const onChangeText = (text: string): void => {
      onFocus();
      setValue(name, text, { shouldValidate: isSubmitted });
    };
    return {
      value: String(typed[name] ?? ''),
      invalid: name in errors || shown?.reason.field === name,
      onFocus,
      onChangeText,
      onStep: direction => {
        const from = bidRequestSchema.shape[name].safeParse(
          form.getValues(name),
        ).data;
        const next =
          from === undefined
            ? suggested[name]
            : stepped(auction, name, from, direction);
        onChangeText(formatNumber(next));
      },
    };
  }

  const submit = form.submit(bid => {
    const code = previewBid(auction, bid).refusal?.code;
    // A suggestion that was passed during the tap goes on: the sheet offers the new price.
    if (code === undefined || (code === 'price_too_low' && !isPriceOwn))
      onReview(bid);
  });

  return {
    field,
    request,
    fault:
      message === undefined
        ? undefined
        : {
            message,
            winningPriceTHB:
              shown && isPassedByMarket ? suggested.priceTHB : undefined,
          },
    setPressed,
    submit,
    submitAt: priceTHB => {
      setPriceOwn(false);
      if (request) onReview({ ...request, priceTHB });
    },
  };
}
