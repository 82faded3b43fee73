import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection/useOnline';
import { Button, type ButtonProps } from '../controls/Button';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'disabled'> {
  /** Read out after the label, where a list repeats the button. */
  subject?: string;
  question: string;
  /** What will follow from a yes. */
  message: string;
  /** The sheet closes once this resolves, and shows why if it rejects. */
  onConfirm: () => Promise<unknown>;
}

/** A button that asks before it sends a command that is hard to undo. */
export function ConfirmButton({
  subject,
  question,
  message,
  onConfirm,
  ...button
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  const command = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => setAsking(false),
  });

  function ask(): void {
    command.reset();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant="danger"
        aria-label={subject && `${button.label}: ${subject}`}
        {...button}
        disabled={!online}
        onPress={ask}
      />
      {isAsking && (
        <ConfirmSheet
          destructive={button.variant !== 'primary'}
          title={question}
          message={message}
          confirmLabel={button.label}
          cancelLabel={t('common.back')}
          busy={command.isPending}
          disabled={!online}
          error={command.error}
          onConfirm={command.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
