import { cancellationSchema } from '@kwian/core/contract/auctions/auctions';
import type { Localized } from '@kwian/core/language';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type ButtonProps,
} from '../../../../components/controls/Button';
import { AppText } from '../../../../components/display/AppText';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useFormat } from '../../../../i18n/useFormat';

interface ReasonButtonProps extends Omit<ButtonProps, 'onPress' | 'disabled'> {
  question: string;
  /** The lot that the command applies to. */
  subject?: string;
  /** What will follow from a yes. */
  message: string;
  suggestions: readonly Localized[];
  onSubmit: (reason: string) => Promise<unknown>;
}

/** As `ConfirmButton`, for a command that needs a reason. */
export function ReasonButton({
  question,
  subject,
  message,
  suggestions,
  onSubmit,
  ...button
}: ReasonButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        {...button}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ReasonDialog
          destructive={button.variant === 'danger'}
          title={question}
          schema={cancellationSchema.shape.reason}
          suggestions={suggestions.map(reason => format.localized(reason))}
          confirmLabel={button.label}
          cancelLabel={t('common.back')}
          onSubmit={onSubmit}
          onClose={() => setAsking(false)}
        >
          {subject && <AppText variant="label">{subject}</AppText>}
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        </ReasonDialog>
      )}
    </>
  );
}
