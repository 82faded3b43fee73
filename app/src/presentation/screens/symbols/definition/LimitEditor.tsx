import type { qualityInput } from '@kwian/core/contract/symbols/definitionInput';
import { formatUnit } from '@kwian/core/format/definition';
import { knownParameter } from '@kwian/core/rules/symbols/parameters';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { FormTextField } from '../../../components/form/fields';
import { FieldError } from '../../../components/inputs/Field';
import { Card } from '../../../components/layout/Card';
import { Row, Stack } from '../../../components/layout/Stack';
import { useLanguage } from '../../../i18n/i18n';
import {
  ruleOf,
  rulesFor,
  withRule,
  type LimitAnswer,
} from './definitionDraft';

const FIGURES = ['min', 'max', 'pricedAt'] as const;

export type QualityControl = Control<
  z.input<typeof qualityInput>,
  unknown,
  z.output<typeof qualityInput>
>;

interface LimitFieldsProps {
  control: QualityControl;
  index: number;
}

function OwnParameterFields({
  control,
  index,
}: LimitFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={`limits.${index}.parameter`}
        label={t('symbols.define.quality.ownName')}
        hint={t('symbols.define.quality.ownNameHint')}
      />
      <FormTextField
        control={control}
        name={`limits.${index}.unit`}
        label={t('symbols.define.quality.ownUnit')}
        autoCapitalize="none"
        optional
      />
    </>
  );
}

function FigureFields({
  control,
  index,
  limit,
}: LimitFieldsProps & { limit: LimitAnswer }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { errors } = useFormState({ control });
  return (
    <>
      <Row gap="md" align="flex-start">
        {FIGURES.filter(figure => limit[figure] !== null).map(figure => (
          <Stack key={figure} fill>
            <FormTextField
              control={control}
              name={`limits.${index}.${figure}`}
              label={t(`symbols.define.quality.rule.${figure}`)}
              hint={
                figure === 'pricedAt'
                  ? t('symbols.define.quality.pricedAtHint')
                  : undefined
              }
              unit={formatUnit(limit.unit ?? '', language)}
              inputMode="decimal"
            />
          </Stack>
        ))}
      </Row>
      {/* A limit without any figure is at fault in `max`, even under a rule that hides it. */}
      {limit.max === null && (
        <FieldError message={errors.limits?.[index]?.max?.message} />
      )}
    </>
  );
}

interface LimitEditorProps extends LimitFieldsProps {
  onReplace: (limit: LimitAnswer) => void;
  /** Absent for the limit that these goods cannot do without. */
  onRemove?: () => void;
}

export function LimitEditor({
  onReplace,
  onRemove,
  ...fields
}: LimitEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const limit = useWatch({
    control: fields.control,
    name: `limits.${fields.index}`,
  });
  // Settled once, or typing "potato" would turn the limit into Po on the way.
  const [known] = useState(knownParameter(limit.parameter));
  const faults = useFormState(fields).errors.limits?.[fields.index];
  const name = known?.name[language] ?? t('symbols.define.quality.own');
  return (
    <Card role="group" aria-label={name}>
      <Row align="flex-start">
        <Stack gap="none" fill>
          <AppText variant="title">{name}</AppText>
          {known && (
            <AppText variant="caption" color="muted">
              {known.meaning[language]}
            </AppText>
          )}
        </Stack>
        {onRemove && (
          <IconButton
            icon={X}
            label={t('symbols.define.quality.remove', { name })}
            onPress={onRemove}
          />
        )}
      </Row>
      {known ? (
        <FieldError message={(faults?.parameter ?? faults?.unit)?.message} />
      ) : (
        <OwnParameterFields {...fields} />
      )}
      <Stack role="radiogroup" aria-label={name}>
        <ChipRow wrap>
          {rulesFor(limit).map(rule => (
            <Chip
              key={rule}
              label={t(`symbols.define.quality.rule.${rule}`)}
              selected={rule === ruleOf(limit)}
              onPress={() => onReplace(withRule(limit, rule))}
            />
          ))}
        </ChipRow>
      </Stack>
      {!limit.perLot && <FigureFields {...fields} limit={limit} />}
    </Card>
  );
}
