import { getOtherUnit, isQuotedPerKg } from '@kwian/core/format/prices';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {
  memo,
  useCallback,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperField } from '../../../components/inputs/StepperField';
import { Row, Stack } from '../../../components/layout/Stack';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import type { Goods } from '../../../i18n/useLotFormat';
import type { TermName, TermsForm } from './useTermsForm';

interface TermFieldProps extends ComponentProps<typeof StepperField> {
  control: TermsForm['control'];
  name: TermName;
  onTouch?: (name: TermName) => void;
}

/** Takes no auction, so that other people's bids do not redraw it. */
const TermField = memo(function TermField({
  control,
  name,
  onStep,
  onTouch,
  ...stepper
}: TermFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const step = useCallback(
    (direction: 1 | -1) => {
      onTouch?.(name);
      onStep(direction);
    },
    [name, onTouch, onStep],
  );
  return (
    <Stack fill>
      <StepperField
        {...stepper}
        value={String(value)}
        onFocus={() => onTouch?.(name)}
        onChangeText={text => {
          onTouch?.(name);
          onChange(text);
        }}
        onStep={step}
      />
    </Stack>
  );
});

interface TermsFieldsProps {
  form: TermsForm;
  goods: Goods;
  priceLabel: string;
  invalidField: string | undefined;
  /** Keep it stable. */
  onTouch?: (name: TermName) => void;
}

export function TermsFields({
  form,
  goods,
  priceLabel,
  invalidField,
  onTouch,
}: TermsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const lot = useQuoteFormat(goods);
  const { control, takeAll } = form;
  const touchAndTakeAll = useCallback(() => {
    onTouch?.('qtyT');
    takeAll();
  }, [onTouch, takeAll]);
  return (
    <Row align="flex-end">
      <TermField
        control={control}
        name="priceTHB"
        label={priceLabel}
        unit={lot.formatPriceUnit(form.typedUnit)}
        invalid={invalidField === 'priceTHB'}
        shortcutLabel={
          isQuotedPerKg(goods)
            ? t(`bidding.switchTo.${getOtherUnit(lot.priceUnit)}`)
            : undefined
        }
        shortcutIcon={ArrowLeftRight}
        onShortcut={form.switchUnit}
        onStep={form.stepPrice}
        onTouch={onTouch}
      />
      <TermField
        control={control}
        name="qtyT"
        label={t('bidding.quantity')}
        unit={lot.unit}
        invalid={invalidField === 'qtyT'}
        shortcutLabel={t('bidding.wholeLot')}
        onShortcut={touchAndTakeAll}
        onStep={form.stepQuantity}
        onTouch={onTouch}
      />
    </Row>
  );
}
