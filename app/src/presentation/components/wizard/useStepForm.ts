import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '../form/useSchemaForm';

/** One step's form. It reports every keystroke, valid or not, so that a draft misses nothing. */
export function useStepForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  answers: NoInfer<Partial<Input>>,
  onChange: (answers: NoInfer<Input>) => void,
): SchemaForm<Input, Output> {
  const form = useSchemaForm(schema, answers as DefaultValues<Input>);
  const report = useEffectEvent(() => {
    onChange(form.getValues());
    // Correcting one field can settle the fault shown beside another.
    if (Object.keys(form.formState.errors).length > 0) void form.trigger();
  });
  const { watch } = form;
  useEffect(() => watch(() => report()).unsubscribe, [watch]);
  return form;
}
