import { zodResolver } from '@hookform/resolvers/zod';
import { issueMessages } from '@kwian/core/contract/common/issues';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { Refused } from '../../../domain/api';
import { errorMessage } from '../../i18n/errorMessage';
import { useLanguage } from '../../i18n/i18n';

export interface SchemaForm<
  Input extends FieldValues,
  Output,
> extends UseFormReturn<Input, unknown, Output> {
  schema: z.ZodType<Output, Input>;
  /**
   * Makes a press handler that validates and then runs `save`, one run at a time.
   * What `save` throws is shown by its field, or else by the form's FormError.
   */
  submit: (save: (values: Output) => unknown) => () => void;
}

function showFailure<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const faults = Object.entries(
    (error instanceof Refused && error.body.fields) || {},
  ) as [FieldPath<Input>, string][];
  const placed = faults.filter(([path]) => form.getValues(path) !== undefined);
  placed.forEach(([path, message], index) =>
    form.setError(path, { message }, { shouldFocus: index === 0 }),
  );
  if (placed.length === 0)
    form.setError('root', { message: errorMessage(error) });
}

/** A form checked by the contract's own schema, and worded as the server would word it. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  const language = useLanguage();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issueMessages(language) }),
    defaultValues,
  });
  const isRunning = useRef(false);

  const { errors } = form.formState;
  const rewordErrors = useEffectEvent(() => {
    if (Object.keys(errors).length > 0) void form.trigger();
  });
  useEffect(() => rewordErrors(), [language]);

  async function run(save: (values: Output) => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      showFailure(form, error);
    } finally {
      isRunning.current = false;
    }
  }

  return { ...form, schema, submit: save => () => void run(save) };
}
