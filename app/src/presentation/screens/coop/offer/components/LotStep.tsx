import { tonnes } from '@kwian/core/contract/common/amounts';
import { SMALLEST_LOT_T } from '@kwian/core/contract/offers/offerTerms';
import type { QualityLimit } from '@kwian/core/contract/symbols/definition';
import { formatBounds, formatUnit } from '@kwian/core/format/definition';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import { parameterName } from '@kwian/core/rules/symbols/parameters';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../../components/display/Callout';
import { FormTextField } from '../../../../components/form/fields';
import { Section } from '../../../../components/layout/Section';
import { FormPhotoField } from '../../../../components/photo/PhotoField';
import { FormStep } from '../../../../components/wizard/FormStep';
import { useStepForm } from '../../../../components/wizard/useStepForm';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import {
  createLotSchema,
  measuredAgainst,
  type LotAnswers,
  type LotTerms,
} from '../answers';
import { moveForward } from '../moves';
import type { TermsStepProps } from './stepProps';

interface EvidenceFieldsProps {
  control: Control<LotAnswers, unknown, LotTerms>;
  limits: QualityLimit[];
}

function EvidenceFields({
  control,
  limits,
}: EvidenceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Section
      title={t('offer.lot.evidence')}
      hint={t('offer.lot.evidenceHint')}
      gap="field"
    >
      <FormPhotoField
        control={control}
        name="photoUrls"
        label={t('offer.lot.photos')}
      />
      {limits.map((limit, index) => (
        <FormTextField
          key={limit.parameter}
          control={control}
          name={`measured.${index}.value`}
          label={t('offer.lot.measured', {
            name: parameterName(limit.parameter)[language],
          })}
          hint={
            limit.perLot
              ? t('offer.lot.noLimit')
              : t('offer.lot.limit', { bounds: formatBounds(limit, language) })
          }
          unit={formatUnit(limit.unit, language)}
          inputMode="decimal"
        />
      ))}
    </Section>
  );
}

export function LotStep({
  frame,
  draft,
  symbol,
  onChange,
}: TermsStepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const form = useStepForm(
    createLotSchema(symbol.limits, draft.volumeLimit),
    measuredAgainst(symbol.limits, draft.lot),
    lot => onChange({ lot }),
  );
  const { control } = form;
  const isDry = symbol.weightBasis === 'dry';
  // Shows up a figure in kilograms that was typed as tonnes.
  const volumeT = tonnes.safeParse(draft.lot.volumeT).data;
  const inKg =
    volumeT === undefined
      ? undefined
      : t('offer.lot.volumeInKg', {
          kg: format.number(tonnesToKg(volumeT)),
          unit: t(isDry ? 'common.unit.dryKg' : 'common.unit.kg'),
        });
  return (
    <FormStep
      frame={frame}
      question={t('offer.lot.question')}
      form={form}
      onNext={() => onChange(moveForward(draft))}
    >
      {isDry && <Callout message={t('offer.lot.dry')} />}
      <FormTextField
        control={control}
        name="volumeT"
        label={t('offer.lot.volume')}
        hint={inKg}
        unit={units.unit}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="minBidT"
        label={t('offer.lot.smallestBid')}
        hint={t('offer.lot.smallestBidHint', {
          tonnes: units.tonnes(SMALLEST_LOT_T),
        })}
        unit={units.unit}
        inputMode="decimal"
        optional
      />
      {draft.purpose.kind === 'schedule' ? (
        <Callout message={t('offer.lot.perRun')} />
      ) : (
        <EvidenceFields control={control} limits={symbol.limits} />
      )}
      <FormTextField
        control={control}
        name="cropYear"
        label={t('offer.lot.cropYear')}
        hint={t('offer.lot.cropYearHint')}
        optional
      />
      <FormTextField
        control={control}
        name="note"
        label={t('offer.lot.note')}
        multiline
        optional
      />
    </FormStep>
  );
}
