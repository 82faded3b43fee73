import type { ReactElement } from 'react';
import {
  useFormState,
  useWatch,
  type Control,
  type FieldValues,
} from 'react-hook-form';
import { Button, type ButtonProps } from '../controls/Button';
import { PendingPhotosNotice } from '../photo/PendingPhotosNotice';
import { usePendingPhotos } from '../photo/usePendingPhotos';
import { FormError } from './FormError';

/** A form's button, busy while it submits, under the reason why it last failed. It waits for the form's photos. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...button
}: ButtonProps & { control: Control<Values, unknown, Output> }): ReactElement {
  const { isSubmitting } = useFormState({ control });
  const pendingPhotoUrls = usePendingPhotos(useWatch({ control }));
  return (
    <>
      <FormError control={control} />
      <PendingPhotosNotice urls={pendingPhotoUrls} />
      <Button
        {...button}
        disabled={pendingPhotoUrls.length > 0 || button.disabled}
        loading={isSubmitting}
      />
    </>
  );
}
