import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import {
  bidRequestSchema,
  type Bid,
  type BidRequest,
} from '@kwian/core/contract/auctions/bids';
import { tonnes } from '@kwian/core/contract/common/amounts';
import { formatNumber } from '@kwian/core/format/numbers';
import {
  goingPrice,
  lowestWinningPrice,
  previewBid,
  suggestBid,
} from '@kwian/core/rules/auctions/bidPreview';
import { readAsPerKg } from '@kwian/core/rules/auctions/priceDoubt';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  useSchemaForm,
  type SchemaForm,
} from '../../../components/form/useSchemaForm';
import { useLanguage } from '../../../i18n/i18n';

type TypedBid = z.input<typeof bidRequestSchema>;
export type BidFields = Pick<
  SchemaForm<TypedBid, BidRequest>,
  'control' | 'getValues'
>;

interface Fault {
  message: string;
  field?: string;
  /** The price that would do instead, if one would. */
  winningPriceTHB?: number;
}

interface BidForm {
  fields: BidFields;
  /** What is typed, if it reads as a bid. */
  request: BidRequest | undefined;
  /** The price is typed per kilogram. `request` has it per tonne. */
  isPerKg: boolean;
  fault: Fault | undefined;
  /** The buyer has touched the price, so it stops following the market. */
  claimPrice: () => void;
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

/** Rubber traders quote per kilogram, so for rubber 61.25 reads as 61,250 a tonne. */
const rubberBidSchema = (
  goingPriceTHB: number,
): z.ZodType<BidRequest, TypedBid> =>
  z
    .transform((typed: TypedBid): TypedBid => ({
      ...typed,
      priceTHB: readAsPerKg(typed.priceTHB, goingPriceTHB) ?? typed.priceTHB,
    }))
    .pipe(bidRequestSchema);

/** The bid box's form. The price follows the lowest one that wins, until the buyer touches it. */
export function useBidForm(
  auction: AuctionDetail,
  raised: Bid | undefined,
  onReview: (request: BidRequest) => void,
): BidForm {
  const language = useLanguage();
  const [opening] = useState(() => openingBid(auction, raised));
  const isRubber = auction.symbol.commodity === 'rubber';
  const goingTHB = goingPrice(auction);
  const schema = useMemo(
    () => (isRubber ? rubberBidSchema(goingTHB) : bidRequestSchema),
    [isRubber, goingTHB],
  );
  const { control, getValues, setValue, formState, submit } = useSchemaForm(
    schema,
    {
      ...opening,
      priceTHB: formatNumber(opening.priceTHB),
      qtyT: formatNumber(opening.qtyT),
    },
  );
  const { errors, isSubmitted } = formState;
  const typed = useWatch({ control });
  const [isPriceOwn, setPriceOwn] = useState(false);
  const [isPressed, setPressed] = useState(false);

  const qtyT = tonnes.safeParse(typed.qtyT).data ?? opening.qtyT;
  const lowestTHB = lowestWinningPrice(auction, qtyT, raised?.id);
  useLayoutEffect(() => {
    if (!isPriceOwn && !isPressed)
      setValue('priceTHB', formatNumber(lowestTHB));
  }, [isPriceOwn, isPressed, lowestTHB, setValue]);

  const request = schema.safeParse(typed).data;

  function fault(): Fault | undefined {
    for (const field of ['priceTHB', 'qtyT'] as const) {
      const message = errors[field]?.message;
      if (message) return { field, message };
    }
    const refusal = request && previewBid(auction, request).refusal;
    if (!refusal) return undefined;
    const told = {
      field: refusal.reason.field,
      message: refusal.reason[language],
    };
    // Half-typed figures are not nagged about, but a price that the market has passed is.
    if (refusal.code !== 'price_too_low') return isSubmitted ? told : undefined;
    return isPriceOwn ? { ...told, winningPriceTHB: lowestTHB } : undefined;
  }

  return {
    fields: { control, getValues },
    request,
    isPerKg: isRubber && readAsPerKg(typed.priceTHB, goingTHB) !== undefined,
    fault: fault(),
    claimPrice: useCallback(() => setPriceOwn(true), []),
    setPressed,
    submit: submit(bid => {
      const code = previewBid(auction, bid).refusal?.code;
      // A suggestion that was passed during the tap goes on: the sheet offers the new price.
      if (code === undefined || (code === 'price_too_low' && !isPriceOwn))
        onReview(bid);
    }),
    submitAt: priceTHB => {
      setPriceOwn(false);
      if (request) onReview({ ...request, priceTHB });
    },
  };
}
