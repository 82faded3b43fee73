import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { bidRequestSchema } from '@kwian/core/contract/auctions/bids';
import { formatNumber } from '@kwian/core/format/numbers';
import {
  formatPriceFigure,
  getOtherUnit,
  type PriceUnit,
} from '@kwian/core/format/prices';
import { MAX_PRICE_THB } from '@kwian/core/limits';
import type { BidTerms } from '@kwian/core/rules/auctions/priceWarning';
import {
  createPriceSchema,
  detectPriceUnit,
} from '@kwian/core/rules/auctions/typedPrice';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  useSchemaForm,
  type SchemaForm,
} from '../../../components/form/useSchemaForm';
import { usePriceUnit } from '../../../hooks/auctions/useQuoteFormat';

export type TermName = keyof BidTerms;
type TypedTerms = Record<TermName, string | number>;

/** None of these changes when somebody bids, so the fields are not redrawn for them. */
interface TermsActions {
  setPrice: (priceTHB: number) => void;
  setQuantity: (qtyT: number) => void;
  /** The steppers stay within the lot's limits. A typed figure outside them is refused, not corrected. */
  stepPrice: (direction: number) => void;
  stepQuantity: (direction: number) => void;
  takeAll: () => void;
  switchUnit: () => void;
}

export interface TermsForm
  extends
    TermsActions,
    Pick<SchemaForm<TypedTerms, BidTerms>, 'control' | 'submit'> {
  /** What is typed, if both figures can be read. */
  terms: BidTerms | undefined;
  qtyT: number | undefined;
  /** The unit that the typed price is read in. */
  typedUnit: PriceUnit;
  /** Why a submitted figure cannot be read. */
  inputError: { field: TermName; message: string } | undefined;
  isSubmitted: boolean;
}

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** A price and a quantity, for a bid or a maximum. */
export function useTermsForm(
  { symbol, minPriceTHB, tickTHB, minBidT, volumeT }: Auction,
  initial: BidTerms,
): TermsForm {
  const { commodity } = symbol;
  const { priceUnit, setPriceUnit } = usePriceUnit(symbol);
  const schema = useMemo(
    () =>
      z.object({
        priceTHB: createPriceSchema({ commodity, minPriceTHB, priceUnit }),
        qtyT: bidRequestSchema.shape.qtyT,
      }),
    [commodity, minPriceTHB, priceUnit],
  );
  const { control, getValues, setValue, formState, submit } = useSchemaForm<
    TypedTerms,
    BidTerms
  >(schema, {
    priceTHB: formatPriceFigure(initial.priceTHB, priceUnit),
    qtyT: formatNumber(initial.qtyT),
  });

  const actions = useMemo((): TermsActions => {
    const parseField = (name: TermName): number | undefined =>
      schema.shape[name].safeParse(getValues(name)).data;
    const setPrice = (priceTHB: number, unit = priceUnit): void =>
      setValue('priceTHB', formatPriceFigure(priceTHB, unit));
    const setQuantity = (qtyT: number): void =>
      setValue('qtyT', formatNumber(qtyT));
    return {
      setPrice,
      setQuantity,
      stepPrice: direction =>
        setPrice(
          clamp(
            (parseField('priceTHB') ?? 0) + direction * tickTHB,
            minPriceTHB,
            MAX_PRICE_THB,
          ),
        ),
      stepQuantity: direction =>
        setQuantity(
          clamp((parseField('qtyT') ?? 0) + direction, minBidT, volumeT),
        ),
      takeAll: () => setQuantity(volumeT),
      switchUnit() {
        const priceTHB = parseField('priceTHB');
        const otherUnit = getOtherUnit(priceUnit);
        if (priceTHB !== undefined) setPrice(priceTHB, otherUnit);
        setPriceUnit(otherUnit);
      },
    };
  }, [
    schema,
    getValues,
    setValue,
    priceUnit,
    setPriceUnit,
    minPriceTHB,
    tickTHB,
    minBidT,
    volumeT,
  ]);

  const typed = useWatch({ control });
  const priceTHB = schema.shape.priceTHB.safeParse(typed.priceTHB).data;
  const qtyT = schema.shape.qtyT.safeParse(typed.qtyT).data;
  const terms =
    priceTHB === undefined || qtyT === undefined
      ? undefined
      : { priceTHB, qtyT };
  const invalidField = priceTHB === undefined ? 'priceTHB' : 'qtyT';
  const message = formState.errors[invalidField]?.message;
  return {
    ...actions,
    control,
    submit,
    terms,
    qtyT,
    typedUnit: detectPriceUnit(typed.priceTHB, {
      commodity,
      minPriceTHB,
      priceUnit,
    }),
    inputError:
      !terms && message ? { field: invalidField, message } : undefined,
    isSubmitted: formState.isSubmitted,
  };
}
