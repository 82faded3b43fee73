import { MAX_LIMITS } from '@kwian/core/contract/symbols/definition';
import { qualityInput } from '@kwian/core/contract/symbols/definitionInput';
import { GOODS_FORMS } from '@kwian/core/rules/symbols/goodsForms';
import { parameterName } from '@kwian/core/rules/symbols/parameters';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { FormTextField } from '../../../components/form/fields';
import { Field } from '../../../components/inputs/Field';
import { FormStep } from '../../../components/wizard/FormStep';
import { useStepForm } from '../../../components/wizard/useStepForm';
import { useLanguage } from '../../../i18n/i18n';
import { blankLimit, type DefinitionStepProps } from './definitionDraft';
import { LimitEditor, type QualityControl } from './LimitEditor';

const UNNAMED = '';

function LimitList({ control }: { control: QualityControl }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    fields: limits,
    append,
    update,
    remove,
  } = useFieldArray({ control, name: 'limits' });
  const fault = useFormState({ control }).errors.limits;
  const { commodity, parameters, required } =
    GOODS_FORMS[useWatch({ control, name: 'form' })];
  const addable = [
    ...parameters.filter(
      key => !limits.some(({ parameter }) => parameter === key),
    ),
    ...(commodity === 'other' ? [UNNAMED] : []),
  ];
  return (
    <>
      {limits.map(({ id, parameter }, index) => (
        <LimitEditor
          key={`${id}:${index}`}
          control={control}
          index={index}
          onReplace={limit => update(index, limit)}
          onRemove={parameter === required ? undefined : () => remove(index)}
        />
      ))}
      {addable.length > 0 && limits.length < MAX_LIMITS && (
        <Field
          label={t('symbols.define.quality.add')}
          error={(fault?.root ?? fault)?.message}
        >
          <ChipRow wrap>
            {addable.map(parameter => (
              <Chip
                key={parameter}
                role="button"
                icon={Plus}
                label={
                  parameterName(parameter)[language] ||
                  t('symbols.define.quality.own')
                }
                onPress={() => append(blankLimit(parameter))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
}

interface WordsFieldProps {
  control: QualityControl;
  name: 'appearance' | 'standard';
  label: string;
  hint: string;
  multiline?: boolean;
}

/** Asks for the English only once there is something to translate. */
function WordsField({
  name,
  label,
  hint,
  ...field
}: WordsFieldProps): ReactElement {
  const { t } = useTranslation();
  const words = useWatch({
    control: field.control,
    name: [`${name}.th`, `${name}.en`],
  });
  return (
    <>
      <FormTextField
        {...field}
        name={`${name}.th`}
        label={label}
        hint={hint}
        optional
      />
      {words.some(Boolean) && (
        <FormTextField
          {...field}
          name={`${name}.en`}
          label={t('symbols.define.inEnglish', { label })}
          optional
        />
      )}
    </>
  );
}

export function QualityStep({
  frame,
  answers,
  onChange,
  onNext,
}: DefinitionStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useStepForm(qualityInput, answers, onChange);
  return (
    <FormStep
      frame={frame}
      question={t('symbols.define.quality.question')}
      hint={t('symbols.define.quality.hint')}
      form={form}
      onNext={() => onNext()}
    >
      <LimitList control={form.control} />
      <WordsField
        control={form.control}
        name="appearance"
        label={t('symbols.define.quality.appearance')}
        hint={t('symbols.define.quality.appearanceHint')}
        multiline
      />
      <WordsField
        control={form.control}
        name="standard"
        label={t('symbols.definition.standard')}
        hint={t('symbols.define.quality.standardHint')}
      />
    </FormStep>
  );
}
