import { goodsInput } from '@kwian/core/contract/symbols/definitionInput';
import { formsOf, GOODS_FORMS } from '@kwian/core/rules/symbols/goodsForms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceField,
  FormTextField,
} from '../../../components/form/fields';
import { FormStep } from '../../../components/wizard/FormStep';
import { useStepForm } from '../../../components/wizard/useStepForm';
import { useLanguage } from '../../../i18n/i18n';
import { fitToForm, type DefinitionStepProps } from './definitionDraft';

export function GoodsStep({
  frame,
  answers,
  isRevision,
  onChange,
  onNext,
}: DefinitionStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useStepForm(goodsInput, answers, onChange);
  const { control } = form;
  return (
    <FormStep
      frame={frame}
      question={t('symbols.define.goods.question')}
      form={form}
      onNext={goods => onNext(fitToForm(answers, goods.form))}
    >
      {!isRevision && (
        <FormChoiceField
          control={control}
          name="form"
          label={t('symbols.definition.form')}
          options={formsOf(answers.commodity).map(value => ({
            value,
            label: GOODS_FORMS[value].name[language],
          }))}
        />
      )}
      <FormTextField
        control={control}
        name="grade"
        label={t('symbols.definition.grade')}
        hint={t(`symbols.define.goods.gradeHint.${answers.commodity}`)}
      />
      {typeof answers.gradeInThai === 'string' && (
        <FormTextField
          control={control}
          name="gradeInThai"
          label={t('symbols.define.goods.gradeInThai')}
          optional
        />
      )}
      <FormTextField
        control={control}
        name="name.th"
        label={t('symbols.define.goods.nameTh')}
        hint={t('symbols.define.goods.nameThHint')}
      />
      <FormTextField
        control={control}
        name="name.en"
        label={t('symbols.define.goods.nameEn')}
        hint={t('symbols.define.goods.nameEnHint')}
        optional
      />
    </FormStep>
  );
}
