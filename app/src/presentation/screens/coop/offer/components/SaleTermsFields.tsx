import { saleTermsFields } from '@kwian/core/contract/offers/offerTerms';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import {
  getPricedAtMoisture,
  resolveSaleTerms,
} from '@kwian/core/rules/offers/saleTerms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../../components/controls/Touchable';
import { AppText } from '../../../../components/display/AppText';
import { Icon } from '../../../../components/display/Icon';
import { FormTextField } from '../../../../components/form/fields';
import { ChoiceField } from '../../../../components/inputs/ChoiceField';
import { Card } from '../../../../components/layout/Card';
import { Row, Stack } from '../../../../components/layout/Stack';
import { describeSaleTerms } from '../../../../components/saleTerms/describeSaleTerms';
import type { PriceAnswers, PriceTerms } from '../answers';

/** What each choice puts in `paymentDueDays`. The days after delivery are text, for the seller to type over. */
const PAYMENT_DAYS = { unstated: null, beforeUnloading: 0, afterDelivery: '7' };
const PAYMENT_CHOICES = [
  'unstated',
  'beforeUnloading',
  'afterDelivery',
] as const;

interface SaleTermsFieldsProps {
  control: Control<PriceAnswers, unknown, PriceTerms>;
  symbol: SymbolVersion;
}

function PaymentFields({
  control,
}: Pick<SaleTermsFieldsProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'paymentDueDays' });
  const choice =
    PAYMENT_CHOICES.find(each => PAYMENT_DAYS[each] === field.value) ??
    'afterDelivery';
  return (
    <>
      <ChoiceField
        label={t('offer.terms.payment')}
        hint={t('offer.terms.paymentHint')}
        options={PAYMENT_CHOICES.map(value => ({
          value,
          label: t(`offer.terms.${value}`),
        }))}
        value={choice}
        onChange={value => field.onChange(PAYMENT_DAYS[value])}
      />
      {choice === 'afterDelivery' && (
        <FormTextField
          control={control}
          name="paymentDueDays"
          label={t('offer.terms.paymentDays')}
          unit={t('offer.terms.days')}
          inputMode="numeric"
        />
      )}
    </>
  );
}

function TermFields({ control, symbol }: SaleTermsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const percent = getPricedAtMoisture(symbol);
  return (
    <Stack gap="field">
      <PaymentFields control={control} />
      {symbol.deliveryTerms === 'delivered' && (
        <FormTextField
          control={control}
          name="deliveryRadiusKm"
          label={t('offer.terms.radius')}
          hint={t('offer.terms.radiusHint')}
          unit={t('offer.terms.km')}
          inputMode="numeric"
        />
      )}
      {percent !== null && (
        <FormTextField
          control={control}
          name="moistureDeductionKgPerT"
          label={t('offer.saleTerms.deduction.label')}
          hint={t('offer.terms.deductionHint', { percent })}
          unit={t('offer.terms.kgPerTonne')}
          inputMode="numeric"
        />
      )}
    </Stack>
  );
}

/** The optional terms, folded behind a summary of those that are stated. */
export function SaleTermsFields({
  control,
  symbol,
}: SaleTermsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const input = saleTermsFields.safeParse(useWatch({ control })).data;
  const [isUnfolded, setUnfolded] = useState(false);
  // An invalid term must stay in view.
  if (!input && !isUnfolded) setUnfolded(true);
  const summary = describeSaleTerms(t, {
    terms: { ...resolveSaleTerms(input ?? {}, symbol), outbidRule: undefined },
    definition: symbol,
  })
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');
  return (
    <Card>
      <Touchable
        aria-expanded={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
      >
        <Row>
          <Stack gap="none" fill>
            <AppText variant="strong">{t('offer.terms.title')}</AppText>
            <AppText variant="caption" color="muted">
              {isUnfolded || !summary ? t('offer.terms.hint') : summary}
            </AppText>
          </Stack>
          <Icon icon={isUnfolded ? ChevronUp : ChevronDown} color="muted" />
        </Row>
      </Touchable>
      {isUnfolded && <TermFields control={control} symbol={symbol} />}
    </Card>
  );
}
