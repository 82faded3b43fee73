import { MAX_PHOTOS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '../form/fields';
import { FocusTarget } from '../form/FocusTarget';
import { Field, type FieldProps } from '../inputs/Field';
import { Stack } from '../layout/Stack';
import { PhotoErrorNotice } from './PhotoErrorNotice';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSources } from './PhotoSources';
import { usePhotoPicker } from './usePhotoPicker';

/** Up to MAX_PHOTOS photos. The form holds the URL of each from the moment it is picked. */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<FieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const urls: readonly string[] = field.value ?? [];
  const removePhotos = (removedUrls: readonly string[]): void =>
    field.onChange(urls.filter(url => !removedUrls.includes(url)));
  const picker = usePhotoPicker({
    urls,
    limit: MAX_PHOTOS - urls.length,
    onAdd: addedUrls => field.onChange([...urls, ...addedUrls]),
    onRemove: removePhotos,
  });
  return (
    <FocusTarget ref={ref}>
      <Field {...props} error={fieldState.error?.message}>
        <Stack gap="sm" role="group" aria-label={props.label}>
          <PhotoGrid urls={urls} onRemove={url => removePhotos([url])} />
          <PhotoErrorNotice picker={picker} />
          <PhotoSources picker={picker} />
        </Stack>
      </Field>
    </FocusTarget>
  );
}
