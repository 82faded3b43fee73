import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import type { SchemaForm } from '../form/useSchemaForm';
import { FieldError } from '../inputs/Field';
import { WizardStep, type WizardStepProps } from './WizardStep';

interface FormStepProps<Input extends FieldValues, Output> extends Omit<
  WizardStepProps,
  'footer'
> {
  form: SchemaForm<Input, Output>;
  onNext: (answers: Output) => void;
}

/** A step that moves on once its form is sound. */
export function FormStep<Input extends FieldValues, Output>({
  form,
  onNext,
  ...step
}: FormStepProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  // The field at fault may be scrolled out of sight.
  const hasFaults = Object.keys(form.formState.errors).length > 0;
  return (
    <WizardStep
      {...step}
      footer={
        <>
          {hasFaults && <FieldError message={t('offer.checkFields')} />}
          <Button label={t('common.next')} onPress={form.submit(onNext)} />
        </>
      }
    />
  );
}
