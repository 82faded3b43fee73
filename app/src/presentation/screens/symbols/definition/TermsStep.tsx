import {
  deliveryTerms,
  weightBasis,
  type Definition,
} from '@kwian/core/contract/symbols/definition';
import {
  definitionInput,
  type DefinitionInput,
} from '@kwian/core/contract/symbols/definitionInput';
import { PACK_NAMES } from '@kwian/core/format/definition';
import {
  GOODS_FORMS,
  hasUnitWeight,
} from '@kwian/core/rules/symbols/goodsForms';
import { Fragment, type ReactElement } from 'react';
import {
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import {
  FormChoiceField,
  FormTextField,
} from '../../../components/form/fields';
import { Field } from '../../../components/inputs/Field';
import { FormStep } from '../../../components/wizard/FormStep';
import { useStepForm } from '../../../components/wizard/useStepForm';
import { useLanguage } from '../../../i18n/i18n';
import type { DefinitionStepProps } from './definitionDraft';

function PackagingFields({
  control,
}: {
  control: Control<DefinitionInput, unknown, Definition>;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    fields: packs,
    append,
    remove,
  } = useFieldArray({ control, name: 'packaging' });
  const fault = useFormState({ control }).errors.packaging;
  const kinds = GOODS_FORMS[useWatch({ control, name: 'form' })].packs;
  return (
    <>
      <Field
        label={t('symbols.definition.packaging')}
        hint={t('symbols.define.terms.packagingHint')}
        error={(fault?.root ?? fault)?.message}
      >
        <ChipRow wrap>
          {kinds.map(kind => {
            const index = packs.findIndex(pack => pack.kind === kind);
            return (
              <Chip
                key={kind}
                role="checkbox"
                label={PACK_NAMES[kind][language]}
                selected={index !== -1}
                onPress={() =>
                  index === -1
                    ? append({ kind, kg: '', perPallet: '' })
                    : remove(index)
                }
              />
            );
          })}
        </ChipRow>
      </Field>
      {packs.map(({ id, kind }, index) => (
        <Fragment key={id}>
          {hasUnitWeight(kind) && (
            <FormTextField
              control={control}
              name={`packaging.${index}.kg`}
              label={t('symbols.define.terms.packWeight', {
                pack: PACK_NAMES[kind][language],
              })}
              unit={t('common.unit.kg')}
              inputMode="decimal"
            />
          )}
          {kind === 'bale' && (
            <FormTextField
              control={control}
              name={`packaging.${index}.perPallet`}
              label={t('symbols.define.terms.perPallet')}
              inputMode="numeric"
              optional
            />
          )}
        </Fragment>
      ))}
    </>
  );
}

export function TermsStep({
  frame,
  answers,
  isRevision,
  onChange,
  onNext,
}: DefinitionStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useStepForm(definitionInput, answers, onChange);
  return (
    <FormStep
      frame={frame}
      question={t('symbols.define.terms.question')}
      form={form}
      onNext={() => onNext()}
    >
      <PackagingFields control={form.control} />
      {!isRevision && (
        <FormChoiceField
          control={form.control}
          name="weightBasis"
          label={t('symbols.definition.weightBasis')}
          layout="cards"
          options={weightBasis.options.map(value => ({
            value,
            label: t(`symbols.weightBasis.${value}.name`),
            hint: t(`symbols.weightBasis.${value}.meaning`),
          }))}
        />
      )}
      <FormChoiceField
        control={form.control}
        name="deliveryTerms"
        label={t('symbols.definition.deliveryTerms')}
        layout="cards"
        options={deliveryTerms.options.map(value => ({
          value,
          label: t(`symbols.deliveryTerms.${value}.name`),
          hint: t(`symbols.deliveryTerms.${value}.meaning`),
        }))}
      />
    </FormStep>
  );
}
