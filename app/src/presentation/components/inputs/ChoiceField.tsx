import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../controls/Chip';
import { ChoiceCard } from '../controls/ChoiceCard';
import type { IconShape } from '../display/Icon';
import { Stack } from '../layout/Stack';
import { Field, type FieldProps } from './Field';

export type OptionValue = string | number | boolean;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** Shown in the "cards" layout. */
  hint?: string;
  icon?: IconShape;
}

export interface ChoiceFieldProps<
  Value extends OptionValue,
> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  layout?: 'chips' | 'cards';
}

export function ChoiceField<Value extends OptionValue>({
  options,
  value: chosen,
  onChange,
  layout = 'chips',
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const Choice = layout === 'chips' ? Chip : ChoiceCard;
  const choices = options.map(({ value, ...option }) => (
    <Choice
      key={String(value)}
      {...option}
      selected={value === chosen}
      onPress={() => onChange(value)}
    />
  ));
  return (
    <Field {...field}>
      <Stack gap="sm" role="radiogroup" aria-label={field.label}>
        {layout === 'chips' ? <ChipRow wrap>{choices}</ChipRow> : choices}
      </Stack>
    </Field>
  );
}

export interface MultiChoiceFieldProps<
  Value extends OptionValue,
> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceField<Value extends OptionValue>({
  options,
  values,
  onChange,
  ...field
}: MultiChoiceFieldProps<Value>): ReactElement {
  const toggle = (value: Value): void =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  return (
    <Field {...field}>
      <Stack role="group" aria-label={field.label}>
        <ChipRow wrap>
          {options.map(({ value, label, icon }) => (
            <Chip
              key={String(value)}
              role="checkbox"
              label={label}
              icon={icon}
              selected={values.includes(value)}
              onPress={() => toggle(value)}
            />
          ))}
        </ChipRow>
      </Stack>
    </Field>
  );
}
