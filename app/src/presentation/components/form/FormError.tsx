import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Callout } from '../display/Callout';

/** Why the last submit failed, when no single field is to blame. Goes above the submit button. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Callout tone="danger" message={message} /> : null;
}
