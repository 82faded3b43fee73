import { pickFields, type FieldName } from '@kwian/core/rules/common/merge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { ChoiceCard } from '../controls/ChoiceCard';
import { AppText } from '../display/AppText';
import { Field } from '../inputs/Field';
import { Stack } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';

/** One choice of the sheet: a field, or several that only make sense together. */
export interface MergedField<Values> {
  names: readonly FieldName<Values>[];
  label: string;
  /** Words the value. Text and numbers need none. */
  describe?: (values: Values) => string;
}

interface ConflictSheetProps<Values> {
  fields: readonly MergedField<Values>[];
  /** As `mergeChanges` returned them. */
  conflicts: readonly FieldName<Values>[];
  mine: Values;
  theirs: Values;
  /** Receives `mine`, with their value in each field where the user chose it. */
  onResolve: (values: Values) => void;
}

const describeField = <Values extends object>(
  { names, describe }: MergedField<Values>,
  values: Values,
): string =>
  describe?.(values) ?? names.flatMap(name => values[name] ?? []).join(', ');

/** Shows both values of each field that two editors changed, and lets the user choose. */
export function ConflictSheet<Values extends object>({
  fields,
  conflicts,
  mine,
  theirs,
  onResolve,
}: ConflictSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [adopted, setAdopted] = useState<readonly FieldName<Values>[]>([]);
  const resolve = (): void =>
    onResolve({ ...mine, ...pickFields(theirs, adopted) });

  function renderChoice(field: MergedField<Values>): ReactElement {
    const others = adopted.filter(name => !field.names.includes(name));
    const isAdopted = others.length < adopted.length;
    return (
      <Field key={field.label} label={field.label}>
        <Stack gap="sm" role="radiogroup" aria-label={field.label}>
          <ChoiceCard
            label={describeField(field, mine) || t('common.conflict.empty')}
            hint={t('common.conflict.mine')}
            selected={!isAdopted}
            onPress={() => setAdopted(others)}
          />
          <ChoiceCard
            label={describeField(field, theirs) || t('common.conflict.empty')}
            hint={t('common.conflict.theirs')}
            selected={isAdopted}
            onPress={() => setAdopted([...others, ...field.names])}
          />
        </Stack>
      </Field>
    );
  }

  return (
    <Sheet
      title={t('common.conflict.title')}
      onClose={resolve}
      footer={<Button label={t('common.conflict.confirm')} onPress={resolve} />}
    >
      <AppText color="muted">{t('common.conflict.message')}</AppText>
      {fields
        .filter(({ names }) => names.some(name => conflicts.includes(name)))
        .map(renderChoice)}
    </Sheet>
  );
}
