import {
  OUTBID_RULES,
  type SaleTerms,
} from '@kwian/core/contract/auctions/saleTerms';
import { price, tonnes } from '@kwian/core/contract/common/amounts';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { totalTHB } from '@kwian/core/rules/common/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../../components/display/DetailRow';
import {
  FormChoiceField,
  FormTextField,
} from '../../../../components/form/fields';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { ClearingPriceList } from '../../../../components/symbol/ClearingPriceList';
import { FormStep } from '../../../../components/wizard/FormStep';
import { StepLoader } from '../../../../components/wizard/StepLoader';
import { useStepForm } from '../../../../components/wizard/useStepForm';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { createPriceSchema } from '../answers';
import { moveForward } from '../moves';
import { PriceDoubtNotice } from './PriceDoubtNotice';
import { SaleTermsFields } from './SaleTermsFields';
import type { TermsStepProps } from './stepProps';
import { TickDoubtNotice } from './TickDoubtNotice';

const RECENT_PRICES = 3;

function PriceForm({
  frame,
  draft,
  symbol,
  lastTerms,
  onChange,
}: TermsStepProps & { lastTerms?: SaleTerms }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const { lastPriceTHB } = symbol;
  const form = useStepForm(
    createPriceSchema(lastPriceTHB),
    { ...lastTerms, ...draft.price },
    answers => onChange({ price: answers }),
  );
  // Every price looks too small while its first digits are typed, so doubts wait for Next.
  const { isSubmitted } = form.formState;

  const volumeT = tonnes.safeParse(draft.lot.volumeT).data;
  const minimumTHB = price.safeParse(draft.price.minPriceTHB).data;
  const perKg = (typed: unknown): string | undefined => {
    const priceTHB = price.safeParse(typed).data;
    const words = priceTHB === undefined ? undefined : units.perKg(priceTHB);
    return words && t('offer.price.equals', { price: words });
  };

  const byTheTonne =
    symbol.commodity === 'rubber' ? t('offer.price.byTheTonne') : undefined;

  return (
    <FormStep
      frame={frame}
      question={t('offer.price.question')}
      hint={
        lastPriceTHB === null
          ? t('offer.price.noRecent', { code: symbol.code })
          : t('offer.price.last', {
              price: format.join(
                units.price(lastPriceTHB),
                units.perKg(lastPriceTHB),
              ),
            })
      }
      form={form}
      onNext={() =>
        onChange({ ...moveForward(draft), price: form.getValues() })
      }
    >
      <FormTextField
        control={form.control}
        name="minPriceTHB"
        label={t('offer.price.minimum')}
        hint={perKg(minimumTHB) ?? byTheTonne}
        unit={t('offer.price.unit', { unit: units.unit })}
        inputMode="decimal"
      />
      {isSubmitted && <PriceDoubtNotice form={form} symbol={symbol} />}
      {volumeT !== undefined && minimumTHB !== undefined && (
        <Card variant="filled">
          <DetailRow
            strong
            label={t('offer.price.proceeds')}
            value={format.baht(totalTHB(volumeT, minimumTHB))}
            hint={t('offer.price.proceedsHint', {
              tonnes: units.tonnes(volumeT),
            })}
          />
        </Card>
      )}
      <FormTextField
        control={form.control}
        name="tickTHB"
        label={t('offer.price.tick')}
        hint={format.join(
          t('offer.price.tickHint'),
          perKg(draft.price.tickTHB),
        )}
        unit={t('offer.price.unit', { unit: units.unit })}
        inputMode="decimal"
      />
      {isSubmitted && <TickDoubtNotice form={form} />}
      <FormChoiceField
        control={form.control}
        name="outbidRule"
        layout="cards"
        label={t('offer.price.outbidRule.label')}
        options={OUTBID_RULES.map(value => ({
          value,
          label: t(`offer.price.outbidRule.${value}`),
          hint: t(`offer.price.outbidRule.${value}Hint`),
        }))}
      />
      <SaleTermsFields control={form.control} symbol={symbol} />
      {lastPriceTHB !== null && (
        <Section title={t('offer.price.recent')}>
          <ClearingPriceList symbol={symbol} count={RECENT_PRICES} />
        </Section>
      )}
    </FormStep>
  );
}

/** A draft that has no sale terms yet starts from the cooperative's last ones. */
export function PriceStep(props: TermsStepProps): ReactElement {
  const [needsTerms] = useState(props.draft.price.outbidRule === undefined);
  const query = useApiQuery(offerRoutes.lastTerms, {}, { enabled: needsTerms });
  if (!needsTerms) return <PriceForm {...props} />;
  return (
    <StepLoader frame={props.frame} query={query}>
      {lastTerms => <PriceForm {...props} lastTerms={lastTerms} />}
    </StepLoader>
  );
}
