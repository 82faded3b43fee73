import { MAX_PHOTOS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '../form/fields';
import { Field, type FieldProps } from '../inputs/Field';
import { Stack } from '../layout/Stack';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSources } from './PhotoSources';
import { PhotoTroubleNotice } from './PhotoTroubleNotice';
import { usePhotoPicker } from './usePhotoPicker';

/** Up to MAX_PHOTOS photos. Each is uploaded as it is picked, and the form holds its path. */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<FieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const urls: readonly string[] = field.value ?? [];
  const picker = usePhotoPicker(MAX_PHOTOS - urls.length, added =>
    field.onChange([...urls, ...added]),
  );
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Stack gap="sm" role="group" aria-label={props.label}>
        <PhotoGrid
          urls={urls}
          onRemove={removed =>
            field.onChange(urls.filter(url => url !== removed))
          }
        />
        <PhotoTroubleNotice picker={picker} />
        <PhotoSources picker={picker} />
      </Stack>
    </Field>
  );
}
