import { TOO_MANY_PHOTOS } from '@kwian/core/contract/common/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app/useServices';
import { errorMessage } from '../../i18n/errorMessage';
import { useFormat } from '../../i18n/useFormat';
import { Callout } from '../display/Callout';
import type { PhotoPicker } from './usePhotoPicker';

/** Why a photo was not added or not sent, and what to do about it. */
export function PhotoErrorNotice({
  picker: { error, retry },
}: {
  picker: PhotoPicker;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { device } = useServices();
  if (!error) return null;

  switch (error.kind) {
    case 'denied':
      return (
        <Callout
          tone="danger"
          message={t(`photo.${error.source}.denied`)}
          action={{
            label: t('profile.openSettings'),
            onPress: () => void device.system.openSettings(),
          }}
        />
      );
    case 'unavailable':
      return (
        <Callout
          tone="danger"
          message={t(`photo.${error.source}.unavailable`)}
        />
      );
    case 'too_many':
      return (
        <Callout tone="danger" message={format.localized(TOO_MANY_PHOTOS)} />
      );
    case 'unreadable':
      return <Callout tone="danger" message={t('photo.unreadable')} />;
    case 'unsent':
      return (
        <Callout
          tone="danger"
          title={t('photo.unsent')}
          message={errorMessage(error.cause)}
          action={{
            label: t('photo.resend'),
            onPress: retry,
          }}
        />
      );
  }
}
