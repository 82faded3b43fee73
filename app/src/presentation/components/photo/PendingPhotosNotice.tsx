import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection/useOnline';
import { useDraftPhotos, useOutboxState } from '../../photos/usePhotos';
import { makeStyles } from '../../theme/theme';
import { Button } from '../controls/Button';
import { Callout } from '../display/Callout';
import { Row } from '../layout/Stack';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

interface PendingPhotosNoticeProps {
  /** From `usePendingPhotos`. */
  urls: string[];
  /** Takes photos out of a draft whose field is not mounted, as on a wizard's last step. */
  onRemove?: (urls: string[]) => void;
}

function FailedPhotosNotice({
  urls,
  onRemove,
}: PendingPhotosNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox, references } = useDraftPhotos();
  const [isAsking, setAsking] = useState(false);

  function removePhotos(): void {
    setAsking(false);
    if (onRemove) onRemove(urls);
    else references.removeFromFields(urls);
  }

  return (
    <>
      <Callout
        tone="warning"
        message={t('photo.pending.failed', { total: urls.length })}
      >
        <Row wrap gap="none" style={styles.actions}>
          <Button
            variant="link"
            label={t('photo.pending.retry')}
            onPress={() => outbox.retry(urls)}
          />

          <Button
            variant="link"
            label={t('photo.pending.omit')}
            onPress={() => setAsking(true)}
          />
        </Row>
      </Callout>
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('photo.pending.omitQuestion')}
          message={t('photo.pending.omitMessage')}
          confirmLabel={t('photo.pending.omitConfirm')}
          onConfirm={removePhotos}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Says why a form cannot be sent yet. Goes above its button, which is always in view. */
export function PendingPhotosNotice(
  props: PendingPhotosNoticeProps,
): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const { urls } = props;
  const hasFailure = useOutboxState(photos =>
    urls.some(url => photos[url]?.error),
  );
  if (urls.length === 0) return null;
  if (online && hasFailure) return <FailedPhotosNotice {...props} />;
  return (
    <Callout
      icon={CloudUpload}
      message={t(online ? 'photo.pending.sending' : 'photo.pending.offline', {
        total: urls.length,
      })}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { marginHorizontal: -space.sm, marginBottom: -space.sm },
}));
