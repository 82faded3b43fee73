import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../controls/Button';
import { FormError } from './FormError';

/** A form's button, busy while it submits, under the reason why it last failed. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...button
}: ButtonProps & { control: Control<Values, unknown, Output> }): ReactElement {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button {...button} loading={isSubmitting} />
    </>
  );
}
