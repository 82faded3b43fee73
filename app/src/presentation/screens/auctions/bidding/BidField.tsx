import { bidRequestSchema } from '@kwian/core/contract/auctions/bids';
import { formatNumber } from '@kwian/core/format/numbers';
import { priceFigure } from '@kwian/core/rules/auctions/priceDoubt';
import { memo, useCallback, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StepperField } from '../../../components/inputs/StepperField';
import { Stack } from '../../../components/layout/Stack';
import type { BidFields } from './useBidForm';

const FIGURES = { priceTHB: priceFigure, qtyT: bidRequestSchema.shape.qtyT };

interface BidFieldProps extends BidFields {
  name: keyof typeof FIGURES;
  label: string;
  unit: string;
  invalid: boolean;
  step: number;
  /** The steppers' bounds. A typed figure outside them is refused, not corrected. */
  least: number;
  most: number;
  onTouch?: () => void;
}

/** Takes no auction, so that other people's bids do not redraw it. */
export const BidField = memo(function BidField({
  control,
  getValues,
  name,
  step,
  least,
  most,
  onTouch,
  ...shown
}: BidFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;

  const change = useCallback(
    (text: string) => {
      onTouch?.();
      onChange(text);
    },
    [onTouch, onChange],
  );

  const stepBy = useCallback(
    (direction: number) => {
      const from = FIGURES[name].safeParse(getValues(name)).data;
      const next = from === undefined ? least : from + direction * step;
      change(formatNumber(Math.min(most, Math.max(least, next))));
    },
    [change, getValues, name, step, least, most],
  );

  return (
    <Stack fill>
      <StepperField
        {...shown}
        value={String(value)}
        onFocus={onTouch}
        onChangeText={change}
        onStep={stepBy}
      />
    </Stack>
  );
});
