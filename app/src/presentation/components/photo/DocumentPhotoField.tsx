import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import type { Bound } from '../form/fields';
import { FocusTarget } from '../form/FocusTarget';
import { FieldError } from '../inputs/Field';
import { Stack } from '../layout/Stack';
import { DocumentPhoto } from './DocumentPhoto';
import { PhotoErrorNotice } from './PhotoErrorNotice';
import { PhotoSources } from './PhotoSources';
import { usePendingPhotos } from './usePendingPhotos';
import { usePhotoPicker } from './usePhotoPicker';

/** A form's one photo of a document. Leaving out a retake that failed brings the previous photo back. */
export function DocumentPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<{ label: string }, Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isRetaking, setRetaking] = useState(false);
  const [previousUrl, setPreviousUrl] = useState('');
  const url: string = field.value;
  const isPending = usePendingPhotos(url).length > 0;
  const picker = usePhotoPicker({
    urls: [url, previousUrl],
    limit: 1,
    onAdd([addedUrl]) {
      if (!isPending) setPreviousUrl(url);
      field.onChange(addedUrl);
      setRetaking(false);
    },
    onRemove: () => field.onChange(previousUrl),
  });

  return (
    <FocusTarget ref={ref}>
      <Stack gap="sm" role="group" aria-label={label}>
        {url !== '' && <DocumentPhoto url={url} label={label} />}
        <PhotoErrorNotice picker={picker} />
        {url === '' || isRetaking ? (
          <PhotoSources picker={picker} />
        ) : (
          <Button
            small
            variant="secondary"
            icon={RefreshCw}
            label={t('photo.retake')}
            onPress={() => setRetaking(true)}
          />
        )}
        <FieldError message={fieldState.error?.message} />
      </Stack>
    </FocusTarget>
  );
}
