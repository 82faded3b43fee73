import { MAX_PHOTOS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '../common/Field';
import { Stack } from '../common/Stack';
import type { Bound } from '../form/fields';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSources } from './PhotoSources';
import { PhotoTroubleNotice } from './PhotoTroubleNotice';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoFieldProps extends FieldProps {
  /** Paths on the server: a photo is uploaded as soon as it is picked. */
  value: readonly string[];
  onChange: (urls: string[]) => void;
}

/** Up to MAX_PHOTOS photos, from the camera or the gallery. */
export function PhotoField({
  value: urls,
  onChange,
  ...field
}: PhotoFieldProps): ReactElement {
  const picker = usePhotoPicker(MAX_PHOTOS - urls.length, added =>
    onChange([...urls, ...added]),
  );
  return (
    <Field {...field}>
      <Stack gap="sm" role="group" aria-label={field.label}>
        <PhotoGrid
          urls={urls}
          onRemove={removed => onChange(urls.filter(url => url !== removed))}
        />
        <PhotoTroubleNotice picker={picker} />
        <PhotoSources picker={picker} />
      </Stack>
    </Field>
  );
}

export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<PhotoFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotoField
      {...props}
      value={field.value ?? []}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
