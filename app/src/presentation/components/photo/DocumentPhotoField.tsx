import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import type { Bound } from '../form/fields';
import { FieldError } from '../inputs/Field';
import { Stack } from '../layout/Stack';
import { DocumentPhoto } from './DocumentPhoto';
import { PhotoSources } from './PhotoSources';
import { PhotoTroubleNotice } from './PhotoTroubleNotice';
import { usePhotoPicker } from './usePhotoPicker';

/** A form's one photo of a document. A retake keeps the old photo until the new one has arrived. */
export function DocumentPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<{ label: string }, Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isRetaking, setRetaking] = useState(false);
  const picker = usePhotoPicker(1, ([uploaded]) => {
    if (!uploaded) return;
    field.onChange(uploaded);
    setRetaking(false);
  });
  const url: string = field.value;

  return (
    <Stack gap="sm" role="group" aria-label={label}>
      {url !== '' && <DocumentPhoto url={url} label={label} />}
      <PhotoTroubleNotice picker={picker} />
      {url === '' || isRetaking ? (
        <PhotoSources picker={picker} />
      ) : (
        <Button
          small
          variant="secondary"
          icon={RefreshCw}
          label={t('profile.photo.retake')}
          onPress={() => setRetaking(true)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
