import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../i18n/errorMessage';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Callout } from '../display/Callout';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  /** Disables the confirm button, as when offline. */
  disabled?: boolean;
  /** What the confirmed call threw. The sheet stays open and shows it. */
  error?: Error | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  disabled,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {error && <Callout tone="danger" message={errorMessage(error)} />}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            disabled={disabled}
            loading={sheet.busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="link"
            disabled={sheet.busy}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {message ? <AppText color="muted">{message}</AppText> : null}
      {children}
    </Sheet>
  );
}
