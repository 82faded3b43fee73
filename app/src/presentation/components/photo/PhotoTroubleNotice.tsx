import { TOO_MANY_PHOTOS } from '@kwian/core/contract/common/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app/useServices';
import { errorMessage } from '../../i18n/errorMessage';
import { useFormat } from '../../i18n/useFormat';
import { Callout } from '../display/Callout';
import type { PhotoPicker } from './usePhotoPicker';

/** Why the last photo was not added, and the way out. */
export function PhotoTroubleNotice({
  picker: { trouble, send },
}: {
  picker: PhotoPicker;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { device } = useServices();
  if (!trouble) return null;

  switch (trouble.kind) {
    case 'denied':
      return (
        <Callout
          tone="danger"
          message={t(`profile.photo.${trouble.source}.denied`)}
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
          message={t(`profile.photo.${trouble.source}.unavailable`)}
        />
      );
    case 'too_many':
      return (
        <Callout tone="danger" message={format.localized(TOO_MANY_PHOTOS)} />
      );
    case 'unreadable':
      return <Callout tone="danger" message={t('profile.photo.unreadable')} />;
    case 'unsent':
      return (
        <Callout
          tone="danger"
          title={t('profile.photo.unsent')}
          message={errorMessage(trouble.error)}
          action={{
            label: t('profile.photo.resend'),
            onPress: () => send(trouble.photos),
          }}
        />
      );
  }
}
