import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type ControllerRenderProps,
} from 'react-hook-form';
import { Checkbox, type CheckboxProps } from '../controls/Checkbox';
import {
  ChoiceField,
  MultiChoiceField,
  type ChoiceFieldProps,
  type MultiChoiceFieldProps,
  type OptionValue,
} from '../inputs/ChoiceField';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { FocusTarget } from './FocusTarget';

/** A control's props, with its value and error taken from a form. */
export type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  | 'value'
  | 'values'
  | 'checked'
  | 'error'
  | 'onChange'
  | 'onChangeText'
  | 'onBlur'
  | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

interface FocusableControllerProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  children: (
    field: Pick<ControllerRenderProps<Values>, 'value' | 'onChange'> & {
      error?: string;
    },
  ) => ReactElement;
}

/** Binds a control that has no text input to its form. */
function FocusableController<Values extends FieldValues, Output>({
  control,
  name,
  children,
}: FocusableControllerProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FocusTarget ref={ref}>
      {children({ value, onChange, error: fieldState.error?.message })}
    </FocusTarget>
  );
}

/** In an `optional` field, a second tap takes the choice back. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ChoiceFieldProps<OptionValue>, Values, Output>): ReactElement {
  return (
    <FocusableController control={control} name={name}>
      {field => (
        <ChoiceField
          {...props}
          value={field.value}
          error={field.error}
          onChange={value =>
            field.onChange(
              props.optional && value === field.value ? null : value,
            )
          }
        />
      )}
    </FocusableController>
  );
}

export function FormMultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<MultiChoiceFieldProps<OptionValue>, Values, Output>): ReactElement {
  return (
    <FocusableController control={control} name={name}>
      {field => (
        <MultiChoiceField
          {...props}
          values={field.value ?? []}
          error={field.error}
          onChange={field.onChange}
        />
      )}
    </FocusableController>
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<CheckboxProps, Values, Output>): ReactElement {
  return (
    <FocusableController control={control} name={name}>
      {field => (
        <Checkbox
          {...props}
          checked={field.value === true}
          error={field.error}
          onChange={field.onChange}
        />
      )}
    </FocusableController>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateTimeFieldProps, Values, Output>): ReactElement {
  return (
    <FocusableController control={control} name={name}>
      {field => (
        <DateTimeField
          {...props}
          value={field.value ?? ''}
          error={field.error}
          onChange={field.onChange}
        />
      )}
    </FocusableController>
  );
}
