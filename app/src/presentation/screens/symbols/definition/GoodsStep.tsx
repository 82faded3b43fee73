import { goodsInput } from '@kwian/core/contract/symbols/definitionInput';
import { formatGrade } from '@kwian/core/format/definition';
import { formsOf, GOODS_FORMS } from '@kwian/core/rules/symbols/goodsForms';
import { isIdentifiedByName } from '@kwian/core/rules/symbols/revision';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { DetailRow } from '../../../components/display/DetailRow';
import {
  FormChoiceField,
  FormTextField,
} from '../../../components/form/fields';
import { Card } from '../../../components/layout/Card';
import { FormStep } from '../../../components/wizard/FormStep';
import { useStepForm } from '../../../components/wizard/useStepForm';
import { useLanguage } from '../../../i18n/i18n';
import { fitToForm, type DefinitionStepProps } from './definitionDraft';

function LockedGoods({
  answers,
}: Pick<DefinitionStepProps, 'answers'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { commodity, grade = '', gradeInThai = null, name } = answers;
  return (
    <Card variant="filled">
      {isIdentifiedByName(answers) && (
        <AppText variant="title">{name?.[language] || name?.th}</AppText>
      )}
      <DetailRow
        label={t('symbols.definition.grade')}
        value={formatGrade({ commodity, grade, gradeInThai }, language)}
      />
      <AppText variant="caption" color="muted">
        {t('symbols.define.goods.locked')}
      </AppText>
    </Card>
  );
}

export function GoodsStep({
  frame,
  answers,
  isRevision,
  areGoodsLocked,
  onChange,
  onNext,
}: DefinitionStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useStepForm(goodsInput, answers, onChange);
  const { control } = form;
  const isNameLocked = areGoodsLocked && isIdentifiedByName(answers);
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
      {areGoodsLocked ? (
        <LockedGoods answers={answers} />
      ) : (
        <>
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
        </>
      )}
      {!isNameLocked && (
        <>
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
        </>
      )}
    </FormStep>
  );
}
